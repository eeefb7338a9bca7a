import { Fragment, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { getBoundingBox, offsetPosition } from '../../src/lib/geo/coordinates';
import type {
  BaseMapStatus,
  CameraTarget,
  MapRenderer,
  MapRendererProps,
  MapViewport,
} from '../../src/services/MapRenderer';
import type { ServiceErrorKind } from '../../src/services/ServiceError';
import type { FakeEnvironment } from './createFakeServices';
import type { FakeNetwork } from './fakeNetwork';

const VIEWPORT_RADIUS_M = 300;
const FITTED_ZOOM = 15;

function getViewport(target: CameraTarget): MapViewport {
  if (target.type === 'bounds') {
    return { bounds: target.bounds, zoom: FITTED_ZOOM };
  }
  const corners = [45, 225].map(bearingDeg =>
    offsetPosition(target.center, VIEWPORT_RADIUS_M, bearingDeg),
  );
  return { bounds: getBoundingBox(corners), zoom: target.zoom };
}

function getBaseMapStatus(
  failure: ServiceErrorKind | undefined,
): BaseMapStatus {
  switch (failure) {
    case undefined:
      return 'ready';
    case 'notConfigured':
      return 'tokenMissing';
    case 'refused':
      return 'tokenRefused';
    default:
      return 'unreachable';
  }
}

/** Returns and reports the status that the network's 'baseMap' failure stands for. */
export function useSimulatedBaseMapStatus(
  network: FakeNetwork,
  { onStatusChange }: MapRendererProps,
): BaseMapStatus {
  const status = useStore(network.store, state =>
    getBaseMapStatus(state.failures.baseMap),
  );
  const reportStatus = useEffectEvent(() => onStatusChange?.(status));
  useEffect(() => reportStatus(), [status]);
  return status;
}

/** Creates a renderer that draws only the markers. Tests find it by type and read its props. */
export function createFakeMapRenderer({
  network,
}: FakeEnvironment): MapRenderer {
  return function FakeMapRenderer(props) {
    const { camera, markers, onViewportChange } = props;
    useSimulatedBaseMapStatus(network, props);
    const reportViewport = useEffectEvent(onViewportChange);
    useEffect(() => reportViewport(getViewport(camera.target)), [camera]);
    return markers.map(({ id, view }) => <Fragment key={id}>{view}</Fragment>);
  };
}
