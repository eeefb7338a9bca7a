import type { OsmElement, OsmTags } from '../../../src/lib/osm/elements';
import { parseFootprints } from '../../../src/lib/osm/footprints';
import {
  createBuildingFactory,
  createRectangle,
} from '../../support/planarBuildings';

const { createBuilding, createMultipolygon, createWay } = createBuildingFactory(
  [52, 5],
);
const AREA = { south: 51.99, west: 4.99, north: 52.01, east: 5.01 };
const SQUARE = createRectangle(0, 0, 100, 100);

const parse = (...elements: OsmElement[]) => parseFootprints(elements, AREA);
const getHeightsM = (...elements: OsmElement[]) =>
  parse(...elements).map(footprint => footprint.heightM);

test('assumes 9 m without a height or levels', () => {
  expect(getHeightsM(createWay(SQUARE, { building: 'house' }))).toEqual([9]);
});

test.each<OsmTags>([
  { building: 'no' },
  { building: 'yes', location: 'underground' },
  { 'building:part': 'yes' },
  { 'building:part': 'no', height: '10' },
  { leisure: 'park', height: '10' },
])('ignores a way tagged %j', tags => {
  expect(parse(createWay(SQUARE, tags))).toEqual([]);
});

test('ignores a node', () => {
  expect(
    parse({ type: 'node', id: 1, lat: 52, lon: 5, tags: { building: 'yes' } }),
  ).toEqual([]);
});

test('ignores an open way', () => {
  expect(parse(createBuilding(SQUARE.slice(0, -1), 10))).toEqual([]);
});

test('leaves out a building beyond the area', () => {
  expect(parse(createBuilding(createRectangle(5000, 0, 5010, 10), 10))).toEqual(
    [],
  );
});

describe('a multipolygon', () => {
  const tags = { building: 'yes' };

  test('joins unordered and reversed pieces into a ring', () => {
    const [a, b, c, d] = SQUARE;
    const relation = createMultipolygon(
      [
        ['outer', [a, b]],
        ['outer', [a, d, c]],
        ['outer', [b, c]],
      ],
      tags,
    );

    expect(parse(relation)[0].rings).toEqual(
      parse(createBuilding(SQUARE, 9))[0].rings,
    );
  });

  test('gives each hole to the outer ring around it', () => {
    const relation = createMultipolygon(
      [
        ['inner', createRectangle(10, 10, 20, 20)],
        ['outer', createRectangle(200, 0, 210, 10)],
        ['outer', SQUARE],
      ],
      tags,
    );

    expect(parse(relation).map(({ rings }) => rings.length)).toEqual([1, 2]);
  });

  test('ignores members with another role', () => {
    expect(parse(createMultipolygon([['part', SQUARE]], tags))).toEqual([]);
  });

  test('ignores pieces that do not close', () => {
    expect(
      parse(createMultipolygon([['outer', SQUARE.slice(0, 3)]], tags)),
    ).toEqual([]);
  });
});

describe('an outline with parts', () => {
  const outline = createBuilding(SQUARE, 200);
  const createPart = (...corners: Parameters<typeof createRectangle>) =>
    createWay(createRectangle(...corners), {
      'building:part': 'yes',
      'building:levels': '4',
    });

  test('is dropped when they cover 80%', () => {
    expect(getHeightsM(outline, createPart(0, 0, 100, 80))).toEqual([12]);
  });

  test('is kept when they cover 79%', () => {
    expect(getHeightsM(outline, createPart(0, 0, 100, 79))).toEqual([200, 12]);
  });

  test('is dropped when several cover it together', () => {
    expect(
      getHeightsM(
        outline,
        createPart(0, 0, 45, 100),
        createPart(55, 0, 100, 100),
      ),
    ).not.toContain(200);
  });

  test('counts overlapping parts once', () => {
    expect(
      getHeightsM(
        outline,
        createPart(0, 0, 60, 100),
        createPart(10, 0, 70, 100),
      ),
    ).toContain(200);
  });

  test('does not count what lies outside it', () => {
    expect(getHeightsM(outline, createPart(50, 0, 200, 100))).toContain(200);
  });

  test('does not count a part without its own height', () => {
    expect(
      getHeightsM(outline, createWay(SQUARE, { 'building:part': 'yes' })),
    ).toEqual([200]);
  });
});
