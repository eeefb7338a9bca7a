import { findPeakDay, summarizeWeek } from '../../../src/lib/recap/weekRecap';
import type { Walk } from '../../../src/lib/walk/walk';

const MONDAY = '2026-09-07';
const TUESDAY = '2026-09-08';
const THURSDAY = '2026-09-10';

const BASE_WALK: Walk = {
  id: 'walk',
  startedAt: 0,
  endedAt: 0,
  localDate: MONDAY,
  goal: 'sun',
  destLat: 0,
  destLon: 0,
  destLabel: '',
  routeId: '',
  distanceM: 0,
  sunSeconds: 0,
  shadeSeconds: 0,
  raysEarned: 0,
  weatherTempC: null,
  weatherCondition: null,
  cloudCoverPct: null,
  status: 'completed',
};

function summarizeWalks(...walks: Partial<Walk>[]) {
  return summarizeWeek({
    weekStart: MONDAY,
    today: THURSDAY,
    walks: walks.map(fields => ({ ...BASE_WALK, ...fields })),
    priorStreakDays: 0,
  });
}

test('adds the seconds of a day before rounding down', () => {
  const week = summarizeWalks({ sunSeconds: 90 }, { sunSeconds: 90 });

  expect(week.days[0].minutes.sun).toBe(3);
});

test('the total equals the sum of the bars', () => {
  const week = summarizeWalks(
    { sunSeconds: 90 },
    { localDate: TUESDAY, sunSeconds: 90 },
  );

  expect(week.minutes.sun).toBe(2);
});

test('only the days after today are future days', () => {
  const { days } = summarizeWalks();

  expect(days.filter(day => day.isFuture).map(day => day.date)).toEqual([
    '2026-09-11',
    '2026-09-12',
    '2026-09-13',
  ]);
});

test('leads with shade when the week has more of it', () => {
  expect(
    summarizeWalks({ sunSeconds: 600, shadeSeconds: 660 }).leadingGoal,
  ).toBe('shade');
});

test('leads with sun on a tie', () => {
  expect(
    summarizeWalks({ sunSeconds: 600, shadeSeconds: 600 }).leadingGoal,
  ).toBe('sun');
});

test.each([
  [79, false],
  [80, true],
])('at %i percent cloud, hasOvercastSun is %s', (cloudCoverPct, expected) => {
  expect(summarizeWalks({ sunSeconds: 60, cloudCoverPct }).hasOvercastSun).toBe(
    expected,
  );
});

test('finds the day with the most minutes', () => {
  const week = summarizeWalks(
    { sunSeconds: 60 },
    { localDate: TUESDAY, sunSeconds: 120 },
  );

  expect(findPeakDay(week, 'sun')?.date).toBe(TUESDAY);
});

test('finds no peak day without minutes', () => {
  expect(findPeakDay(summarizeWalks({ sunSeconds: 600 }), 'shade')).toBeNull();
});

describe('streak', () => {
  test.each([
    [599, 0],
    [600, 1],
  ])(
    'a walk of %i sun seconds makes a streak of %i',
    (sunSeconds, expected) => {
      expect(summarizeWalks({ sunSeconds }).longestStreakDays).toBe(expected);
    },
  );

  test('two walks of 6 sun minutes do not make a streak day', () => {
    const week = summarizeWalks({ sunSeconds: 360 }, { sunSeconds: 360 });

    expect(week.longestStreakDays).toBe(0);
  });

  test('takes the longest of several runs', () => {
    const walks = [MONDAY, TUESDAY, THURSDAY].map(localDate => ({
      localDate,
      sunSeconds: 600,
    }));

    expect(summarizeWalks(...walks).longestStreakDays).toBe(2);
  });
});

describe('weather', () => {
  test('gives the most frequent condition', () => {
    const { weather } = summarizeWalks(
      { weatherCondition: 'clear' },
      { weatherCondition: 'rain' },
      { weatherCondition: 'rain' },
    );

    expect(weather.mostFrequentCondition).toBe('rain');
  });

  test('counts 0 °C as a value', () => {
    const { weather } = summarizeWalks(
      { weatherTempC: 0 },
      { weatherTempC: 10 },
    );

    expect(weather.meanTemperatureC).toBe(5);
  });

  test('leaves out walks with no weather', () => {
    const { weather } = summarizeWalks(
      {},
      {},
      { weatherCondition: 'fog', weatherTempC: 9 },
    );

    expect(weather).toEqual({
      mostFrequentCondition: 'fog',
      meanTemperatureC: 9,
    });
  });

  test('is empty when no walk has weather', () => {
    expect(summarizeWalks({}).weather).toEqual({
      mostFrequentCondition: null,
      meanTemperatureC: null,
    });
  });
});
