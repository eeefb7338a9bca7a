import { SEARCH_DEBOUNCE_MS } from '../../../src/controllers/search/placeSearch';
import type { PlaceMatch } from '../../../src/lib/search/placeMatch';
import { MAX_SEARCH_TEXT_LENGTH } from '../../../src/lib/search/searchText';
import { SERVICE_TIMEOUT_MS } from '../../../src/services/callWithTimeout';
import {
  createTestServices,
  startControllers,
} from '../../support/testServices';

const PARK: PlaceMatch = { name: 'Park', position: [52, 0], category: 'park' };
const CAFE: PlaceMatch = { name: 'Café', position: [52, 0], category: 'cafe' };

afterEach(() => jest.useRealTimers());

async function startSearch() {
  const services = await createTestServices({
    city: { name: 'Empty', center: [52.12345, 4.56789], elements: [] },
  });
  const { placeSearch } = await startControllers(services);
  jest.useFakeTimers();

  async function typeText(text: string, waitMs = SEARCH_DEBOUNCE_MS) {
    placeSearch.setQuery(text, 'address');
    await jest.advanceTimersByTimeAsync(waitMs);
  }

  return {
    network: services.network,
    searchPlaces: jest.spyOn(services.geocoder, 'searchPlaces'),
    placeSearch,
    getState: placeSearch.store.getState,
    typeText,
  };
}

function resolveAfter(delayMs: number, matches: PlaceMatch[]) {
  return () =>
    new Promise<PlaceMatch[]>(resolve => setTimeout(resolve, delayMs, matches));
}

test('sends one request for text typed without a pause', async () => {
  const { searchPlaces, typeText } = await startSearch();

  await typeText('pa', SEARCH_DEBOUNCE_MS - 1);
  await typeText('par', SEARCH_DEBOUNCE_MS - 1);
  await typeText('park');

  expect(searchPlaces.mock.calls.map(([{ text }]) => text)).toEqual(['park']);
});

test('does not search a single character', async () => {
  const { searchPlaces, typeText } = await startSearch();

  await typeText(' p ');

  expect(searchPlaces).not.toHaveBeenCalled();
});

test('does not search again after a trailing space', async () => {
  const { searchPlaces, typeText } = await startSearch();

  await typeText('old');
  await typeText('old ');

  expect(searchPlaces).toHaveBeenCalledTimes(1);
});

test('cuts 500 emoji to the maximum length without splitting one', async () => {
  const { searchPlaces, typeText } = await startSearch();

  await typeText('🌳'.repeat(500));

  expect(searchPlaces.mock.calls[0][0].text).toBe(
    '🌳'.repeat(MAX_SEARCH_TEXT_LENGTH),
  );
});

test('rounds the position to two decimals', async () => {
  const { searchPlaces, typeText } = await startSearch();

  await typeText('park');

  expect(searchPlaces.mock.calls[0][0].near).toEqual([52.12, 4.57]);
});

test('sends no position with a city search', async () => {
  const { searchPlaces, placeSearch } = await startSearch();

  placeSearch.setQuery('Bergen', 'city');
  await placeSearch.searchNow();

  expect(searchPlaces.mock.calls[0][0].near).toBeNull();
});

test('ignores a late answer to an older text', async () => {
  const { searchPlaces, getState, typeText } = await startSearch();
  searchPlaces
    .mockImplementationOnce(resolveAfter(2000, [PARK]))
    .mockResolvedValueOnce([CAFE]);

  await typeText('park');
  await typeText('cafe', 3000);

  expect(getState()).toMatchObject({ status: 'ready', matches: [CAFE] });
});

test('ignores an answer that arrives after the text was cleared', async () => {
  const { searchPlaces, getState, typeText } = await startSearch();
  searchPlaces.mockImplementationOnce(resolveAfter(2000, [PARK]));

  await typeText('park');
  await typeText('', 3000);

  expect(getState()).toMatchObject({ status: 'idle', matches: [] });
});

test('keeps the last matches when offline', async () => {
  const { network, searchPlaces, getState, typeText } = await startSearch();
  searchPlaces.mockResolvedValueOnce([PARK]);
  await typeText('par');

  network.setOnline(false);
  await typeText('park');

  expect(getState()).toMatchObject({ status: 'offline', matches: [PARK] });
});

test('searches again when the connection returns', async () => {
  const { network, getState, typeText } = await startSearch();
  network.setOnline(false);
  await typeText('park');

  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().status).toBe('ready');
});

test('gives up on a silent service at the timeout', async () => {
  const { network, getState, typeText } = await startSearch();
  network.setLatencyMs(2 * SERVICE_TIMEOUT_MS);

  await typeText('park', SEARCH_DEBOUNCE_MS + SERVICE_TIMEOUT_MS);

  expect(getState().status).toBe('unreachable');
});

test.each([
  ['refused', 'unreachable'],
  ['malformed', 'unreachable'],
  ['notConfigured', 'notConfigured'],
] as const)('reports a %s error as %s', async (errorKind, expectedStatus) => {
  const { network, getState, typeText } = await startSearch();
  network.setFailure('geocoder', errorKind);

  await typeText('park');

  expect(getState().status).toBe(expectedStatus);
});
