import type { LatLon } from '../geo/coordinates';
import type { OsmElement, OsmWay } from './elements';
import {
  getSidewalkOffsetM,
  getSidewalks,
  isAvoided,
  isCovered,
  isWalkable,
  type Sidewalks,
} from './streetsTags';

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

/** Returns the walkable ways among `elements`. `highway=crossing` nodes are optional. */
export function parseStreetWays(elements: readonly OsmElement[]): StreetWay[] {
  const crossingNodeIds = new Set(
    elements
      .filter(
        ({ type, tags }) => type === 'node' && tags?.highway === 'crossing',
      )
      .map(node => node.id),
  );
  return elements.flatMap(element => {
    const tags = element.tags ?? {};
    if (
      element.type !== 'way' ||
      !isWalkable(tags) ||
      !hasCompleteGeometry(element)
    ) {
      return [];
    }
    return {
      id: element.id,
      nodeIds: element.nodes,
      positions: element.geometry.map(({ lat, lon }): LatLon => [lat, lon]),
      crossingNodeIds: element.nodes.filter(id => crossingNodeIds.has(id)),
      name: tags.name?.trim() || null,
      sidewalks: getSidewalks(tags),
      sidewalkOffsetM: getSidewalkOffsetM(tags),
      isCovered: isCovered(tags),
      isAvoided: isAvoided(tags),
    };
  });
}
