import type { StoreApi } from 'zustand';

import { getCurrentQuestion } from '@/domain/questionRun';
import { loadAppStores, type AppStores } from '@/stores/appStores';
import type { AttemptPlan } from '@/stores/attemptPlan';
import { createAttemptStore, type AttemptState } from '@/stores/attemptStore';
import { connectLifecycle } from '@/stores/connectLifecycle';

import { listDistractors } from './courseQuestions';
import { FakeDevice } from './fakeDevice';
import type { Sample } from '../../dev/sampleProgress';

type AttemptStore = StoreApi<AttemptState>;

/** Starts the app without its screens. */
export async function launchStores(
  sample: Sample = { studiedCount: 0 },
  time?: string,
): Promise<AppStores & { device: FakeDevice }> {
  const device = await FakeDevice.create(sample, time);
  const stores = await loadAppStores(device.services);
  connectLifecycle(stores);
  return { ...stores, device };
}

export function startAttempt(stores: AppStores, plan: AttemptPlan): AttemptStore {
  const attempt = createAttemptStore(stores, plan);
  attempt.getState().startTimer();
  return attempt;
}

export function answerQuestion(attempt: AttemptStore, isCorrect = true): void {
  const { run, gradeAnswer, revealAnswer, continueRun } = attempt.getState();
  const question = getCurrentQuestion(run);
  gradeAnswer(isCorrect ? question.answer : listDistractors(question)[0]);
  revealAnswer();
  continueRun();
}

/** Spends one second on each question and answers the first `wrongCount` wrongly. */
export function completeAttempt(
  stores: AppStores,
  plan: AttemptPlan,
  wrongCount = 0,
): AttemptState {
  const attempt = createAttemptStore(stores, plan);
  const stopTimer = attempt.getState().startTimer();
  attempt.getState().run.questions.forEach((_, index) => {
    jest.advanceTimersByTime(1000);
    answerQuestion(attempt, index >= wrongCount);
  });
  stopTimer();
  return attempt.getState();
}
