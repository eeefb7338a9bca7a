import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ShadowLayerState } from '../controllers/tiles/shadowLayer';
import type { MapViewport } from '../services/MapRenderer';
import { useControllers } from './useControllers';
import { useStateWhileFocused } from './useStateWhileFocused';

function selectContent({ shadows, roofs, isNight }: ShadowLayerState) {
  return { shadows, roofs, isNight };
}

/**
 * Gives the one shadow layer to the focused screen's map. Other maps keep their last
 * shadows. `hiddenFraction` of the viewport, from its bottom edge, needs none.
 */
export function useShadowLayer(hiddenFraction: number) {
  const { shadowLayer } = useControllers();
  const isFocused = useIsFocused();
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  useEffect(() => {
    if (isFocused && viewport) {
      const { south, north } = viewport.bounds;
      shadowLayer.setViewport({
        ...viewport.bounds,
        south: south + (north - south) * hiddenFraction,
      });
    }
  }, [shadowLayer, isFocused, viewport, hiddenFraction]);

  useEffect(() => {
    if (isFocused) {
      return () => shadowLayer.setViewport(null);
    }
  }, [shadowLayer, isFocused]);

  return {
    shadowContent: useStateWhileFocused(shadowLayer.store, selectContent),
    setViewport,
  };
}
