import { createStore, type StoreApi } from 'zustand/vanilla';

import { saveAnswer } from '@/database/answerLogRepository';
import { saveAttempt } from '@/database/attemptRepository';
import { findInputProblem } from '@/domain/grading';
import {
  advanceQuestion,
  countCorrect,
  createRun,
  getCurrentQuestion,
  isLastQuestion,
  isResolved,
  retryQuestion,
  revealAnswer,
  submitAnswer,
  type QuestionRun,
} from '@/domain/questionRun';
import { createRecordId } from '@/domain/recordId';
import type { PracticeMode } from '@/domain/settings';

import type { AppStores } from './appStores';
import { recordOutcome, type AttemptOutcome } from './attemptOutcome';
import {
  getAttemptReference,
  prepareQuestions,
  type AttemptPlan,
  type RunnerQuestion,
} from './attemptPlan';
import { createStudyTimer } from './studyTimer';

export interface AttemptState {
  run: QuestionRun<RunnerQuestion>;
  mode: PracticeMode;
  /** The mode in which the latest answer was given. */
  gradedMode: PracticeMode;
  /** The text typed for the current question. */
  draft: string;
  seconds: number;
  /** Null until the attempt is finished. */
  outcome: AttemptOutcome | null;
  /** Counts foreground time until the returned function is called or the attempt finishes. */
  startTimer(): () => void;
  /** Saves the time counted so far. */
  saveCheckpoint(): void;
  setMode(mode: PracticeMode): void;
  setDraft(questionId: string, draft: string): void;
  gradeAnswer(input: string): void;
  retryQuestion(): void;
  revealAnswer(): void;
  /** Shows the next question, or finishes the attempt after the last one. */
  continueRun(): void;
  /** Finishes with the answers given so far. */
  finishAttempt(): void;
}

/** Creates the state of one lesson, review, drill or quest. It lives as long as its screen. */
export function createAttemptStore(stores: AppStores, plan: AttemptPlan): StoreApi<AttemptState> {
  const { services, writeQueue, progressStore, settingsStore } = stores;
  const { clock, random, lifecycle, haptics } = services;
  const startTime = clock.getNow();
  const attemptId = createRecordId(startTime, random);
  const timer = createStudyTimer(clock);
  const isQuest = plan.type === 'quest';
  const initialMode = isQuest ? 'choice' : settingsStore.getState().settings.practiceMode;

  return createStore((set, get) => ({
    run: createRun(prepareQuestions(plan, random), !isQuest),
    mode: initialMode,
    gradedMode: initialMode,
    draft: '',
    seconds: 0,
    outcome: null,

    startTimer() {
      function setActive(isActive: boolean): void {
        if (get().outcome) return;
        timer.setRunning(isActive);
        if (!isActive) get().saveCheckpoint();
      }
      timer.setRunning(lifecycle.isActive());
      const unsubscribe = lifecycle.subscribe(setActive);
      return () => {
        unsubscribe();
        setActive(false);
      };
    },

    saveCheckpoint() {
      const elapsedSeconds = timer.takeElapsedSeconds();
      const seconds = get().seconds + elapsedSeconds;
      const { answers } = get().run;
      if (seconds === 0 && answers.length === 0) return;

      set({ seconds });
      progressStore.getState().addStudyTime(elapsedSeconds);
      writeQueue.enqueueWrite((database) =>
        saveAttempt(database, {
          ...getAttemptReference(plan),
          id: attemptId,
          startedAt: startTime.toISOString(),
          seconds,
          correct: countCorrect(answers),
          total: answers.length,
        }),
      );
    },

    setMode(mode) {
      set({ mode, run: retryQuestion(get().run) });
    },

    setDraft(questionId, draft) {
      // An input method can report its last composition after the question has changed.
      if (questionId === getCurrentQuestion(get().run).id) set({ draft });
    },

    gradeAnswer(input) {
      if (findInputProblem(input) !== null) return;
      const run = submitAnswer(get().run, input);
      const record = run.answers[run.index];
      if (run === get().run || !record) return;

      set({ run, gradedMode: get().mode });
      haptics.signalGrade();
      get().saveCheckpoint();
      writeQueue.enqueueWrite((database) => saveAnswer(database, attemptId, record));
    },

    retryQuestion: () => set({ run: retryQuestion(get().run) }),
    revealAnswer: () => set({ run: revealAnswer(get().run) }),

    continueRun() {
      const { run } = get();
      if (!isResolved(run.phase)) return;
      if (isLastQuestion(run)) get().finishAttempt();
      else set({ run: advanceQuestion(run), draft: '' });
    },

    finishAttempt() {
      if (get().outcome) return;
      timer.setRunning(false);
      get().saveCheckpoint();
      set({ outcome: recordOutcome(stores, plan, get().run) });
    },
  }));
}
