import type { FeatureCollection } from 'geojson';

const shape: FeatureCollection = { type: 'FeatureCollection', features: [] };

export function useShadowLayer() {
  return {
    shadowContent: { shadows: shape, roofs: shape, isNight: false },
    setViewport() {},
  };
}
