import type { PlanarPoint } from '../../src/lib/geo/projection';
import type { OsmTags } from '../../src/lib/osm/elements';
import { createRandom, type Random } from './random';

export interface PlannedShape {
  points: PlanarPoint[];
  tags: OsmTags;
}

/** A disc whose inside is displaced, most at its center, so that its streets curve. */
export interface Bulge {
  center: PlanarPoint;
  radiusM: number;
  displacement: PlanarPoint;
}

/**
 * The city under construction, in metres from its center. Streets and the river
 * are straight here, which keeps every block convex. `warpPoint` bends them.
 */
export interface CityPlan {
  random: Random;
  halfSizeM: number;
  streetCount: number;
  /** Polylines that get a shared node wherever they meet. */
  highways: PlannedShape[];
  /** Rings without a repeated last vertex. */
  areas: PlannedShape[];
  nodes: { point: PlanarPoint; tags: OsmTags }[];
  bulges: Bulge[];
}

export function createCityPlan(seed: number, sizeM: number): CityPlan {
  return {
    random: createRandom(seed),
    halfSizeM: sizeM / 2,
    streetCount: 0,
    highways: [],
    areas: [],
    nodes: [],
    bulges: [],
  };
}

export function addTree(plan: CityPlan, point: PlanarPoint): void {
  plan.nodes.push({ point, tags: { natural: 'tree' } });
}
