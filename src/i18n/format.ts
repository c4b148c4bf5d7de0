import type { CalendarMonth } from '@/domain/calendarMonth';
import { parseLocalDate } from '@/domain/localDate';
import type { LocalDate } from '@/domain/types';

import { t } from './index';

export function getWeekdayName(weekdayIndex: number): string {
  return t('date.weekdayInitials').charAt(weekdayIndex);
}

/** Formats as 1月12日（火）. */
export function formatDate(date: LocalDate): string {
  const instant = parseLocalDate(date);
  return t('date.day', {
    month: instant.getMonth() + 1,
    day: instant.getDate(),
    weekday: getWeekdayName(instant.getDay()),
  });
}

/** Formats as 4:32. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats as 2027年1月. */
export function formatMonth(calendarMonth: CalendarMonth): string {
  const [year, month] = calendarMonth.split('-').map(Number);
  return t('date.month', { year, month });
}
