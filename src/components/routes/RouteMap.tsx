import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getSelectedRoute } from '../../controllers/routes/routePlannerState';
import { useControllers } from '../../hooks/useControllers';
import { useWalkerLocation } from '../../hooks/useWalkerLocation';
import type { LatLon } from '../../lib/geo/coordinates';
import { MINUTE_MS } from '../../lib/time/durations';
import { spacing } from '../../styles/tokens';
import { PIN_HEIGHT } from '../map/MapMarkers';
import { ATTRIBUTION_HEIGHT, SunMap } from '../map/SunMap';
import { useRouteCameraTarget } from './useRouteCameraTarget';
import type { SheetLayout } from './useSheetLayout';

interface Props {
  destination: LatLon;
  topInset: number;
  sheet: SheetLayout;
  onLongPress(position: LatLon): void;
}

/** Shows the plan, over the shadows of its departure time. */
export function RouteMap({ destination, topInset, sheet, onLongPress }: Props) {
  const { routePlanner, shadowLayer } = useControllers();
  const { routes, route, start, planOrigin, departureOffsetMin } = useStore(
    routePlanner.store,
    useShallow(plan => ({
      routes: plan.routes,
      route: getSelectedRoute(plan),
      start: plan.start,
      planOrigin: plan.origin,
      departureOffsetMin: plan.departureOffsetMin,
    })),
  );
  const otherRoutes = useMemo(
    () => routes.filter(candidate => candidate !== route),
    [routes, route],
  );

  const { position } = useWalkerLocation();
  // The live position would move the camera with every fix.
  const [initialPosition] = useState(position);
  const origin = planOrigin ?? start?.position ?? initialPosition;
  const cameraTarget = useRouteCameraTarget([
    destination,
    ...(origin ? [origin] : []),
    ...routes.flatMap(({ geometry }) => geometry),
  ]);

  useEffect(() => {
    shadowLayer.setTimeOffsetMs(departureOffsetMin * MINUTE_MS);
  }, [shadowLayer, departureOffsetMin]);
  useEffect(() => () => shadowLayer.setTimeOffsetMs(0), [shadowLayer]);

  return (
    <SunMap
      cameraTarget={cameraTarget}
      padding={{
        top: topInset + PIN_HEIGHT - spacing.sm,
        right: spacing.xxl,
        bottom: sheet.cameraInset + ATTRIBUTION_HEIGHT + spacing.sm,
        left: spacing.xxl,
      }}
      attributionInset={sheet.coveredHeight}
      coveredHeight={sheet.cameraInset}
      route={route}
      otherRoutes={otherRoutes}
      onPressOtherRoute={routePlanner.selectRoute}
      start={start?.position}
      destination={destination}
      position={position}
      onLongPress={onLongPress}
    />
  );
}
