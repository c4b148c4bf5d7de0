import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { countCurrentStreak } from '@/domain/streak';
import type { StudyDay } from '@/domain/types';

import { useProgress, useStores } from './useStores';

/** Follows the store only while the screen is focused, because every answer adds study time. */
export function useStudyDays(): readonly StudyDay[] {
  const { progressStore } = useStores();
  const [studyDays, setStudyDays] = useState(progressStore.getState().studyDays);
  useFocusEffect(
    useCallback(() => {
      setStudyDays(progressStore.getState().studyDays);
      return progressStore.subscribe((state) => setStudyDays(state.studyDays));
    }, [progressStore]),
  );
  return studyDays;
}

export function useStreak(): number {
  const studyDays = useStudyDays();
  const today = useProgress((state) => state.today);
  return useMemo(() => countCurrentStreak(studyDays, today), [studyDays, today]);
}
