import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { mapToPhonemes } from './phonemes';
import { parsePronunciation } from './pronunciation';
import { createDurationTier, createPitchTier, type TierPoint } from './prosody';
import { SAMPLE_RATE_HZ, synthesizePhonemes } from './synthesizePhonemes';

const PRAAT_SCRIPT_PATH = path.join(__dirname, 'applyProsody.praat');

function writeTier(file: string, points: TierPoint[]): void {
  const rows = points.map(({ time, value }) => `${time}\t${value}\n`);
  writeFileSync(file, ['time\tvalue\n', ...rows].join(''));
}

/** Synthesizes `pronunciation` as a WAV file in the absolute `directory` and returns its path. */
export async function synthesizeSpeech(pronunciation: string, directory: string): Promise<string> {
  const sentences = parsePronunciation(pronunciation);
  const { pcm, phonemes } = await synthesizePhonemes(mapToPhonemes(sentences));

  writeFileSync(path.join(directory, 'speech.pcm'), pcm);
  writeTier(path.join(directory, 'pitch.tsv'), createPitchTier(sentences, phonemes));
  writeTier(path.join(directory, 'duration.tsv'), createDurationTier(sentences, phonemes));
  execFileSync('praat_nogui', [
    '--no-pref-files',
    '--run',
    PRAAT_SCRIPT_PATH,
    directory,
    String(SAMPLE_RATE_HZ),
  ]);
  return path.join(directory, 'speech.wav');
}
