import fc from 'fast-check';
import { storeCompletedWalk } from '../../dev/scenarios/storeCompletedWalk';
import { addCalendarDays } from '../../src/lib/recap/week';
import { countStreakDaysBefore } from '../../src/storage/streakRepository';
import { createTestServices } from '../support/testServices';
import { arrangeWalk, listStoredWalks } from '../support/walks';

const MONDAY = '2027-01-04';

test('agrees with counting back day by day, in whatever order walks are stored', () => {
  const walkArbitrary = fc.record({
    ageDays: fc.integer({ min: -2, max: 7 }),
    sunSeconds: fc.constantFrom(599, 600, 900),
  });

  return fc.assert(
    fc.asyncProperty(
      fc.array(walkArbitrary, { maxLength: 25, size: 'max' }),
      async walks => {
        const services = await createTestServices();
        for (const { ageDays, sunSeconds } of walks) {
          const localDate = addCalendarDays(MONDAY, -ageDays);
          await storeCompletedWalk(services, {
            startedAt: 0,
            localDate,
            sunSeconds,
          });
        }
        const streakAges = new Set(
          walks
            .filter(walk => walk.sunSeconds >= 600)
            .map(walk => walk.ageDays),
        );
        let expectedDayCount = 0;
        while (streakAges.has(expectedDayCount + 1)) {
          expectedDayCount += 1;
        }

        expect(await countStreakDaysBefore(services.database, MONDAY)).toBe(
          expectedDayCount,
        );
      },
    ),
    { numRuns: 60, seed: 1 },
  );
});

test('ending a tracked walk of 11 sun minutes starts a streak', async () => {
  const { services, controllers, walkFor } = await arrangeWalk();
  await walkFor(11 * 60);

  await controllers.walkTracker.endWalk();

  const [{ localDate }] = await listStoredWalks(services);
  const nextDate = addCalendarDays(localDate, 1);
  expect(await countStreakDaysBefore(services.database, nextDate)).toBe(1);
});
