import { createStore } from 'zustand/vanilla';
import type { WeatherSnapshot } from '../../src/lib/weather/weatherSnapshot';
import type { Weather } from '../../src/services/Weather';
import type { FakeEnvironment } from './createFakeServices';

export const WEATHER_PRESETS = {
  clear: { condition: 'clear', temperatureC: 24, cloudCoverPct: 0 },
  partlyCloudy: {
    condition: 'partlyCloudy',
    temperatureC: 17,
    cloudCoverPct: 35,
  },
  overcast: { condition: 'overcast', temperatureC: 11, cloudCoverPct: 95 },
  rain: { condition: 'rain', temperatureC: 8, cloudCoverPct: 100 },
  snow: { condition: 'snow', temperatureC: 0, cloudCoverPct: 100 },
} satisfies Record<string, WeatherSnapshot>;

export type WeatherPresetName = keyof typeof WEATHER_PRESETS;

export function createFakeWeather({
  network,
}: Pick<FakeEnvironment, 'network'>) {
  const store = createStore<{ presetName: WeatherPresetName }>(() => ({
    presetName: 'partlyCloudy',
  }));

  async function fetchSnapshot(): Promise<WeatherSnapshot> {
    await network.simulateRequest('weather');
    return WEATHER_PRESETS[store.getState().presetName];
  }

  const weather: Weather = {
    fetchCurrent: fetchSnapshot,
    fetchPast: fetchSnapshot,
  };
  return {
    ...weather,
    store,
    setPreset: (presetName: WeatherPresetName) =>
      store.setState({ presetName }),
  };
}
