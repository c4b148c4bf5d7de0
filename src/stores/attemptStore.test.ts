import { loadLesson, POINTS } from '@/content/course';
import { getCurrentQuestion } from '@/domain/questionRun';

import { answerQuestion, launchStores, startAttempt } from '../../test/support/storeDriver';
import { readRows, type LaunchedStores } from '../../test/support/storeInspection';

const pointId = POINTS[0].id;
const [firstQuestion] = loadLesson(pointId).questions;

let stores: LaunchedStores;
let attempt: ReturnType<typeof startAttempt>;

beforeEach(async () => {
  stores = await launchStores();
  attempt = startAttempt(stores, { type: 'lesson', pointId });
});

describe('grading', () => {
  it('updates the state before the write is committed', () => {
    attempt.getState().gradeAnswer(firstQuestion.answer);
    expect(attempt.getState().run.phase).toBe('correct');
    expect(stores.device.file.query('SELECT * FROM answer_log')).toEqual([]);
  });

  it('logs a corrected answer as first-wrong with usedTryAgain', async () => {
    attempt.getState().gradeAnswer('오답');
    attempt.getState().retryQuestion();
    attempt.getState().gradeAnswer(firstQuestion.answer);

    expect(await readRows(stores.device, 'attempt')).toMatchObject([{ correct: 0, total: 1 }]);
    expect(await readRows(stores.device, 'answer_log')).toMatchObject([
      {
        question_id: firstQuestion.id,
        first_answer: '오답',
        final_answer: firstQuestion.answer,
        correct_first: 0,
        correct_final: 1,
        used_try_again: 1,
      },
    ]);
  });

  it.each([
    ['spaces', ' \u3000'],
    ['punctuation', '。?'],
    ['10,000 characters', '가'.repeat(10_000)],
  ])('refuses an input of %s', async (_, input) => {
    attempt.getState().gradeAnswer(input);
    expect(attempt.getState().run.phase).toBe('answering');
    expect(await readRows(stores.device, 'answer_log')).toEqual([]);
  });

  it('grades SQL syntax as wrong and stores it as text', async () => {
    const input = "'); DROP TABLE answer_log; --";
    attempt.getState().gradeAnswer(input);
    expect(await readRows(stores.device, 'answer_log')).toMatchObject([
      { first_answer: input, correct_first: 0 },
    ]);
  });

  it('keeps the next field empty when the last composition arrives late', () => {
    attempt.getState().setDraft(firstQuestion.id, firstQuestion.answer);
    answerQuestion(attempt);
    attempt.getState().setDraft(firstQuestion.id, firstQuestion.answer);
    expect(attempt.getState().draft).toBe('');
  });

  it('keeps the typed text for a retry', () => {
    attempt.getState().setDraft(firstQuestion.id, '오답');
    attempt.getState().gradeAnswer('오답');
    attempt.getState().retryQuestion();
    expect(attempt.getState().draft).toBe('오답');
  });

  it('allows no retry in a quest', () => {
    const quest = startAttempt(stores, { type: 'quest', questId: 1 });
    quest.getState().gradeAnswer('오답');
    quest.getState().retryQuestion();
    expect(quest.getState().run.phase).toBe('revealed');
  });
});

describe('practice mode', () => {
  it('starts in the mode from Settings', () => {
    stores.settingsStore.getState().updateSettings({ practiceMode: 'input' });
    expect(startAttempt(stores, { type: 'lesson', pointId }).getState().mode).toBe('input');
  });

  it('starts a quest in four-choice mode whatever the setting', () => {
    stores.settingsStore.getState().updateSettings({ practiceMode: 'input' });
    expect(startAttempt(stores, { type: 'quest', questId: 1 }).getState().mode).toBe('choice');
  });

  it('keeps a switch for the attempt without changing the setting', () => {
    attempt.getState().setMode('input');
    answerQuestion(attempt);
    expect(attempt.getState().mode).toBe('input');
    expect(stores.settingsStore.getState().settings.practiceMode).toBe('choice');
  });

  it('does not reset correctFirst on a switch', () => {
    attempt.getState().gradeAnswer('오답');
    attempt.getState().setMode('input');
    attempt.getState().gradeAnswer(firstQuestion.answer);
    expect(attempt.getState().run.answers).toMatchObject([
      { correctFirst: false, correctFinal: true },
    ]);
  });
});

describe('repeated calls', () => {
  it('grades only the first of two answers', async () => {
    attempt.getState().gradeAnswer('오답');
    attempt.getState().gradeAnswer(firstQuestion.answer);
    expect(await readRows(stores.device, 'answer_log')).toMatchObject([{ final_answer: '오답' }]);
    expect(stores.services.haptics.signalGrade).toHaveBeenCalledTimes(1);
  });

  it('advances one question on two continueRun calls', () => {
    answerQuestion(attempt);
    attempt.getState().continueRun();
    expect(attempt.getState().run.index).toBe(1);
  });

  it('logs one attempt and advances one stage when a review is finished twice', async () => {
    stores.progressStore.getState().recordLesson(pointId, [1, 3, 7]);
    stores.device.advanceDays(1);
    const review = startAttempt(stores, { type: 'review', pointId });
    for (let index = 0; index < 5; index += 1) {
      review.getState().gradeAnswer(getCurrentQuestion(review.getState().run).answer);
      review.getState().continueRun();
      review.getState().continueRun();
    }
    review.getState().finishAttempt();

    expect(await readRows(stores.device, 'attempt')).toMatchObject([{ kind: 'review', total: 5 }]);
    expect(await readRows(stores.device, 'point_progress')).toMatchObject([{ review_stage: 1 }]);
  });
});
