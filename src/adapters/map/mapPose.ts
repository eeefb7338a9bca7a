import type { LatLon } from '../../lib/geo/coordinates';
import {
  getTileBox,
  getTileX,
  getTileY,
  TILES_PER_AXIS,
} from '../../lib/geo/tiles';
import type {
  CameraCommand,
  CameraTarget,
  MapViewport,
} from '../../services/MapRenderer';

export interface Point {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** A camera without padding: `x` and `y` are the fractional tile at the centre of the view. */
export interface MapPose extends Point {
  zoom: number;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;
/** Side of the box around a tap in which a feature counts as pressed. */
export const HIT_BOX_POINTS = 44;
const WORLD_POINTS_AT_ZOOM_0 = 512;

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

export function getPointsPerTile(zoom: number): number {
  'worklet';
  return (WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom) / TILES_PER_AXIS;
}

export function toTilePoint([lat, lon]: LatLon): Point {
  return { x: getTileX(lon), y: getTileY(lat) };
}

export function toPosition(tilePoint: Point): LatLon {
  const { north, west } = getTileBox(tilePoint);
  return [north, west];
}

export function projectToView(
  tilePoint: Point,
  pose: MapPose,
  size: ViewSize,
): Point {
  'worklet';
  const scale = getPointsPerTile(pose.zoom);
  return {
    x: (tilePoint.x - pose.x) * scale + size.width / 2,
    y: (tilePoint.y - pose.y) * scale + size.height / 2,
  };
}

export function unprojectFromView(
  viewPoint: Point,
  pose: MapPose,
  size: ViewSize,
): Point {
  'worklet';
  const scale = getPointsPerTile(pose.zoom);
  return {
    x: pose.x + (viewPoint.x - size.width / 2) / scale,
    y: pose.y + (viewPoint.y - size.height / 2) / scale,
  };
}

/** Returns the pose that shows `target` at `viewPoint`, at the zoom of `target`. */
export function anchorPose(
  target: MapPose,
  viewPoint: Point,
  size: ViewSize,
): MapPose {
  'worklet';
  const scale = getPointsPerTile(target.zoom);
  return {
    x: target.x - (viewPoint.x - size.width / 2) / scale,
    y: target.y - (viewPoint.y - size.height / 2) / scale,
    zoom: target.zoom,
  };
}

function fitTarget(target: CameraTarget, area: ViewSize): MapPose {
  if (target.type === 'center') {
    return { ...toTilePoint(target.center), zoom: target.zoom };
  }
  const { north, west, south, east } = target.bounds;
  const min = toTilePoint([north, west]);
  const max = toTilePoint([south, east]);
  const pointsPerTile = Math.min(
    area.width / (max.x - min.x),
    area.height / (max.y - min.y),
  );
  return {
    x: (min.x + max.x) / 2,
    y: (min.y + max.y) / 2,
    zoom: clampZoom(Math.log2(pointsPerTile / getPointsPerTile(0))),
  };
}

/** Returns the pose that centres the command's target in the area that its padding leaves. */
export function resolveCamera(
  { target, padding }: CameraCommand,
  size: ViewSize,
): MapPose {
  const width = Math.max(size.width - padding.left - padding.right, 1);
  const height = Math.max(size.height - padding.top - padding.bottom, 1);
  return anchorPose(
    fitTarget(target, { width, height }),
    { x: padding.left + width / 2, y: padding.top + height / 2 },
    size,
  );
}

export function getViewport(pose: MapPose, size: ViewSize): MapViewport {
  const getCorner = (x: number, y: number) =>
    toPosition(unprojectFromView({ x, y }, pose, size));
  const [north, west] = getCorner(0, 0);
  const [south, east] = getCorner(size.width, size.height);
  return { bounds: { south, west, north, east }, zoom: pose.zoom };
}
