import { getLengthM, interpolatePoint } from '../../src/lib/geo/polyline';
import type { PlanarPoint } from '../../src/lib/geo/projection';
import type { OsmTags } from '../../src/lib/osm/elements';
import { getBuildableLand, getClearanceM, type Block } from './blocks';
import { addTree, type CityPlan } from './cityPlan';
import {
  closeRing,
  createLoop,
  getAreaM2,
  getCenter,
  getDepthM,
  getUnitVector,
  projectOnto,
  type Polygon,
} from './convexGeometry';

const FOOTWAY: OsmTags = { highway: 'footway' };
const PARK_AREA_PER_TREE_M2 = 330;
/** Leaves a treeless margin along the edge. */
const TREE_SHARE_OF_AREA = 0.85;
const MIN_GATE_SPACING_M = 45;
const SQUARE_TREE_MARGIN_M = 5;
/** Multiples of it spread evenly modulo 1, so trees do not clump. */
const GOLDEN_RATIO = 1.618;

/** Adds trees between the edge of `polygon` and `innerFraction` of the way out from its center. */
export function scatterTrees(
  plan: CityPlan,
  polygon: Polygon,
  areaPerTreeM2: number,
  innerFraction = 0,
): void {
  const { random } = plan;
  const center = getCenter(polygon);
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    const treeCount = Math.round(getAreaM2([center, from, to]) / areaPerTreeM2);
    for (let treeIndex = 0; treeIndex < treeCount; treeIndex++) {
      const alongFraction = (treeIndex + random.nextNumber([0, 1])) / treeCount;
      const areaFraction =
        (treeIndex * GOLDEN_RATIO + random.nextNumber([0, 0.25])) % 1;
      const outwardFraction = Math.sqrt(
        innerFraction ** 2 +
          areaFraction * (TREE_SHARE_OF_AREA - innerFraction ** 2),
      );
      const edgePoint = interpolatePoint(from, to, alongFraction);
      addTree(plan, interpolatePoint(center, edgePoint, outwardFraction));
    }
  });
}

/** Returns the street corners of `block`, without those close to the next one. */
function getCorners({ outline }: Block): PlanarPoint[] {
  return outline.filter(
    (corner, index) =>
      getLengthM(corner, outline[(index + 1) % outline.length]) >
      MIN_GATE_SPACING_M,
  );
}

function getSideMidpoints({ outline }: Block): PlanarPoint[] {
  return outline.flatMap((from, index) => {
    const to = outline[(index + 1) % outline.length];
    return getLengthM(from, to) > 2 * MIN_GATE_SPACING_M
      ? [interpolatePoint(from, to, 0.5)]
      : [];
  });
}

/** Adds `loop` as a path, and a path from each gate to its nearest vertex. */
function addLoopWithSpokes(
  plan: CityPlan,
  loop: PlanarPoint[],
  gates: PlanarPoint[],
  tags: OsmTags,
): void {
  plan.highways.push({ points: closeRing(loop), tags });
  for (const gate of gates) {
    const nearest = loop.reduce((a, b) =>
      getLengthM(gate, b) < getLengthM(gate, a) ? b : a,
    );
    plan.highways.push({ points: [gate, nearest], tags });
  }
}

function addFountain(plan: CityPlan, center: PlanarPoint, radiusM: number) {
  plan.areas.push({
    points: createLoop(center, 14, () => radiusM),
    tags: { natural: 'water', amenity: 'fountain' },
  });
}

/** Turns `block` into a formal garden, with paths that meet at a fountain. */
export function addGardenSquare(
  plan: CityPlan,
  block: Block,
  name?: string,
): void {
  const land = getBuildableLand(block);
  const center = getCenter(land);
  const radiusM = 0.4 * getClearanceM(block, center);
  plan.areas.push({
    points: land,
    tags: name ? { leisure: 'park', name } : { leisure: 'park' },
  });
  const loop = createLoop(center, 16, () => radiusM);
  addLoopWithSpokes(plan, loop, getCorners(block), FOOTWAY);
  addFountain(plan, center, 0.4 * radiusM);
  scatterTrees(plan, land, PARK_AREA_PER_TREE_M2, 0.55);
}

/** Turns `block` into a paved square with a fountain and a tree on each long side. */
export function addPavedSquare(
  plan: CityPlan,
  block: Block,
  name: string,
): void {
  const land = getBuildableLand(block);
  const center = getCenter(land);
  const radiusM = 0.45 * getClearanceM(block, center);
  const tags = { highway: 'pedestrian', name };
  plan.highways.push({
    points: closeRing(land),
    tags: { ...tags, area: 'yes', place: 'square' },
  });
  const loop = createLoop(center, 16, () => radiusM);
  addLoopWithSpokes(plan, loop, getCorners(block), { ...FOOTWAY, name });
  addFountain(plan, center, 0.5 * radiusM);
  getSideMidpoints({
    ...block,
    outline: getBuildableLand(block, SQUARE_TREE_MARGIN_M),
  }).forEach(point => addTree(plan, point));
}

/** Returns about the distance from `origin` to the surrounding streets, along `angleRad`. */
function getReachM(block: Block, origin: PlanarPoint, angleRad: number) {
  const direction = getUnitVector(angleRad);
  // A p-norm of the inverse distances rounds off the corners.
  const sum = block.frontages.reduce((total, { plane }) => {
    const approach = Math.max(0, -projectOnto(direction, plane.normal));
    return total + (approach / getDepthM(origin, plane)) ** 4;
  }, 0);
  return sum ** -0.25;
}

/** Turns a whole district into a landscape park with a lake and two winding circuits. */
export function addLandscapePark(
  plan: CityPlan,
  district: Block,
  name: string,
): void {
  const land = getBuildableLand(district);
  const center = getCenter(land);
  const phaseRad = plan.random.nextJitter(Math.PI);
  const createWindingLoop = (reachFraction: number, lobeCount: number) =>
    createLoop(
      center,
      60,
      angleRad =>
        getReachM(district, center, angleRad) *
        (reachFraction + 0.05 * Math.sin(lobeCount * angleRad + phaseRad)),
    );
  const outerLoop = createWindingLoop(0.76, 5);
  plan.areas.push(
    { points: land, tags: { leisure: 'park', name } },
    { points: createWindingLoop(0.27, 3), tags: { natural: 'water' } },
  );
  addLoopWithSpokes(
    plan,
    outerLoop,
    [...getCorners(district), ...getSideMidpoints(district)],
    { ...FOOTWAY, name: `${name} Circuit` },
  );
  addLoopWithSpokes(
    plan,
    createWindingLoop(0.37, 3),
    outerLoop.filter((_, index) => index % 10 === 0),
    { ...FOOTWAY, name: 'Lakeside Path' },
  );
  scatterTrees(plan, land, 2 * PARK_AREA_PER_TREE_M2, 0.45);
}
