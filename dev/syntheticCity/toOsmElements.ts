import type { LatLon } from '../../src/lib/geo/coordinates';
import { getLengthM, interpolatePoint } from '../../src/lib/geo/polyline';
import {
  createProjection,
  type PlanarPoint,
} from '../../src/lib/geo/projection';
import type {
  OsmElement,
  OsmNode,
  OsmPoint,
  OsmWay,
} from '../../src/lib/osm/elements';
import type { CityPlan, PlannedShape } from './cityPlan';
import { closeRing } from './convexGeometry';
import { insertJunctions } from './insertJunctions';
import { warpPoint } from './warpPoint';

/** Longer edges get extra vertices, so that they follow the warp. */
const MAX_EDGE_LENGTH_M = 36;
/** Street vertices in the same cell of this grid are one node. */
const NODE_CELLS_PER_METER = 3;
const COORDINATE_SCALE = 1e7;

function subdivideEdges(points: PlanarPoint[]): PlanarPoint[] {
  const result = [points[0]];
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const partCount = Math.ceil(getLengthM(from, to) / MAX_EDGE_LENGTH_M);
    for (let partIndex = 1; partIndex < partCount; partIndex++) {
      result.push(interpolatePoint(from, to, partIndex / partCount));
    }
    result.push(to);
  }
  return result;
}

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** Bends `plan` and returns it as the elements of an Overpass `out geom` response. */
export function toOsmElements(plan: CityPlan, center: LatLon): OsmElement[] {
  const projection = createProjection(center);
  const streetNodes = new Map<string, { id: number; position: OsmPoint }>();
  let lastId = 0;

  function toOsmPoint(point: PlanarPoint): OsmPoint {
    const position = projection.toLatLon(warpPoint(point, plan.bulges));
    return {
      lat: roundCoordinate(position[0]),
      lon: roundCoordinate(position[1]),
    };
  }

  function getStreetNode(point: PlanarPoint) {
    const key = point.map(m => Math.round(m * NODE_CELLS_PER_METER)).join();
    const node = streetNodes.get(key) ?? {
      id: ++lastId,
      position: toOsmPoint(point),
    };
    streetNodes.set(key, node);
    return node;
  }

  function createHighway({ points, tags }: PlannedShape): OsmWay {
    const nodes = subdivideEdges(points)
      .map(getStreetNode)
      .filter((node, index, all) => node !== all[index - 1]);
    return {
      type: 'way',
      id: ++lastId,
      nodes: nodes.map(node => node.id),
      geometry: nodes.map(node => node.position),
      tags,
    };
  }

  function createArea({ points, tags }: PlannedShape): OsmWay {
    const geometry = subdivideEdges(closeRing(points)).map(toOsmPoint);
    const nodes = geometry.slice(1).map(() => ++lastId);
    nodes.push(nodes[0]);
    return { type: 'way', id: ++lastId, nodes, geometry, tags };
  }

  const polylines = insertJunctions(plan.highways.map(({ points }) => points));
  return [
    ...plan.nodes.map(
      ({ point, tags }): OsmNode => ({
        type: 'node',
        id: ++lastId,
        ...toOsmPoint(point),
        tags,
      }),
    ),
    ...plan.highways.map(({ tags }, index) =>
      createHighway({ points: polylines[index], tags }),
    ),
    ...plan.areas.map(createArea),
  ];
}
