import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createMidi } from './createMidi';
import { getLoopSeconds, type Score } from './score';
import { BITEXACT_OPTIONS, runFfmpeg } from '../audio/ffmpeg';
import { withTemporaryDirectory } from '../audio/withTemporaryDirectory';

/** The middle repetition starts with the reverb of its own ending, so it loops without a gap. */
const REPETITION_COUNT = 3;
const FADE_SECONDS = 0.005;
const TARGET_LOUDNESS_LUFS = -23;

// prettier-ignore
const FLUIDSYNTH_OPTIONS = [
  '--no-midi-in', '--no-shell', '--quiet',
  '--sample-rate=44100', '--audio-file-format=float', '--chorus=0',
  '-o', 'synth.reverb.room-size=0.7',
  '-o', 'synth.reverb.damp=0.4',
  '-o', 'synth.reverb.width=0.8',
  '-o', 'synth.reverb.level=0.7',
];

function createLoopFilter(loopSeconds: number): string {
  return [
    'highpass=f=30',
    `atrim=start=${loopSeconds}:duration=${loopSeconds}`,
    'asetpts=PTS-STARTPTS',
    `afade=type=in:duration=${FADE_SECONDS}`,
    `afade=type=out:start_time=${loopSeconds - FADE_SECONDS}:duration=${FADE_SECONDS}`,
  ].join(',');
}

/** Returns the integrated loudness, in LUFS, of the audio in `wavPath` after `filter`. */
function measureLoudness(wavPath: string, filter: string): number {
  const meter = 'ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-';
  const output = runFfmpeg(['-i', wavPath, '-af', `${filter},${meter}`, '-f', 'null', '-']);
  // Each frame prints `lavfi.r128.I=<value so far>`, so the last value covers the whole loop.
  return Number(output.toString().split('=').at(-1));
}

export function renderLoop(score: Score, soundFontPath: string, mp3Path: string): Promise<void> {
  return withTemporaryDirectory((directory) => {
    const midiPath = path.join(directory, 'score.mid');
    const wavPath = path.join(directory, 'score.wav');
    writeFileSync(midiPath, createMidi(score, REPETITION_COUNT));
    execFileSync('fluidsynth', [
      ...FLUIDSYNTH_OPTIONS,
      `--fast-render=${wavPath}`,
      soundFontPath,
      midiPath,
    ]);

    const loopFilter = createLoopFilter(getLoopSeconds(score));
    const gainDb = TARGET_LOUDNESS_LUFS - measureLoudness(wavPath, loopFilter);
    const encodingOptions = ['-af', `${loopFilter},volume=${gainDb}dB`, '-b:a', '96k'];
    runFfmpeg(['-i', wavPath, ...encodingOptions, ...BITEXACT_OPTIONS, mp3Path]);
  });
}
