import fc from 'fast-check';
import { getTaggedHeightM } from '../../../src/lib/osm/buildingHeight';

test.each([
  ['22', 22],
  ['22 m', 22],
  [' 22M ', 22],
  ['22 metres', 22],
  ['89,10', 89.1],
  ['40 ft', 12.19],
  ["574'", 174.96],
  ['11\'4"', 3.45],
  ['11′ 4″', 3.45],
  ['12;15', 12],
])('reads height=%s as %d m', (height, expectedM) => {
  expect(getTaggedHeightM({ height })).toBe(expectedM);
});

test.each(['', 'tall', '0', '-5', '0.001', '99999', 'Infinity', '1e3'])(
  'treats height=%j as missing',
  height => {
    expect(getTaggedHeightM({ height })).toBeNull();
  },
);

test('counts 3 m for each level', () => {
  expect(getTaggedHeightM({ 'building:levels': '2.5' })).toBe(7.5);
});

test('prefers the height to the levels', () => {
  expect(getTaggedHeightM({ height: '20', 'building:levels': '2' })).toBe(20);
});

test('uses the levels when the height is unusable', () => {
  expect(getTaggedHeightM({ height: 'tall', 'building:levels': '4' })).toBe(12);
});

test('returns null or a finite positive height for any text', () => {
  const value = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0123456789.,;-e mft\'"') }),
    fc.string({ unit: fc.constant('9'), minLength: 300, maxLength: 400 }),
  );
  fc.assert(
    fc.property(value, value, (height, levels) => {
      const heightM = getTaggedHeightM({ height, 'building:levels': levels });

      expect(
        heightM === null || (Number.isFinite(heightM) && heightM > 0),
      ).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
