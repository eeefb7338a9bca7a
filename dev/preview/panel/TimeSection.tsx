import { useStore } from 'zustand';
import { DAY_MS, HOUR_MS } from '../../../src/lib/time/durations';
import {
  WEATHER_PRESETS,
  type WeatherPresetName,
} from '../../fakes/fakeWeather';
import { ButtonRow, Section, SelectField, type SectionProps } from './controls';

export function TimeSection({
  preview: { clock, network, weather },
}: SectionProps) {
  const { nowMs, speedFactor } = useStore(clock.store);
  const { presetName } = useStore(weather.store);

  function changeWeather(name: WeatherPresetName): void {
    weather.setPreset(name);
    // The app fetches the weather again on reconnection.
    if (network.isOnline()) {
      network.setOnline(false);
      network.setOnline(true);
    }
  }

  return (
    <Section title="Time and weather">
      <p>
        {new Date(nowMs).toLocaleString([], {
          dateStyle: 'full',
          timeStyle: 'medium',
        })}
      </p>
      <ButtonRow
        actions={{
          '−1 hour': () => clock.advanceBy(-HOUR_MS),
          '+1 hour': () => clock.advanceBy(HOUR_MS),
          '+1 day': () => clock.advanceBy(DAY_MS),
          '+4 days': () => clock.advanceBy(4 * DAY_MS),
        }}
      />
      <SelectField
        label="Clock speed"
        value={speedFactor}
        options={[0, 1, 10, 30, 60]}
        onChange={clock.setSpeedFactor}
      />
      <SelectField
        label="Weather"
        value={presetName}
        options={Object.keys(WEATHER_PRESETS) as WeatherPresetName[]}
        onChange={changeWeather}
      />
    </Section>
  );
}
