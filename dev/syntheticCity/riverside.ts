import type { PlanarPoint } from '../../src/lib/geo/projection';
import type { OsmTags } from '../../src/lib/osm/elements';
import type { Frontage } from './blocks';
import { addTree, type CityPlan } from './cityPlan';
import { getDepthM, type HalfPlane, type Polygon } from './convexGeometry';
import type { Range } from './random';
import { createNamedStreet } from './streets';

// The cross-section of the river, in metres north of the promenade.
const NORTH_QUAY_Y = 44;
const LAWN_Y: Range = [5, 34];
const WATER_Y: Range = [-78, -7];
const SOUTH_QUAY_Y = -88;

/** The river continues beyond the town, so that its ends are rarely on screen. */
const RIVER_OVERHANG_M = 900;
const TREE_SPACING_M: Range = [14, 26];
const MIN_LAWN_LENGTH_M = 14;
const LAWN_MARGIN_M = 5;
const MIN_PATH_GAP_M = 25;
const BRIDGE_NAMES = ['Mill', 'Old Stone', 'Lantern', 'Iron', 'Swan', 'Toll'];

export const NORTH_QUAY: Frontage = {
  plane: { normal: [0, 1], offsetM: NORTH_QUAY_Y },
  street: createNamedStreet('road', 'North Quay'),
};

export const SOUTH_QUAY: Frontage = {
  plane: { normal: [0, -1], offsetM: -SOUTH_QUAY_Y },
  street: createNamedStreet('road', 'South Quay'),
};

function createRectangle([west, east]: Range, [south, north]: Range): Polygon {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

/** Returns the x of every way's end on the quay, from west to east. */
function findQuayJunctions(plan: CityPlan, quay: Frontage): number[] {
  const xs = plan.highways
    .flatMap(({ points }) => points)
    .filter(point => Math.abs(getDepthM(point, quay.plane)) < 0.01)
    .map(([x]) => Math.round(x * 1e6) / 1e6);
  return [...new Set(xs)].sort((a, b) => a - b);
}

function getEdgePointAtY(plane: HalfPlane, y: number): PlanarPoint {
  return [(plane.offsetM - plane.normal[1] * y) / plane.normal[0], y];
}

function addBridge(plan: CityPlan, points: PlanarPoint[], tags: OsmTags): void {
  plan.highways.push({ points, tags: { ...tags, bridge: 'yes', layer: '1' } });
}

function addRoadBridges(plan: CityPlan, avenues: Frontage[]): void {
  avenues.forEach(({ plane, street }, index) => {
    const [north, promenade, south] = [NORTH_QUAY_Y, 0, SOUTH_QUAY_Y].map(y =>
      getEdgePointAtY(plane, y),
    );
    const name = `${BRIDGE_NAMES[index % BRIDGE_NAMES.length]} Bridge`;
    plan.highways.push({ points: [north, promenade], tags: street.tags });
    addBridge(plan, [promenade, south], { ...street.tags, name });
  });
}

function addLawn(plan: CityPlan, xRange: Range): void {
  plan.areas.push({
    points: createRectangle(xRange, LAWN_Y),
    tags: { leisure: 'park' },
  });
  for (const [west, east] of plan.random.divideRange(xRange, TREE_SPACING_M)) {
    const y = plan.random.nextNumber([LAWN_Y[0] + 10, LAWN_Y[1] - 4]);
    addTree(plan, [(west + east) / 2, y]);
  }
}

/** Adds the river, its bridges and the promenade. Every other street must be laid already. */
export function addRiverside(plan: CityPlan, avenues: Frontage[]): void {
  const junctionXs = findQuayJunctions(plan, NORTH_QUAY);
  const riverEndX = plan.halfSizeM + RIVER_OVERHANG_M;
  plan.areas.push({
    points: createRectangle([-riverEndX, riverEndX], WATER_Y),
    tags: { natural: 'water', water: 'river', name: 'River Amble' },
  });
  plan.highways.push({
    points: [junctionXs[0], 0, junctionXs[junctionXs.length - 1]].map(x => [
      x,
      0,
    ]),
    tags: { highway: 'pedestrian', name: 'Riverside Promenade' },
  });
  addRoadBridges(plan, avenues);
  addBridge(
    plan,
    [
      [0, 0],
      [0, SOUTH_QUAY_Y],
    ],
    { highway: 'footway', name: 'Kingfisher Footbridge' },
  );

  const avenueXs = avenues.map(
    ({ plane }) => getEdgePointAtY(plane, NORTH_QUAY_Y)[0],
  );
  junctionXs.forEach((x, index) => {
    if (avenueXs.every(avenueX => Math.abs(avenueX - x) > MIN_PATH_GAP_M)) {
      plan.highways.push({
        points: [NORTH_QUAY_Y, 0].map(y => [x, y]),
        tags: { highway: 'footway' },
      });
    }
    const lawnX: Range = [
      x + LAWN_MARGIN_M,
      (junctionXs[index + 1] ?? x) - LAWN_MARGIN_M,
    ];
    if (lawnX[1] - lawnX[0] >= MIN_LAWN_LENGTH_M) {
      addLawn(plan, lawnX);
    }
  });
}
