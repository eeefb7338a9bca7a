import type { LatLon } from '../geo/coordinates';
import { offsetPolyline } from '../geo/polyline';
import { createProjection, getDegreeScale } from '../geo/projection';
import { getSignedArea } from '../geo/rings';
import type { StreetWay } from './streets';

/** How far inside its outline a square is walked. */
const AREA_INSET_M = 1.5;

/** Metres east and north, summed over the `count` outlines that share a node. */
interface NodeShift {
  x: number;
  y: number;
  count: number;
}

function addInsetShifts(
  { nodeIds, positions }: StreetWay,
  shifts: Map<number, NodeShift>,
): void {
  const points = positions.map(createProjection(positions[0]).toPlanar);
  const isCounterClockwise = getSignedArea(positions.flat()) > 0;
  // The last vertex goes in front as well, so that the first has both its neighbours.
  const insetPoints = offsetPolyline(
    [points[points.length - 2], ...points],
    isCounterClockwise ? AREA_INSET_M : -AREA_INSET_M,
  ).slice(1);
  nodeIds.slice(0, -1).forEach((nodeId, index) => {
    const { x, y, count } = shifts.get(nodeId) ?? { x: 0, y: 0, count: 0 };
    shifts.set(nodeId, {
      x: x + insetPoints[index][0] - points[index][0],
      y: y + insetPoints[index][1] - points[index][1],
      count: count + 1,
    });
  });
}

function shiftPosition(position: LatLon, shift?: NodeShift): LatLon {
  if (shift === undefined) {
    return position;
  }
  const [lat, lon] = position;
  const { metersPerLatDegree, metersPerLonDegree } = getDegreeScale(lat);
  return [
    lat + shift.y / shift.count / metersPerLatDegree,
    lon + shift.x / shift.count / metersPerLonDegree,
  ];
}

/**
 * Moves the nodes of `areas`, the closed outlines of squares among `ways`,
 * inward in every way that uses them. An outline usually lies on the walls
 * around it, where a route would run half inside the buildings.
 */
export function insetAreaOutlines(
  ways: StreetWay[],
  areas: readonly StreetWay[],
): StreetWay[] {
  const shifts = new Map<number, NodeShift>();
  areas.forEach(area => addInsetShifts(area, shifts));
  return ways.map(way =>
    way.nodeIds.some(nodeId => shifts.has(nodeId))
      ? {
          ...way,
          positions: way.positions.map((position, index) =>
            shiftPosition(position, shifts.get(way.nodeIds[index])),
          ),
        }
      : way,
  );
}
