import { CLIP_TIMEOUT_MS } from './audioStore';
import { launchStores } from '../../test/support/storeDriver';
import {
  flushPromises,
  relaunchStores,
  type LaunchedStores,
} from '../../test/support/storeInspection';

let stores: LaunchedStores;

/** Starts a clip that plays until the test calls `resolve` or `reject`. */
function startClip(clipId = 'ida_e1') {
  let playback: { resolve: () => void; reject: (error: Error) => void };
  jest
    .mocked(stores.services.clipPlayer.play)
    .mockReturnValueOnce(new Promise((resolve, reject) => (playback = { resolve, reject })));
  stores.audioStore.getState().playClip(clipId);
  return playback;
}

function getAudibleState() {
  return { clipId: stores.audioStore.getState().playingClipId, track: stores.device.audibleTrack };
}

beforeEach(async () => {
  stores = await launchStores();
});

describe('with BGM off', () => {
  it('never starts the music player, so audio from other apps is unaffected', async () => {
    startClip().resolve();
    await flushPromises();
    stores.device.setActive(false);
    stores.device.setActive(true);
    stores.settingsStore.getState().updateSettings({ bgmVolume: 1 });
    expect(stores.services.musicPlayer.play).not.toHaveBeenCalled();
  });

  it('plays a clip at normal speed unless a rate is given', () => {
    stores.audioStore.getState().playClip('ida_e1');
    stores.audioStore.getState().playClip('ida_e1', 0.75);
    expect(jest.mocked(stores.services.clipPlayer.play).mock.calls).toEqual([
      ['ida_e1', 1],
      ['ida_e1', 0.75],
    ]);
  });
});

describe('with BGM track 2', () => {
  const MUSIC_ONLY = { clipId: null, track: 2 };

  beforeEach(() => stores.settingsStore.getState().updateSettings({ bgmTrack: 2 }));

  it('plays the track after a relaunch', async () => {
    stores.device.audibleTrack = null;
    stores = await relaunchStores(stores.device);
    expect(getAudibleState()).toEqual(MUSIC_ONLY);
  });

  it('applies a volume change at once', () => {
    stores.settingsStore.getState().updateSettings({ bgmVolume: 0.9 });
    expect(stores.services.musicPlayer.play).toHaveBeenLastCalledWith(2, 0.9);
  });

  it('stops the music when BGM is turned off', () => {
    stores.settingsStore.getState().updateSettings({ bgmTrack: 0 });
    expect(stores.device.audibleTrack).toBeNull();
  });

  it('shows a notice when a track fails to play', () => {
    jest.mocked(stores.services.musicPlayer.play).mockImplementation(() => {
      throw new Error('Decoder failed');
    });
    stores.settingsStore.getState().updateSettings({ bgmTrack: 3 });
    expect(stores.services.showNotice).toHaveBeenCalledWith('musicFailed');
  });

  it('pauses the music during a clip', () => {
    startClip();
    expect(getAudibleState()).toEqual({ clipId: 'ida_e1', track: null });
  });

  it('resumes the music when the clip ends', async () => {
    startClip().resolve();
    await flushPromises();
    expect(getAudibleState()).toEqual(MUSIC_ONLY);
  });

  it('resumes the music when the clip is stopped', () => {
    startClip();
    stores.audioStore.getState().stopClip();
    expect(stores.services.clipPlayer.stop).toHaveBeenCalled();
    expect(getAudibleState()).toEqual(MUSIC_ONLY);
  });

  it('plays 100 clips in a row, then the music', async () => {
    for (let index = 0; index < 100; index += 1) {
      startClip(`clip_${index}`).resolve();
      await flushPromises();
    }
    expect(stores.services.clipPlayer.play).toHaveBeenCalledTimes(100);
    expect(getAudibleState()).toEqual(MUSIC_ONLY);
  });

  it('shows a notice and resumes the music when a clip fails', async () => {
    startClip().reject(new Error('Decoder failed'));
    await flushPromises();
    expect(stores.services.showNotice).toHaveBeenCalledWith('clipFailed');
    expect(getAudibleState()).toEqual(MUSIC_ONLY);
  });

  it('stops a clip that never ends at the timeout and resumes the music', () => {
    startClip();
    jest.advanceTimersByTime(CLIP_TIMEOUT_MS);
    expect(stores.services.clipPlayer.stop).toHaveBeenCalled();
    expect(getAudibleState()).toEqual(MUSIC_ONLY);
  });

  it('restarts the timeout for a replacing clip', () => {
    startClip();
    jest.advanceTimersByTime(CLIP_TIMEOUT_MS - 1);
    startClip('ida_e2');
    jest.advanceTimersByTime(CLIP_TIMEOUT_MS - 1);
    expect(getAudibleState()).toEqual({ clipId: 'ida_e2', track: null });
  });

  it.each(['ida_e2', 'ida_e1'])(
    'keeps playing %s when the clip it replaced ends',
    async (clipId) => {
      const replaced = startClip('ida_e1');
      startClip(clipId);
      replaced.resolve();
      await flushPromises();
      expect(getAudibleState()).toEqual({ clipId, track: null });
    },
  );

  it('shows no notice when a replaced clip fails', async () => {
    const replaced = startClip();
    startClip('ida_e2');
    replaced.reject(new Error('Aborted'));
    await flushPromises();
    expect(stores.services.showNotice).not.toHaveBeenCalled();
  });

  it('plays neither the clip nor the music in the background', async () => {
    const playback = startClip();
    stores.device.setActive(false);
    playback.resolve();
    await flushPromises();
    expect(stores.services.clipPlayer.stop).toHaveBeenCalled();
    expect(getAudibleState()).toEqual({ clipId: null, track: null });
  });

  it('plays the music only while the app is in the foreground', () => {
    stores.device.setActive(false);
    expect(stores.device.audibleTrack).toBeNull();
    stores.device.setActive(true);
    expect(stores.device.audibleTrack).toBe(2);
  });
});
