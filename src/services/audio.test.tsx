import { Platform } from 'react-native';

import { configureAudioMode, createClipPlayer, createMusicPlayer } from './audio';
import type { ClipPlayer, MusicPlayer } from './types';

const expoAudio = jest.requireMock<typeof import('../../test/support/fakeExpoAudio')>('expo-audio');

let nativePlayer: ReturnType<typeof expoAudio.getLastNativePlayer>;

beforeEach(() => jest.clearAllMocks());

describe('configureAudioMode', () => {
  it('mixes with audio from other apps', async () => {
    await configureAudioMode();
    expect(expoAudio.setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
    );
  });

  it('follows the silent switch on iOS and the media volume on Android', async () => {
    await configureAudioMode();
    expect(expoAudio.setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: Platform.OS === 'android' }),
    );
  });
});

describe('the clip player', () => {
  let clipPlayer: ClipPlayer;

  beforeEach(() => {
    clipPlayer = createClipPlayer();
    nativePlayer = expoAudio.getLastNativePlayer();
  });

  it('plays the bundled file of the clip', () => {
    void clipPlayer.play('ida_e1', 1);
    expect(nativePlayer).toMatchObject({ playing: true, source: 'ida_e1.mp3' });
  });

  it('sets the rate with pitch correction for each clip', () => {
    void clipPlayer.play('ida_e1', 0.75);
    void clipPlayer.play('ida_e1', 1);
    expect(nativePlayer.setPlaybackRate.mock.calls).toEqual([
      [0.75, 'high'],
      [1, 'high'],
    ]);
  });

  it('stays pending on a status update before the end', async () => {
    const playback = clipPlayer.play('ida_e1', 1);
    nativePlayer.emitStatus({ playing: true });
    expect(await Promise.race([playback, Promise.resolve('pending')])).toBe('pending');
  });

  it('resolves when the clip finishes', async () => {
    const playback = clipPlayer.play('ida_e1', 1);
    nativePlayer.emitStatus({ didJustFinish: true });
    await expect(playback).resolves.toBeUndefined();
  });

  it('pauses and resolves when stopped', async () => {
    const playback = clipPlayer.play('ida_e1', 1);
    clipPlayer.stop();
    await expect(playback).resolves.toBeUndefined();
    expect(nativePlayer.playing).toBe(false);
  });

  it('resolves a replaced clip and plays the new one', async () => {
    const replaced = clipPlayer.play('ida_e1', 1);
    void clipPlayer.play('ida_e2', 1);
    await expect(replaced).resolves.toBeUndefined();
    expect(nativePlayer).toMatchObject({ playing: true, source: 'ida_e2.mp3' });
  });

  it('rejects when the native player reports an error', async () => {
    const playback = clipPlayer.play('ida_e1', 1);
    nativePlayer.emitStatus({ error: 'Decoder failed' });
    await expect(playback).rejects.toThrow('Decoder failed');
  });

  it('rejects an unknown clipId instead of throwing', async () => {
    await expect(clipPlayer.play('missing', 1)).rejects.toThrow('"missing"');
  });

  it('plays 100 clips in a row on one native player', async () => {
    for (let index = 0; index < 100; index += 1) {
      const playback = clipPlayer.play('ida_e1', 1);
      nativePlayer.emitStatus({ didJustFinish: true });
      await playback;
    }
    expect(nativePlayer.playedSources).toHaveLength(100);
    expect(expoAudio.createAudioPlayer).toHaveBeenCalledTimes(1);
  });
});

describe('the music player', () => {
  let musicPlayer: MusicPlayer;

  beforeEach(() => {
    musicPlayer = createMusicPlayer();
    nativePlayer = expoAudio.getLastNativePlayer();
  });

  it('loads and plays nothing when created', () => {
    expect(nativePlayer).toMatchObject({ playing: false, source: null });
  });

  it('loops the track at the given volume', () => {
    musicPlayer.play(1, 0.4);
    expect(nativePlayer).toMatchObject({ playing: true, loop: true, volume: 0.4 });
  });

  it('plays a different bundled file for each of the three tracks', () => {
    for (const track of [1, 2, 3] as const) musicPlayer.play(track, 0.4);
    expect(nativePlayer.playedSources).toEqual([
      'morning_garden.mp3',
      'afternoon_cafe.mp3',
      'night_river.mp3',
    ]);
  });

  it('pauses the native player', () => {
    musicPlayer.play(1, 0.4);
    musicPlayer.pause();
    expect(nativePlayer.playing).toBe(false);
  });

  it('resumes a paused track without reloading it', () => {
    const replace = jest.spyOn(nativePlayer, 'replace');
    musicPlayer.play(1, 0.4);
    musicPlayer.pause();
    musicPlayer.play(1, 0.8);
    expect(replace).toHaveBeenCalledTimes(1);
    expect(nativePlayer).toMatchObject({ playing: true, volume: 0.8 });
  });
});
