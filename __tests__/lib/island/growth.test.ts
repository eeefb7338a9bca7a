import {
  BLOOM_HOURS,
  getGrowth,
  REST_HOURS,
} from '../../../src/lib/island/growth';
import type { Plant } from '../../../src/lib/island/plant';
import { getSpecies } from '../../../src/lib/island/species';
import { HOUR_MS } from '../../../src/lib/time/durations';

const [SPROUT_MS, GROWN_MS, BLOOMING_MS] = getSpecies('tulip').stageHours.map(
  hours => hours * HOUR_MS,
);
const FIRST_REST_MS = BLOOMING_MS + BLOOM_HOURS * HOUR_MS;
const SECOND_BLOOM_MS = FIRST_REST_MS + REST_HOURS * HOUR_MS;
const TULIP: Plant = {
  id: 'tulip',
  speciesId: 'tulip',
  plotIndex: 0,
  plantedAt: 0,
  stage: 'seed',
  driftSeed: 0,
};

test.each([
  [SPROUT_MS - 1, 'seed', SPROUT_MS],
  [SPROUT_MS, 'sprout', GROWN_MS],
  [GROWN_MS, 'grown', BLOOMING_MS],
  [BLOOMING_MS, 'blooming', FIRST_REST_MS],
])('at %d ms is %s until %d ms', (nowMs, visibleStage, nextChangeAt) => {
  expect(getGrowth(TULIP, nowMs)).toEqual({
    visibleStage,
    isResting: false,
    nextChangeAt,
  });
});

test('rests after a bloom', () => {
  expect(getGrowth(TULIP, FIRST_REST_MS)).toEqual({
    visibleStage: 'grown',
    isResting: true,
    nextChangeAt: SECOND_BLOOM_MS,
  });
});

test('blooms again after a rest', () => {
  expect(getGrowth(TULIP, SECOND_BLOOM_MS).visibleStage).toBe('blooming');
});

test('delays the rest by driftSeed', () => {
  expect(getGrowth({ ...TULIP, driftSeed: 5 }, BLOOMING_MS).nextChangeAt).toBe(
    FIRST_REST_MS + 5 * HOUR_MS,
  );
});

test('keeps the stored stage at a time before the planting', () => {
  expect(
    getGrowth({ ...TULIP, stage: 'blooming' }, -HOUR_MS).visibleStage,
  ).toBe('blooming');
});
