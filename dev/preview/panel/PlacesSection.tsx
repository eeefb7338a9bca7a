import { useMemo } from 'react';
import { getDistanceM } from '../../../src/lib/geo/coordinates';
import type { PlaceCategory } from '../../../src/lib/search/placeMatch';
import type { City } from '../../city/city';
import { listCityPlaces } from '../../city/cityPlaces';
import { Section, type SectionProps } from './controls';

const SUGGESTED_CATEGORIES: PlaceCategory[] = [
  'park',
  'cafe',
  'shop',
  'station',
];
const SUGGESTED_DISTANCE_M = 950;

/** Returns one name per suggested category, each about a kilometre from the center. */
function suggestPlaceNames(city: City): string[] {
  const places = listCityPlaces(city)
    .map(place => ({
      ...place,
      deviationM: Math.abs(
        getDistanceM(city.center, place.position) - SUGGESTED_DISTANCE_M,
      ),
    }))
    .sort((a, b) => a.deviationM - b.deviationM);
  return SUGGESTED_CATEGORIES.flatMap(
    category => places.find(place => place.category === category)?.name ?? [],
  );
}

export function PlacesSection({ preview: { city } }: SectionProps) {
  const names = useMemo(() => suggestPlaceNames(city), [city]);
  return (
    <Section title={`You are in ${city.name}`}>
      <p>
        Search for {names.map(name => `“${name}”`).join(', ')}, a street or an
        address. Or press and hold the map to drop a pin.
      </p>
      <p>When the app asks for a city, type “{city.name}”.</p>
    </Section>
  );
}
