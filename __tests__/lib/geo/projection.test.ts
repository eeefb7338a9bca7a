import {
  createProjection,
  getDegreeScale,
} from '../../../src/lib/geo/projection';

test.each([
  [0, 110574, 111319],
  [45, 111132, 78847],
  [60, 111412, 55800],
])(
  'gives the WGS 84 lengths of a degree at latitude %d',
  (lat, expectedLatM, expectedLonM) => {
    const scale = getDegreeScale(lat);

    expect(scale.metersPerLatDegree).toBeCloseTo(expectedLatM, 0);
    expect(scale.metersPerLonDegree).toBeCloseTo(expectedLonM, 0);
  },
);

test('converts a planar point to a position and back', () => {
  const { toLatLon, toPlanar } = createProjection([-33.87, 151.21]);

  expect(toPlanar(toLatLon([1200, -800]))).toEqual([
    expect.closeTo(1200),
    expect.closeTo(-800),
  ]);
});
