import {
  getDirection,
  getPolylineLengthM,
  interpolatePoint,
} from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import type { ShadowIndex } from '../sun/shadowIndex';
import {
  getCornerIndex,
  getCornerPoint,
  getStreetArms,
  type Arm,
} from './junctionLayout';
import type { StreetSide } from './routeOption';
import { getLinkPoints, type Corner, type Link } from './sidewalkLinks';
import { findSidewalkOffsetM, hasSides } from './sidewalkOffsets';
import type { Junction, StreetEdge, StreetGraph } from './streetGraph';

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

/**
 * Creates the graph that a pedestrian walks, over the edges that `isUsable`
 * accepts. It is built on demand, as a search visits a small part of `graph`.
 */
export function createSidewalkGraph(
  graph: StreetGraph,
  shadowIndex: ShadowIndex,
  isUsable: (edge: StreetEdge) => boolean,
) {
  const layouts = new Array<Layout | undefined>(graph.junctions.length);
  const offsetsM = {
    left: new Array<number | undefined>(graph.edges.length),
    right: new Array<number | undefined>(graph.edges.length),
  };
  const isEdgeVisited = new Uint8Array(graph.edges.length);
  let cornerCount = 0;
  let linkCount = 0;

  function getOffsetM(edge: StreetEdge, side: StreetSide): number {
    return (offsetsM[side][edge.index] ??= findSidewalkOffsetM(
      edge,
      side,
      shadowIndex,
    ));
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

  function createCorner(junction: Junction, point: PlanarPoint): Corner {
    return { index: cornerCount++, junction, point, links: [] };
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
      lengthM:
        points === edge.points ? edge.lengthM : getPolylineLengthM(points),
      direction: getDirection(from.point, to.point),
    };
    from.links.push(link);
    to.links.push(link);
  }

  function createLayout(junction: Junction): Layout {
    const streetArms = getStreetArms(junction);
    const armCount = streetArms.length;
    if (armCount < 2) {
      const corner = createCorner(junction, junction.point);
      return { streetArms, corners: [corner], hasAllLinks: false };
    }
    const corners = streetArms.map((arm, index) =>
      createCorner(
        junction,
        placeCorner(junction.point, arm, streetArms[(index + 1) % armCount]),
      ),
    );
    if (allowsCrossing(junction)) {
      // Two corners have one crossing between them, not one over each arm.
      for (let index = armCount === 2 ? 1 : 0; index < armCount; index++) {
        const from = corners[(index + armCount - 1) % armCount];
        const to = corners[index];
        addLink(streetArms[index].edge, null, from, to, [from.point, to.point]);
      }
    }
    return { streetArms, corners, hasAllLinks: false };
  }

  function getLayout(junction: Junction): Layout {
    return (layouts[junction.index] ??= createLayout(junction));
  }

  function findCorner(
    junction: Junction,
    edge: StreetEdge,
    side: StreetSide | null,
  ): Corner {
    const { streetArms, corners } = getLayout(junction);
    return corners.length === 1
      ? corners[0]
      : corners[getCornerIndex(junction, streetArms, edge, side)];
  }

  function addSideLink(edge: StreetEdge, side: StreetSide | null): void {
    const from = findCorner(edge.from, edge, side);
    const to = findCorner(edge.to, edge, side);
    const offsetM = side === null ? 0 : getOffsetM(edge, side);
    const leftM = side === 'right' ? -offsetM : offsetM;
    addLink(edge, side, from, to, getLinkPoints(edge, from, to, leftM));
  }

  function addEdgeLinks(edge: StreetEdge): void {
    if (isEdgeVisited[edge.index] || !isUsable(edge)) {
      return;
    }
    isEdgeVisited[edge.index] = 1;
    const { way } = edge;
    if (!hasSides(way)) {
      addSideLink(edge, null);
      return;
    }
    if (way.sidewalks !== 'right') {
      addSideLink(edge, 'left');
    }
    if (way.sidewalks !== 'left') {
      addSideLink(edge, 'right');
    }
  }

  return {
    getCorners: (junction: Junction) => getLayout(junction).corners,
    getLinks({ junction, links }: Corner): Link[] {
      const layout = getLayout(junction);
      if (!layout.hasAllLinks) {
        layout.hasAllLinks = true;
        junction.edges.forEach(addEdgeLinks);
      }
      return links;
    },
  };
}

export type SidewalkGraph = ReturnType<typeof createSidewalkGraph>;
