import type { ComponentType } from 'react';

import type { Database } from '@/database/types';
import type { BgmTrack, ThemeSetting } from '@/domain/settings';
import type { RandomSource } from '@/domain/types';

export interface Clock {
  getNow(): Date;
  /** Unaffected by changes to the device's date and time. */
  getMonotonicMs(): number;
}

export interface AppLifecycle {
  isActive(): boolean;
  /** Calls `listener` on every state change. Returns the unsubscribe function. */
  subscribe(listener: (isActive: boolean) => void): () => void;
}

export interface FirstLaunchFlag {
  isCompleted(): Promise<boolean>;
  setCompleted(isCompleted: boolean): Promise<void>;
}

export interface ClipPlayer {
  /** Resolves when the clip ends, is stopped or is replaced; rejects if it cannot be played. */
  play(clipId: string, rate: number): Promise<void>;
  stop(): void;
}

export interface MusicPlayer {
  /** Loops `track`, continuing from the paused position if it is the loaded one. May throw. */
  play(track: Exclude<BgmTrack, 0>, volume: number): void;
  pause(): void;
}

export interface Reminder {
  /** Asks for permission if necessary, then schedules the daily notification. */
  schedule(timeHHmm: string): Promise<{ id: string } | 'denied'>;
  cancel(id: string): Promise<void>;
  getPermissionStatus(): Promise<'granted' | 'denied'>;
}

export interface Haptics {
  signalGrade(): void;
}

export interface Display {
  getFontScale(): number;
  /** Applies `theme` to what the system draws: keyboard, pickers and window background. */
  applyTheme(theme: ThemeSetting, backgroundColor: string): void;
}

export type Notice =
  'writeFailed' | 'clipFailed' | 'musicFailed' | 'reminderFailed' | 'intervalsSaved';

export interface TimePickerProps {
  /** Local time as HH:mm. */
  value: string;
  label: string;
  onChange: (timeHHmm: string) => void;
}

/** Everything the app needs from the platform. An entry point creates it and passes it to `App`. */
export interface Services {
  clock: Clock;
  random: RandomSource;
  lifecycle: AppLifecycle;
  openDatabase: () => Promise<Database>;
  firstLaunchFlag: FirstLaunchFlag;
  clipPlayer: ClipPlayer;
  musicPlayer: MusicPlayer;
  reminder: Reminder;
  haptics: Haptics;
  display: Display;
  showNotice: (notice: Notice) => void;
  openSystemSettings: () => Promise<void>;
  TimePicker: ComponentType<TimePickerProps>;
}
