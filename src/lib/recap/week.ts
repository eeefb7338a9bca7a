import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { toLocalDate, type LocalDate } from '../time/localDate';

export const DAYS_PER_WEEK = 7;

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}

export function getWeekEnd(weekStart: LocalDate): LocalDate {
  return addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    addCalendarDays(weekStart, dayIndex),
  );
}
