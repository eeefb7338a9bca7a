import { createOpenMeteoWeather } from '../../../src/adapters/http/openMeteoWeather';
import type { LatLon } from '../../../src/lib/geo/coordinates';
import {
  neverRespond,
  respondWithHtml,
  respondWithJson,
  respondWithTruncatedJson,
  startLoopbackServer,
  type Responder,
} from '../../support/loopbackServer';

const POSITION: LatLon = [60.17, 24.94];
const CURRENT = { temperature_2m: 17.4, weather_code: 2, cloud_cover: 35 };
const HOURLY = { temperature_2m: [-3], weather_code: [71], cloud_cover: [100] };

async function fetchCurrent(respond: Responder, apiKey?: string) {
  const { config, requests } = await startLoopbackServer(respond);
  const snapshot = await createOpenMeteoWeather({
    ...config,
    apiKey,
  }).fetchCurrent(POSITION, new AbortController().signal);
  return { snapshot, url: requests[0].url };
}

async function readCurrent(changes: object) {
  const respond = respondWithJson({ current: { ...CURRENT, ...changes } });
  return (await fetchCurrent(respond)).snapshot;
}

async function fetchPast(hourly: object) {
  const { config, requests } = await startLoopbackServer(
    respondWithJson({ hourly }),
  );
  const snapshot = await createOpenMeteoWeather(config).fetchPast(
    POSITION,
    Date.parse('2026-03-29T01:59:30+02:00'),
    new AbortController().signal,
  );
  return { snapshot, url: requests[0].url };
}

describe('fetchCurrent', () => {
  test('requests the three variables at the position, with the key', async () => {
    const { url } = await fetchCurrent(
      respondWithJson({ current: CURRENT }),
      'test-key',
    );

    expect(Object.fromEntries(url.searchParams)).toEqual({
      latitude: '60.17',
      longitude: '24.94',
      current: 'temperature_2m,weather_code,cloud_cover',
      apikey: 'test-key',
    });
  });

  test('keeps zero as a value', async () => {
    const zeros = { temperature_2m: 0, weather_code: 0, cloud_cover: 0 };

    expect(await readCurrent(zeros)).toEqual({
      temperatureC: 0,
      condition: 'clear',
      cloudCoverPct: 0,
    });
  });

  test('keeps the other values beside a null', async () => {
    expect(await readCurrent({ weather_code: null })).toEqual({
      temperatureC: 17.4,
      condition: null,
      cloudCoverPct: 35,
    });
  });

  test.each([
    [1, 'clear'],
    [2, 'partlyCloudy'],
    [3, 'overcast'],
    [48, 'fog'],
    [56, 'drizzle'],
    [81, 'rain'],
    [85, 'snow'],
    [99, 'thunderstorm'],
    [42, null],
  ])('reads WMO code %i as %s', async (code, expectedCondition) => {
    const { condition } = await readCurrent({ weather_code: code });

    expect(condition).toBe(expectedCondition);
  });

  test.each([
    ['a 429 with an HTML body', 'refused', respondWithHtml(429)],
    ['an error report', 'refused', respondWithJson({ error: true }, 400)],
    ['a body without values', 'malformed', respondWithJson({ current: {} })],
    [
      'a truncated body',
      'malformed',
      respondWithTruncatedJson({ current: CURRENT }),
    ],
  ])('rejects %s as %s', async (_description, kind, respond) => {
    await expect(fetchCurrent(respond)).rejects.toMatchObject({ kind });
  });

  test('stops waiting for a silent server when the signal aborts', async () => {
    const { config } = await startLoopbackServer(neverRespond);

    const request = createOpenMeteoWeather(config).fetchCurrent(
      POSITION,
      AbortSignal.timeout(50),
    );

    await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
  });
});

describe('fetchPast', () => {
  test('requests the UTC hour that contains the time', async () => {
    const { url } = await fetchPast(HOURLY);

    expect(Object.fromEntries(url.searchParams)).toMatchObject({
      start_hour: '2026-03-28T23:00',
      end_hour: '2026-03-28T23:00',
    });
  });

  test('reads the values of that hour', async () => {
    expect((await fetchPast(HOURLY)).snapshot).toEqual({
      temperatureC: -3,
      condition: 'snow',
      cloudCoverPct: 100,
    });
  });

  test('rejects an empty series as malformed', async () => {
    await expect(
      fetchPast({ ...HOURLY, cloud_cover: [] }),
    ).rejects.toMatchObject({ kind: 'malformed' });
  });
});
