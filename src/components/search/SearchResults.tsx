import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import type { Place } from '../../lib/geo/place';
import type { PlaceQuery } from '../../services/Geocoder';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { MessagePanel } from '../common/MessagePanel';
import { Notice } from '../common/Notice';
import { CATEGORY_ICONS } from './categoryIcons';
import { PlaceRow, PlaceRowSkeletons } from './PlaceRow';
import { RowGroup } from './RowGroup';
import { useDistanceFromStart } from './useDistanceFromStart';

const MESSAGE_ICONS = {
  noMatch: SearchX,
  offline: WifiOff,
  unreachable: CloudOff,
  notConfigured: Unplug,
};

interface Props {
  kind: PlaceQuery['kind'];
  onPick(place: Place): void;
}

/** The matches of the current search, or why there are none. */
export function SearchResults({ kind, onPick }: Props) {
  const { t } = useTranslation();
  const { placeSearch } = useControllers();
  const { status, matches } = useStore(placeSearch.store);
  const getDistanceM = useDistanceFromStart();
  const failure =
    status === 'idle' || status === 'loading' || status === 'ready'
      ? null
      : status;
  const retry =
    failure === 'offline' || failure === 'unreachable'
      ? { label: t('common.retry'), onPress: placeSearch.searchNow }
      : undefined;

  if (matches.length === 0 && status === 'loading') {
    return (
      <RowGroup>
        <PlaceRowSkeletons />
      </RowGroup>
    );
  }

  if (matches.length === 0) {
    const message = failure ?? 'noMatch';
    return (
      <MessagePanel
        icon={MESSAGE_ICONS[message]}
        title={t(`search.${kind}.${message}.title`)}
        body={t(`search.${kind}.${message}.body`)}
      >
        {retry && <Button variant="secondary" {...retry} />}
      </MessagePanel>
    );
  }

  return (
    <>
      {failure && (
        <Notice
          icon={MESSAGE_ICONS[failure]}
          title={t(`search.${kind}.${failure}.title`)}
          action={retry}
        />
      )}
      <RowGroup>
        {matches.map(({ category, ...place }) => (
          <PlaceRow
            key={`${place.name} ${place.detail} ${place.position}`}
            icon={CATEGORY_ICONS[category]}
            name={place.name}
            detail={place.detail}
            distanceM={
              kind === 'city' ? undefined : getDistanceM(place.position)
            }
            onPress={() => onPick(place)}
          />
        ))}
      </RowGroup>
      <AppText variant="footnote" color="foregroundMuted" isCentered>
        {t('search.credit')}
      </AppText>
    </>
  );
}
