import { Group, Path, Skia, type SkPath } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { MapLayer, MapOverlay } from '../../services/MapRenderer';
import {
  getPointsPerTile,
  projectToView,
  type MapPose,
  type Point,
  type ViewSize,
} from './mapPose';
import { buildPathData, PATH_UNITS_PER_TILE } from './overlayGeometry';

const OUTLINE_WIDTH = 1;

interface LayerProps {
  layer: MapLayer;
  path: SkPath;
  /** Points per path unit. */
  scale: Readonly<SharedValue<number>>;
}

function PlainLayer({ layer, path, scale }: LayerProps) {
  const widthPoints =
    layer.type === 'line' ? layer.style.lineWidth : OUTLINE_WIDTH;
  const strokeWidth = useDerivedValue(() => widthPoints / scale.get());
  const strokeProps = { path, strokeWidth, style: 'stroke' } as const;

  switch (layer.type) {
    case 'fill': {
      const { fillColor, fillOpacity, fillOutlineColor } = layer.style;
      return (
        <Group opacity={fillOpacity}>
          <Path path={path} color={fillColor} />
          {fillOutlineColor && (
            <Path {...strokeProps} color={fillOutlineColor} />
          )}
        </Group>
      );
    }
    case 'fillExtrusion':
      return (
        <Path
          path={path}
          color={layer.style.fillExtrusionColor}
          opacity={layer.style.fillExtrusionOpacity}
        />
      );
    case 'line':
      return (
        <Path
          {...strokeProps}
          color={layer.style.lineColor}
          strokeCap={layer.style.lineCap}
          strokeJoin={layer.style.lineJoin}
        />
      );
  }
}

interface Props {
  overlay: MapOverlay;
  /** A tile point near the view. */
  origin: Point;
  pose: SharedValue<MapPose>;
  size: ViewSize;
}

/** Draws an overlay as one Skia path, so that overlapping polygons do not darken. */
export function PlainOverlay({ overlay, origin, pose, size }: Props) {
  const path = useMemo(
    () => Skia.Path.MakeFromSVGString(buildPathData(overlay.shape, origin)),
    [overlay.shape, origin],
  );
  const scale = useDerivedValue(
    () => getPointsPerTile(pose.get().zoom) / PATH_UNITS_PER_TILE,
  );
  const transform = useDerivedValue(() => {
    const { x, y } = projectToView(origin, pose.get(), size);
    return [{ translateX: x }, { translateY: y }, { scale: scale.get() }];
  });
  return (
    <Group transform={transform}>
      {path &&
        overlay.layers.map(layer => (
          <PlainLayer key={layer.id} layer={layer} path={path} scale={scale} />
        ))}
    </Group>
  );
}
