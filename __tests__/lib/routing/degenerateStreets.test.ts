import type { OsmWay } from '../../../src/lib/osm/elements';
import {
  createFootway,
  createStreet,
  findPaths,
  formatPoints,
} from '../../support/planarStreets';

const NORTHWARD = { from: [0, 0], to: [0, 400] } as const;
const LEFT_SIDEWALK = { sidewalk: 'left' };

/** Gives each node of `way` an id of its own, even where two share a position. */
function renumberNodes(way: OsmWay): OsmWay {
  return { ...way, nodes: way.nodes.map((_nodeId, index) => index + 1) };
}

test('walks straight past a node that a street lists twice', async () => {
  const street = createStreet('0,-100 0,200 0,200 0,500', LEFT_SIDEWALK);

  const [shortest] = await findPaths([street], NORTHWARD);

  expect(formatPoints(shortest)).toBe('-4,0 -4,400');
});

test('walks straight past two nodes at one position', async () => {
  const street = renumberNodes(
    createStreet('0,-100 0,200 0,200 0,500', LEFT_SIDEWALK),
  );

  const [shortest] = await findPaths([street], NORTHWARD);

  expect(formatPoints(shortest)).toBe('-4,0 -4,400');
});

test('ignores a street without length', async () => {
  const [shortest] = await findPaths(
    [
      createStreet('0,-100 0,200 0,500', LEFT_SIDEWALK),
      createStreet('0,200 0,200'),
    ],
    NORTHWARD,
  );

  expect(formatPoints(shortest)).toBe('-4,0 -4,400');
});

test('connects two paths through a way without length', async () => {
  const [shortest] = await findPaths(
    [
      { ...createFootway('0,0 0,200'), nodes: [1, 2] },
      { ...createFootway('0,200 0,200'), nodes: [2, 3] },
      { ...createFootway('0,200 0,400'), nodes: [3, 4] },
    ],
    NORTHWARD,
  );

  expect(formatPoints(shortest)).toBe('0,0 0,400');
});

test('reaches a spot on the loop in which a way ends', async () => {
  const way = createFootway('0,0 0,300 0,400 100,400 100,300 0,300');

  const [shortest] = await findPaths([way], NORTHWARD);

  expect(formatPoints(shortest)).toBe('0,0 0,400');
});

test('does not double back where two ways join 28 m past a turn', async () => {
  const [shortest] = await findPaths(
    [createFootway('0,0 0,228'), createFootway('0,228 3,200 200,200')],
    { from: [0, 0], to: [200, 200] },
  );

  expect(formatPoints(shortest)).toBe('0,0 3,200 200,200');
});

test('reaches the end of a dead end', async () => {
  const [shortest] = await findPaths(
    [createFootway('0,0 0,200 300,200'), createFootway('0,200 0,400')],
    NORTHWARD,
  );

  expect(formatPoints(shortest)).toBe('0,0 0,400');
});
