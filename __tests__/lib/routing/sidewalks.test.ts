import type { OsmNode } from '../../../src/lib/osm/elements';
import {
  createBlock,
  createFootway,
  createStreet,
  findCards,
  findPaths,
  formatPoints,
  getMidpoint,
  getNodeId,
} from '../../support/planarStreets';

const EASTWARD = { from: [0, 0], to: [400, 0] } as const;
const LONG_STREET = createStreet('-100,0 200,0 500,0', { name: 'Long Street' });
const SOUTH_FACADE = createBlock([-100, -20, 500, -8], 9);
/** The south sidewalk is shaded west of x = 200, and the north one east of it. */
const ALTERNATING_SHADE = [
  createBlock([-100, -20, 200, -8], 9),
  createBlock([200, 1, 500, 2], 5),
];

test('finds an all-sun north side and an all-shade south side beside a 9 m facade', async () => {
  const cards = await findCards([LONG_STREET, SOUTH_FACADE], EASTWARD);

  expect(cards.map(card => [formatPoints(card), card.sunFraction])).toEqual([
    ['0,4 400,4', 1],
    ['0,-4 400,-4', 0],
  ]);
});

test.each([
  ['left', '0,4 400,4'],
  ['right', '0,-4 400,-4'],
])(
  'keeps every route to the %s sidewalk when it is the only one',
  async (sidewalk, expectedPoints) => {
    const street = createStreet('-100,0 500,0', { sidewalk });

    const paths = await findPaths([street, SOUTH_FACADE], EASTWARD);

    expect(new Set(paths.map(formatPoints))).toEqual(new Set([expectedPoints]));
  },
);

test('changes sides where a one-sided sidewalk ends', async () => {
  const [shortest] = await findPaths(
    [
      createStreet('-100,0 200,0', { sidewalk: 'left' }),
      createStreet('200,0 500,0', { sidewalk: 'right' }),
    ],
    EASTWARD,
  );

  expect(formatPoints(shortest)).toBe('0,4 200,4 200,-4 400,-4');
});

test('narrows a sidewalk that would lie inside a building', async () => {
  const street = createStreet('-100,0 500,0', { sidewalk: 'right' });

  const [shortest] = await findPaths(
    [street, createBlock([-100, -20, 500, -2.8], 9)],
    EASTWARD,
  );

  expect(formatPoints(shortest)).toBe('0,-2 400,-2');
});

test('walks the mapped footway of a street with sidewalk=separate', async () => {
  const [shortest] = await findPaths(
    [
      createStreet('0,0 400,0', { sidewalk: 'separate' }),
      createFootway('0,0 0,12 400,12 400,0'),
    ],
    EASTWARD,
  );

  expect(getMidpoint(shortest)[1]).toBe(12);
});

test('avoids a main road without sidewalks', async () => {
  const [shortest] = await findPaths(
    [
      createStreet('0,0 400,0', { highway: 'primary', sidewalk: 'no' }),
      createFootway('0,0 0,100 400,100 400,0'),
    ],
    EASTWARD,
  );

  expect(getMidpoint(shortest)[1]).toBe(100);
});

test('uses an avoided road when it is the only connection', async () => {
  const road = createStreet('0,0 400,0', {
    highway: 'primary',
    sidewalk: 'no',
  });

  const [shortest] = await findPaths([road], EASTWARD);

  expect(shortest.distanceM).toBeCloseTo(400, -1);
});

test('does not change sides between junctions', async () => {
  const [, sunniest] = await findPaths(
    [LONG_STREET, ...ALTERNATING_SHADE],
    EASTWARD,
  );

  expect(sunniest.steps.map(step => step.maneuver)).toEqual([
    'depart',
    'arrive',
  ]);
});

test('changes sides at a mapped crossing to stay in the sun', async () => {
  const crossing: OsmNode = {
    type: 'node',
    id: getNodeId([200, 0]),
    lat: 45,
    lon: 0,
    tags: { highway: 'crossing' },
  };

  const [, sunniest] = await findPaths(
    [LONG_STREET, crossing, ...ALTERNATING_SHADE],
    EASTWARD,
  );

  expect(formatPoints(sunniest)).toBe('0,4 200,4 200,-4 400,-4');
});

test('changes sides at a junction to stay in the sun', async () => {
  const sideStreet = createStreet('200,0 200,100');

  const [, sunniest] = await findPaths(
    [LONG_STREET, sideStreet, ...ALTERNATING_SHADE],
    EASTWARD,
  );

  expect(sunniest.steps.map(({ maneuver, side }) => [maneuver, side])).toEqual([
    ['depart', 'left'],
    ['cross', 'right'],
    ['arrive', null],
  ]);
});

test('does not cross twice to avoid 20 m of shade', async () => {
  const elements = [
    createStreet('-100,0 150,0 250,0 500,0', { name: 'Long Street' }),
    createStreet('150,0 150,-100'),
    createStreet('250,0 250,-100'),
    createBlock([-100, -20, 140, -8], 9),
    createBlock([260, -20, 500, -8], 9),
    createBlock([190, 1, 210, 2], 5),
  ];

  const [, sunniest] = await findPaths(elements, EASTWARD);

  expect(formatPoints(sunniest)).toBe('0,4 400,4');
});

test('joins two sidewalks at the corner where they meet', async () => {
  const [shortest] = await findPaths(
    [
      createStreet('-100,0 200,0 300,0', { highway: 'primary' }),
      createStreet('200,0 200,300'),
    ],
    { from: [0, 0], to: [200, 200] },
  );

  expect(formatPoints(shortest)).toBe('0,7 196,7 196,200');
});

test('leaves no spike where a mapped sidewalk is nearer than the offset', async () => {
  const [shortest] = await findPaths(
    [
      createStreet('-100,0 100,0 300,0', {
        highway: 'primary',
        sidewalk: 'separate',
      }),
      createFootway('0,4 100,4'),
      createFootway('100,4 100,0 100,-4'),
      createFootway('100,-4 200,-4'),
    ],
    { from: [0, 4], to: [200, -4] },
  );

  expect(shortest.distanceM).toBeLessThanOrEqual(208.5);
});
