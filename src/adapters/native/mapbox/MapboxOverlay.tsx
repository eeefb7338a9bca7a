import {
  FillExtrusionLayer,
  FillLayer,
  LineLayer,
  ShapeSource,
} from '@rnmapbox/maps';
import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import type { MapLayer, MapOverlay } from '../../../services/MapRenderer';
import { HIT_BOX_POINTS } from '../../map/mapPose';

/** The library's Android side reads the hit box in pixels. */
const HIT_BOX_SIZE =
  Platform.OS === 'android'
    ? PixelRatio.getPixelSizeForLayoutSize(HIT_BOX_POINTS)
    : HIT_BOX_POINTS;

/** The style specification's defaults, which the type of FillExtrusionLayer requires. */
const FULL_ZOOM_RANGE = { minZoomLevel: 0, maxZoomLevel: 24 };

/** ShapeSource passes its id only to direct children, so this is not a component. */
function renderLayer(layer: MapLayer, belowLayerID: string | undefined) {
  const props = { id: layer.id, belowLayerID };
  switch (layer.type) {
    case 'fill':
      return <FillLayer key={layer.id} {...props} style={layer.style} />;
    case 'fillExtrusion':
      return (
        <FillExtrusionLayer
          key={layer.id}
          {...props}
          {...FULL_ZOOM_RANGE}
          style={layer.style}
        />
      );
    case 'line':
      return <LineLayer key={layer.id} {...props} style={layer.style} />;
  }
}

interface Props {
  overlay: MapOverlay;
  /** Must exist in the style: the library waits for it before it adds a layer. */
  belowLayerId: string | undefined;
}

/** Memoised, because ShapeSource serialises its whole shape on every render. */
export const MapboxOverlay = memo(function MapboxOverlayView({
  overlay: { id, shape, layers, onPressFeature },
  belowLayerId,
}: Props) {
  return (
    <ShapeSource
      id={id}
      shape={shape}
      hitbox={{ width: HIT_BOX_SIZE, height: HIT_BOX_SIZE }}
      onPress={
        onPressFeature &&
        (({ features }) => onPressFeature(features[0].properties?.id))
      }
    >
      {layers.map(layer => renderLayer(layer, belowLayerId))}
    </ShapeSource>
  );
});
