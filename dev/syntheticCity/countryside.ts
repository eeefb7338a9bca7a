import type { Block } from './blocks';
import type { CityPlan } from './cityPlan';
import {
  clipPolygon,
  createHalfPlane,
  createLoop,
  getAreaM2,
  getExtent,
  getPerpendicular,
  getUnitVector,
  insetHalfPlane,
  invertHalfPlane,
  slicePolygon,
  type HalfPlane,
  type Polygon,
} from './convexGeometry';
import type { Range } from './random';
import { NORTH_QUAY, SOUTH_QUAY } from './riverside';
import type { PlanarPoint } from '../../src/lib/geo/projection';

const BELT_WIDTH_M = 750;
const FIELD_SIZE_M: Range = [130, 260];
const FIELD_MARGIN_M = 5;
const ROAD_MARGIN_M = 12;
const MIN_FIELD_AREA_M2 = 2000;
const MEADOW_PROBABILITY = 0.8;

/** Returns the land outside one side of the ring road, between the radii through its ends. */
function createSector(
  plan: CityPlan,
  side: HalfPlane,
  sideCount: number,
): Polygon {
  const outwardRad = Math.atan2(-side.normal[1], -side.normal[0]);
  const radiusNormalRad = Math.PI / 2 - Math.PI / sideCount;
  return [
    insetHalfPlane(invertHalfPlane(side), ROAD_MARGIN_M),
    insetHalfPlane(side, -BELT_WIDTH_M),
    createHalfPlane([0, 0], getUnitVector(outwardRad + radiusNormalRad)),
    createHalfPlane([0, 0], getUnitVector(outwardRad - radiusNormalRad)),
  ].reduce(
    clipPolygon,
    createLoop([0, 0], 4, () => 4 * plan.halfSizeM),
  );
}

function divideLand(
  plan: CityPlan,
  land: Polygon,
  axis: PlanarPoint,
): Polygon[] {
  return plan.random
    .divideRange(getExtent(land, axis), FIELD_SIZE_M)
    .map(([from, to]) =>
      slicePolygon(land, axis, [from + FIELD_MARGIN_M, to - FIELD_MARGIN_M]),
    )
    .filter(isFieldSized);
}

function isFieldSized(land: Polygon): boolean {
  return getAreaM2(land) >= MIN_FIELD_AREA_M2;
}

/** Surrounds `townLand` with meadows, so that the map does not end at the ring road. */
export function addCountryside(plan: CityPlan, townLand: Block): void {
  for (const { plane } of townLand.frontages) {
    const sector = createSector(plan, plane, townLand.frontages.length);
    const meadows = [NORTH_QUAY, SOUTH_QUAY]
      .map(quay => clipPolygon(sector, quay.plane))
      .filter(isFieldSized)
      .flatMap(bank => divideLand(plan, bank, plane.normal))
      .flatMap(strip => divideLand(plan, strip, getPerpendicular(plane.normal)))
      .filter(() => plan.random.nextBoolean(MEADOW_PROBABILITY));
    for (const points of meadows) {
      plan.areas.push({ points, tags: { landuse: 'meadow' } });
    }
  }
}
