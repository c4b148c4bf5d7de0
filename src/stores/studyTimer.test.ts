import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { POINTS } from '@/content/course';
import { sumSeconds } from '@/domain/studyTime';

import { createAttemptStore } from './attemptStore';
import { answerQuestion, launchStores } from '../../test/support/storeDriver';
import { getUserState, readRows } from '../../test/support/storeInspection';

async function startLesson(time?: string) {
  const stores = await launchStores(undefined, time);
  const attempt = createAttemptStore(stores, { type: 'lesson', pointId: POINTS[0].id });
  return { ...stores, attempt, stopTimer: attempt.getState().startTimer() };
}

it('splits a lesson from 23:58 to 00:03 between the two dates', async () => {
  const { device, attempt } = await startLesson('2027-01-11T23:58:00+09:00');
  jest.advanceTimersByTime(5 * millisecondsInMinute);
  for (let index = 0; index < 5; index += 1) answerQuestion(attempt);

  expect(await readRows(device, 'study_day')).toEqual([
    { date: '2027-01-11', seconds: 120, points_studied: 0 },
    { date: '2027-01-12', seconds: 180, points_studied: 1 },
  ]);
});

it('counts 60 s for 30 s of study, 90 min in the background and 30 s more', async () => {
  const { device, stopTimer } = await startLesson();
  jest.advanceTimersByTime(30_000);
  device.setActive(false);
  jest.advanceTimersByTime(90 * millisecondsInMinute);
  device.setActive(true);
  jest.advanceTimersByTime(30_000);
  stopTimer();

  expect(await readRows(device, 'study_day')).toMatchObject([{ seconds: 60 }]);
  expect(await readRows(device, 'attempt')).toMatchObject([{ seconds: 60 }]);
});

it('saves the time on entering the background', async () => {
  const { device } = await startLesson();
  jest.advanceTimersByTime(30_000);
  device.setActive(false);
  expect(await readRows(device, 'study_day')).toMatchObject([{ seconds: 30 }]);
});

it('credits each date with its own time when the background spans midnight', async () => {
  const { device, stopTimer } = await startLesson('2027-01-11T23:49:00+09:00');
  jest.advanceTimersByTime(60_000);
  device.setActive(false);
  jest.advanceTimersByTime(430 * millisecondsInMinute);
  device.setActive(true);
  jest.advanceTimersByTime(20_000);
  stopTimer();

  expect(await readRows(device, 'study_day')).toMatchObject([
    { date: '2027-01-11', seconds: 60 },
    { date: '2027-01-12', seconds: 20 },
  ]);
});

it.each([
  ['back 1 hour', -millisecondsInHour],
  ['back 3 days', -3 * millisecondsInDay],
  ['forward 1 hour', millisecondsInHour],
  ['forward 3 days', 3 * millisecondsInDay],
])('counts the elapsed time when the clock is set %s', async (_, shiftMs) => {
  const lesson = await startLesson();
  jest.advanceTimersByTime(30_000);
  jest.setSystemTime(Date.now() + shiftMs);
  jest.advanceTimersByTime(30_000);
  lesson.stopTimer();

  expect(lesson.attempt.getState().seconds).toBe(60);
  expect(sumSeconds(getUserState(lesson).studyDays)).toBe(60);
});

it('carries fractions of a second from one answer to the next', async () => {
  const { attempt } = await startLesson();
  for (let index = 0; index < 5; index += 1) {
    jest.advanceTimersByTime(1600);
    answerQuestion(attempt);
  }
  expect(attempt.getState().seconds).toBe(8);
});

it('does not count time on the result screen', async () => {
  const { device, attempt, stopTimer } = await startLesson();
  jest.advanceTimersByTime(10_000);
  for (let index = 0; index < 5; index += 1) answerQuestion(attempt);
  device.setActive(false);
  device.setActive(true);
  jest.advanceTimersByTime(60_000);
  stopTimer();

  expect(await readRows(device, 'study_day')).toMatchObject([{ seconds: 10 }]);
});

it('does not count time after the lesson is left', async () => {
  const { device, stopTimer } = await startLesson();
  jest.advanceTimersByTime(10_000);
  stopTimer();
  device.setActive(true);
  jest.advanceTimersByTime(60_000);
  device.setActive(false);

  expect(await readRows(device, 'study_day')).toMatchObject([{ seconds: 10 }]);
});

it('logs no attempt for a lesson that is left at once', async () => {
  const { device, stopTimer } = await startLesson();
  stopTimer();
  expect(await readRows(device, 'attempt')).toEqual([]);
});
