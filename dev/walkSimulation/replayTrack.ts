import { z } from 'zod';
import { GOALS } from '../../src/lib/sun/goal';
import { getSunPosition, isDaylight } from '../../src/lib/sun/sunPosition';
import { getFixPosition } from '../../src/lib/walk/locationFix';
import { getWalkOutcome } from '../../src/lib/walk/rays';
import { createWalkMeter } from '../../src/lib/walk/walkMeter';

export const trackSchema = z.object({
  goal: z.enum(GOALS),
  startedAt: z.number(),
  endedAt: z.number(),
  fixes: z.array(
    z.object({
      t: z.number(),
      lat: z.number(),
      lon: z.number(),
      accuracyM: z.number(),
      speedMps: z.number().nullable().default(null),
    }),
  ),
});

export type Track = z.infer<typeof trackSchema>;

/** Replays `track` through the walk rules on open ground, as the day's first walk. */
export function replayTrack({ goal, startedAt, endedAt, fixes }: Track) {
  const meter = createWalkMeter({
    startedAt,
    isInSun: fix => isDaylight(getSunPosition(getFixPosition(fix), fix.t)),
  });
  fixes.forEach(meter.addFix);
  const totals = meter.getFinalTotals(endedAt);
  const walk = { ...totals, goal, startedAt };
  return { ...totals, raysEarned: getWalkOutcome(walk, endedAt, 0).raysEarned };
}
