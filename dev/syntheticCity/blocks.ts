import { getLengthM } from '../../src/lib/geo/polyline';
import type { PlanarPoint } from '../../src/lib/geo/projection';
import type { CityPlan } from './cityPlan';
import {
  clipPolygon,
  getAreaM2,
  getDepthM,
  getVerticesOnEdge,
  insetHalfPlane,
  invertHalfPlane,
  type HalfPlane,
  type Polygon,
} from './convexGeometry';
import type { Street } from './streets';

/** One side of a block. The edge of `plane` is the street's centreline. */
export interface Frontage {
  plane: HalfPlane;
  street: Street;
}

/** Land enclosed by street centrelines: a river bank, a district or one block of houses. */
export interface Block {
  outline: Polygon;
  frontages: Frontage[];
}

/** A cut that would leave less buildable land than this on one side is not made. */
const MIN_BUILDABLE_AREA_M2 = 1300;

export function getFacadePlane({ plane, street }: Frontage): HalfPlane {
  return insetHalfPlane(plane, street.setbackM);
}

export function getBuildableLand(block: Block, marginM = 0): Polygon {
  return block.frontages.reduce(
    (land, frontage) =>
      clipPolygon(land, insetHalfPlane(getFacadePlane(frontage), marginM)),
    block.outline,
  );
}

/** Returns the distance from `point` to the nearest facade line, negative outside. */
export function getClearanceM(block: Block, point: PlanarPoint): number {
  return Math.min(
    ...block.frontages.map(frontage =>
      getDepthM(point, getFacadePlane(frontage)),
    ),
  );
}

export function getFrontagesByLength(block: Block): Frontage[] {
  const getFrontageLengthM = ({ plane }: Frontage) => {
    const [from, to] = getVerticesOnEdge(block.outline, plane);
    return getLengthM(from, to);
  };
  return [...block.frontages].sort(
    (a, b) => getFrontageLengthM(b) - getFrontageLengthM(a),
  );
}

export function clipBlock(block: Block, frontage: Frontage): Block {
  const outline = clipPolygon(block.outline, frontage.plane);
  const frontages = [...block.frontages, frontage].filter(
    ({ plane }) => getVerticesOnEdge(outline, plane).length >= 2,
  );
  return { outline, frontages };
}

/** Lays a street along the edge of `plane` through `blocks`, and returns the resulting blocks. */
export function cutBlocks(
  plan: CityPlan,
  blocks: Block[],
  { plane, street }: Frontage,
): Block[] {
  return blocks.flatMap(block => {
    const halves = [plane, invertHalfPlane(plane)].map(side =>
      clipBlock(block, { plane: side, street }),
    );
    const leavesSliver = halves.some(
      half => getAreaM2(getBuildableLand(half)) < MIN_BUILDABLE_AREA_M2,
    );
    if (leavesSliver) {
      return [block];
    }
    const points = getVerticesOnEdge(halves[0].outline, plane);
    plan.highways.push({ points, tags: street.tags });
    return halves;
  });
}
