import { getSignedArea, isInsideRings, type Ring } from '../geo/rings';
import type { OsmElement, OsmPoint, OsmRelation } from './elements';

/** The outer ring, then its holes. */
export type Polygon = Ring[];

const MIN_RING_POINT_COUNT = 4;

function isSamePoint(a: OsmPoint, b: OsmPoint): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

function isClosed(points: readonly OsmPoint[]): boolean {
  return (
    points.length >= MIN_RING_POINT_COUNT &&
    isSamePoint(points[0], points[points.length - 1])
  );
}

function toRing(points: readonly OsmPoint[]): Ring {
  const ring: Ring = [];
  for (let index = 0; index < points.length; index++) {
    ring.push(points[index].lat, points[index].lon);
  }
  return ring;
}

/** Joins the members with `role`, in any order and direction. Pieces that do not close are dropped. */
function assembleRings(relation: OsmRelation, role: string): Ring[] {
  const pieces = relation.members.flatMap(member =>
    member.role === role && member.geometry?.length ? [member.geometry] : [],
  );
  const rings = pieces.filter(isClosed).map(toRing);
  const openPieces = pieces.filter(piece => !isClosed(piece));
  while (openPieces.length > 0) {
    const points = [...openPieces.splice(0, 1)[0]];
    while (!isClosed(points)) {
      const end = points[points.length - 1];
      const nextIndex = openPieces.findIndex(
        piece =>
          isSamePoint(piece[0], end) ||
          isSamePoint(piece[piece.length - 1], end),
      );
      if (nextIndex < 0) {
        break;
      }
      const [next] = openPieces.splice(nextIndex, 1);
      const aligned = isSamePoint(next[0], end) ? next : [...next].reverse();
      points.push(...aligned.slice(1));
    }
    if (isClosed(points)) {
      rings.push(toRing(points));
    }
  }
  return rings;
}

/** Decides by the majority of vertices, because a hole may touch its outer ring. */
function isHoleOf(hole: Ring, outerRing: Ring): boolean {
  let insideCount = 0;
  for (let index = 2; index < hole.length; index += 2) {
    if (isInsideRings([outerRing], hole[index], hole[index + 1])) {
      insideCount++;
    }
  }
  return 2 * insideCount >= hole.length / 2 - 1;
}

function assemblePolygons(relation: OsmRelation): Polygon[] {
  // Smallest first, so a hole goes to the innermost of nested outer rings.
  const polygons = assembleRings(relation, 'outer')
    .sort((a, b) => Math.abs(getSignedArea(a)) - Math.abs(getSignedArea(b)))
    .map(outerRing => [outerRing]);
  for (const hole of assembleRings(relation, 'inner')) {
    polygons.find(([outerRing]) => isHoleOf(hole, outerRing))?.push(hole);
  }
  return polygons;
}

/** Returns the areas of a closed way or a multipolygon, and none for a node or an open way. */
export function getPolygons(element: OsmElement): Polygon[] {
  if (element.type === 'relation') {
    return assemblePolygons(element);
  }
  return element.type === 'way' && isClosed(element.geometry)
    ? [[toRing(element.geometry)]]
    : [];
}
