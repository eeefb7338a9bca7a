import { getCompanion } from '../../../src/lib/island/companion';
import { HOUR_MS } from '../../../src/lib/time/durations';

function createWalk(sunMinutes: number, shadeMinutes = 0) {
  return {
    endedAt: 0,
    sunSeconds: sunMinutes * 60,
    shadeSeconds: shadeMinutes * 60,
  };
}

test('is quiet without a walk', () => {
  expect(getCompanion([], 0)).toMatchObject({ mood: 'quiet', brightness: 0 });
});

test.each([
  [4, 8, 'quiet'],
  [5, 10, 'calm'],
  [19, 38, 'calm'],
  [20, 40, 'bright'],
  [34, 68, 'bright'],
  [35, 70, 'bouncy'],
  [90, 100, 'bouncy'],
])(
  '%d sun minutes give a brightness of %d and the %s mood',
  (sunMinutes, brightness, mood) => {
    expect(getCompanion([createWalk(sunMinutes)], 0)).toMatchObject({
      brightness,
      mood,
    });
  },
);

test('adds up the seconds of several walks before rounding', () => {
  expect(getCompanion([createWalk(2.5), createWalk(2.5)], 0).sunMinutes).toBe(
    5,
  );
});

test('gains no brightness from shade', () => {
  expect(getCompanion([createWalk(0, 40)], 0)).toMatchObject({
    brightness: 0,
    shadeMinutes: 40,
  });
});

test('counts a walk that ended 72 hours ago', () => {
  expect(getCompanion([createWalk(50)], 72 * HOUR_MS).mood).toBe('bouncy');
});

test('is quiet more than 72 hours after the last walk', () => {
  expect(getCompanion([createWalk(50)], 72 * HOUR_MS + 1).mood).toBe('quiet');
});
