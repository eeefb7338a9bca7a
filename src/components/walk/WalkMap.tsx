import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { ActiveWalk } from '../../controllers/walk/walkTrackerState';
import { useControllers } from '../../hooks/useControllers';
import { useFollowCamera } from '../../hooks/useFollowCamera';
import { measureGeometry } from '../../lib/routing/routeGeometry';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { SunMap } from '../map/SunMap';

const CAMERA_OPTIONS = { zoom: 16.6, minMoveM: 4 };

/** The walked line is sent to the map once per step. The position marker hides the lag. */
const WALKED_LINE_STEP_M = 3;

/** Clears the map's attribution. */
const RECENTER_MARGIN = 36;

interface Props {
  walk: ActiveWalk;
  /** Heights that the screen's controls cover. */
  topInset: number;
  bottomInset: number;
}

/** The route with its walked part dimmed, under a camera that follows the walker. */
export function WalkMap({ walk, topInset, bottomInset }: Props) {
  const { t } = useTranslation();
  const { routeAdvisor } = useControllers();
  const { route, guidance } = walk;
  const offer = useStore(routeAdvisor.store, state => state.offer);
  const offeredRoutes = useMemo(() => (offer ? [offer.route] : []), [offer]);
  const line = useMemo(() => measureGeometry(route.geometry), [route]);
  const walkedM =
    guidance.progressM - (guidance.progressM % WALKED_LINE_STEP_M);
  const walkedGeometry = useMemo(
    () => (walkedM > 0 ? line.slice(0, walkedM) : []),
    [line, walkedM],
  );
  const { cameraTarget, isFollowing, stopFollowing, recenter } =
    useFollowCamera(guidance.position ?? route.geometry[0], CAMERA_OPTIONS);

  return (
    <>
      <SunMap
        cameraTarget={cameraTarget}
        padding={{ top: topInset, right: 0, bottom: bottomInset, left: 0 }}
        route={route}
        otherRoutes={offeredRoutes}
        walkedGeometry={walkedGeometry}
        destination={walk.destination.position}
        position={guidance.position}
        onUserMove={stopFollowing}
      />
      {!isFollowing && (
        <IconButton
          icon={LocateFixed}
          label={t('walk.panel.recenter')}
          color="primary"
          isFloating
          onPress={recenter}
          style={[styles.recenter, { bottom: bottomInset + RECENTER_MARGIN }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recenter: { position: 'absolute', right: spacing.lg },
});
