import ListIcon from 'lucide-react-native/icons/list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isLocationGranted } from '../../controllers/core/locationController';
import { getSelectedRoute } from '../../controllers/routes/routePlannerState';
import { useControllers } from '../../hooks/useControllers';
import { Button } from '../common/Button';
import { StartWalkButton } from '../walk/StartWalkButton';

interface Props {
  onShowDirections(): void;
  onSearch(target: 'destination' | 'start'): void;
  onClose(): void;
}

/** The one main action of Route Options, whatever the state of the plan. */
export function RouteMainButton({
  onShowDirections,
  onSearch,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { location, routePlanner } = useControllers();
  const plan = useStore(routePlanner.store);
  const isGranted = useStore(location.store, state =>
    isLocationGranted(state.access),
  );
  const { destination, departureOffsetMin, failure, status } = plan;
  const route = getSelectedRoute(plan);

  if (route && destination) {
    if (departureOffsetMin > 0) {
      return (
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('routes.planForNow')}
          onPress={() => routePlanner.commitDepartureOffset(0)}
        />
      );
    }
    return isGranted ? (
      <StartWalkButton route={route} destination={destination} />
    ) : (
      <Button
        icon={ListIcon}
        label={t('routes.showDirections')}
        onPress={onShowDirections}
      />
    );
  }
  if (failure?.kind === 'connection') {
    return <Button label={t('common.retry')} onPress={routePlanner.retry} />;
  }
  if (failure && failure.kind !== 'notConfigured') {
    return (
      <Button
        icon={Search}
        label={t('routes.chooseDestination')}
        onPress={() => onSearch('destination')}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      label={t(status === 'failed' ? 'common.close' : 'common.cancel')}
      onPress={onClose}
    />
  );
}
