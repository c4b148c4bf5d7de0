import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { POINTS } from '@/content/course';
import type { PointSummary } from '@/content/types';
import { findNextPoint } from '@/domain/courseProgress';
import { listMissingPoints } from '@/domain/quest';
import { listDueReviews, type ScheduledReview } from '@/domain/reviewSchedule';

import { useProgress, useSetting } from './useStores';

export function useNextPoint(): PointSummary | undefined {
  const currentLevel = useSetting('currentLevel');
  return useProgress((state) => findNextPoint(POINTS, state.progressByPointId, currentLevel));
}

export function useDueReviews(): ScheduledReview<PointSummary>[] {
  const progressByPointId = useProgress((state) => state.progressByPointId);
  const today = useProgress((state) => state.today);
  return useMemo(
    () => listDueReviews(POINTS, progressByPointId, today),
    [progressByPointId, today],
  );
}

/** Returns the unstudied points that keep the quest locked. */
export function useMissingPoints(questId: number): PointSummary[] {
  return useProgress(
    useShallow((state) => listMissingPoints(POINTS, state.progressByPointId, questId)),
  );
}

export function useIsWeak(pointId: string): boolean {
  return useProgress((state) => state.progressByPointId[pointId]?.weak ?? false);
}
