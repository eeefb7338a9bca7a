import { formatComparison } from '../../src/components/routes/routeWording';
import type { RouteComparison } from '../../src/lib/routing/ranking';
import type { Goal } from '../../src/lib/sun/goal';

function createComparison(changes: Partial<RouteComparison>): RouteComparison {
  return {
    durationMin: 15,
    goalPercent: 80,
    sunMin: 12,
    shadeMin: 3,
    isShortest: false,
    extraMin: 0,
    gainMin: 0,
    ...changes,
  };
}

test.each<[Goal, Partial<RouteComparison>, string]>([
  ['sun', { isShortest: true }, 'Shortest'],
  ['sun', {}, 'Same time'],
  ['sun', { extraMin: 2, gainMin: 6 }, '+2 min · 6 min more sun'],
  ['sun', { gainMin: -3 }, '3 min less sun'],
  ['shade', { extraMin: 1, gainMin: 4 }, '+1 min · 4 min less sun'],
  ['shade', { gainMin: -4 }, '4 min more sun'],
])('for goal %s, %j reads "%s"', (goal, changes, expectedText) => {
  expect(formatComparison(createComparison(changes), goal, false)).toBe(
    expectedText,
  );
});

test('omits the minutes of sun when it is overcast', () => {
  const comparison = createComparison({ extraMin: 2, gainMin: 6 });

  expect(formatComparison(comparison, 'sun', true)).toBe('+2 min');
});
