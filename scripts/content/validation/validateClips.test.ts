import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getClipPath, listClips, writeClipManifest } from '../../audio/clipStore';
import { formatIssue } from '../issues';
import { CLIPS_DIRECTORY, RECORDINGS_DIRECTORY } from '../paths';
import { validateClips } from './validateClips';
import type { LessonFile } from '../sources/sourceFiles';
import { createLessonFile } from '../testSupport/fixtures';

const RECORDING_PATH = path.join(RECORDINGS_DIRECTORY, 'point_1_e2.wav');
const projectDirectory = process.cwd();
let temporaryDirectory: string;
let lessonFile: LessonFile;

function writeClips(): void {
  const clips = listClips(lessonFile.source);
  for (const { id } of clips) writeFileSync(getClipPath(id), '');
  writeClipManifest(lessonFile.source.id, clips);
}

function expectClipStatus(status: string): void {
  expect(validateClips(lessonFile).map(formatIssue)).toEqual([
    expect.stringContaining(
      `point-1.yaml: examples[1].pronunciation: clip assets/audio/point_1_e2.mp3 is ${status}`,
    ),
  ]);
}

beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'clips-'));
  process.chdir(temporaryDirectory);
  mkdirSync(CLIPS_DIRECTORY, { recursive: true });
  mkdirSync(RECORDINGS_DIRECTORY, { recursive: true });
  lessonFile = createLessonFile();
  writeClips();
});

afterEach(() => {
  process.chdir(projectDirectory);
  rmSync(temporaryDirectory, { recursive: true });
});

it('accepts clips made from the current pronunciations', () => {
  expect(validateClips(lessonFile)).toEqual([]);
});

it('rejects a missing clip', () => {
  rmSync(getClipPath('point_1_e2'));
  expectClipStatus('missing');
});

it('rejects a clip whose pronunciation changed', () => {
  lessonFile.source.examples[1]!.pronunciation = '가요.';
  expectClipStatus('outdated');
});

it('rejects a synthesized clip once a recording exists', () => {
  writeFileSync(RECORDING_PATH, 'take 1');
  expectClipStatus('outdated');
});

it('accepts a clip made from the current recording', () => {
  writeFileSync(RECORDING_PATH, 'take 1');
  writeClips();
  expect(validateClips(lessonFile)).toEqual([]);
});

it('rejects a clip whose recording changed', () => {
  writeFileSync(RECORDING_PATH, 'take 1');
  writeClips();
  writeFileSync(RECORDING_PATH, 'take 2');
  expectClipStatus('outdated');
});
