import type { PlanarPoint } from '../geo/projection';
import type { ShadowIndex } from '../sun/shadowIndex';
import {
  createArm,
  getCornerIndex,
  getCornerPoint,
  getStreetArms,
  type Arm,
} from './junctionLayout';
import {
  getPolylineLengthM,
  interpolatePoint,
  offsetPolyline,
  slicePolyline,
} from './polyline';
import type { StreetSide } from './routeOption';
import { findSidewalkOffsetM, hasSides } from './sidewalkOffsets';
import type { Junction, StreetEdge } from './streetGraph';

/** The length over which a link leaves its corner and reaches its own line. */
const TRANSITION_LENGTH_M = 3;

/** The pavement between two neighbouring streets at a junction. */
export interface Corner {
  /** Unique within the graph. */
  index: number;
  junction: Junction;
  point: PlanarPoint;
  links: Link[];
}

/** A sidewalk, a path or a street crossing. It is walkable in both directions. */
export interface Link {
  /** Unique within the graph. */
  index: number;
  /** The edge that the link follows, or the one that it crosses. */
  edge: StreetEdge;
  isCrossing: boolean;
  /** The side of `edge`, looking from `from` to `to`. Null for a path or a crossing. */
  side: StreetSide | null;
  from: Corner;
  to: Corner;
  points: PlanarPoint[];
  lengthM: number;
}

interface Layout {
  streetArms: Arm[];
  corners: Corner[];
  hasAllLinks: boolean;
}

function allowsCrossing({ edges, isCrossing }: Junction): boolean {
  return (
    isCrossing ||
    edges.length > 2 ||
    // Where a sidewalk ends, the walker has to change sides.
    edges.some(edge => edge.way.sidewalks !== 'both')
  );
}

/** Returns how far `corner` lies along `arm`, where the link's own line begins. */
function getSetbackM({ point, junction }: Corner, { direction }: Arm): number {
  if (point === junction.point) {
    return 0;
  }
  const alongM =
    (point[0] - junction.point[0]) * direction[0] +
    (point[1] - junction.point[1]) * direction[1];
  return Math.max(alongM, 0) + TRANSITION_LENGTH_M;
}

/**
 * Creates the graph that a pedestrian walks, over the edges that `isUsable`
 * accepts. It is built on demand, as a search visits a small part of the tiles.
 */
export function createSidewalkGraph(
  shadowIndex: ShadowIndex,
  isUsable: (edge: StreetEdge) => boolean,
) {
  const layouts = new Map<Junction, Layout>();
  const offsetsM = {
    left: new Map<StreetEdge, number>(),
    right: new Map<StreetEdge, number>(),
  };
  let cornerCount = 0;
  let linkCount = 0;

  function getOffsetM(edge: StreetEdge, side: StreetSide): number {
    let offsetM = offsetsM[side].get(edge);
    if (offsetM === undefined) {
      offsetM = findSidewalkOffsetM(edge, side, shadowIndex);
      offsetsM[side].set(edge, offsetM);
    }
    return offsetM;
  }

  function placeCorner(center: PlanarPoint, arm: Arm, next: Arm): PlanarPoint {
    const point = getCornerPoint(
      center,
      arm,
      getOffsetM(arm.edge, arm.isOutgoing ? 'left' : 'right'),
      next,
      getOffsetM(next.edge, next.isOutgoing ? 'right' : 'left'),
    );
    return shadowIndex.isInsideFootprint(point[0], point[1])
      ? interpolatePoint(center, point, 0.5)
      : point;
  }

  function addLink(
    edge: StreetEdge,
    side: StreetSide | null,
    from: Corner,
    to: Corner,
    points: PlanarPoint[],
  ): void {
    const link: Link = {
      index: linkCount++,
      edge,
      isCrossing: from.junction === to.junction,
      side,
      from,
      to,
      points,
      lengthM: getPolylineLengthM(points),
    };
    from.links.push(link);
    to.links.push(link);
  }

  function getLayout(junction: Junction): Layout {
    const existing = layouts.get(junction);
    if (existing) {
      return existing;
    }
    const streetArms = getStreetArms(junction);
    const armCount = streetArms.length;
    const points =
      armCount < 2
        ? [junction.point]
        : streetArms.map((arm, index) =>
            placeCorner(
              junction.point,
              arm,
              streetArms[(index + 1) % armCount],
            ),
          );
    const corners = points.map(
      (point): Corner => ({ index: cornerCount++, junction, point, links: [] }),
    );
    if (armCount >= 2 && allowsCrossing(junction)) {
      // Two corners have one crossing between them, not one over each arm.
      for (let index = armCount === 2 ? 1 : 0; index < armCount; index++) {
        const from = corners[(index + armCount - 1) % armCount];
        const to = corners[index];
        addLink(streetArms[index].edge, null, from, to, [from.point, to.point]);
      }
    }
    const layout = { streetArms, corners, hasAllLinks: false };
    layouts.set(junction, layout);
    return layout;
  }

  /** `side` is relative to the direction of the arm's edge. */
  function findCorner(
    { streetArms, corners }: Layout,
    arm: Arm,
    side: StreetSide | null,
  ): Corner {
    if (corners.length === 1) {
      return corners[0];
    }
    if (side === null) {
      return corners[getCornerIndex(streetArms, arm.angleRad)];
    }
    const armIndex = streetArms.findIndex(({ edge }) => edge === arm.edge);
    const isOutwardLeft = arm.isOutgoing === (side === 'left');
    return corners[
      isOutwardLeft
        ? armIndex
        : (armIndex + corners.length - 1) % corners.length
    ];
  }

  function addEdgeLinks(edge: StreetEdge): void {
    const fromLayout = getLayout(edge.from);
    const toLayout = getLayout(edge.to);
    const fromArm = createArm(edge.from, edge);
    const toArm = createArm(edge.to, edge);

    function addSideLink(side: StreetSide | null): void {
      const from = findCorner(fromLayout, fromArm, side);
      const to = findCorner(toLayout, toArm, side);
      const startM = getSetbackM(from, fromArm);
      const endM = edge.lengthM - getSetbackM(to, toArm);
      if (side === null && startM === 0 && endM === edge.lengthM) {
        addLink(edge, side, from, to, edge.points);
        return;
      }
      let line = startM < endM ? slicePolyline(edge.points, startM, endM) : [];
      if (side !== null && line.length > 0) {
        const offsetM = getOffsetM(edge, side);
        line = offsetPolyline(line, side === 'left' ? offsetM : -offsetM);
      }
      addLink(edge, side, from, to, [from.point, ...line, to.point]);
    }

    const { way } = edge;
    if (!hasSides(way)) {
      addSideLink(null);
      return;
    }
    if (way.sidewalks !== 'right') {
      addSideLink('left');
    }
    if (way.sidewalks !== 'left') {
      addSideLink('right');
    }
  }

  const linkedEdges = new Set<StreetEdge>();
  return {
    getCorners: (junction: Junction) => getLayout(junction).corners,
    getLinks(corner: Corner): Link[] {
      const layout = getLayout(corner.junction);
      if (!layout.hasAllLinks) {
        layout.hasAllLinks = true;
        for (const edge of corner.junction.edges) {
          if (!linkedEdges.has(edge) && isUsable(edge)) {
            linkedEdges.add(edge);
            addEdgeLinks(edge);
          }
        }
      }
      return corner.links;
    },
  };
}

export type SidewalkGraph = ReturnType<typeof createSidewalkGraph>;
