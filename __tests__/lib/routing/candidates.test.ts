import {
  createCannedPath,
  createFakeDirections,
} from '../../../dev/fakes/fakeDirections';
import { rankRoutes } from '../../../src/lib/routing/ranking';
import { isSameRoute } from '../../../src/lib/routing/routeOverlap';
import type { Directions } from '../../../src/services/Directions';
import {
  createBlock,
  createFootway,
  findCards,
  findPaths,
  formatPoints,
  getMidpoint,
  MIDNIGHT_MS,
  parsePoints,
  toLatLon,
} from '../../support/planarStreets';

const EASTWARD = { from: [0, 0], to: [500, 0] } as const;
const DIRECT_PATH = createFootway('0,0 250,0 500,0');
const DIRECT_PATH_SHADE = createBlock([-10, -10, 510, -2], 9);

function createDetour(y: number, tags = {}) {
  return createFootway(`0,0 0,${y} 500,${y} 500,0`, tags);
}

function createPath(path: string) {
  return createCannedPath(parsePoints(path).map(toLatLon));
}

/** Returns Directions that answer with `paths`, and with none for a waypoint. */
function createFixedDirections(paths: string[]): Directions {
  return { findRoutes: async ({ via }) => (via ? [] : paths.map(createPath)) };
}

describe('search', () => {
  test('returns the shortest, the sunniest and the shadiest path', async () => {
    const elements = [
      DIRECT_PATH,
      createBlock([10, -10, 250, -2], 9),
      createDetour(40),
      createDetour(-40),
      createBlock([-10, -50, 510, -42], 9),
    ];

    const paths = await findPaths(elements, EASTWARD);

    expect(paths.map(path => getMidpoint(path)[1])).toEqual([0, 40, -40]);
  });

  test.each([
    [49, 49],
    [51, 0],
  ])(
    'with a sunny detour at y = %i, the sunniest runs at y = %i: at most 20%% longer',
    async (detourY, expectedY) => {
      const [, sunniest] = await findPaths(
        [DIRECT_PATH, DIRECT_PATH_SHADE, createDetour(detourY)],
        EASTWARD,
      );

      expect(getMidpoint(sunniest)[1]).toBe(expectedY);
    },
  );

  test('spends the allowance on the better of two detours, although it comes later', async () => {
    const elements = [
      createFootway('0,0 100,0 200,0 500,0'),
      DIRECT_PATH_SHADE,
      createFootway('0,0 0,40 100,40 100,0'),
      createFootway('200,0 200,40 500,40 500,0'),
    ];

    const [, sunniest] = await findPaths(elements, EASTWARD);

    expect(formatPoints(sunniest)).toBe('0,0 200,0 200,40 500,40 500,0');
  });

  test('finds a detour just under the limit beside a sunnier one just over it', async () => {
    const elements = [
      DIRECT_PATH,
      DIRECT_PATH_SHADE,
      createFootway('0,0 0,52 500,52 500,0'),
      createFootway('0,0 1,48 499,48 500,0'),
      createBlock([200, 44, 230, 46], 4),
    ];

    const [, sunniest] = await findPaths(elements, EASTWARD);

    expect(getMidpoint(sunniest)[1]).toBe(48);
  });

  test('does not take stairs to save 5 m', async () => {
    const elements = [
      createFootway('0,0 200,0'),
      createFootway('200,0 250,0', { highway: 'steps' }),
      createFootway('200,0 225,11 250,0'),
      createFootway('250,0 500,0'),
    ];

    const [shortest] = await findPaths(elements, EASTWARD);

    expect(formatPoints(shortest)).toContain('225,11');
  });

  test('counts a tunnel as shade', async () => {
    const cards = await findCards(
      [DIRECT_PATH, createDetour(30, { tunnel: 'yes' })],
      EASTWARD,
    );

    expect(rankRoutes(cards, 'shade')[0].sunFraction).toBe(0);
  });

  test('does not seek shade on an uncovered way inside a footprint', async () => {
    const elements = [
      DIRECT_PATH,
      createDetour(30),
      createBlock([20, 20, 480, 40], 9),
    ];

    const [, , shadiest] = await findPaths(elements, EASTWARD);

    expect(formatPoints(shadiest)).toBe('0,0 500,0');
  });

  test('stops when its signal is aborted', async () => {
    await expect(
      findPaths([DIRECT_PATH], EASTWARD, AbortSignal.abort()),
    ).rejects.toMatchObject({ kind: 'cancelled' });
  });
});

describe('distinct routes', () => {
  const STRAIGHT = createPath('0,0 1000,0');

  test('counts routes that share 94% of their length as one', () => {
    expect(isSameRoute(STRAIGHT, createPath('0,0 940,0 970,20 1000,0'))).toBe(
      true,
    );
  });

  test('tells apart routes that share 85% of their length', () => {
    expect(isSameRoute(STRAIGHT, createPath('0,0 850,0 850,20 1000,20'))).toBe(
      false,
    );
  });

  test('tells apart the two sides of a street', () => {
    expect(isSameRoute(STRAIGHT, createPath('0,8 1000,8'))).toBe(false);
  });

  test('drops a shadier share that is more minutes in the sun than the shortest', async () => {
    const directions = createFixedDirections([
      '0,0 500,0',
      '0,0 0,45 500,45 500,0',
    ]);

    const cards = await findCards(
      [createBlock([100, 35, 150, 43], 9)],
      EASTWARD,
      directions,
    );

    expect(cards.map(formatPoints)).toEqual(['0,0 500,0']);
  });

  test('judges minutes in the sun against the shortest card, although it is not listed first', async () => {
    const directions = createFixedDirections([
      '0,0 0,45 500,45 500,0',
      '0,0 500,0',
    ]);

    const cards = await findCards(
      [createBlock([100, 35, 150, 43], 9)],
      EASTWARD,
      directions,
    );

    expect(cards.map(formatPoints)).toEqual(['0,0 500,0']);
  });
});

describe('offset waypoints', () => {
  test('are not requested when there are three alternatives', async () => {
    const directions = createFakeDirections();
    const findRoutes = jest.spyOn(directions, 'findRoutes');

    await findCards([], EASTWARD, directions);

    expect(findRoutes).toHaveBeenCalledTimes(1);
  });

  test('lie 80 m to each side of the midpoint', async () => {
    const cards = await findCards([], EASTWARD, createFakeDirections(1));

    expect(cards.map(card => getMidpoint(card).join()).sort()).toEqual([
      '250,-80',
      '250,0',
      '250,80',
    ]);
  });

  test('supply the other cards at night, all without sun', async () => {
    const cards = await findCards(
      [DIRECT_PATH, createDetour(80), createDetour(-80)],
      { ...EASTWARD, departureAt: MIDNIGHT_MS },
    );

    expect(cards.map(card => card.sunFraction)).toEqual([0, 0, 0]);
  });

  test.each([
    [124, 2],
    [126, 1],
  ])(
    'with a detour at y = %i give %i cards: at most 50%% longer',
    async (detourY, expectedCount) => {
      const cards = await findCards(
        [DIRECT_PATH, createDetour(detourY)],
        EASTWARD,
      );

      expect(cards).toHaveLength(expectedCount);
    },
  );

  test('lose an out-and-back spur: A-B-C-B-D is A-B-D', async () => {
    const elements = [
      DIRECT_PATH,
      createFootway('0,0 250,40 500,0'),
      createFootway('250,40 250,80'),
      createFootway('250,80 260,90 240,90 250,80'),
    ];

    const [path] = await findPaths(elements, { ...EASTWARD, via: [250, 80] });

    expect(formatPoints(path)).toBe('0,0 250,40 500,0');
  });

  test('pass over the nearest way when its detour is too long', async () => {
    const elements = [
      DIRECT_PATH,
      createFootway('0,0 0,300 250,80 500,300 500,0'),
      createDetour(30),
    ];

    const [path] = await findPaths(elements, { ...EASTWARD, via: [250, 80] });

    expect(getMidpoint(path)).toEqual([250, 30]);
  });

  test('give no path that goes up one side of an avenue and down the other', async () => {
    const elements = [
      createFootway('0,0 100,0 240,0 260,0 500,0'),
      createFootway('100,0 240,10'),
      createFootway('240,10 240,80 260,80 260,0'),
    ];

    const paths = await findPaths(elements, { ...EASTWARD, via: [250, 80] });

    expect(paths).toEqual([]);
  });

  test('leave one card when there is only one way', async () => {
    expect(await findCards([DIRECT_PATH], EASTWARD)).toHaveLength(1);
  });
});
