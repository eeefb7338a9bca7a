import { LEAP } from '../../lib/art/pets/petPoses';
import type { Mood } from '../../lib/island/pets';

/** Returns a sine wave from -1 to 1. `phase` is in periods. */
export function getWave(timeS: number, periodS: number, phase = 0): number {
  'worklet';
  return Math.sin((timeS / periodS + phase) * 2 * Math.PI);
}

/** Distances are in the units of the pet's drawing. */
interface PetMotion {
  /** The period of the tail, head and leg swing. */
  periodS: number;
  /** How far the pet runs to each side. */
  travel: number;
  hopHeight: number;
  tiltDeg: number;
  /** The fraction by which a breath stretches the body. */
  breath: number;
}

export const PET_MOTIONS: Record<Mood, PetMotion> = {
  quiet: { periodS: 4.2, travel: 0, hopHeight: 0, tiltDeg: 0, breath: 0.035 },
  calm: { periodS: 2.6, travel: 0, hopHeight: 0, tiltDeg: 0, breath: 0.015 },
  bright: { periodS: 0.62, travel: 36, hopHeight: 2.5, tiltDeg: 0, breath: 0 },
  bouncy: {
    periodS: 0.7,
    travel: 40,
    hopHeight: LEAP.height,
    tiltDeg: LEAP.rotationDeg,
    breath: 0,
  },
};

const LAP_PERIOD_COUNT = 10;
const BLINK_INTERVAL_S = 3.7;
const BLINK_DURATION_S = 0.16;

/** Returns the pet's offset along its ledge, and a horizontal scale that turns it to face its way. */
export function getPetTravel(
  { periodS, travel }: PetMotion,
  timeS: number,
): { x: number; facing: number } {
  'worklet';
  const lapS = periodS * LAP_PERIOD_COUNT;
  const isHeadingRight = travel > 0 && getWave(timeS, lapS, 0.25) < 0;
  return {
    x: -travel * getWave(timeS, lapS),
    facing: isHeadingRight ? -1 : 1,
  };
}

/** Returns the vertical scale of the eyes. */
export function getEyeOpenness(timeS: number): number {
  'worklet';
  return timeS % BLINK_INTERVAL_S > BLINK_INTERVAL_S - BLINK_DURATION_S
    ? 0.15
    : 1;
}
