import type { AudioStatus } from 'expo-audio';

/** Stands in for expo-audio's native `AudioPlayer`. */
class FakeNativePlayer {
  playing = false;
  loop = false;
  volume = 1;
  source: unknown = null;
  readonly playedSources: unknown[] = [];
  readonly setPlaybackRate = jest.fn();
  private listener?: (status: Partial<AudioStatus>) => void;

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listener = listener;
  }

  emitStatus(status: Partial<AudioStatus>) {
    this.listener?.({ error: null, didJustFinish: false, ...status });
  }

  replace(source: unknown) {
    this.source = source;
  }

  play() {
    this.playing = true;
    this.playedSources.push(this.source);
  }

  pause() {
    this.playing = false;
  }
}

export const createAudioPlayer = jest.fn(() => new FakeNativePlayer());
export const setAudioModeAsync = jest.fn(async () => {});

export function getLastNativePlayer(): FakeNativePlayer {
  return createAudioPlayer.mock.results.at(-1).value;
}
