import type { PlanarPoint } from '../../src/lib/geo/projection';
import type { Bulge } from './cityPlan';
import { movePoint } from './convexGeometry';

const MEANDER_AMPLITUDE_M = 85;
const MEANDER_WAVENUMBER = (2 * Math.PI) / 1900;
/** Distance from the river at which the meander has faded to 1/e. */
const MEANDER_REACH_M = 560;

function applyBulges(point: PlanarPoint, bulges: Bulge[]): PlanarPoint {
  for (const { center, radiusM, displacement } of bulges) {
    const dx = point[0] - center[0];
    const dy = point[1] - center[1];
    const weight = 1 - (dx * dx + dy * dy) / (radiusM * radiusM);
    if (weight > 0) {
      return movePoint(point, displacement, weight * weight);
    }
  }
  return point;
}

/** Turns the land with the river, rather than shearing it, so that houses keep their right angles. */
function applyMeander(point: PlanarPoint): PlanarPoint {
  const x = point[0];
  const y = point[1];
  const amplitudeM =
    MEANDER_AMPLITUDE_M * Math.exp(-((y / MEANDER_REACH_M) ** 2));
  const phaseRad = MEANDER_WAVENUMBER * x;
  const slope = amplitudeM * MEANDER_WAVENUMBER * Math.cos(phaseRad);
  return [x - y * slope, y + amplitudeM * Math.sin(phaseRad)];
}

/** Bends the plan continuously, so shapes that do not overlap stay apart. The origin does not move. */
export function warpPoint(point: PlanarPoint, bulges: Bulge[]): PlanarPoint {
  return applyMeander(applyBulges(point, bulges));
}
