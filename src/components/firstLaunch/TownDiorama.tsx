import Svg, { Circle, Ellipse, G, Polygon, Polyline } from 'react-native-svg';
import { ART_COLORS, HOUSE_COLORS } from './artColors';
import { projectTownPoint, toSvgPoints, type TownPoint } from './isometric';
import {
  getShadowOutline,
  IsometricHouse,
  type IsometricHouseShape,
} from './IsometricHouse';
import {
  CloudShape,
  PinShape,
  SCENE_SIZE,
  SunShape,
  TreeShape,
} from './sceneParts';

const { butter, coral, lilac, mint, rose } = HOUSE_COLORS;

/** From the back to the front, which is the order of drawing. */
const HOUSES: IsometricHouseShape[] = [
  { from: [4, 4], to: [20, 20], floorCount: 5, colors: lilac },
  { from: [24, 4], to: [42, 22], floorCount: 3, colors: butter },
  { from: [4, 26], to: [22, 42], floorCount: 3, colors: rose },
  { from: [26, 26], to: [42, 42], floorCount: 4, colors: coral },
  { from: [52, 4], to: [70, 20], floorCount: 2, colors: rose },
  { from: [50, 26], to: [66, 43], floorCount: 3, colors: mint },
  { from: [68, 28], to: [80, 43], floorCount: 2, colors: butter },
  { from: [4, 52], to: [20, 70], floorCount: 2, colors: mint },
  { from: [26, 50], to: [43, 66], floorCount: 3, colors: butter },
  { from: [29, 68], to: [43, 80], floorCount: 2, colors: lilac },
];

const GROUND: TownPoint[] = [
  [0, 0],
  [100, 0],
  [100, 100],
  [0, 100],
];
const LEFT_SIDE: TownPoint[] = [
  [0, 100],
  [100, 100],
  [100, 100, -8],
  [0, 100, -8],
];
const RIGHT_SIDE: TownPoint[] = [
  [100, 0],
  [100, 100],
  [100, 100, -8],
  [100, 0, -8],
];
const PARK: TownPoint[] = [
  [61, 61],
  [85, 61],
  [85, 85],
  [61, 85],
];
const POND: TownPoint = [76, 76];
const TREES: TownPoint[] = [
  [80, 8],
  [9, 80],
  [19, 81],
  [82, 63],
  [63, 82],
];

const START: TownPoint = [22, 92];
const DESTINATION: TownPoint = [92, 20];
const PARK_GATES: TownPoint[] = [
  [52, 92],
  [92, 52],
];
const SUN_ROUTE: TownPoint[] = [START, [92, 92], DESTINATION];
const SHADE_ROUTE: TownPoint[] = [PARK_GATES[0], [52, 52], PARK_GATES[1]];
const WALKER: TownPoint = [90, 90];

function Slab({ outline, color }: { outline: TownPoint[]; color: string }) {
  return (
    <Polygon
      points={toSvgPoints(outline)}
      fill={color}
      stroke={color}
      strokeWidth={7}
    />
  );
}

function RouteLine({ points, color }: { points: TownPoint[]; color: string }) {
  return (
    <G fill="none" strokeLinecap="round">
      <Polyline
        points={toSvgPoints(points)}
        stroke={ART_COLORS.white}
        strokeWidth={11}
      />
      <Polyline points={toSvgPoints(points)} stroke={color} strokeWidth={6.5} />
    </G>
  );
}

function PositionDot({ point, scale }: { point: TownPoint; scale: number }) {
  const { x, y } = projectTownPoint(point);
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={ART_COLORS.teal}
    >
      <Ellipse rx={21} ry={12} opacity={0.18} />
      <Ellipse rx={14} ry={8} opacity={0.22} />
      <Circle cy={-2} r={7} stroke={ART_COLORS.white} strokeWidth={2.5} />
    </G>
  );
}

interface Props {
  size: number;
  overlay: 'routes' | 'position' | 'pin';
}

/** A few blocks of a town on a floating tile, with the shadows of their houses. */
export function TownDiorama({ size, overlay }: Props) {
  const pond = projectTownPoint(POND);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${SCENE_SIZE} ${SCENE_SIZE}`}
    >
      <SunShape x={60} y={62} scale={0.72} />
      <CloudShape x={258} y={48} />
      <CloudShape x={48} y={288} scale={0.8} />
      <G strokeLinejoin="round">
        <Slab outline={LEFT_SIDE} color={ART_COLORS.soil} />
        <Slab outline={RIGHT_SIDE} color={ART_COLORS.soilDark} />
        <Slab outline={GROUND} color={ART_COLORS.pavement} />
        {HOUSES.map((house, index) => (
          <Polygon
            key={index}
            points={toSvgPoints(getShadowOutline(house))}
            fill={ART_COLORS.pavementShade}
          />
        ))}
        <Slab outline={PARK} color={ART_COLORS.grass} />
        <Ellipse
          cx={pond.x}
          cy={pond.y}
          rx={15}
          ry={8.5}
          fill={ART_COLORS.water}
        />
        {overlay === 'routes' && (
          <>
            <RouteLine points={SHADE_ROUTE} color={ART_COLORS.shade} />
            <RouteLine points={SUN_ROUTE} color={ART_COLORS.sun} />
          </>
        )}
      </G>
      {HOUSES.map((house, index) => (
        <IsometricHouse key={index} {...house} />
      ))}
      {TREES.map((point, index) => (
        <TreeShape key={index} {...projectTownPoint(point)} scale={0.62} />
      ))}
      {overlay === 'routes' && (
        <>
          <PositionDot point={START} scale={1} />
          <PinShape {...projectTownPoint(DESTINATION)} color={ART_COLORS.ink} />
        </>
      )}
      {overlay === 'position' && <PositionDot point={WALKER} scale={1.7} />}
      {overlay === 'pin' && (
        <PinShape
          {...projectTownPoint(WALKER)}
          scale={1.8}
          color={ART_COLORS.teal}
        />
      )}
    </Svg>
  );
}
