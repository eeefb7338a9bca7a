import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { createOverpassSources } from '../../../src/adapters/http/overpassSources';
import { getBoxCenter } from '../../../src/lib/geo/coordinates';
import { getTileBox } from '../../../src/lib/geo/tiles';
import {
  callWithTimeout,
  SERVICE_TIMEOUT_MS,
} from '../../../src/services/callWithTimeout';
import {
  respondWithHtml,
  respondWithJson,
  respondWithTruncatedJson,
  startLoopbackServer,
  type Responder,
} from '../../support/loopbackServer';
import {
  createBuildingFactory,
  createRectangle,
} from '../../support/planarBuildings';

const TILE = { x: 16384, y: 16383 };
const { createBuilding, createMultipolygon, createWay } = createBuildingFactory(
  getBoxCenter(getTileBox(TILE)),
);
const SQUARE = createRectangle(0, 0, 10, 10);
const BUILDING = createBuilding(SQUARE, 12);
const STREET = createWay(
  [
    [0, 20],
    [50, 20],
  ],
  { highway: 'residential', name: 'Mill Lane' },
);

async function setUp(layer: 'buildings' | 'streets', respond: Responder) {
  const { config, requests } = await startLoopbackServer(respond);
  const source = createOverpassSources(config)[layer];
  return {
    requests,
    fetchTile: () =>
      callWithTimeout<unknown[]>(signal => source.fetchTile(TILE, signal)),
    getQuery: () => new URLSearchParams(requests[0].body).get('data'),
  };
}

afterEach(() => jest.useRealTimers());

test('parses the buildings of a tile', async () => {
  const { fetchTile } = await setUp(
    'buildings',
    respondWithJson({ elements: [BUILDING] }),
  );

  await expect(fetchTile()).resolves.toMatchObject([{ heightM: 12 }]);
});

test('parses the streets of a tile', async () => {
  const { fetchTile } = await setUp(
    'streets',
    respondWithJson({ elements: [STREET] }),
  );

  await expect(fetchTile()).resolves.toMatchObject([{ name: 'Mill Lane' }]);
});

test('posts the query to the interpreter', async () => {
  const { fetchTile, requests } = await setUp(
    'streets',
    respondWithJson({ elements: [] }),
  );

  await fetchTile();

  expect(requests).toMatchObject([
    { method: 'POST', url: { pathname: '/api/interpreter' } },
  ]);
});

test('asks for the ways of a tile and their crossings', async () => {
  const { fetchTile, getQuery } = await setUp(
    'streets',
    respondWithJson({ elements: [] }),
  );

  await fetchTile();

  expect(getQuery()).toBe(
    '[out:json][timeout:9];(way["highway"](0.0000000,0.0000000,0.0109863,0.0109863);node(w)["highway"="crossing"];);out geom qt;',
  );
});

test('asks for building parts beyond the edges of the tile', async () => {
  const { fetchTile, getQuery } = await setUp(
    'buildings',
    respondWithJson({ elements: [] }),
  );

  await fetchTile();

  expect(getQuery()).toContain(
    'way["building:part"](-0.0022609,-0.0022458,0.0132473,0.0132321);',
  );
});

describe.each(['buildings', 'streets'] as const)('the %s source', layer => {
  const relation = createMultipolygon([['outer', SQUARE]], { building: 'yes' });
  const respondWithElement = (element: unknown) =>
    respondWithJson({ elements: [element] });

  test('returns nothing for an empty tile', async () => {
    const { fetchTile } = await setUp(layer, respondWithJson({ elements: [] }));

    await expect(fetchTile()).resolves.toEqual([]);
  });

  test.each<[string, string, Responder]>([
    [
      'a 200 with a remark',
      'refused',
      respondWithJson({
        elements: [BUILDING, STREET],
        remark: 'runtime error: Query timed out',
      }),
    ],
    ['a 429 with an HTML body', 'refused', respondWithHtml(429)],
    ['a 200 with an HTML body', 'malformed', respondWithHtml(200)],
    [
      'a truncated body',
      'malformed',
      respondWithTruncatedJson({ elements: [BUILDING, STREET] }),
    ],
    ['a body without elements', 'malformed', respondWithJson({})],
    ['a null body', 'malformed', respondWithJson(null)],
    ['a null element', 'malformed', respondWithElement(null)],
    [
      'a null point',
      'malformed',
      respondWithElement({ ...STREET, geometry: [STREET.geometry[0], null] }),
    ],
    [
      'a way without geometry',
      'malformed',
      respondWithElement({ ...BUILDING, geometry: undefined }),
    ],
    [
      'a null member',
      'malformed',
      respondWithElement({ ...relation, members: [null] }),
    ],
    [
      'a member without geometry',
      'malformed',
      respondWithElement({
        ...relation,
        members: [{ type: 'way', role: 'outer' }],
      }),
    ],
    [
      'a tag that is not text',
      'malformed',
      respondWithElement({
        ...BUILDING,
        tags: { building: 'yes', height: 12 },
      }),
    ],
  ])('rejects %s as %s', async (_description, kind, respond) => {
    const { fetchTile } = await setUp(layer, respond);

    await expect(fetchTile()).rejects.toMatchObject({ kind });
  });
});

test('closes the connection to a silent server at the timeout', async () => {
  let handleRequest: Responder = () => {};
  const arrival = new Promise<ServerResponse>(
    resolve => (handleRequest = resolve),
  );
  const { fetchTile } = await setUp('buildings', handleRequest);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const result = fetchTile();
  const closing = once(await arrival, 'close');

  jest.advanceTimersByTime(SERVICE_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ kind: 'timeout' });
  await closing;
});
