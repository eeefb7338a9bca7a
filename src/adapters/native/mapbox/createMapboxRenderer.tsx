import Mapbox from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import type { MapRenderer } from '../../../services/MapRenderer';
import { MapFrame } from '../../map/MapFrame';
import { MapboxMap } from './MapboxMap';
import type { BaseMapDependencies } from './useBaseMap';

/** On Android, both `setTelemetryEnabled` and a MapView crash until a token is set. */
async function initializeMapbox(accessToken: string): Promise<void> {
  await Mapbox.setAccessToken(accessToken);
  Mapbox.setTelemetryEnabled(false);
}

/** `accessToken` must not be blank. */
export function createMapboxRenderer(
  accessToken: string,
  dependencies: BaseMapDependencies,
): MapRenderer {
  // Deferred to the first map, because Android also loads the bundle for background events.
  let initialization: Promise<void> | undefined;

  return function MapboxRenderer(props) {
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => {
      initialization ??= initializeMapbox(accessToken);
      initialization.then(() => setIsInitialized(true));
    }, []);
    return (
      <MapFrame>
        {size =>
          isInitialized && (
            <MapboxMap {...props} {...dependencies} size={size} />
          )
        }
      </MapFrame>
    );
  };
}
