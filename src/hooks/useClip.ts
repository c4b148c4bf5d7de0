import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useStores';

export interface Clip {
  isPlaying: boolean;
  play: (rate?: number) => void;
}

/** Plays `clipId`, and stops it when the component unmounts or its screen loses focus. */
export function useClip(clipId: string): Clip {
  const { audioStore } = useStores();
  const isPlaying = useStore(audioStore, (state) => state.playingClipId === clipId);

  useFocusEffect(
    useCallback(
      () => () => {
        const { playingClipId, stopClip } = audioStore.getState();
        if (playingClipId === clipId) stopClip();
      },
      [audioStore, clipId],
    ),
  );

  return { isPlaying, play: (rate) => audioStore.getState().playClip(clipId, rate) };
}
