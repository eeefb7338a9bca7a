import { formatElapsedTime } from '../../src/i18n/formatElapsedTime';

test.each([
  [999, '0:00'],
  [312_000, '5:12'],
  [3_905_000, '1:05:05'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatElapsedTime(durationMs)).toBe(expectedText);
});
