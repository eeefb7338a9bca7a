import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useLocationAction } from '../../hooks/useLocationAction';
import { Button } from '../common/Button';
import { MessagePanel } from '../common/MessagePanel';

interface Props {
  isLocating: boolean;
  onChooseCity(): void;
}

/** Stands in for the map while there is neither a fix nor a city to centre it on. */
export function NoPositionPanel({ isLocating, onChooseCity }: Props) {
  const { t } = useTranslation();
  const locationAction = useLocationAction();
  const messageKey = isLocating ? 'locating' : 'noCity';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MessagePanel
        icon={isLocating ? LocateFixed : MapPinned}
        title={t(`map.${messageKey}.title`)}
        body={t(`map.${messageKey}.body`)}
      >
        <Button
          variant={isLocating ? 'secondary' : 'primary'}
          label={t('map.chooseCity')}
          onPress={onChooseCity}
        />
        {!isLocating && <Button variant="text" {...locationAction} />}
      </MessagePanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
