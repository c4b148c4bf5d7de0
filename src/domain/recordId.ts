import type { RandomSource } from './types';

/** The random suffix keeps ids unique when the device clock is set back. */
export function createRecordId(now: Date, random: RandomSource): string {
  return `${now.getTime().toString(36)}-${random().toString(36).slice(2)}`;
}
