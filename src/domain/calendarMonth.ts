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
  return toCalendarMonth(toLocalDate(addMonths(parseLocalDate(`${month}-01`), monthCount)));
}

/** Returns the Sunday-first weeks of `month`, with null for the days outside it. */
export function listMonthWeeks(month: CalendarMonth): (LocalDate | null)[][] {
  const firstDay = parseLocalDate(`${month}-01`);
  const dayCount = getDaysInMonth(firstDay);
  const weekCount = Math.ceil((firstDay.getDay() + dayCount) / 7);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAY_INDEXES.map((weekdayIndex) => {
      const day = weekIndex * 7 + weekdayIndex - firstDay.getDay() + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}
