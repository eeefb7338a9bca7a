import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { recap } from '../../i18n/en/recap';
import { i18n } from '../../i18n/i18n';
import { getWeekEnd } from '../../lib/recap/week';
import type { LocalDate } from '../../lib/time/localDate';

type DateFormatName = keyof typeof recap.dateFormat;

export function formatLocalDate(
  date: LocalDate,
  formatName: DateFormatName,
): string {
  return format(parseISO(date), i18n.t(`recap.dateFormat.${formatName}`));
}

/** Formats "7 – 13 September" or "31 Aug – 6 Sep", with the year unless it is `today`'s. */
export function formatWeekRange(
  weekStart: LocalDate,
  today: LocalDate,
): string {
  const weekEnd = getWeekEnd(weekStart);
  const isOneMonth = isSameMonth(parseISO(weekStart), parseISO(weekEnd));
  const isCurrentYear = isSameYear(parseISO(weekEnd), parseISO(today));
  const currentYearFormat = isOneMonth ? 'dayAndMonth' : 'dayAndShortMonth';
  return i18n.t('recap.weekRange', {
    start: formatLocalDate(weekStart, isOneMonth ? 'day' : 'dayAndShortMonth'),
    end: formatLocalDate(weekEnd, isCurrentYear ? currentYearFormat : 'full'),
  });
}
