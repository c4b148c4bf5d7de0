import type { Clock } from '@/services/types';

export interface StudyTimer {
  setRunning(isRunning: boolean): void;
  /** Returns the whole seconds counted since the previous call; the fraction carries over. */
  takeElapsedSeconds(): number;
}

export function createStudyTimer(clock: Clock): StudyTimer {
  let elapsedMs = 0;
  let lastReadingMs: number | null = null;

  function setRunning(isRunning: boolean): void {
    const readingMs = clock.getMonotonicMs();
    if (lastReadingMs !== null) elapsedMs += readingMs - lastReadingMs;
    lastReadingMs = isRunning ? readingMs : null;
  }

  function takeElapsedSeconds(): number {
    setRunning(lastReadingMs !== null);
    const seconds = Math.floor(elapsedMs / 1000);
    elapsedMs -= seconds * 1000;
    return seconds;
  }

  return { setRunning, takeElapsedSeconds };
}
