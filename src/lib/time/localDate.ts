import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date as `yyyy-MM-dd`. String order equals date order. */
export type LocalDate = string;

/** Returns the date of `time` in the device's current time zone. */
export function toLocalDate(time: number | Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}
