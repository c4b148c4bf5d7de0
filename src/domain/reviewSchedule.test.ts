import * as fc from 'fast-check';

import { addLocalDays, countDaysBetween } from './localDate';
import {
  areIntervalsIncreasing,
  completeLesson,
  completeReview,
  createProgress,
  listDueReviews,
  listScheduledReviews,
} from './reviewSchedule';
import type { ReviewIntervals } from './types';
import { createStudiedRange, SYNTHETIC_POINTS } from '../../test/support/syntheticCourse';

const INTERVALS: ReviewIntervals = [1, 3, 7];
const STUDY_TIME = new Date('2027-01-11T08:30:00+09:00');
const studied = completeLesson(createProgress('p1'), INTERVALS, STUDY_TIME);
const reviewedOnce = completeReview(studied, INTERVALS, '2027-01-12');
const reviewedTwice = completeReview(reviewedOnce, INTERVALS, '2027-01-15');
const mastered = completeReview(reviewedTwice, INTERVALS, '2027-01-22');

describe('completeLesson', () => {
  it('makes a point studied at 08:30 JST on 11 January due on the 12th', () => {
    expect(studied).toMatchObject({ reviewStage: 0, nextReviewAt: '2027-01-12', mastered: false });
  });

  it('keeps the weak star', () => {
    const starred = { ...createProgress('p1'), weak: true };
    expect(completeLesson(starred, INTERVALS, STUDY_TIME).weak).toBe(true);
  });

  it.each([
    ['the schedule of a point under review', reviewedOnce],
    ['the gold star of a mastered point', mastered],
  ])('keeps %s on restudy', (_, progress) => {
    expect(completeLesson(progress, [2, 4, 8], new Date('2027-03-01'))).toEqual(progress);
  });
});

describe('completeReview', () => {
  it('schedules punctual reviews on study day + 4 and + 11', () => {
    expect(reviewedOnce).toMatchObject({ reviewStage: 1, nextReviewAt: '2027-01-15' });
    expect(reviewedTwice).toMatchObject({ reviewStage: 2, nextReviewAt: '2027-01-22' });
  });

  it('masters the point at stage 3 and clears its due date', () => {
    expect(mastered).toMatchObject({ reviewStage: 3, nextReviewAt: null, mastered: true });
  });

  it('counts the next interval from the day of a late review', () => {
    expect(completeReview(studied, INTERVALS, '2027-01-30').nextReviewAt).toBe('2027-02-02');
  });

  it.each([
    ['an unstudied', createProgress('p1')],
    ['a mastered', mastered],
  ])('leaves %s point unchanged', (_, progress) => {
    expect(completeReview(progress, INTERVALS, '2027-02-01')).toEqual(progress);
  });

  it('waits intervals[stage] days and masters in three reviews, for any intervals and delays', () => {
    const anyIntervals = fc
      .uniqueArray(fc.integer({ min: 1, max: 60 }), { minLength: 3, maxLength: 3 })
      .map((days) => days.sort((a, b) => a - b) as [number, number, number]);
    const anyDelays = fc.array(fc.nat(400), { minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(anyIntervals, anyDelays, (intervals, delays) => {
        let today = '2027-01-11';
        let progress = completeLesson(createProgress('p1'), intervals, STUDY_TIME);
        delays.forEach((delay, reviewStage) => {
          expect(progress).toMatchObject({ reviewStage, mastered: false });
          expect(countDaysBetween(today, progress.nextReviewAt)).toBe(intervals[reviewStage]);
          today = addLocalDays(progress.nextReviewAt, delay);
          progress = completeReview(progress, intervals, today);
        });
        expect(progress).toMatchObject({ reviewStage: 3, nextReviewAt: null, mastered: true });
      }),
    );
  });
});

describe('review lists', () => {
  const progress = {
    ...createStudiedRange(1, 1, { nextReviewAt: '2027-01-12' }),
    ...createStudiedRange(2, 3, { nextReviewAt: '2027-01-11' }),
    ...createStudiedRange(4, 4, { nextReviewAt: '2026-03-01' }),
    ...createStudiedRange(5, 5, { reviewStage: 3, mastered: true }),
  };

  it('lists overdue points and those due today, oldest first, then in course order', () => {
    const reviews = listDueReviews(SYNTHETIC_POINTS, progress, '2027-01-11');
    expect(reviews.map(({ order }) => order)).toEqual([4, 2, 3]);
  });

  it('includes future reviews in the schedule, but no mastered point', () => {
    const reviews = listScheduledReviews(SYNTHETIC_POINTS, progress);
    expect(reviews.map(({ order }) => order)).toEqual([4, 2, 3, 1]);
  });
});

describe('areIntervalsIncreasing', () => {
  it.each([
    [1, 3, 7, true],
    [58, 59, 60, true],
    [3, 2, 7, false],
    [1, 1, 7, false],
    [1, 7, 7, false],
  ])('evaluates %i/%i/%i as %s', (first, second, third, expected) => {
    expect(areIntervalsIncreasing([first, second, third])).toBe(expected);
  });
});
