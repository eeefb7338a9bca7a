import type { LatLon } from '../../../src/lib/geo/coordinates';
import { getSunPosition, isDaylight } from '../../../src/lib/sun/sunPosition';

const TROMSO: LatLon = [69.65, 18.96];

test('matches the worked example of the NREL solar position algorithm', () => {
  const sun = getSunPosition(
    [39.742476, -105.1786],
    Date.parse('2003-10-17T12:30:30-07:00'),
  );

  expect(sun).toEqual({
    azimuthDeg: expect.closeTo(194.34, 1),
    elevationDeg: expect.closeTo(90 - 50.11, 1),
  });
});

test('has daylight in Tromsø at midnight in June', () => {
  expect(
    isDaylight(getSunPosition(TROMSO, Date.parse('2026-06-21T22:45Z'))),
  ).toBe(true);
});

test('has no daylight in Tromsø at noon in December', () => {
  expect(
    isDaylight(getSunPosition(TROMSO, Date.parse('2026-12-21T10:45Z'))),
  ).toBe(false);
});

test('has no daylight at an invalid time', () => {
  expect(isDaylight(getSunPosition(TROMSO, NaN))).toBe(false);
});
