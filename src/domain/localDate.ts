import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './types';

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local midnight at the start of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** `Date.parse` reads a date-only string as UTC, so daylight saving time cannot skew the count. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
