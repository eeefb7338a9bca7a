import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import type { Place } from '../../lib/geo/place';
import type { StackParams } from '../../navigation/routes';
import { PlaceRow } from './PlaceRow';
import { RecentDestinations } from './RecentDestinations';
import { RowGroup } from './RowGroup';
import { SearchPrompt } from './SearchPrompt';

interface Props {
  target: StackParams['Search']['target'];
  onPick(place: Place): void;
  onPickMyLocation(): void;
  onClearRecent(): void;
}

/** What the Search screen offers while its field is empty. */
export function SearchSuggestions({
  target,
  onPick,
  onPickMyLocation,
  onClearRecent,
}: Props) {
  const { t } = useTranslation();
  const { location, recentDestinations, routePlanner } = useControllers();
  const hasFix = useStore(location.store, state => state.fix !== null);
  const destination = useStore(routePlanner.store, state => state.destination);
  const places = useStore(recentDestinations.store).places.filter(
    ({ name }) => target !== 'start' || name !== destination?.name,
  );
  return (
    <>
      {target === 'start' && hasFix && (
        <RowGroup>
          <PlaceRow
            icon={LocateFixed}
            name={t('search.myLocation')}
            detail={t('search.myLocationDetail')}
            onPress={onPickMyLocation}
          />
        </RowGroup>
      )}
      {target !== 'city' && places.length > 0 ? (
        <RecentDestinations
          places={places}
          onPick={onPick}
          onClear={onClearRecent}
        />
      ) : (
        <SearchPrompt
          title={t(`search.prompt.${target}.title`)}
          body={t(`search.prompt.${target}.body`)}
        />
      )}
    </>
  );
}
