import { toRadians } from '../../src/lib/geo/coordinates';
import type { PlanarPoint } from '../../src/lib/geo/projection';
import {
  cutBlocks,
  getClearanceM,
  getFrontagesByLength,
  type Block,
} from './blocks';
import type { CityPlan } from './cityPlan';
import {
  createHalfPlane,
  getCenter,
  getExtent,
  getUnitVector,
  movePoint,
  projectOnto,
} from './convexGeometry';
import type { HouseStyle } from './houses';
import type { Range } from './random';
import { createStreet, type StreetClass } from './streets';

export interface DistrictStyle {
  blockWidthM: Range;
  blockLengthM: Range;
  longStreetClass: StreetClass;
  crossStreetClass: StreetClass;
  /** How far each street deviates from the district's grid. */
  maxStreetTiltDeg: number;
  /** Displacement of the district's center, as a share of its radius. */
  curvature: number;
  houses: HouseStyle;
}

const DISTRICT_STYLES = {
  oldTown: {
    blockWidthM: [70, 105],
    blockLengthM: [65, 120],
    longStreetClass: 'street',
    crossStreetClass: 'lane',
    maxStreetTiltDeg: 9,
    curvature: 0.13,
    houses: { widthM: [13, 27], depthM: [12, 18], levels: [2, 5], gapM: 0 },
  },
  courtyards: {
    blockWidthM: [85, 115],
    blockLengthM: [105, 155],
    longStreetClass: 'street',
    crossStreetClass: 'street',
    maxStreetTiltDeg: 0,
    curvature: 0,
    houses: { widthM: [24, 46], depthM: [14, 19], levels: [3, 6], gapM: 0 },
  },
  terraces: {
    blockWidthM: [68, 84],
    blockLengthM: [130, 190],
    longStreetClass: 'street',
    crossStreetClass: 'street',
    maxStreetTiltDeg: 2,
    curvature: 0.1,
    houses: { widthM: [24, 44], depthM: [11, 14], levels: [2, 4], gapM: 0 },
  },
  villas: {
    blockWidthM: [80, 100],
    blockLengthM: [130, 200],
    longStreetClass: 'crescent',
    crossStreetClass: 'crescent',
    maxStreetTiltDeg: 5,
    curvature: 0.17,
    houses: { widthM: [26, 38], depthM: [11, 16], levels: [2, 3], gapM: 14 },
  },
} satisfies Record<string, DistrictStyle>;

const OLD_TOWN_RADIUS_M = 430;
const INNER_CITY_RADIUS_M = 850;

export function chooseDistrictStyle(
  { random }: CityPlan,
  district: Block,
): DistrictStyle {
  const [x, y] = getCenter(district.outline);
  const { oldTown, courtyards, terraces, villas } = DISTRICT_STYLES;
  if (Math.hypot(x, y) < OLD_TOWN_RADIUS_M && y > 0) {
    return oldTown;
  }
  return Math.hypot(x, y) < INNER_CITY_RADIUS_M
    ? courtyards
    : random.nextItem([courtyards, terraces, villas]);
}

function addBulge(
  plan: CityPlan,
  district: Block,
  direction: PlanarPoint,
  curvature: number,
): void {
  const center = getCenter(district.outline);
  const radiusM = getClearanceM(district, center);
  const displacement = movePoint([0, 0], direction, radiusM * curvature);
  plan.bulges.push({ center, radiusM, displacement });
}

/** Lays the minor streets of `district`, aligned with one of its main roads, and returns its blocks. */
export function layDistrictStreets(
  plan: CityPlan,
  district: Block,
  style: DistrictStyle,
): Block[] {
  const { random } = plan;
  const center = getCenter(district.outline);
  const { normal } = random.nextItem(
    getFrontagesByLength(district).slice(0, 3),
  ).plane;
  const gridAngleRad = Math.atan2(normal[1], normal[0]);

  function cutParallelStreets(
    blocks: Block[],
    normalAngleRad: number,
    spacingM: Range,
    streetClass: StreetClass,
  ): Block[] {
    const axis = getUnitVector(normalAngleRad);
    return random
      .divideRange(getExtent(district.outline, axis), spacingM)
      .slice(1)
      .reduce((result, [offsetM]) => {
        const tiltRad = toRadians(random.nextJitter(style.maxStreetTiltDeg));
        const plane = createHalfPlane(
          movePoint(center, axis, offsetM - projectOnto(center, axis)),
          getUnitVector(normalAngleRad + tiltRad),
        );
        const street = createStreet(plan, streetClass);
        return cutBlocks(plan, result, { plane, street });
      }, blocks);
  }

  const strips = cutParallelStreets(
    [district],
    gridAngleRad,
    style.blockWidthM,
    style.longStreetClass,
  );
  // Lanes end at the next street. Other cross streets run through the district.
  const stripGroups =
    style.crossStreetClass === 'lane' ? strips.map(strip => [strip]) : [strips];
  addBulge(plan, district, normal, style.curvature);
  return stripGroups.flatMap(group =>
    cutParallelStreets(
      group,
      gridAngleRad + Math.PI / 2,
      style.blockLengthM,
      style.crossStreetClass,
    ),
  );
}
