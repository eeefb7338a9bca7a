import {
  createFootway,
  findPaths,
  formatPoints,
} from '../../support/planarStreets';

const PATH = createFootway('-500,0 500,0');

test('snaps both ends to the nearest point of a way, not to a junction', async () => {
  const [shortest] = await findPaths([PATH], { from: [0, 30], to: [120, -20] });

  expect(formatPoints(shortest)).toBe('0,0 120,0');
});

test('walks a way against its direction', async () => {
  const [shortest] = await findPaths([PATH], { from: [120, 0], to: [0, 0] });

  expect(formatPoints(shortest)).toBe('120,0 0,0');
});

test('ignores a nearer isolated fragment', async () => {
  const fragment = createFootway('-10,50 130,50');

  const [shortest] = await findPaths([PATH, fragment], {
    from: [0, 50],
    to: [120, 50],
  });

  expect(formatPoints(shortest)).toBe('0,0 120,0');
});

test('uses the smaller of two networks when both ends lie on it', async () => {
  const otherBank = createFootway('-200,150 300,150');

  const [shortest] = await findPaths([PATH, otherBank], {
    from: [0, 150],
    to: [120, 150],
  });

  expect(formatPoints(shortest)).toBe('0,150 120,150');
});

test('prefers the street to a slightly nearer tunnel below it', async () => {
  const tunnel = createFootway('-500,0 -400,10 400,10 500,0', {
    tunnel: 'yes',
  });

  const [shortest] = await findPaths([PATH, tunnel], {
    from: [0, 10],
    to: [120, 10],
  });

  expect(formatPoints(shortest)).toBe('0,0 120,0');
});

test('finds a route to a spot 199 m from a way', async () => {
  const [shortest] = await findPaths([PATH], { from: [0, 0], to: [120, 199] });

  expect(formatPoints(shortest)).toBe('0,0 120,0');
});

test('rejects a spot 201 m from a way', async () => {
  await expect(
    findPaths([PATH], { from: [0, 0], to: [120, 201] }),
  ).rejects.toMatchObject({ kind: 'noRoute' });
});

test('rejects ends that snap to the same point', async () => {
  await expect(
    findPaths([PATH], { from: [0, 0], to: [0, 100] }),
  ).rejects.toMatchObject({ kind: 'noRoute' });
});

test('rejects an area without ways', async () => {
  await expect(
    findPaths([], { from: [0, 0], to: [120, 0] }),
  ).rejects.toMatchObject({ kind: 'noRoute' });
});

test('rejects a route that leaves the corridor, where buildings are unknown', async () => {
  const detour = createFootway('0,0 0,700 400,700 400,0');

  await expect(
    findPaths([detour], { from: [0, 0], to: [400, 0] }),
  ).rejects.toMatchObject({ kind: 'noRoute' });
});

test('walks the short way around a closed way', async () => {
  const loop = createFootway('0,0 200,0 200,200 0,200 0,0');

  const [shortest] = await findPaths([loop], { from: [0, 100], to: [100, 0] });

  expect(formatPoints(shortest)).toBe('0,100 0,0 100,0');
});
