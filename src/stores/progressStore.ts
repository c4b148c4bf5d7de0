import { createStore, type StoreApi } from 'zustand/vanilla';

import { savePointProgress } from '@/database/pointProgressRepository';
import { saveQuestResult } from '@/database/questResultRepository';
import { saveStudyDay } from '@/database/studyDayRepository';
import type { UserData } from '@/database/userData';
import { toLocalDate } from '@/domain/localDate';
import { applyQuestScore, createQuestResult } from '@/domain/quest';
import { completeLesson, completeReview, createProgress, isStudied } from '@/domain/reviewSchedule';
import { addToStudyDays, getStudyDay, splitSecondsByDate } from '@/domain/studyTime';
import type {
  LocalDate,
  PointProgress,
  ProgressByPointId,
  QuestResult,
  ReviewIntervals,
  StudyDay,
} from '@/domain/types';

import type { StoreDependencies } from './types';

export interface ProgressState {
  today: LocalDate;
  progressByPointId: ProgressByPointId;
  resultByQuestId: Readonly<Record<number, QuestResult>>;
  /** Sorted by date. */
  studyDays: readonly StudyDay[];
  refreshToday(): void;
  toggleWeak(pointId: string): void;
  addStudyTime(seconds: number): void;
  recordScore(pointId: string, score: number): void;
  /** Returns true if this was the point's first study. */
  recordLesson(pointId: string, intervals: ReviewIntervals): boolean;
  recordReview(pointId: string, intervals: ReviewIntervals): void;
  /** Returns true if this was the quest's first clear. */
  recordQuest(questId: number, score: number): boolean;
}

export function createProgressStore(
  { services: { clock }, writeQueue }: StoreDependencies,
  { pointProgress, questResults, studyDays }: UserData,
): StoreApi<ProgressState> {
  return createStore((set, get) => {
    const getToday = (): LocalDate => toLocalDate(clock.getNow());

    function updatePoint(
      pointId: string,
      update: (progress: PointProgress) => PointProgress,
    ): void {
      const { progressByPointId } = get();
      const progress = update(progressByPointId[pointId] ?? createProgress(pointId));
      set({ progressByPointId: { ...progressByPointId, [pointId]: progress } });
      writeQueue.enqueueWrite((database) => savePointProgress(database, progress));
    }

    function incrementStudyDay(increment: StudyDay): void {
      const updatedDays = addToStudyDays(get().studyDays, increment);
      const day = getStudyDay(updatedDays, increment.date);
      set({ studyDays: updatedDays, today: getToday() });
      writeQueue.enqueueWrite((database) => saveStudyDay(database, day));
    }

    return {
      today: getToday(),
      progressByPointId: Object.fromEntries(pointProgress.map((row) => [row.pointId, row])),
      resultByQuestId: Object.fromEntries(questResults.map((row) => [row.questId, row])),
      studyDays,

      refreshToday() {
        const today = getToday();
        if (today !== get().today) set({ today });
      },

      toggleWeak(pointId) {
        updatePoint(pointId, (progress) => ({ ...progress, weak: !progress.weak }));
      },

      addStudyTime(seconds) {
        splitSecondsByDate(seconds, clock.getNow()).forEach(incrementStudyDay);
      },

      recordScore(pointId, score) {
        updatePoint(pointId, (progress) => ({ ...progress, lastScore: score }));
      },

      recordLesson(pointId, intervals) {
        const isFirstStudy = !isStudied(get().progressByPointId[pointId]);
        updatePoint(pointId, (progress) => completeLesson(progress, intervals, clock.getNow()));
        if (isFirstStudy) incrementStudyDay({ date: getToday(), seconds: 0, pointsStudied: 1 });
        return isFirstStudy;
      },

      recordReview(pointId, intervals) {
        updatePoint(pointId, (progress) => completeReview(progress, intervals, getToday()));
      },

      recordQuest(questId, score) {
        const { resultByQuestId } = get();
        const previous = resultByQuestId[questId] ?? createQuestResult(questId);
        const result = applyQuestScore(previous, score, clock.getNow());
        set({ resultByQuestId: { ...resultByQuestId, [questId]: result } });
        writeQueue.enqueueWrite((database) => saveQuestResult(database, result));
        return result.cleared && !previous.cleared;
      },
    };
  });
}
