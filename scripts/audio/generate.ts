import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';

import {
  getClipPath,
  listClips,
  readClipManifest,
  writeClipManifest,
  type Clip,
} from './clipStore';
import { encodeClip } from './encodeClip';
import { synthesizeSpeech } from './synthesizeSpeech';
import { withTemporaryDirectory } from './withTemporaryDirectory';
import { exitOnIssues } from '../content/issues';
import type { LessonSource } from '../content/sources/schemas';
import { filterLessonFiles, readSourceFilesOrExit } from '../content/sources/sourceFiles';
import { loadValidationContext } from '../content/validation/context';
import { validateSourceFiles } from '../content/validation/validateSourceFiles';

async function generateClip({ id, pronunciation, recordingPath }: Clip): Promise<void> {
  try {
    await withTemporaryDirectory(async (directory) => {
      const wavPath = recordingPath ?? (await synthesizeSpeech(pronunciation, directory));
      encodeClip(wavPath, getClipPath(id));
    });
  } catch (cause) {
    throw new Error(`failed to generate clip "${id}"`, { cause });
  }
}

/** Writes only files named after `lesson`, so processes for different lessons never conflict. */
async function updateLessonClips(lesson: LessonSource): Promise<void> {
  const clips = listClips(lesson);
  const staleClips = clips.filter(({ status }) => status !== 'current');
  for (const clip of staleClips) await generateClip(clip);

  for (const clipId of Object.keys(readClipManifest(lesson.id))) {
    if (!clips.some(({ id }) => id === clipId)) rmSync(getClipPath(clipId), { force: true });
  }
  writeClipManifest(lesson.id, clips);
  console.log(`${lesson.id}: generated ${staleClips.length} of ${clips.length} clips`);
}

async function main(): Promise<void> {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  const lessonFiles = filterLessonFiles(readSourceFilesOrExit(files));
  exitOnIssues(validateSourceFiles(lessonFiles, loadValidationContext()));

  for (const { source } of lessonFiles) await updateLessonClips(source);
}

void main();
