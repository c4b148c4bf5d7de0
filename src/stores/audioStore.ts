import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/types';

import type { SettingsState } from './settingsStore';

/** Longer than the longest clip at slow speed. Ends a playback whose finish event never arrives. */
export const CLIP_TIMEOUT_MS = 20_000;

export interface AudioState {
  playingClipId: string | null;
  playClip(clipId: string, rate?: number): void;
  stopClip(): void;
  /** Plays the selected track while the app is active and no clip plays; pauses it otherwise. */
  syncMusic(): void;
}

export function createAudioStore(
  { clipPlayer, musicPlayer, lifecycle, showNotice }: Services,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<AudioState> {
  let playbackCount = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  return createStore((set, get) => {
    /** Supersedes the previous playback, whose outcome is ignored from now on. */
    function setPlayingClip(playingClipId: string | null): void {
      playbackCount += 1;
      clearTimeout(timeoutId);
      set({ playingClipId });
      get().syncMusic();
    }

    return {
      playingClipId: null,

      async playClip(clipId, rate = 1) {
        setPlayingClip(clipId);
        const playbackNumber = playbackCount;
        timeoutId = setTimeout(get().stopClip, CLIP_TIMEOUT_MS);
        try {
          await clipPlayer.play(clipId, rate);
        } catch {
          if (playbackNumber === playbackCount) showNotice('clipFailed');
        }
        if (playbackNumber === playbackCount) setPlayingClip(null);
      },

      stopClip() {
        clipPlayer.stop();
        if (get().playingClipId !== null) setPlayingClip(null);
      },

      syncMusic() {
        const { bgmTrack, bgmVolume } = settingsStore.getState().settings;
        if (bgmTrack === 0 || !lifecycle.isActive() || get().playingClipId !== null) {
          musicPlayer.pause();
          return;
        }
        try {
          musicPlayer.play(bgmTrack, bgmVolume);
        } catch {
          showNotice('musicFailed');
        }
      },
    };
  });
}
