import type { Walk } from '../walk/walk';
import type { WeatherCondition } from '../weather/weatherSnapshot';

/** Each field is null when no walk has a value for it. */
export interface WeatherSummary {
  mostFrequentCondition: WeatherCondition | null;
  meanTemperatureC: number | null;
}

/** On a tie, returns the value that reached the highest count first. */
function findMostFrequent<Value>(values: readonly Value[]): Value | null {
  const counts = new Map<Value, number>();
  let mostFrequent: Value | null = null;
  let highestCount = 0;
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    if (count > highestCount) {
      mostFrequent = value;
      highestCount = count;
    }
  }
  return mostFrequent;
}

export function summarizeWeather(walks: readonly Walk[]): WeatherSummary {
  const conditions = walks.flatMap(walk => walk.weatherCondition ?? []);
  const temperaturesC = walks.flatMap(walk => walk.weatherTempC ?? []);
  const temperatureSumC = temperaturesC.reduce((sum, value) => sum + value, 0);
  return {
    mostFrequentCondition: findMostFrequent(conditions),
    meanTemperatureC:
      temperaturesC.length > 0 ? temperatureSumC / temperaturesC.length : null,
  };
}
