import { calculateRays, getWalkOutcome } from '../../../src/lib/walk/rays';
import { EMPTY_TOTALS } from '../../../src/lib/walk/walk';

const MIXED_TOTALS = { distanceM: 0, sunSeconds: 659, shadeSeconds: 180 };

test('awards one ray per full minute in sun for the sun goal', () => {
  expect(calculateRays('sun', MIXED_TOTALS, 0)).toBe(10);
});

test('awards one ray per full minute in shade for the shade goal', () => {
  expect(calculateRays('shade', MIXED_TOTALS, 0)).toBe(3);
});

test.each([
  [499, 0],
  [500, 5],
])('awards %i m a bonus of %i', (distanceM, expectedRays) => {
  expect(calculateRays('sun', { ...EMPTY_TOTALS, distanceM }, 0)).toBe(
    expectedRays,
  );
});

test('includes the bonus in the daily limit', () => {
  expect(calculateRays('sun', { ...MIXED_TOTALS, distanceM: 900 }, 188)).toBe(
    12,
  );
});

test.each([
  [119_999, { status: 'discarded', raysEarned: 0 }],
  [120_000, { status: 'completed', raysEarned: 1 }],
])('ends a walk of %i ms as %j', (durationMs, expectedOutcome) => {
  const walk = { ...EMPTY_TOTALS, sunSeconds: 119, startedAt: 0 };

  expect(getWalkOutcome({ ...walk, goal: 'sun' }, durationMs, 0)).toEqual(
    expectedOutcome,
  );
});
