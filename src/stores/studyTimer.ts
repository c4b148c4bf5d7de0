import type { Clock } from '@/services/types';

export interface StudyTimer {
  setRunning(isRunning: boolean): void;
  /** Returns the whole seconds counted since the previous call; the fraction carries over. */
  takeElapsedSeconds(): number;
}

export function createStudyTimer(clock: Clock): StudyTimer {
  let elapsedMs = 0;
  let lastReadingMs: number | null = null;

  function accumulateElapsedTime(): void {
    if (lastReadingMs === null) return;
    const readingMs = clock.getMonotonicMs();
    elapsedMs += readingMs - lastReadingMs;
    lastReadingMs = readingMs;
  }

  function setRunning(isRunning: boolean): void {
    accumulateElapsedTime();
    lastReadingMs = isRunning ? clock.getMonotonicMs() : null;
  }

  function takeElapsedSeconds(): number {
    accumulateElapsedTime();
    const seconds = Math.floor(elapsedMs / 1000);
    elapsedMs -= seconds * 1000;
    return seconds;
  }

  return { setRunning, takeElapsedSeconds };
}
