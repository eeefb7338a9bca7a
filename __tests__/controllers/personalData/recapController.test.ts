import { storeCompletedWalk } from '../../../dev/scenarios/storeCompletedWalk';
import type { Walk } from '../../../src/lib/walk/walk';
import {
  createTestServices,
  startControllers,
} from '../../support/testServices';
import { setTimeZone } from '../../support/timeZone';
import { waitForPendingWork } from '../../support/waitForPendingWork';

/** Opens the recap at the local time `now`, with a walk of 12 sun minutes at each of `walkTimes`. */
async function openRecap(
  now: string,
  walkTimes: string[],
  fields: Partial<Walk> = {},
) {
  const services = await createTestServices();
  services.clock.setNowMs(Date.parse(now));
  for (const time of walkTimes) {
    await storeCompletedWalk(services, {
      startedAt: Date.parse(time),
      ...fields,
    });
  }
  const { recap, progress } = await startControllers(services);
  await recap.reload();
  const getPage = () => recap.store.getState().page!;
  const getSunMinutes = () => getPage().week.days.map(day => day.minutes.sun);
  return { services, progress, recap, getPage, getSunMinutes };
}

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('across the change to summer time on 29 March 2026', () => {
  const WALK_TIMES = [
    '2026-03-28T23:30',
    '2026-03-29T23:30',
    '2026-03-30T00:10',
  ];

  test('the later week continues the streak', async () => {
    const { getPage } = await openRecap('2026-03-31T12:00', WALK_TIMES);

    expect(getPage().week.longestStreakDays).toBe(3);
  });

  test('the earlier week counts the streak up to its Sunday', async () => {
    const { recap, getPage } = await openRecap('2026-03-31T12:00', WALK_TIMES);

    await recap.showAdjacentWeek(-1);

    expect(getPage().week).toMatchObject({
      weekStart: '2026-03-23',
      longestStreakDays: 2,
    });
  });

  test('a walk just after midnight belongs to Monday', async () => {
    const { getSunMinutes } = await openRecap('2026-03-31T12:00', WALK_TIMES);

    expect(getSunMinutes()).toEqual([12, 0, 0, 0, 0, 0, 0]);
  });
});

describe('across the change to winter time on 25 October 2026', () => {
  const WALK_TIMES = [
    '2026-10-24T12:00',
    '2026-10-25T00:05',
    '2026-10-25T23:30',
    '2026-10-26T08:00',
  ];

  test('the 25-hour Sunday counts once in the streak', async () => {
    const { getPage } = await openRecap('2026-10-26T12:00', WALK_TIMES);

    expect(getPage().week.longestStreakDays).toBe(3);
  });

  test('both ends of that Sunday belong to its week', async () => {
    const { recap, getSunMinutes } = await openRecap(
      '2026-10-26T12:00',
      WALK_TIMES,
    );

    await recap.showAdjacentWeek(-1);

    expect(getSunMinutes()).toEqual([0, 0, 0, 0, 0, 12, 24]);
  });
});

test('a day whose midnight is skipped by summer time stays in its week', async () => {
  setTimeZone('America/Santiago');

  const { getSunMinutes } = await openRecap('2026-09-06T15:00', [
    '2026-09-06T01:10',
  ]);

  expect(getSunMinutes()).toEqual([0, 0, 0, 0, 0, 0, 12]);
});

describe('across the end of 2026', () => {
  const WALK_TIMES = ['2026-12-31T12:00', '2027-01-01T12:00'];

  test('one week holds days of both years', async () => {
    const { getSunMinutes } = await openRecap('2027-01-02T12:00', WALK_TIMES);

    expect(getSunMinutes()).toEqual([0, 0, 0, 12, 12, 0, 0]);
  });

  test('a streak from the old year continues into a later week', async () => {
    const laterTimes = ['02', '03', '04'].map(day => `2027-01-${day}T12:00`);

    const { getPage } = await openRecap('2027-01-05T12:00', [
      ...WALK_TIMES,
      ...laterTimes,
    ]);

    expect(getPage().week.longestStreakDays).toBe(5);
  });
});

describe('after flying from Auckland to Honolulu', () => {
  async function openRecapAfterFlight() {
    setTimeZone('Pacific/Auckland');
    const context = await openRecap('2026-09-14T18:00', [
      '2026-09-13T08:00',
      '2026-09-14T08:00',
    ]);
    setTimeZone('Pacific/Honolulu');
    await context.recap.reload();
    return context;
  }

  test('the current week is the one in Honolulu, where it is Sunday', async () => {
    const { getPage } = await openRecapAfterFlight();

    expect(getPage()).toMatchObject({
      today: '2026-09-13',
      week: { weekStart: '2026-09-07' },
    });
  });

  test('a walk keeps its Auckland date', async () => {
    const { getSunMinutes } = await openRecapAfterFlight();

    expect(getSunMinutes()).toEqual([0, 0, 0, 0, 0, 0, 12]);
  });

  test('the walk dated tomorrow can be reached', async () => {
    const { getPage } = await openRecapAfterFlight();

    expect(getPage().hasLaterWeek).toBe(true);
  });

  test('the streak is unchanged', async () => {
    const { recap, getPage } = await openRecapAfterFlight();

    await recap.showAdjacentWeek(1);

    expect(getPage().week.longestStreakDays).toBe(2);
  });
});

test('a streak that ended last week is not shown this week', async () => {
  const { getPage } = await openRecap('2026-09-10T12:00', [
    '2026-09-05T12:00',
    '2026-09-06T12:00',
  ]);

  expect(getPage().week.longestStreakDays).toBe(0);
});

test('a missed day last week cuts the streak that is carried over', async () => {
  const { getPage } = await openRecap('2026-09-10T12:00', [
    '2026-09-04T12:00',
    '2026-09-06T12:00',
    '2026-09-07T12:00',
  ]);

  expect(getPage().week.longestStreakDays).toBe(2);
});

test('a walk under 10 sun minutes last Sunday carries no streak over', async () => {
  const { services, recap, getPage } = await openRecap('2026-09-10T12:00', [
    '2026-09-07T12:00',
  ]);
  await storeCompletedWalk(services, {
    startedAt: Date.parse('2026-09-06T12:00'),
    sunSeconds: 599,
  });

  await recap.reload();

  expect(getPage().week.longestStreakDays).toBe(1);
});

test('a discarded walk is left out', async () => {
  const { getPage } = await openRecap(
    '2026-09-10T12:00',
    ['2026-09-09T12:00'],
    { status: 'discarded' },
  );

  expect(getPage().week.walkCount).toBe(0);
});

test('offers no week before the first walk', async () => {
  const { recap, getPage } = await openRecap('2026-09-10T12:00', [
    '2026-09-01T12:00',
  ]);

  await recap.showAdjacentWeek(-1);

  expect(getPage()).toMatchObject({
    hasEarlierWeek: false,
    hasLaterWeek: true,
  });
});

test('moves to the new week at midnight on Sunday', async () => {
  const { services, getPage } = await openRecap('2026-09-13T23:59', []);

  services.clock.setNowMs(Date.parse('2026-09-14T00:00'));
  await waitForPendingWork();

  expect(getPage().week.weekStart).toBe('2026-09-14');
});

test('shows a walk that ends while it is open', async () => {
  const { services, progress, getPage } = await openRecap(
    '2026-09-10T12:00',
    [],
  );

  await storeCompletedWalk(services, {
    startedAt: Date.parse('2026-09-10T11:00'),
  });
  await progress.reload();
  await waitForPendingWork();

  expect(getPage().week.walkCount).toBe(1);
});

test('reports a week that cannot be read', async () => {
  const { services, recap } = await openRecap('2026-09-10T12:00', []);
  services.database.setFailurePattern(/walks/);

  await recap.reload();

  expect(recap.store.getState().hasFailed).toBe(true);
});
