import { z } from 'zod';
import { getPlaceCategory, type PlaceMatch } from '../../lib/search/placeMatch';
import { MAX_MATCH_COUNT, type Geocoder } from '../../services/Geocoder';
import { requestJson, type HttpServiceConfig } from './requestJson';

const CITY_LAYERS = ['city', 'locality'];

/** Prefers places within walking distance to prominent ones elsewhere. */
const WALKING_BIAS = { zoom: 14, location_bias_scale: 0.1 };

/** Countries that write "12 High Street". The others write "Hauptstraße 12". */
const NUMBER_FIRST_COUNTRY_CODES = new Set(
  'AU CA FR GB HK IE IN LU MY NZ PH SG US ZA'.split(' '),
);

const optionalText = z.string().trim().min(1).optional().catch(undefined);

const featureSchema = z.object({
  geometry: z.object({
    coordinates: z.tuple([
      z.number().min(-180).max(180),
      z.number().min(-90).max(90),
    ]),
  }),
  properties: z.object({
    name: optionalText,
    housenumber: optionalText,
    street: optionalText,
    district: optionalText,
    city: optionalText,
    state: optionalText,
    country: optionalText,
    countrycode: optionalText,
    osm_key: optionalText,
    osm_value: optionalText,
  }),
});

const responseSchema = z.object({ features: z.array(featureSchema) });

type Feature = z.infer<typeof featureSchema>;

function formatStreetAddress({
  housenumber,
  street,
  countrycode = '',
}: Feature['properties']): string | undefined {
  if (street === undefined || housenumber === undefined) {
    return street;
  }
  return NUMBER_FIRST_COUNTRY_CODES.has(countrycode)
    ? `${housenumber} ${street}`
    : `${street} ${housenumber}`;
}

/** Returns no match for a feature that has neither a name nor a street. */
function toMatches({ geometry, properties }: Feature): PlaceMatch[] {
  const { district, city, state, country } = properties;
  const address = formatStreetAddress(properties);
  const name = properties.name ?? address;
  if (name === undefined) {
    return [];
  }
  const detailParts = city
    ? [address, district, city]
    : [address, state, country];
  const detail = [...new Set(detailParts)]
    .filter(part => part !== undefined && part !== name)
    .join(', ');
  const [lon, lat] = geometry.coordinates;
  const category =
    properties.name === undefined
      ? 'address'
      : getPlaceCategory(properties.osm_key, properties.osm_value);
  return [{ name, detail: detail || country, position: [lat, lon], category }];
}

/** A street arrives once per mapped section, with nothing to tell the sections apart. */
function removeRepeats(matches: PlaceMatch[]): PlaceMatch[] {
  const labels = matches.map(({ name, detail, category }) =>
    [name, detail, category].join('\n'),
  );
  return matches.filter((_, index) => labels.indexOf(labels[index]) === index);
}

/** Creates a Geocoder on the Photon protocol. `config.baseUrl` excludes `/api`. */
export function createPhotonGeocoder(config: HttpServiceConfig): Geocoder {
  return {
    async searchPlaces({ text, kind, near }, signal) {
      const { features } = await requestJson(config, {
        path: '/api',
        query: {
          q: text,
          limit: MAX_MATCH_COUNT,
          layer: kind === 'city' ? CITY_LAYERS : undefined,
          ...(near && { lat: near[0], lon: near[1], ...WALKING_BIAS }),
        },
        schema: responseSchema,
        signal,
      });
      return removeRepeats(features.flatMap(toMatches));
    },
  };
}
