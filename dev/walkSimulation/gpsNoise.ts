import { offsetPosition, type LatLon } from '../../src/lib/geo/coordinates';

/** A receiver's accuracy is the radius that holds 68% of its fixes: 1.5 sigma per axis. */
const SIGMAS_PER_ACCURACY = 1.5;
const CORRELATION_TIME_S = 10;

/** Creates a reproducible source of GPS error that drifts over time, as a receiver's does. */
export function createGpsNoise(seed: number) {
  let randomState = seed;
  let east = 0;
  let north = 0;

  /** The Park-Miller generator, in the open range 0 to 1. */
  function getUniform(): number {
    randomState = (randomState * 48271) % 2147483647;
    return randomState / 2147483647;
  }

  function getGaussian(): number {
    const radius = Math.sqrt(-2 * Math.log(getUniform()));
    return radius * Math.cos(2 * Math.PI * getUniform());
  }

  return function addNoise(
    position: LatLon,
    accuracyM: number,
    elapsedS: number,
  ): LatLon {
    const retention = Math.exp(-elapsedS / CORRELATION_TIME_S);
    const innovation = Math.sqrt(1 - retention ** 2);
    east = east * retention + getGaussian() * innovation;
    north = north * retention + getGaussian() * innovation;
    return offsetPosition(
      position,
      (Math.hypot(east, north) * accuracyM) / SIGMAS_PER_ACCURACY,
      (Math.atan2(east, north) * 180) / Math.PI,
    );
  };
}
