import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { parseLocalDate, toLocalDate } from './localDate';
import type { LocalDate } from './types';

/** A calendar month as YYYY-MM. Compares correctly as a string. */
export type CalendarMonth = string;

export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;

export function toCalendarMonth(date: LocalDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return toCalendarMonth(
    toLocalDate(addMonths(parseLocalDate(getDateInMonth(month, 1)), monthCount)),
  );
}

export function getDateInMonth(month: CalendarMonth, dayOfMonth: number): LocalDate {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

/** `firstWeekday` is 0 for a month that starts on a Sunday. */
export function getMonthShape(month: CalendarMonth): { firstWeekday: number; dayCount: number } {
  const firstDay = parseLocalDate(getDateInMonth(month, 1));
  return { firstWeekday: firstDay.getDay(), dayCount: getDaysInMonth(firstDay) };
}
