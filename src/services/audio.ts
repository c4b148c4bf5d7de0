import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { loadClipAsset } from '@/content/clips';

import type { ClipPlayer, MusicPlayer } from './types';

const MUSIC_LOADERS = {
  1: (): number => require('@assets/music/morning_garden.mp3'),
  2: (): number => require('@assets/music/afternoon_cafe.mp3'),
  3: (): number => require('@assets/music/night_river.mp3'),
};

/**
 * On Android, `playsInSilentMode: false` makes `play()` do nothing in vibrate mode; media volume
 * is the system's control there. On iOS the silent switch is.
 */
export function configureAudioMode(): Promise<void> {
  return setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: Platform.OS !== 'ios',
  });
}

/**
 * Without `keepAudioSessionActive`, iOS deactivates the session 100 ms after a pause unless another
 * player is already audible, which cuts off a clip that is still loading.
 */
function createNativePlayer(): AudioPlayer {
  return createAudioPlayer(null, { keepAudioSessionActive: true });
}

/** Reuses one native player, because Android stops playing after about 40 have been created. */
export function createClipPlayer(): ClipPlayer {
  const player = createNativePlayer();
  let playback: { resolve: () => void; reject: (error: Error) => void } | undefined;

  player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) playback?.reject(new Error(`Clip playback failed: ${status.error}`));
    else if (status.didJustFinish) playback?.resolve();
  });

  function stop(): void {
    player.pause();
    playback?.resolve();
  }

  function play(clipId: string, rate: number): Promise<void> {
    return new Promise((resolve, reject) => {
      stop();
      playback = { resolve, reject };
      player.replace(loadClipAsset(clipId));
      player.setPlaybackRate(rate, 'high');
      player.play();
    });
  }

  return { play, stop };
}

export function createMusicPlayer(): MusicPlayer {
  const player = createNativePlayer();
  let loadedTrack: number | null = null;

  return {
    play(track, volume) {
      if (track !== loadedTrack) {
        // iOS restarts a player that was playing during `replace`, even after a later pause.
        player.pause();
        player.replace(MUSIC_LOADERS[track]());
        player.loop = true;
        loadedTrack = track;
      }
      player.volume = volume;
      player.play();
    },
    pause: () => player.pause(),
  };
}
