import type { Clock } from './types';

export const systemClock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
