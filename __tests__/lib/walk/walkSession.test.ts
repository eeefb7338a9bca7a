import { offsetPosition, type LatLon } from '../../../src/lib/geo/coordinates';
import type { RouteOption } from '../../../src/lib/routing/routeOption';
import { createRouteGuide } from '../../../src/lib/walk/routeGuide';
import { createWalkSession } from '../../../src/lib/walk/walkSession';
import { createCornerRoute } from '../../support/walks';

const ORIGIN: LatLon = [52, 0];
const ACCURACY_M = 10;

type Offset = [eastM: number, northM: number];

/** Returns the readings after one fix a minute at `offsets`. Shade begins 2 m south of the route. */
function replayOffsets(offsets: Offset[], changes?: Partial<RouteOption>) {
  const session = createWalkSession({
    startedAt: 0,
    route: createCornerRoute(ORIGIN, 200, changes),
    isInSunAt: ([lat]) => lat > offsetPosition(ORIGIN, 2, 180)[0],
  });
  offsets.forEach(([eastM, northM], index) => {
    const east = offsetPosition(ORIGIN, eastM, 90);
    const [lat, lon] = offsetPosition(east, northM, 0);
    const t = index * 60_000;
    session.addFix({ t, lat, lon, accuracyM: ACCURACY_M, speedMps: null });
  });
  return session.getReadings();
}

function repeatOffset(offset: Offset, count: number): Offset[] {
  return Array.from({ length: count }, () => offset);
}

describe('exposure', () => {
  test('is judged on the route for a fix within its accuracy', () => {
    expect(replayOffsets([[50, -9]]).lastPoint?.inSun).toBe(true);
  });

  test('is judged at a fix beyond its accuracy', () => {
    expect(replayOffsets([[50, -11]]).lastPoint?.inSun).toBe(false);
  });

  test('is shade on a covered stretch', () => {
    const coveredRanges = [{ startM: 40, endM: 60 }];

    const { lastPoint } = replayOffsets([[50, 0]], { coveredRanges });

    expect(lastPoint?.inSun).toBe(false);
  });

  test('leaves the stored point raw', () => {
    const [expectedLat] = offsetPosition(ORIGIN, 9, 180);

    expect(replayOffsets([[50, -9]]).lastPoint?.lat).toBeCloseTo(
      expectedLat,
      7,
    );
  });
});

describe('an inaccurate fix 100 m ahead', () => {
  test.each([
    [1000, 0],
    [15_000, 100],
  ])('%i ms after an accurate one gives a progress of %i m', (t, expectedM) => {
    const guide = createRouteGuide(createCornerRoute(ORIGIN));
    const [lat, lon] = offsetPosition(ORIGIN, 100, 90);

    guide.addFix({ t: 0, lat: 52, lon: 0, accuracyM: 5, speedMps: null });
    guide.addFix({ t, lat, lon, accuracyM: 80, speedMps: null });

    expect(guide.getGuidance().progressM).toBeCloseTo(expectedM, 0);
  });
});

describe('guidance', () => {
  test('gives the next turn and its distance', () => {
    expect(replayOffsets([[120, 3]]).guidance).toMatchObject({
      nextStep: { maneuver: 'left' },
      nextStepDistanceM: expect.closeTo(80, -0.5),
    });
  });

  test('gives the distance to the next shade', () => {
    const segments = [
      { fromIdx: 0, toIdx: 1, inSun: true },
      { fromIdx: 1, toIdx: 2, inSun: false },
    ];

    const { guidance } = replayOffsets([[80, 0]], { segments });

    expect(guidance.nextShadeM).toBeCloseTo(120, -0.5);
  });

  test.each<[string, Offset[], string]>([
    ['two fixes 46 m away', repeatOffset([50, -46], 2), 'onRoute'],
    ['three fixes 44 m away', repeatOffset([50, -44], 3), 'onRoute'],
    ['three fixes 46 m away', repeatOffset([50, -46], 3), 'offRoute'],
    ['a return', [...repeatOffset([50, -46], 3), [50, 0]], 'onRoute'],
    ['a fix 26 m from the end', [[200, 174]], 'onRoute'],
    ['a fix 24 m from the end', [[200, 176]], 'arrived'],
    [
      'jitter after arriving',
      [
        [200, 176],
        [200, 170],
      ],
      'arrived',
    ],
  ])('after %s has the expected status', (_name, offsets, expectedStatus) => {
    expect(replayOffsets(offsets).guidance.status).toBe(expectedStatus);
  });
});
