import type { LatLon } from '../../src/lib/geo/coordinates';
import {
  createProjection,
  type PlanarPoint,
} from '../../src/lib/geo/projection';
import { getTileBox, getTilesNear } from '../../src/lib/geo/tiles';
import type {
  OsmElement,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '../../src/lib/osm/elements';
import { parseFootprints } from '../../src/lib/osm/footprints';
import { createBuildingTile } from '../../src/lib/sun/buildingTile';
import { createShadowIndex } from '../../src/lib/sun/shadowIndex';
import type { SunPosition } from '../../src/lib/sun/sunPosition';

export const SOUTH_SUN: SunPosition = { azimuthDeg: 180, elevationDeg: 45 };

const TILE_RADIUS_M = 1000;

/** Returns the closed counter-clockwise ring between two corners. */
export function createRectangle(
  west: number,
  south: number,
  east: number,
  north: number,
): PlanarPoint[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Builds OSM elements from points in metres east and north of `origin`. */
export function createBuildingFactory(origin: LatLon) {
  const projection = createProjection(origin);
  let lastId = 0;

  const toGeometry = (points: readonly PlanarPoint[]) =>
    points.map(projection.toLatLon).map(([lat, lon]) => ({ lat, lon }));

  function createWay(points: readonly PlanarPoint[], tags: OsmTags): OsmWay {
    const nodes = points.map(() => ++lastId);
    return {
      type: 'way',
      id: ++lastId,
      nodes,
      geometry: toGeometry(points),
      tags,
    };
  }

  function createMultipolygon(
    members: [role: string, points: PlanarPoint[]][],
    tags: OsmTags,
  ): OsmRelation {
    return {
      type: 'relation',
      id: ++lastId,
      members: members.map(([role, points]) => ({
        type: 'way',
        ref: ++lastId,
        role,
        geometry: toGeometry(points),
      })),
      tags: { type: 'multipolygon', ...tags },
    };
  }

  const createTiles = (elements: OsmElement[]) =>
    getTilesNear([origin], TILE_RADIUS_M).map(address =>
      createBuildingTile(
        address,
        parseFootprints(elements, getTileBox(address)),
      ),
    );

  return {
    projection,
    createWay,
    createMultipolygon,
    createBuilding: (points: readonly PlanarPoint[], heightM: number) =>
      createWay(points, { building: 'yes', height: String(heightM) }),
    createTiles,
    createIndex: (elements: OsmElement[]) =>
      createShadowIndex(createTiles(elements), projection),
  };
}
