import { toRadians } from '../../src/lib/geo/coordinates';
import { clipBlock, cutBlocks, type Block, type Frontage } from './blocks';
import type { CityPlan } from './cityPlan';
import {
  createHalfPlane,
  createLoop,
  getCenter,
  getExtent,
  getUnitVector,
  getVerticesOnEdge,
} from './convexGeometry';
import type { Range } from './random';
import { NORTH_QUAY, SOUTH_QUAY } from './riverside';
import { createNamedStreet, createStreet } from './streets';

const RING_ROAD_SIDE_COUNT = 12;
const RING_ROAD_RADIUS_FACTOR: Range = [1.04, 1.14];
const DISTRICT_SIZE_M: Range = [420, 680];
const AVENUE_SPACING_M = 544;
/** Keeps the outermost avenues clear of the ring road. */
const AVENUE_SHARE_OF_WIDTH = 0.85;
const MAX_AVENUE_TILT_RAD = toRadians(16);
const MAX_ROAD_TILT_RAD = toRadians(24);

const GRAND_BOULEVARD_START_X = 250;

/** The diagonal that leads from the old town to the station. */
const GRAND_BOULEVARD: Frontage = {
  plane: createHalfPlane([300, 330], getUnitVector(toRadians(132))),
  street: createNamedStreet('boulevard', 'Grand Boulevard'),
};

export function createTownLand({ random, halfSizeM }: CityPlan): Block {
  const street = createNamedStreet('road', 'Rampart Road');
  const unbounded: Block = {
    outline: createLoop([0, 0], 4, () => 4 * halfSizeM),
    frontages: [],
  };
  return createLoop([0, 0], RING_ROAD_SIDE_COUNT, () => 1)
    .map(normal => ({
      normal,
      offsetM: -halfSizeM * random.nextNumber(RING_ROAD_RADIUS_FACTOR),
    }))
    .reduce((land, plane) => clipBlock(land, { plane, street }), unbounded);
}

/** Returns the avenues that cross the river, from west to east. */
export function createAvenues(plan: CityPlan): Frontage[] {
  const countPerSide = Math.round(
    (AVENUE_SHARE_OF_WIDTH * plan.halfSizeM) / AVENUE_SPACING_M,
  );
  return Array.from({ length: 2 * countPerSide }, (_, index) => {
    const x = (index - countPerSide + 0.5) * AVENUE_SPACING_M;
    const tiltRad = plan.random.nextJitter(MAX_AVENUE_TILT_RAD);
    return {
      plane: createHalfPlane([x, 0], getUnitVector(tiltRad)),
      street: createStreet(plan, 'avenue'),
    };
  });
}

function cutIntoDistricts(plan: CityPlan, strip: Block): Block[] {
  const [x] = getCenter(strip.outline);
  return plan.random
    .divideRange(getExtent(strip.outline, [0, 1]), DISTRICT_SIZE_M)
    .slice(1)
    .reduce(
      (districts, [y]) => {
        const tiltRad = plan.random.nextJitter(MAX_ROAD_TILT_RAD);
        return cutBlocks(plan, districts, {
          plane: createHalfPlane([x, y], getUnitVector(Math.PI / 2 + tiltRad)),
          street: createStreet(plan, 'road'),
        });
      },
      [strip],
    );
}

/** Lays the ring road, the quays and the main roads, and returns the districts between them. */
export function layMainRoads(
  plan: CityPlan,
  townLand: Block,
  avenues: Frontage[],
): Block[] {
  const banks = [NORTH_QUAY, SOUTH_QUAY].map(quay => clipBlock(townLand, quay));
  for (const { outline, frontages } of banks) {
    for (const { plane, street } of frontages) {
      const points = getVerticesOnEdge(outline, plane);
      plan.highways.push({ points, tags: street.tags });
    }
  }
  return avenues
    .reduce((strips, avenue) => cutBlocks(plan, strips, avenue), banks)
    .flatMap(strip => cutIntoDistricts(plan, strip))
    .flatMap(district =>
      getCenter(district.outline)[0] > GRAND_BOULEVARD_START_X
        ? cutBlocks(plan, [district], GRAND_BOULEVARD)
        : [district],
    );
}
