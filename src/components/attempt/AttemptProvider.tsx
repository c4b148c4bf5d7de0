import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AttemptContext } from '@/hooks/useAttempt';
import { useStores } from '@/hooks/useStores';
import type { AttemptPlan } from '@/stores/attemptPlan';
import { createAttemptStore } from '@/stores/attemptStore';

interface AttemptProviderProps {
  /** Read on mount only. */
  plan: AttemptPlan;
  /** Replaces `children` when the attempt is finished. */
  result: ReactNode;
  children: ReactNode;
}

/** Starts an attempt, and counts its time for as long as it is mounted. */
export function AttemptProvider({ plan, result, children }: AttemptProviderProps): ReactElement {
  const stores = useStores();
  const [attemptStore] = useState(() => createAttemptStore(stores, plan));
  const isFinished = useStore(attemptStore, (state) => state.outcome !== null);
  useEffect(() => attemptStore.getState().startTimer(), [attemptStore]);
  return <AttemptContext value={attemptStore}>{isFinished ? result : children}</AttemptContext>;
}
