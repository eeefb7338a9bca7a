import { getDistanceM } from '../../src/lib/geo/coordinates';
import type { PlaceMatch } from '../../src/lib/search/placeMatch';
import { MAX_MATCH_COUNT, type Geocoder } from '../../src/services/Geocoder';
import { listCityPlaces } from '../city/cityPlaces';
import type { FakeEnvironment } from './createFakeServices';

interface IndexEntry {
  place: PlaceMatch;
  nameWords: string[];
  detailWords: string[];
}

/** Splits `text` into lower-case words without accents or punctuation. */
function toWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s,.'’/-]+/)
    .filter(word => word !== '');
}

function createIndexEntry(place: PlaceMatch): IndexEntry {
  return {
    place,
    nameWords: toWords(place.name),
    detailWords: toWords(place.detail ?? ''),
  };
}

/** Returns 0 for the best kind of match, higher for weaker ones, and -1 for none. */
function getMatchRank(entry: IndexEntry, queryWords: string[]): number {
  const { nameWords, detailWords } = entry;
  const name = nameWords.join('');
  const query = queryWords.join('');
  const coversQuery = (words: string[]) =>
    queryWords.every(prefix => words.some(word => word.startsWith(prefix)));
  return [
    name === query,
    name.startsWith(query),
    coversQuery(nameWords) && entry.place.category !== 'address',
    coversQuery(nameWords),
    coversQuery([...nameWords, ...detailWords]),
  ].indexOf(true);
}

/** Creates a geocoder over the names and addresses of `city`, the only city it knows. */
export function createFakeGeocoder({
  city,
  network,
}: Pick<FakeEnvironment, 'city' | 'network'>): Geocoder {
  const cityEntry = createIndexEntry({
    name: city.name,
    position: city.center,
    category: 'city',
  });
  let addressEntries: IndexEntry[] | undefined;

  function getAddressEntries(): IndexEntry[] {
    addressEntries ??= listCityPlaces(city).map(createIndexEntry);
    return addressEntries;
  }

  return {
    async searchPlaces({ text, kind, near }) {
      await network.simulateRequest('geocoder');
      const queryWords = toWords(text);
      if (queryWords.length === 0) {
        return [];
      }
      return (kind === 'city' ? [cityEntry] : getAddressEntries())
        .map(entry => ({ ...entry, rank: getMatchRank(entry, queryWords) }))
        .filter(({ rank }) => rank >= 0)
        .map(({ place, rank }) => ({
          place,
          rank,
          distanceM: getDistanceM(near ?? city.center, place.position),
        }))
        .sort((a, b) => a.rank - b.rank || a.distanceM - b.distanceM)
        .slice(0, MAX_MATCH_COUNT)
        .map(({ place }) => place);
    },
  };
}
