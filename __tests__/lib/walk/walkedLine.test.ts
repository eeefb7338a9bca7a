import { generateTrack } from '../../../dev/walkSimulation/generateTrack';
import { fitRunsToFrame } from '../../../src/lib/walk/fitRunsToFrame';
import type { TrackPoint } from '../../../src/lib/walk/walk';
import { getWalkedRuns } from '../../../src/lib/walk/walkedLine';

/** Returns the runs of a 300-second walk north in sun, changed by `getChanges`. */
function getRuns(getChanges: (second: number) => Partial<TrackPoint>) {
  const { fixes } = generateTrack([{ durationS: 300, speedMps: 1.3 }]);
  return getWalkedRuns(
    fixes.map((fix, second) => ({
      ...fix,
      inSun: true,
      isQualified: true,
      ...getChanges(second),
    })),
  );
}

test('splits the line where the exposure changes', () => {
  const runs = getRuns(second => ({ inSun: second < 100 }));

  expect(runs.map(run => run.kind)).toEqual(['sun', 'shade']);
});

test('bridges the intervals that did not count', () => {
  const runs = getRuns(second => ({
    isQualified: second < 100 || second > 200,
  }));

  expect(runs.map(run => run.kind)).toEqual(['sun', 'uncounted', 'sun']);
});

test('leaves out a bad first fix', () => {
  const runs = getRuns(second =>
    second === 0 ? { lat: 0 } : { isQualified: second > 1 },
  );

  expect(runs[0].positions[0][0]).toBeCloseTo(52);
});

test('lays a northward walk across the frame', () => {
  const frame = { width: 300, height: 100, marginX: 20, marginY: 10 };

  const [{ points }] = fitRunsToFrame(
    getRuns(() => ({})),
    frame,
  );

  expect([points[0], points.at(-1)]).toEqual([
    [expect.closeTo(20), expect.closeTo(50)],
    [expect.closeTo(280), expect.closeTo(50)],
  ]);
});
