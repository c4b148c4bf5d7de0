import { DEFAULT_INTERVALS } from './reviewSchedule';
import type { Level, ReviewIntervals } from './types';

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEMES)[number];

export const PRACTICE_MODES = ['choice', 'input'] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];

/** Track 0 means that the music is off. */
export const BGM_TRACKS = [0, 1, 2, 3] as const;
export type BgmTrack = (typeof BGM_TRACKS)[number];

export interface Settings {
  intervals: ReviewIntervals;
  reminderOn: boolean;
  /** Local time as HH:mm. */
  reminderTime: string;
  bgmTrack: BgmTrack;
  bgmVolume: number;
  theme: ThemeSetting;
  practiceMode: PracticeMode;
  currentLevel: Level;
  notificationId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  intervals: DEFAULT_INTERVALS,
  reminderOn: false,
  reminderTime: '20:00',
  bgmTrack: 0,
  bgmVolume: 0.4,
  theme: 'system',
  practiceMode: 'choice',
  currentLevel: 'beginner',
  notificationId: null,
};

export function parseTime(timeHHmm: string): { hour: number; minute: number } {
  return { hour: Number(timeHHmm.slice(0, 2)), minute: Number(timeHHmm.slice(3)) };
}
