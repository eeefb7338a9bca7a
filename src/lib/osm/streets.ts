import type { LatLon } from '../geo/coordinates';
import { insetAreaOutlines } from './areaOutlines';
import type { OsmElement, OsmWay } from './elements';
import {
  getSidewalkOffsetM,
  getSidewalks,
  isAvoided,
  isCovered,
  isWalkable,
  type Sidewalks,
} from './streetTags';

/** A walkable way. The record is plain JSON, as the tile cache stores it. */
export interface StreetWay {
  id: number;
  /** OSM node ids, parallel to `positions`. Ways connect where they share one. */
  nodeIds: number[];
  positions: LatLon[];
  /** The ids among `nodeIds` that are mapped pedestrian crossings. */
  crossingNodeIds: number[];
  name: string | null;
  sidewalks: Sidewalks;
  /** Distance from the centreline to a sidewalk. 0 for `sidewalks: 'centerline'`. */
  sidewalkOffsetM: number;
  /** A tunnel, passage or arcade: always shade. */
  isCovered: boolean;
  /** Used only where no reasonable alternative exists. */
  isAvoided: boolean;
  isStairs: boolean;
}

function hasCompleteGeometry({ nodes, geometry }: OsmWay): boolean {
  return (
    nodes?.length >= 2 &&
    nodes.length === geometry?.length &&
    geometry.every(
      point => Number.isFinite(point?.lat) && Number.isFinite(point?.lon),
    )
  );
}

function isArea({ nodes, tags }: OsmWay): boolean {
  return tags?.area === 'yes' && nodes[0] === nodes[nodes.length - 1];
}

/** Returns the walkable ways among `elements`. `highway=crossing` nodes are optional. */
export function parseStreetWays(elements: readonly OsmElement[]): StreetWay[] {
  const crossingNodeIds = new Set(
    elements
      .filter(
        ({ type, tags }) => type === 'node' && tags?.highway === 'crossing',
      )
      .map(node => node.id),
  );
  const osmWays = elements.filter(
    (element): element is OsmWay =>
      element.type === 'way' &&
      isWalkable(element.tags ?? {}) &&
      hasCompleteGeometry(element),
  );
  const ways = osmWays.map(
    ({ id, nodes, geometry, tags = {} }): StreetWay => ({
      id,
      nodeIds: nodes,
      positions: geometry.map(({ lat, lon }): LatLon => [lat, lon]),
      crossingNodeIds: nodes.filter(nodeId => crossingNodeIds.has(nodeId)),
      name: tags.name?.trim() || null,
      sidewalks: getSidewalks(tags),
      sidewalkOffsetM: getSidewalkOffsetM(tags),
      isCovered: isCovered(tags),
      isAvoided: isAvoided(tags),
      isStairs: tags.highway === 'steps',
    }),
  );
  const areas = ways.filter((_way, index) => isArea(osmWays[index]));
  return insetAreaOutlines(ways, areas);
}
