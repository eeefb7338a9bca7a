import {
  compareWithShortest,
  getRouteFigures,
  getRouteVerdict,
  rankRoutes,
} from '../../../src/lib/routing/ranking';
import type { RouteOption } from '../../../src/lib/routing/routeOption';

function createRoute(durationMin: number, sunFraction: number): RouteOption {
  return {
    id: `${durationMin}/${sunFraction}`,
    geometry: [],
    durationS: durationMin * 60,
    distanceM: durationMin * 78,
    sunFraction,
    segments: [],
    steps: [],
    viaName: null,
    computedAt: 0,
  };
}

const SHORTEST = createRoute(12, 0.5);
const SUNNIEST = createRoute(14, 0.86);
const SHADIEST = createRoute(13, 0.15);
const ROUTES = [SHORTEST, SUNNIEST, SHADIEST];

test('ranks by descending sun for the sun goal', () => {
  expect(rankRoutes(ROUTES, 'sun')).toEqual([SUNNIEST, SHORTEST, SHADIEST]);
});

test('ranks by descending shade for the shade goal', () => {
  expect(rankRoutes(ROUTES, 'shade')).toEqual([SHADIEST, SHORTEST, SUNNIEST]);
});

test('ranks a tie by duration', () => {
  const longer = createRoute(15, 0.5);

  expect(rankRoutes([longer, SHORTEST], 'shade')).toEqual([SHORTEST, longer]);
});

test('shows sun and shade percentages that add up to 100', () => {
  const route = createRoute(10, 0.125);

  expect([
    getRouteFigures(route, 'sun').goalPercent,
    getRouteFigures(route, 'shade').goalPercent,
  ]).toEqual([13, 87]);
});

test('shows at least one minute', () => {
  expect(getRouteFigures(createRoute(0.4, 1), 'sun').durationMin).toBe(1);
});

test('values the sunniest route at +2 min and 6 min more sun', () => {
  expect(compareWithShortest(SUNNIEST, ROUTES, 'sun')).toMatchObject({
    isShortest: false,
    extraMin: 2,
    gainMin: 6,
  });
});

test('values the shadiest route by the minutes of sun it saves', () => {
  expect(compareWithShortest(SHADIEST, ROUTES, 'shade').gainMin).toBe(4);
});

test('takes the extra minutes from the rounded durations', () => {
  const routes = [createRoute(12.4, 0.5), createRoute(12.6, 0.5)];

  expect(compareWithShortest(routes[1], routes, 'sun').extraMin).toBe(1);
});

test.each([
  [[0, 0], 'sun', 'noSun'],
  [[1, 1], 'shade', 'noShade'],
  [[0.5, 0.55], 'sun', 'aboutTheSame'],
  [[0.5, 0.56], 'sun', null],
  [[0.5], 'sun', null],
] as const)(
  'judges sun fractions %j for the %s goal as %s',
  (fractions, goal, expectedVerdict) => {
    const routes = fractions.map(fraction => createRoute(10, fraction));

    expect(getRouteVerdict(routes, goal)).toBe(expectedVerdict);
  },
);
