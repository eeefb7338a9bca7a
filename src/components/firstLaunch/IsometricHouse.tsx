import { G, Polygon } from 'react-native-svg';
import { ART_COLORS, type HouseColors } from './artColors';
import { toSvgPoints, type TownPoint } from './isometric';

const FLOOR_HEIGHT = 8;
const ROOF_HEIGHT = 7;
const WINDOW_SPACING = 5.5;
const WINDOW_WIDTH = 2.6;
/** Ground offset of a shadow, per unit of height. */
const SHADOW_SLOPE = { x: 0.72, y: 0.42 };

export interface IsometricHouseShape {
  /** The corner at the back. */
  from: readonly [x: number, y: number];
  /** The corner at the front. */
  to: readonly [x: number, y: number];
  floorCount: number;
  colors: HouseColors;
}

export function getShadowOutline({
  from: [x0, y0],
  to: [x1, y1],
  floorCount,
}: IsometricHouseShape): TownPoint[] {
  const dx = SHADOW_SLOPE.x * floorCount * FLOOR_HEIGHT;
  const dy = SHADOW_SLOPE.y * floorCount * FLOOR_HEIGHT;
  return [
    [x1, y0],
    [x1 + dx, y0 + dy],
    [x1 + dx, y1 + dy],
    [x0 + dx, y1 + dy],
    [x0, y1],
  ];
}

/** Returns the window outlines of a wall. `toPoint` maps a distance along it and a height. */
function listWindows(
  wallLength: number,
  floorCount: number,
  toPoint: (along: number, z: number) => TownPoint,
): TownPoint[][] {
  const columnCount = Math.floor(wallLength / WINDOW_SPACING);
  return Array.from({ length: columnCount * floorCount }, (_, index) => {
    const center = (wallLength * ((index % columnCount) + 0.5)) / columnCount;
    const start = center - WINDOW_WIDTH / 2;
    const end = center + WINDOW_WIDTH / 2;
    const z = Math.floor(index / columnCount) * FLOOR_HEIGHT + 2.2;
    return [
      toPoint(start, z),
      toPoint(end, z),
      toPoint(end, z + 3.8),
      toPoint(start, z + 3.8),
    ];
  });
}

export function IsometricHouse({
  from: [x0, y0],
  to: [x1, y1],
  floorCount,
  colors,
}: IsometricHouseShape) {
  const z = floorCount * FLOOR_HEIGHT;
  const ridgeX = (x0 + x1) / 2;
  const ridgeFront: TownPoint = [ridgeX, y1, z + ROOF_HEIGHT];
  const ridgeBack: TownPoint = [ridgeX, y0, z + ROOF_HEIGHT];
  const faces: [fill: string, outline: TownPoint[]][] = [
    [colors.roof, [[x0, y0, z], ridgeBack, ridgeFront, [x0, y1, z]]],
    [colors.wall, [[x0, y1], [x1, y1], [x1, y1, z], ridgeFront, [x0, y1, z]]],
    [
      colors.wallDark,
      [
        [x1, y1],
        [x1, y0],
        [x1, y0, z],
        [x1, y1, z],
      ],
    ],
    [colors.roof, [[x1, y0, z], ridgeBack, ridgeFront, [x1, y1, z]]],
  ];
  const windows = [
    ...listWindows(x1 - x0, floorCount, (along, height) => [
      x0 + along,
      y1,
      height,
    ]),
    ...listWindows(y1 - y0, floorCount, (along, height) => [
      x1,
      y0 + along,
      height,
    ]),
  ];
  return (
    <G strokeLinejoin="round">
      {faces.map(([fill, outline], index) => (
        <Polygon
          key={index}
          points={toSvgPoints(outline)}
          fill={fill}
          stroke={fill}
        />
      ))}
      {windows.map((outline, index) => (
        <Polygon
          key={index}
          points={toSvgPoints(outline)}
          fill={ART_COLORS.window}
        />
      ))}
    </G>
  );
}
