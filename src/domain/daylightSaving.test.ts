/** @jest-environment ./test/support/newYorkEnvironment.js */
import { addLocalDays, toLocalDate } from './localDate';
import { completeLesson, createProgress } from './reviewSchedule';
import { countBestStreak, countCurrentStreak } from './streak';
import { splitSecondsByDate } from './studyTime';

describe('in New York, where 1 November 2026 has 25 hours and 14 March 2027 has 23', () => {
  it('uses the local date, not the date in UTC or Japan', () => {
    expect(toLocalDate(new Date('2026-11-02T04:30:00Z'))).toBe('2026-11-01');
  });

  it('counts daily study from 31 October to 2 November as a streak of 3', () => {
    const studyDays = [
      '2026-10-31T23:30:00-04:00',
      '2026-11-01T23:30:00-05:00',
      '2026-11-02T00:30:00-05:00',
    ].flatMap((time) => splitSecondsByDate(300, new Date(time)));
    expect(countCurrentStreak(studyDays, '2026-11-02')).toBe(3);
    expect(countBestStreak(studyDays)).toBe(3);
  });

  it('adds calendar days across both transitions', () => {
    expect(addLocalDays('2026-11-01', 1)).toBe('2026-11-02');
    expect(addLocalDays('2027-03-13', 2)).toBe('2027-03-15');
  });

  it('makes a point studied at 00:30 on the 25-hour day due on the next date', () => {
    const now = new Date('2026-11-01T00:30:00-04:00');
    expect(completeLesson(createProgress('p1'), [1, 3, 7], now).nextReviewAt).toBe('2026-11-02');
  });

  it('splits study time at the midnight that ends the 25-hour day', () => {
    expect(splitSecondsByDate(300, new Date('2026-11-02T00:03:00-05:00'))).toMatchObject([
      { date: '2026-11-01', seconds: 120 },
      { date: '2026-11-02', seconds: 180 },
    ]);
  });
});
