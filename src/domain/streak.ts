import { countDaysBetween } from './localDate';
import type { LocalDate, StudyDay } from './types';

interface Streak {
  lastDate: LocalDate;
  dayCount: number;
}

/** `studyDays` must be sorted by date. */
function listStreaks(studyDays: readonly StudyDay[]): Streak[] {
  const streaks: Streak[] = [];
  for (const { date } of studyDays.filter((day) => day.seconds > 0)) {
    const streak = streaks.at(-1);
    if (streak && countDaysBetween(streak.lastDate, date) === 1) {
      streak.lastDate = date;
      streak.dayCount += 1;
    } else {
      streaks.push({ lastDate: date, dayCount: 1 });
    }
  }
  return streaks;
}

/**
 * A streak that reached yesterday is still current. Dates after `today`, which a clock change can
 * leave behind, are ignored.
 */
export function countCurrentStreak(studyDays: readonly StudyDay[], today: LocalDate): number {
  const streak = listStreaks(studyDays.filter((day) => day.date <= today)).at(-1);
  return streak && countDaysBetween(streak.lastDate, today) <= 1 ? streak.dayCount : 0;
}

export function countBestStreak(studyDays: readonly StudyDay[]): number {
  return Math.max(0, ...listStreaks(studyDays).map((streak) => streak.dayCount));
}
