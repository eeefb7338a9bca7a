import type { LatLon } from '../../../src/lib/geo/coordinates';
import {
  getCompassPoint,
  getDaylightPeriod,
  getElapsedFraction,
} from '../../../src/lib/sun/daylight';
import { getSunPosition, isDaylight } from '../../../src/lib/sun/sunPosition';
import { MINUTE_MS } from '../../../src/lib/time/durations';

const LONDON: LatLon = [51.5, -0.12];
const TROMSO: LatLon = [69.65, 18.96];

test('a night ends in the first minute of daylight', () => {
  const { endMs } = getDaylightPeriod(LONDON, Date.parse('2026-09-10T23:00Z'));

  expect(isDaylight(getSunPosition(LONDON, endMs!))).toBe(true);
  expect(isDaylight(getSunPosition(LONDON, endMs! - MINUTE_MS))).toBe(false);
});

test('half of the day has elapsed at solar noon', () => {
  const noonMs = Date.parse('2026-06-21T12:02Z');

  const period = getDaylightPeriod(LONDON, noonMs);

  expect(getElapsedFraction(period, noonMs)).toBeCloseTo(0.5, 2);
});

test.each([
  ['2026-06-21T22:45Z', true],
  ['2026-12-21T10:45Z', false],
])('the period around %s in Tromsø has no start or end', (isoTime, isDay) => {
  expect(getDaylightPeriod(TROMSO, Date.parse(isoTime))).toEqual({
    isDay,
    startMs: null,
    endMs: null,
  });
});

test.each([
  [0, 'north'],
  [230, 'southwest'],
  [350, 'north'],
])('azimuth %d is %s', (azimuthDeg, expectedPoint) => {
  expect(getCompassPoint(azimuthDeg)).toBe(expectedPoint);
});
