import { formatWeekRange } from '../../src/components/recap/formatRecapDates';

test.each([
  ['2026-09-07', '7 – 13 September'],
  ['2026-08-31', '31 Aug – 6 Sep'],
  ['2025-12-29', '29 Dec – 4 Jan'],
  ['2025-09-08', '8 – 14 Sep 2025'],
])('in 2026, the week of %s reads "%s"', (weekStart, expected) => {
  expect(formatWeekRange(weekStart, '2026-09-10')).toBe(expected);
});
