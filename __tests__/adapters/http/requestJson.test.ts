import { z } from 'zod';
import {
  requestJson,
  type HttpServiceConfig,
  type JsonRequest,
} from '../../../src/adapters/http/requestJson';
import {
  neverRespond,
  respondWithHtml,
  respondWithJson,
  startLoopbackServer,
} from '../../support/loopbackServer';

const BODY = { value: 1 };

function request(
  config: HttpServiceConfig,
  overrides: Partial<JsonRequest<typeof BODY>> = {},
) {
  return requestJson(config, {
    path: '/data',
    schema: z.object({ value: z.number() }),
    signal: new AbortController().signal,
    ...overrides,
  });
}

const startServer = () => startLoopbackServer(respondWithJson(BODY));

test('resolves with the validated body', async () => {
  const { config } = await startServer();

  await expect(request(config)).resolves.toEqual(BODY);
});

test('identifies the app and bypasses the HTTP cache', async () => {
  const { config, requests } = await startServer();

  await request(config);

  expect(requests[0].headers).toMatchObject({
    'user-agent': config.userAgent,
    'cache-control': expect.stringContaining('no-store'),
  });
});

test('keeps the path of a base URL with a trailing slash', async () => {
  const { config, requests } = await startServer();

  await request({ ...config, baseUrl: `${config.baseUrl}/maps/` });

  expect(requests[0].url.pathname).toBe('/maps/data');
});

test('encodes text, repeats arrays and omits undefined parameters', async () => {
  const { config, requests } = await startServer();

  await request(config, {
    query: { q: 'Café & #1 = 🌞+', layer: ['a', 'b'], lat: 0, lang: undefined },
  });

  expect([...requests[0].url.searchParams]).toEqual([
    ['q', 'Café & #1 = 🌞+'],
    ['layer', 'a'],
    ['layer', 'b'],
    ['lat', '0'],
  ]);
});

test('drops half of an emoji from cut-off text', async () => {
  const { config, requests } = await startServer();

  await request(config, { query: { q: 'Park🌞'.slice(0, -1) } });

  expect(requests[0].url.searchParams.get('q')).toBe('Park');
});

test('sends the key as a bearer token', async () => {
  const { config, requests } = await startServer();

  await request({ ...config, apiKey: 'test-key' });

  expect(requests[0].headers.authorization).toBe('Bearer test-key');
});

test('sends the key in the query when the protocol has a parameter for it', async () => {
  const { config, requests } = await startServer();

  await request(
    { ...config, apiKey: 'test-key' },
    { apiKeyParameter: 'apikey' },
  );

  expect(requests[0].url.search).toBe('?apikey=test-key');
});

test.each([undefined, '', ' '])(
  'is not configured with the base URL %j',
  async baseUrl => {
    await expect(request({ baseUrl, userAgent: 'test' })).rejects.toMatchObject(
      { kind: 'notConfigured' },
    );
  },
);

test('reports an error status as refused', async () => {
  const { config } = await startLoopbackServer(respondWithHtml(503));

  await expect(request(config)).rejects.toMatchObject({ kind: 'refused' });
});

test('reports a body that fails the schema as malformed', async () => {
  const { config } = await startLoopbackServer(
    respondWithJson({ value: null }),
  );

  await expect(request(config)).rejects.toMatchObject({ kind: 'malformed' });
});

test('reports a dropped connection as offline', async () => {
  const { config } = await startLoopbackServer(response => response.destroy());

  await expect(request(config)).rejects.toMatchObject({ kind: 'offline' });
});

test('reports an abort as cancelled', async () => {
  const { config } = await startLoopbackServer(neverRespond);
  const controller = new AbortController();
  const result = request(config, { signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
});
