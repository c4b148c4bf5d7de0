import { useStore, type StoreApi } from 'zustand';

import type { AttemptState } from '@/stores/attemptStore';

import { createRequiredContext } from './createRequiredContext';

export const [AttemptContext, useAttemptStore] =
  createRequiredContext<StoreApi<AttemptState>>('AttemptContext');

export function useAttempt<Selected>(selector: (state: AttemptState) => Selected): Selected {
  return useStore(useAttemptStore(), selector);
}
