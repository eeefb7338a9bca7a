import type { OsmTags } from '../../../src/lib/osm/elements';
import { parseStreetWays } from '../../../src/lib/osm/streets';
import {
  createFootway,
  createStreet,
  getNodeId,
  toPlanar,
} from '../../support/planarStreets';

function parseWay(tags: OsmTags) {
  return parseStreetWays([createStreet('0,0 100,0', tags)])[0];
}

test.each<OsmTags>([
  { highway: 'residential' },
  { highway: 'primary_link' },
  { highway: 'footway' },
  { highway: 'path' },
  { highway: 'steps' },
  { highway: 'pedestrian' },
  { highway: 'track' },
  { highway: 'cycleway' },
  { access: 'private', foot: 'yes' },
  { access: 'no', foot: 'designated' },
  { indoor: 'no' },
])('keeps a way tagged %j', tags => {
  expect(parseWay(tags)).toBeDefined();
});

test.each<OsmTags>([
  { highway: 'motorway' },
  { highway: 'motorway_link' },
  { highway: 'construction' },
  { highway: 'corridor' },
  { highway: 'constructor' },
  { highway: 'trunk', motorroad: 'yes' },
  { indoor: 'yes' },
  { foot: 'no' },
  { foot: 'private' },
  { foot: 'use_sidepath' },
  { access: 'no' },
  { access: 'private' },
])('drops a way tagged %j', tags => {
  expect(parseWay(tags)).toBeUndefined();
});

test.each([
  ['primary', 7],
  ['secondary', 6],
  ['tertiary', 5],
  ['residential', 4],
  ['footway', 0],
])('offsets the sidewalk of a %s by %i m', (highway, expectedOffsetM) => {
  expect(parseWay({ highway }).sidewalkOffsetM).toBe(expectedOffsetM);
});

test.each<[OsmTags, string]>([
  [{}, 'both'],
  [{ sidewalk: 'left' }, 'left'],
  [{ sidewalk: 'right' }, 'right'],
  [{ 'sidewalk:left': 'separate', 'sidewalk:right': 'yes' }, 'right'],
  [{ highway: 'footway', sidewalk: 'left' }, 'centerline'],
])('reads the sidewalks of %j as %s', (tags, expectedSidewalks) => {
  expect(parseWay(tags).sidewalks).toBe(expectedSidewalks);
});

test.each<[OsmTags, boolean]>([
  [{ sidewalk: 'separate' }, true],
  [{ 'sidewalk:both': 'separate' }, true],
  [{ highway: 'primary', sidewalk: 'no' }, true],
  [{ highway: 'residential', sidewalk: 'no' }, false],
  [{ highway: 'trunk' }, true],
  [{ highway: 'trunk', sidewalk: 'both' }, false],
  [{ highway: 'service', tunnel: 'yes', layer: '-2' }, true],
  [{ highway: 'footway', tunnel: 'yes', layer: '-1' }, false],
])('sets isAvoided of %j to %s', (tags, expected) => {
  expect(parseWay(tags).isAvoided).toBe(expected);
});

test.each<[OsmTags, boolean]>([
  [{ tunnel: 'building_passage' }, true],
  [{ covered: 'arcade' }, true],
  [{ tunnel: 'no', covered: 'no' }, false],
])('sets isCovered of %j to %s', (tags, expected) => {
  expect(parseWay(tags).isCovered).toBe(expected);
});

test('records the mapped crossings of a way', () => {
  const id = getNodeId([50, 0]);

  const [way] = parseStreetWays([
    createStreet('0,0 50,0 100,0'),
    { type: 'node', id, lat: 45, lon: 0, tags: { highway: 'crossing' } },
  ]);

  expect(way.crossingNodeIds).toEqual([id]);
});

test('drops a way whose geometry does not match its nodes', () => {
  const way = createStreet('0,0 50,0 100,0');

  expect(
    parseStreetWays([{ ...way, geometry: way.geometry.slice(1) }]),
  ).toEqual([]);
});

test.each(['0,0 100,0 100,100 0,100 0,0', '0,0 0,100 100,100 100,0 0,0'])(
  'moves the outline %s of a square off the walls around it',
  outline => {
    const [square] = parseStreetWays([createFootway(outline, { area: 'yes' })]);

    expect(toPlanar(square.positions[0])).toEqual([
      expect.closeTo(1.5),
      expect.closeTo(1.5),
    ]);
  },
);

test('keeps a path joined to the moved outline of a square', () => {
  const [square, path] = parseStreetWays([
    createFootway('0,0 100,0 100,100 0,100 0,0', { area: 'yes' }),
    createFootway('0,0 -50,-50'),
  ]);

  expect(path.positions[0]).toEqual(square.positions[0]);
});
