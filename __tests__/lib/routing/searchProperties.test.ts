import fc from 'fast-check';
import {
  findNearestPoint,
  getLengthM,
  getPolylineLengthM,
  samplePolyline,
} from '../../../src/lib/geo/polyline';
import type { PlanarPoint } from '../../../src/lib/geo/projection';
import type { OsmTags } from '../../../src/lib/osm/elements';
import { MAX_DETOUR_RATIO } from '../../../src/lib/routing/candidateSearch';
import { HOUR_MS } from '../../../src/lib/time/durations';
import {
  createBlock,
  createStreet,
  findCards,
  findPaths,
  NOON_MS,
  toPlanar,
} from '../../support/planarStreets';

const PARAMETERS = { seed: 20260320, numRuns: 40 };
const GRID_SIZE = 5;
const BLOCK_SIZE_M = 90;
/** The corner of two primary streets, with room for their angle. */
const MAX_CENTERLINE_DISTANCE_M = 15;
const INDICES = Array.from({ length: GRID_SIZE }, (_, index) => index);

function createFixedArray<Item>(item: fc.Arbitrary<Item>, length: number) {
  return fc.array(item, { minLength: length, maxLength: length });
}

const jitter = fc.integer({ min: -20, max: 20 });
const streetTags = fc.constantFrom<OsmTags>(
  {},
  { highway: 'primary' },
  { highway: 'footway' },
  { sidewalk: 'left' },
  { sidewalk: 'separate' },
  { highway: 'footway', tunnel: 'yes' },
);

/** A distorted grid of mixed streets with a building in each block, and a trip across it. */
const scenes = fc
  .record({
    jitters: createFixedArray(fc.tuple(jitter, jitter), GRID_SIZE ** 2),
    tags: createFixedArray(streetTags, 2 * GRID_SIZE),
    heightsM: createFixedArray(fc.integer({ min: 3, max: 60 }), GRID_SIZE ** 2),
    fromRow: fc.constantFrom(...INDICES),
    toRow: fc.constantFrom(...INDICES),
    hoursFromNoon: fc.integer({ min: -5, max: 5 }),
  })
  .map(({ jitters, tags, heightsM, fromRow, toRow, hoursFromNoon }) => {
    function getJunction(column: number, row: number): PlanarPoint {
      const [x, y] = jitters[row * GRID_SIZE + column];
      return [column * BLOCK_SIZE_M + x, row * BLOCK_SIZE_M + y];
    }
    const centerlines = INDICES.flatMap(line => [
      INDICES.map(column => getJunction(column, line)),
      INDICES.map(row => getJunction(line, row)),
    ]);
    const buildings = heightsM.map((heightM, index) => {
      const x = (index % GRID_SIZE) * BLOCK_SIZE_M;
      const y = Math.floor(index / GRID_SIZE) * BLOCK_SIZE_M;
      return createBlock([x + 22, y + 22, x + 68, y + 68], heightM);
    });
    const streets = centerlines.map((points, index) =>
      createStreet(points.join(' '), tags[index]),
    );
    return {
      centerlines,
      elements: [...streets, ...buildings],
      trip: {
        from: getJunction(0, fromRow),
        to: getJunction(GRID_SIZE - 1, toRow),
        departureAt: NOON_MS + hoursFromNoon * HOUR_MS,
      },
    };
  });

test('a searched route runs from the start to the destination', () =>
  fc.assert(
    fc.asyncProperty(scenes, async ({ elements, trip }) => {
      for (const { geometry } of await findPaths(elements, trip)) {
        const gapsM = [
          getLengthM(toPlanar(geometry[0]), trip.from),
          getLengthM(toPlanar(geometry[geometry.length - 1]), trip.to),
        ];
        expect(Math.max(...gapsM)).toBeLessThan(MAX_CENTERLINE_DISTANCE_M);
      }
    }),
    PARAMETERS,
  ));

test('a searched route is connected: it never leaves the streets', () =>
  fc.assert(
    fc.asyncProperty(scenes, async ({ centerlines, elements, trip }) => {
      for (const { geometry } of await findPaths(elements, trip)) {
        const points = geometry.map(toPlanar);
        const gapsM = samplePolyline(
          points,
          getPolylineLengthM(points),
          10,
        ).map(sample =>
          Math.min(
            ...centerlines.map(
              line => findNearestPoint(line, sample).distanceM,
            ),
          ),
        );
        expect(Math.max(...gapsM)).toBeLessThan(MAX_CENTERLINE_DISTANCE_M);
      }
    }),
    PARAMETERS,
  ));

test('a searched route is within the detour limit', () =>
  fc.assert(
    fc.asyncProperty(scenes, async ({ elements, trip }) => {
      const distancesM = (await findPaths(elements, trip)).map(
        path => path.distanceM,
      );
      expect(Math.max(...distancesM)).toBeLessThanOrEqual(
        Math.min(...distancesM) * MAX_DETOUR_RATIO,
      );
    }),
    PARAMETERS,
  ));

test('the steps of a card cover its whole length', () =>
  fc.assert(
    fc.asyncProperty(scenes, async ({ elements, trip }) => {
      for (const { steps, distanceM } of await findCards(elements, trip)) {
        expect(
          steps.reduce((sumM, step) => sumM + step.distanceM, 0),
        ).toBeCloseTo(distanceM);
      }
    }),
    PARAMETERS,
  ));
