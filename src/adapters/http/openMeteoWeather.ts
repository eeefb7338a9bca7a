import { z, type ZodType } from 'zod';
import type { LatLon } from '../../lib/geo/coordinates';
import {
  WEATHER_CONDITIONS,
  type WeatherCondition,
  type WeatherSnapshot,
} from '../../lib/weather/weatherSnapshot';
import type { Weather } from '../../services/Weather';
import {
  requestJson,
  type HttpParameters,
  type HttpServiceConfig,
} from './requestJson';

const VARIABLES = 'temperature_2m,weather_code,cloud_cover';

const WMO_CODES: Record<WeatherCondition, (number | null)[]> = {
  clear: [0, 1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55, 56, 57],
  rain: [61, 63, 65, 66, 67, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

const valueSchema = z.number().nullable();
const firstValueSchema = z
  .tuple([valueSchema], valueSchema)
  .transform(values => values[0]);

/** Returns the schema of the requested variables, each read with `variableSchema`. */
function createSnapshotSchema(variableSchema: ZodType<number | null>) {
  return z
    .object({
      temperature_2m: variableSchema,
      weather_code: variableSchema,
      cloud_cover: variableSchema,
    })
    .transform(
      (values): WeatherSnapshot => ({
        temperatureC: values.temperature_2m,
        cloudCoverPct: values.cloud_cover,
        condition:
          WEATHER_CONDITIONS.find(condition =>
            WMO_CODES[condition].includes(values.weather_code),
          ) ?? null,
      }),
    );
}

const currentSchema = z.object({ current: createSnapshotSchema(valueSchema) });
const hourlySchema = z.object({
  hourly: createSnapshotSchema(firstValueSchema),
});

/** Formats the hour of `timeMs` in UTC, the protocol's default time zone. */
function formatUtcHour(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/:.*/, ':00');
}

/** Creates a Weather on the Open-Meteo protocol. `config.baseUrl` excludes `/v1/forecast`. */
export function createOpenMeteoWeather(config: HttpServiceConfig): Weather {
  function requestForecast<Body>(
    [latitude, longitude]: LatLon,
    query: HttpParameters,
    schema: ZodType<Body>,
    signal: AbortSignal,
  ): Promise<Body> {
    return requestJson(config, {
      path: '/v1/forecast',
      query: { latitude, longitude, ...query },
      apiKeyParameter: 'apikey',
      schema,
      signal,
    });
  }

  return {
    async fetchCurrent(position, signal) {
      const query = { current: VARIABLES };
      const body = await requestForecast(
        position,
        query,
        currentSchema,
        signal,
      );
      return body.current;
    },
    async fetchPast(position, timeMs, signal) {
      const hour = formatUtcHour(timeMs);
      const query = { hourly: VARIABLES, start_hour: hour, end_hour: hour };
      const body = await requestForecast(position, query, hourlySchema, signal);
      return body.hourly;
    },
  };
}
