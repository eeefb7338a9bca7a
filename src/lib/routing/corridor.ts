import { getDirection, getLengthM } from '../geo/polyline';
import type { PlanarPoint, Projection } from '../geo/projection';
import type { StreetWay } from '../osm/streets';
import type { StreetEdge } from './streetGraph';

/** Creates the tests for the area within `radiusM` of the line between two points. */
export function createCorridor(
  from: PlanarPoint,
  to: PlanarPoint,
  radiusM: number,
  { toPlanar }: Projection,
) {
  const [fromX, fromY] = from;
  const [axisX, axisY] = getDirection(from, to);
  const lengthM = getLengthM(from, to);

  /** Returns how far `point` lies inside the corridor, or a negative distance outside it. */
  function getMarginM(point: PlanarPoint): number {
    const x = point[0] - fromX;
    const y = point[1] - fromY;
    const alongM = x * axisX + y * axisY;
    const leftM = y * axisX - x * axisY;
    const beyondM = alongM < 0 ? alongM : Math.max(alongM - lengthM, 0);
    return radiusM - Math.sqrt(leftM * leftM + beyondM * beyondM);
  }

  return {
    containsEdge: (edge: StreetEdge): boolean =>
      getMarginM(edge.points[0]) >= edge.lengthM ||
      edge.points.every(point => getMarginM(point) >= 0),
    /** Returns false only when `way` lies wholly outside. */
    mayTouchWay({ positions }: StreetWay): boolean {
      let previous = toPlanar(positions[0]);
      let clearanceM = -getMarginM(previous);
      for (let index = 1; index < positions.length && clearanceM > 0; index++) {
        const point = toPlanar(positions[index]);
        clearanceM = -getMarginM(point) - getLengthM(previous, point);
        previous = point;
      }
      return clearanceM <= 0;
    },
  };
}
