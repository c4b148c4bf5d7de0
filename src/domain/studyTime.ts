import { startOfDay } from 'date-fns/startOfDay';

import { toLocalDate } from './localDate';
import type { LocalDate, StudyDay } from './types';

/** Distributes the `seconds` that ended at `endTime` over the local dates on which they passed. */
export function splitSecondsByDate(seconds: number, endTime: Date): StudyDay[] {
  if (seconds <= 0) return [];
  const midnight = startOfDay(endTime).getTime();
  const secondsSinceMidnight = Math.round((endTime.getTime() - midnight) / 1000);
  const secondsOnDate = Math.min(seconds, secondsSinceMidnight);
  const earlierDays = splitSecondsByDate(seconds - secondsOnDate, new Date(midnight - 1));
  if (secondsOnDate === 0) return earlierDays;
  return [...earlierDays, { date: toLocalDate(endTime), seconds: secondsOnDate, pointsStudied: 0 }];
}

export function getStudyDay(studyDays: readonly StudyDay[], date: LocalDate): StudyDay {
  return studyDays.find((day) => day.date === date) ?? { date, seconds: 0, pointsStudied: 0 };
}

/** Adds the totals of `increment` to its date, keeping `studyDays` sorted by date. */
export function addToStudyDays(studyDays: readonly StudyDay[], increment: StudyDay): StudyDay[] {
  const { date, seconds, pointsStudied } = getStudyDay(studyDays, increment.date);
  return [
    ...studyDays.filter((day) => day.date < date),
    {
      date,
      seconds: seconds + increment.seconds,
      pointsStudied: pointsStudied + increment.pointsStudied,
    },
    ...studyDays.filter((day) => day.date > date),
  ];
}

export function sumSeconds(studyDays: readonly StudyDay[]): number {
  return studyDays.reduce((total, day) => total + day.seconds, 0);
}

/** Rounds to the nearest minute, but never shows a day with study time as 0 minutes. */
export function toDisplayMinutes(seconds: number): number {
  return seconds === 0 ? 0 : Math.max(1, Math.round(seconds / 60));
}
