import {
  generateTrack,
  type TrackLeg,
} from '../../../dev/walkSimulation/generateTrack';
import {
  replayTrack,
  type Track,
} from '../../../dev/walkSimulation/replayTrack';
import type { LocationFix } from '../../../src/lib/walk/locationFix';
import { createWalkMeter } from '../../../src/lib/walk/walkMeter';

const FIX_INTERVALS_S = [1, 5, 15, 30, 60];
const METERS_PER_DEGREE = 111195;

function createLeg(durationS: number, speedMps = 1.25, accuracyM = 5) {
  return { durationS, speedMps, accuracyM };
}

function replayLegs(...legs: TrackLeg[]) {
  return replayTrack(generateTrack(legs));
}

/** Returns a 12-minute, 900 m track whose fixes went through `editFixes`. */
function editTrack(editFixes: (fixes: LocationFix[]) => LocationFix[]): Track {
  const track = generateTrack([createLeg(720)]);
  return { ...track, fixes: editFixes(track.fixes) };
}

function replaceFix(
  fixIndex: number,
  getChanges: (fix: LocationFix) => Partial<LocationFix>,
): Track {
  return editTrack(fixes =>
    fixes.map((fix, index) =>
      index === fixIndex ? { ...fix, ...getChanges(fix) } : fix,
    ),
  );
}

describe.each(FIX_INTERVALS_S)('with a noisy fix every %i s', intervalS => {
  function replayNoisyLegs(legs: TrackLeg[]) {
    return replayTrack(generateTrack(legs, { intervalS, noiseSeed: 2026 }));
  }

  test.each([5, 10, 20])('12 minutes at %i m accuracy earn 17', accuracyM => {
    const result = replayNoisyLegs([createLeg(720, 1.25, accuracyM)]);

    expect(result.raysEarned).toBe(17);
  });

  test('12 minutes at varying accuracy earn 17', () => {
    const accuraciesM = [4, 30, 8, 16, 45, 6, 24, 12];
    const legs = [...accuraciesM, ...accuraciesM].map(accuracyM =>
      createLeg(45, 1.25, accuracyM),
    );

    expect(replayNoisyLegs(legs).raysEarned).toBe(17);
  });

  test('the distance is within 10% of the walked 900 m', () => {
    const { distanceM } = replayNoisyLegs([createLeg(720, 1.25, 8)]);

    expect(Math.abs(distanceM - 900)).toBeLessThan(90);
  });

  test('standing still earns its minutes and no bonus', () => {
    expect(replayNoisyLegs([createLeg(600, 0, 10)]).raysEarned).toBe(10);
  });

  test('cycling earns nothing', () => {
    expect(replayNoisyLegs([createLeg(720, 6, 8)])).toEqual({
      distanceM: 0,
      sunSeconds: 0,
      shadeSeconds: 0,
      raysEarned: 0,
    });
  });

  test.each([8, 20])('red lights at %i m accuracy earn nothing', accuracyM => {
    const legs = [40, 75, 55, 90, 35, 65].flatMap(stopS => [
      createLeg(50, 11, accuracyM),
      createLeg(stopS, 0, accuracyM),
    ]);

    expect(replayNoisyLegs(legs).raysEarned).toBe(0);
  });
});

describe('accuracy', () => {
  test.each([
    [50, 720],
    [51, 0],
    [-1, 0],
  ])('fixes of %i m earn %i s', (accuracyM, expectedSeconds) => {
    const { sunSeconds } = replayLegs(createLeg(720, 1.25, accuracyM));

    expect(sunSeconds).toBe(expectedSeconds);
  });

  test('frequent poor fixes cost only their share of the distance', () => {
    const track = editTrack(fixes =>
      fixes.map((fix, index) =>
        index % 10 === 5 ? { ...fix, accuracyM: 80 } : fix,
      ),
    );

    expect(replayTrack(track).distanceM).toBeCloseTo(900 * 0.8, -1);
  });

  test('a missing accuracy of 0 does not turn jitter into distance', () => {
    const track = generateTrack([createLeg(600, 0, 2)], { noiseSeed: 7 });
    const fixes = track.fixes.map(fix => ({ ...fix, accuracyM: 0 }));

    expect(replayTrack({ ...track, fixes }).distanceM).toBeLessThan(20);
  });
});

describe('speed', () => {
  test.each([
    [2.9, 720],
    [3.1, 0],
  ])('moving at %f m/s earns %i s', (speedMps, expectedSeconds) => {
    expect(replayLegs(createLeg(720, speedMps)).sunSeconds).toBe(
      expectedSeconds,
    );
  });

  test('a reported speed above the limit earns nothing', () => {
    const track = editTrack(fixes =>
      fixes.map(fix => ({ ...fix, speedMps: 4 })),
    );

    expect(replayTrack(track).sunSeconds).toBe(0);
  });

  test('a reported speed of 0 does not hide a ride', () => {
    const track = generateTrack([createLeg(720, 6)]);
    const fixes = track.fixes.map(fix => ({ ...fix, speedMps: 0 }));

    expect(replayTrack({ ...track, fixes }).sunSeconds).toBe(0);
  });

  test('nothing qualifies in the first 50 m after a ride', () => {
    expect(replayLegs(createLeg(120, 8), createLeg(39)).sunSeconds).toBe(0);
  });

  test('earning resumes once 50 m are walked after a ride', () => {
    const { sunSeconds } = replayLegs(createLeg(120, 8), createLeg(300));

    expect(sunSeconds).toBeGreaterThanOrEqual(300 - 40 - 15);
  });

  test('a ride keeps the minutes walked before it', () => {
    expect(replayLegs(createLeg(300), createLeg(300, 8)).raysEarned).toBe(5);
  });

  test('one outlier starts no lockout', () => {
    const track = replaceFix(300, ({ lat }) => ({
      lat: lat + 40 / METERS_PER_DEGREE,
    }));

    expect(replayTrack(track).sunSeconds).toBeGreaterThanOrEqual(718);
  });
});

describe('time', () => {
  test.each([
    [75, 720],
    [76, 720 - 76],
  ])('a gap of %i s leaves %i s', (gapS, expectedSeconds) => {
    const track = editTrack(fixes =>
      fixes.filter((_fix, index) => index <= 300 || index >= 300 + gapS),
    );

    expect(replayTrack(track).sunSeconds).toBe(expectedSeconds);
  });

  test('the time before the first fix and after the last one counts', () => {
    const track = editTrack(fixes => fixes.slice(20, -20));

    expect(replayTrack(track).sunSeconds).toBe(720);
  });

  test('more than 75 s before the first fix or after the last earn nothing', () => {
    const track = editTrack(fixes => fixes.slice(100, -100));

    expect(replayTrack(track).sunSeconds).toBe(520);
  });

  test('a walk without fixes earns nothing', () => {
    expect(replayTrack(editTrack(() => [])).raysEarned).toBe(0);
  });

  test('an interruption earns nothing, however short', () => {
    const { startedAt, fixes } = generateTrack([createLeg(60)]);
    const meter = createWalkMeter({ startedAt, isInSun: () => true });

    fixes.slice(0, 21).forEach(meter.addFix);
    meter.interrupt();
    fixes.slice(40).forEach(meter.addFix);

    expect(meter.getTotals().sunSeconds).toBe(40);
  });

  test('missing building data adds distance but no seconds', () => {
    const { startedAt, endedAt, fixes } = generateTrack([createLeg(80)]);
    const meter = createWalkMeter({ startedAt, isInSun: () => null });

    fixes.forEach(meter.addFix);

    expect(meter.getFinalTotals(endedAt)).toEqual({
      distanceM: expect.closeTo(100),
      sunSeconds: 0,
      shadeSeconds: 0,
    });
  });
});

describe('bad fixes', () => {
  test.each<[string, Track]>([
    ['a first fix at 0, 0', replaceFix(0, () => ({ lat: 0, lon: 0 }))],
    ['a later fix at 0, 0', replaceFix(300, () => ({ lat: 0, lon: 0 }))],
    ['a future timestamp', replaceFix(300, ({ t }) => ({ t: t + 3_600_000 }))],
    ['a timestamp 60 s ahead', replaceFix(300, ({ t }) => ({ t: t + 60_000 }))],
    ['a fix before the start', replaceFix(0, ({ t }) => ({ t: t - 600_000 }))],
    ['a NaN coordinate', replaceFix(0, () => ({ lat: NaN }))],
    ['repeated fixes', editTrack(fixes => fixes.flatMap(fix => [fix, fix]))],
  ])('%s costs at most 3 s', (_name, track) => {
    const { sunSeconds } = replayTrack(track);

    expect(Math.abs(720 - sunSeconds)).toBeLessThanOrEqual(3);
  });

  test('a redelivered batch is credited once', () => {
    const track = editTrack(fixes => [
      ...fixes.slice(0, 300),
      ...fixes.slice(250),
    ]);

    expect(replayTrack(track).sunSeconds).toBe(720);
  });

  test('a lasting jump adds no distance', () => {
    const track = editTrack(fixes =>
      fixes.map((fix, index) =>
        index < 300 ? fix : { ...fix, lon: fix.lon + 0.1 },
      ),
    );

    expect(Math.abs(replayTrack(track).distanceM - 900)).toBeLessThan(15);
  });
});
