import { METERS_PER_FOOT, METERS_PER_MILE } from '../lib/geo/lengthUnits';
import type { UnitSystem } from '../lib/settings/settings';
import { i18n } from './i18n';

const MAX_FEET_SHOWN = 1000;

export interface Measurement {
  value: string;
  unit: string;
}

function roundToTen(value: number): number {
  return Math.round(value / 10) * 10;
}

/** Rounds to 10 m or 10 ft below 1,000 of them, and to 0.1 km or mi from there. */
export function measureDistance(
  distanceM: number,
  units: UnitSystem,
): Measurement {
  if (units === 'imperial') {
    const feet = roundToTen(distanceM / METERS_PER_FOOT);
    return feet < MAX_FEET_SHOWN
      ? { value: String(feet), unit: i18n.t('common.units.feet') }
      : {
          value: (distanceM / METERS_PER_MILE).toFixed(1),
          unit: i18n.t('common.units.miles'),
        };
  }
  const meters = roundToTen(distanceM);
  return meters < 1000
    ? { value: String(meters), unit: i18n.t('common.units.meters') }
    : {
        value: (distanceM / 1000).toFixed(1),
        unit: i18n.t('common.units.kilometers'),
      };
}

export function formatDistance(distanceM: number, units: UnitSystem): string {
  const { value, unit } = measureDistance(distanceM, units);
  return `${value} ${unit}`;
}

export function formatTemperature(
  temperatureC: number,
  units: UnitSystem,
): string {
  return units === 'imperial'
    ? i18n.t('common.units.fahrenheit', {
        degrees: Math.round(temperatureC * 1.8 + 32),
      })
    : i18n.t('common.units.celsius', { degrees: Math.round(temperatureC) });
}

/** Formats a whole number of minutes as "43 min", "2 h" or "1 h 43 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('common.units.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('common.units.hours', { hours })
    : i18n.t('common.units.hoursAndMinutes', { hours, minutes });
}

/** Formats the time of day in the device's locale and time zone. */
export function formatClockTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}
