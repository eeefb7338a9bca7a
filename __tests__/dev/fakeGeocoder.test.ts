import { createFakeGeocoder } from '../../dev/fakes/fakeGeocoder';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { generateSyntheticCity } from '../../dev/syntheticCity/generateSyntheticCity';
import type { PlaceQuery } from '../../src/services/Geocoder';

const geocoder = createFakeGeocoder({
  city: generateSyntheticCity(),
  network: createFakeNetwork(),
});

async function findNames(text: string, kind: PlaceQuery['kind'] = 'address') {
  const matches = await geocoder.searchPlaces(
    { text, kind, near: null },
    new AbortController().signal,
  );
  return matches.map(({ name }) => name);
}

test.each([
  'Théâtre Bleu',
  'THEATRE BLEU',
  '  theatre   bleu ',
  'theatrebleu',
  'bleu thé',
])('finds Théâtre Bleu for "%s"', async text => {
  expect(await findNames(text)).toEqual(['Théâtre Bleu']);
});

test.each(['15 North Quay', 'north quay 15, Amblewick'])(
  'finds the address "%s"',
  async text => {
    expect(await findNames(text)).toContain('15 North Quay');
  },
);

test('ranks a street above its addresses', async () => {
  expect((await findNames('quay north'))[0]).toBe('North Quay');
});

test.each(['🌳🌳', '...'])('finds nothing for %s', async text => {
  expect(await findNames(text)).toEqual([]);
});

test('finds only the city in a city search', async () => {
  expect(await findNames('amble', 'city')).toEqual(['Amblewick']);
});
