import { POINTS } from '@/content/course';

import type { AttemptPlan } from './attemptPlan';
import {
  answerQuestion,
  completeAttempt,
  launchStores,
  startAttempt,
} from '../../test/support/storeDriver';
import {
  getUserState,
  readRows,
  relaunchStores,
  type LaunchedStores,
} from '../../test/support/storeInspection';

const [masteredId, dueId, newId] = POINTS.map(({ id }) => id);

let stores: LaunchedStores;

function getProgress(pointId: string) {
  return stores.progressStore.getState().progressByPointId[pointId];
}

beforeEach(async () => {
  stores = await launchStores({ studiedCount: 2, masteredCount: 1, dueCount: 1 });
});

describe('a lesson', () => {
  const plan: AttemptPlan = { type: 'lesson', pointId: newId };

  it('at 08:30 JST on 11 January is recorded on the 11th and due on the 12th', async () => {
    completeAttempt(stores, plan);
    expect(getProgress(newId)).toMatchObject({ reviewStage: 0, nextReviewAt: '2027-01-12' });
    expect(await readRows(stores.device, 'study_day')).toEqual([
      { date: '2027-01-11', seconds: 5, points_studied: 1 },
    ]);
  });

  it('is logged as one attempt with its score and time', async () => {
    completeAttempt(stores, plan, 2);
    expect(await readRows(stores.device, 'attempt')).toMatchObject([
      { kind: 'lesson', ref_id: newId, seconds: 5, correct: 3, total: 5 },
    ]);
  });

  it('marks the point studied even at a score of 0', () => {
    expect(completeAttempt(stores, plan, 5).outcome).toEqual({ isFirstCompletion: true });
    expect(getProgress(newId)).toMatchObject({ studiedAt: expect.any(String), lastScore: 0 });
  });

  it('changes no progress before the last question is done', () => {
    const attempt = startAttempt(stores, plan);
    for (let index = 0; index < 4; index += 1) answerQuestion(attempt);
    expect(getProgress(newId)).toBeUndefined();
  });
});

describe('changed intervals', () => {
  beforeEach(() => stores.settingsStore.getState().updateSettings({ intervals: [5, 10, 20] }));

  it('apply to the next lesson', () => {
    completeAttempt(stores, { type: 'lesson', pointId: newId });
    expect(getProgress(newId).nextReviewAt).toBe('2027-01-16');
  });

  it('do not move an existing due date', () => {
    expect(getProgress(dueId).nextReviewAt).toBe('2027-01-11');
  });
});

describe('a review', () => {
  const plan: AttemptPlan = { type: 'review', pointId: dueId };

  it('at stage 2 masters the point whatever the score', () => {
    completeAttempt(stores, plan, 5);
    expect(getProgress(dueId)).toMatchObject({
      reviewStage: 3,
      mastered: true,
      nextReviewAt: null,
    });
  });

  it('killed at question 4 stays due and keeps its time and three answers', async () => {
    const attempt = startAttempt(stores, plan);
    for (let index = 0; index < 3; index += 1) {
      jest.advanceTimersByTime(10_000);
      answerQuestion(attempt);
    }
    stores = await relaunchStores(stores.device);

    expect(getProgress(dueId)).toMatchObject({ reviewStage: 2, nextReviewAt: '2027-01-11' });
    expect(getUserState(stores).studyDays).toMatchObject([{ seconds: 30 }]);
    expect(await readRows(stores.device, 'answer_log')).toHaveLength(3);
  });
});

describe.each<[string, (pointId: string) => AttemptPlan]>([
  ['restudy', (pointId) => ({ type: 'lesson', pointId })],
  ['weak practice', (pointId) => ({ type: 'weak', pointId })],
  ['a drill', (pointId) => ({ type: 'drill', pointIds: [pointId] })],
])('%s', (_, createPlan) => {
  it.each([
    ['due', dueId],
    ['mastered', masteredId],
  ])('changes only the lastScore of a %s point', (_state, pointId) => {
    const previous = getProgress(pointId);
    completeAttempt(stores, createPlan(pointId), 4);
    expect(getProgress(pointId)).toEqual({ ...previous, lastScore: 1 });
  });

  it('adds study time but no pointsStudied', () => {
    completeAttempt(stores, createPlan(dueId));
    expect(getUserState(stores).studyDays).toMatchObject([{ seconds: 5, pointsStudied: 0 }]);
  });
});

describe.each<AttemptPlan>([
  { type: 'weak', pointId: newId },
  { type: 'drill', pointIds: [newId] },
])('a $type plan on an unstudied point', (plan) => {
  it('does not mark it studied', () => {
    completeAttempt(stores, plan);
    expect(getProgress(newId)).toMatchObject({ studiedAt: null, nextReviewAt: null, lastScore: 5 });
  });

  it('is logged as a weak attempt', async () => {
    completeAttempt(stores, plan);
    expect(await readRows(stores.device, 'attempt')).toMatchObject([{ kind: 'weak' }]);
  });
});

describe('a drill that is ended early', () => {
  it('updates lastScore only for points with all five questions answered', () => {
    const drill = startAttempt(stores, { type: 'drill', pointIds: [masteredId, dueId] });
    const unfinishedId = drill.getState().run.questions[9].pointId;
    const finishedId = unfinishedId === dueId ? masteredId : dueId;
    const previous = getProgress(unfinishedId);
    for (let index = 0; index < 9; index += 1) answerQuestion(drill);
    drill.getState().finishAttempt();

    expect(getProgress(finishedId).lastScore).toBe(5);
    expect(getProgress(unfinishedId)).toEqual(previous);
  });
});

describe('a quest', () => {
  const plan: AttemptPlan = { type: 'quest', questId: 1 };

  it('awards the trophy once, at the first score of 16', () => {
    const outcomes = [5, 4, 0].map(
      (wrongCount) => completeAttempt(stores, plan, wrongCount).outcome,
    );
    expect(outcomes.map((outcome) => outcome.isFirstCompletion)).toEqual([false, true, false]);
  });

  it('stores the maximum score', async () => {
    completeAttempt(stores, plan, 2);
    completeAttempt(stores, plan, 10);
    expect(await readRows(stores.device, 'quest_result')).toMatchObject([
      { quest_id: 1, best_score: 18, cleared: 1 },
    ]);
  });

  it('changes no point progress', () => {
    const { progressByPointId } = getUserState(stores);
    completeAttempt(stores, plan, 10);
    expect(getUserState(stores).progressByPointId).toEqual(progressByPointId);
  });
});
