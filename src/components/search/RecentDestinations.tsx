import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../lib/geo/place';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { PlaceRow } from './PlaceRow';
import { RowGroup } from './RowGroup';
import { useDistanceFromStart } from './useDistanceFromStart';

interface Props {
  places: Place[];
  onPick(place: Place): void;
  onClear(): void;
}

export function RecentDestinations({ places, onPick, onClear }: Props) {
  const { t } = useTranslation();
  const getDistanceM = useDistanceFromStart();
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('search.recent')}
        </AppText>
        <Button
          variant="text"
          label={t('search.clearRecent')}
          onPress={onClear}
        />
      </View>
      <RowGroup>
        {places.map(place => (
          <PlaceRow
            key={`${place.name} ${place.position}`}
            icon={Clock}
            name={place.name}
            detail={place.detail}
            distanceM={getDistanceM(place.position)}
            onPress={() => onPick(place)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
});
