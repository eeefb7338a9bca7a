export const WEATHER_CONDITIONS = [
  'clear',
  'partlyCloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'snow',
  'thunderstorm',
] as const;

export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

/** Each field is null when the provider has no value. Zero is a value. */
export interface WeatherSnapshot {
  temperatureC: number | null;
  condition: WeatherCondition | null;
  cloudCoverPct: number | null;
}

const OVERCAST_CLOUD_COVER_PCT = 80;

export function isOvercast(
  weather: Pick<WeatherSnapshot, 'cloudCoverPct'> | null,
): boolean {
  return (weather?.cloudCoverPct ?? 0) >= OVERCAST_CLOUD_COVER_PCT;
}
