import { createPhotonGeocoder } from '../../../src/adapters/http/photonGeocoder';
import type { PlaceQuery } from '../../../src/services/Geocoder';
import {
  neverRespond,
  respondWithHtml,
  respondWithJson,
  respondWithTruncatedJson,
  startLoopbackServer,
  type Responder,
} from '../../support/loopbackServer';

const QUERY: PlaceQuery = { text: 'park', kind: 'address', near: null };

function createFeature(properties: object, coordinates = [24.94, 60.17]) {
  return { geometry: { type: 'Point', coordinates }, properties };
}

function respondWithFeatures(...features: object[]): Responder {
  return respondWithJson({ type: 'FeatureCollection', features });
}

async function searchServer(respond: Responder, query?: Partial<PlaceQuery>) {
  const { config, requests } = await startLoopbackServer(respond);
  const matches = await createPhotonGeocoder(config).searchPlaces(
    { ...QUERY, ...query },
    new AbortController().signal,
  );
  return { matches, url: requests[0].url };
}

async function readMatch(properties: object) {
  const respond = respondWithFeatures(createFeature(properties));
  return (await searchServer(respond)).matches[0];
}

describe('request', () => {
  test.each(['Café & Bar #1?', '50% + a=b', '公园 🌳'])(
    'sends the text %s unchanged',
    async text => {
      const { url } = await searchServer(respondWithFeatures(), { text });

      expect(url.searchParams.get('q')).toBe(text);
    },
  );

  test('sends only the text and the limit without a position', async () => {
    const { url } = await searchServer(respondWithFeatures());

    expect(url.pathname + url.search).toBe('/api?q=park&limit=10');
  });

  test('biases the search toward a position, also at longitude 0', async () => {
    const { url } = await searchServer(respondWithFeatures(), {
      near: [51.48, 0],
    });

    expect(url.search).toContain('lat=51.48&lon=0&');
  });

  test('restricts a city search to settlements', async () => {
    const { url } = await searchServer(respondWithFeatures(), { kind: 'city' });

    expect(url.searchParams.getAll('layer')).toEqual(['city', 'locality']);
  });
});

describe('response', () => {
  test('reads a named place, with latitude first', async () => {
    const match = await readMatch({
      name: 'Esplanadi',
      district: 'Kluuvi',
      city: 'Helsinki',
      osm_key: 'leisure',
      osm_value: 'park',
    });

    expect(match).toEqual({
      name: 'Esplanadi',
      detail: 'Kluuvi, Helsinki',
      position: [60.17, 24.94],
      category: 'park',
    });
  });

  test.each([
    ['GB', '12 High Street'],
    ['DE', 'High Street 12'],
  ])('names an address in %s "%s"', async (countrycode, expectedName) => {
    const address = { street: 'High Street', housenumber: '12', countrycode };

    expect((await readMatch(address)).name).toBe(expectedName);
  });

  test('describes a city by its state and country', async () => {
    const city = { name: 'Bergen', state: 'Vestland', country: 'Norway' };

    expect((await readMatch(city)).detail).toBe('Vestland, Norway');
  });

  test('ignores null properties', async () => {
    const match = await readMatch({ name: 'Pier', street: null, city: null });

    expect(match).toMatchObject({ name: 'Pier', detail: undefined });
  });

  test('omits a feature without a name or a street', async () => {
    expect(await readMatch({ postcode: '00100' })).toBeUndefined();
  });

  test('lists the sections of one street once', async () => {
    const street = { name: 'Bulevardi', city: 'Helsinki', osm_key: 'highway' };

    const { matches } = await searchServer(
      respondWithFeatures(
        createFeature(street),
        createFeature(street, [24.93, 60.16]),
      ),
    );

    expect(matches).toHaveLength(1);
  });

  test('resolves to no matches when nothing is found', async () => {
    expect((await searchServer(respondWithFeatures())).matches).toEqual([]);
  });
});

describe('failure', () => {
  test.each([
    ['a 429 with an HTML body', 'refused', respondWithHtml(429)],
    ['a 200 with an HTML body', 'malformed', respondWithHtml(200)],
    ['null features', 'malformed', respondWithJson({ features: null })],
    [
      'a truncated body',
      'malformed',
      respondWithTruncatedJson({ features: [] }),
    ],
    [
      'a latitude above 90',
      'malformed',
      respondWithFeatures(createFeature({ name: 'Pier' }, [60, 124])),
    ],
  ])('rejects %s as %s', async (_description, kind, respond) => {
    await expect(searchServer(respond)).rejects.toMatchObject({ kind });
  });

  test('stops waiting for a silent server when the signal aborts', async () => {
    const { config } = await startLoopbackServer(neverRespond);

    const search = createPhotonGeocoder(config).searchPlaces(
      QUERY,
      AbortSignal.timeout(50),
    );

    await expect(search).rejects.toMatchObject({ kind: 'cancelled' });
  });

  test('rejects as not configured without a base URL', async () => {
    const search = createPhotonGeocoder({ userAgent: 'test' }).searchPlaces(
      QUERY,
      new AbortController().signal,
    );

    await expect(search).rejects.toMatchObject({ kind: 'notConfigured' });
  });
});
