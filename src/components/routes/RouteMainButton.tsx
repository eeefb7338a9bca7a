import ListIcon from 'lucide-react-native/icons/list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isLocationGranted } from '../../controllers/core/locationController';
import {
  getSelectedRoute,
  type RoutePlannerState,
} from '../../controllers/routes/routePlannerState';
import { useControllers } from '../../hooks/useControllers';
import { Button } from '../common/Button';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { StartWalkButton } from '../walk/StartWalkButton';

interface Props {
  isShowingDirections: boolean;
  onShowDirections(): void;
  onHideDirections(): void;
  onSearchDestination(): void;
  onClose(): void;
}

function getPlanAction(plan: RoutePlannerState, isGranted: boolean) {
  if (getSelectedRoute(plan) !== null) {
    if (plan.departureOffsetMin > 0) {
      return 'planForNow';
    }
    return isGranted ? 'start' : 'showDirections';
  }
  switch (plan.failure?.kind) {
    case undefined:
      return 'cancel';
    case 'connection':
      return 'retry';
    case 'notConfigured':
      return 'close';
    default:
      return 'chooseDestination';
  }
}

/** The one main action of Route Options, whatever the state of the plan. */
export function RouteMainButton({
  isShowingDirections,
  onShowDirections,
  onHideDirections,
  onSearchDestination,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { location, routePlanner } = useControllers();
  const isGranted = useStore(location.store, state =>
    isLocationGranted(state.access),
  );
  const destination = useStore(routePlanner.store, plan => plan.destination);
  const route = useStore(routePlanner.store, getSelectedRoute);
  const action = useStore(routePlanner.store, plan =>
    isShowingDirections ? 'hideDirections' : getPlanAction(plan, isGranted),
  );

  const buttons = {
    start: route && destination && (
      <StartWalkButton route={route} destination={destination} />
    ),
    planForNow: (
      <Button
        variant="secondary"
        icon={RotateCcw}
        label={t('routes.planForNow')}
        onPress={() => routePlanner.commitDepartureOffset(0)}
      />
    ),
    showDirections: (
      <Button
        icon={ListIcon}
        label={t('routes.showDirections')}
        onPress={onShowDirections}
      />
    ),
    hideDirections: (
      <Button
        variant="secondary"
        label={t('routes.hideDirections')}
        onPress={onHideDirections}
      />
    ),
    retry: <Button label={t('common.retry')} onPress={routePlanner.retry} />,
    chooseDestination: (
      <Button
        icon={Search}
        label={t('routes.chooseDestination')}
        onPress={onSearchDestination}
      />
    ),
    cancel: (
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    ),
    close: (
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    ),
  };

  return (
    <View>
      {buttons[action]}
      <DoubleTapGuard key={action} />
    </View>
  );
}
