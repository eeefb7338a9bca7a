import {
  getBearingDeg,
  offsetPosition,
  type LatLon,
} from '../../src/lib/geo/coordinates';
import {
  measureGeometry,
  type MeasuredGeometry,
} from '../../src/lib/routing/routeGeometry';

/** Creates a point that moves along a route, or away from it after a wrong turn. */
export function createSimulatedWalker(initialPosition: LatLon) {
  let position = initialPosition;
  let route: MeasuredGeometry | null = null;
  /** From `position` to the route, then along it. Null until the next step plans it. */
  let path: { line: MeasuredGeometry; walkedM: number } | null = null;
  let wrongBearingDeg: number | null = null;

  function planPath(line: MeasuredGeometry) {
    const { distanceAlongM } = line.matchPosition(position);
    const remainder = line.slice(distanceAlongM, line.distanceM);
    return { line: measureGeometry([position, ...remainder]), walkedM: 0 };
  }

  function getRightAngleBearingDeg(line: MeasuredGeometry): number {
    const routeEnd = line.getPositionAt(line.distanceM);
    return getBearingDeg(position, routeEnd) - 90;
  }

  return {
    getPosition: () => position,
    moveTo(newPosition: LatLon): void {
      position = newPosition;
      path = null;
    },
    setRoute(geometry: readonly LatLon[] | null): void {
      route = geometry && measureGeometry(geometry);
      path = null;
    },
    /** Moves up to `distanceM` and returns the distance moved, which is 0 at the route's end. */
    step(distanceM: number, isWrongTurn: boolean): number {
      if (route === null) {
        return 0;
      }
      if (isWrongTurn) {
        wrongBearingDeg ??= getRightAngleBearingDeg(route);
        position = offsetPosition(position, distanceM, wrongBearingDeg);
        path = null;
        return distanceM;
      }
      wrongBearingDeg = null;
      path ??= planPath(route);
      const movedM = Math.min(distanceM, path.line.distanceM - path.walkedM);
      path.walkedM += movedM;
      position = path.line.getPositionAt(path.walkedM);
      return movedM;
    },
  };
}
