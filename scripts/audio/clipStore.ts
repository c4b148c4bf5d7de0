import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CLIP_MANIFESTS_DIRECTORY, CLIPS_DIRECTORY, RECORDINGS_DIRECTORY } from '../content/paths';
import type { LessonSource } from '../content/sources/schemas';
import { listVoicedSentences, type VoicedSentence } from '../content/sources/sentences';

/** Maps each clip id of one lesson to the fingerprint of the input that the clip was made from. */
export type ClipManifest = Record<string, string>;

export interface Clip extends VoicedSentence {
  /** The recording that replaces synthesis, if there is one. */
  recordingPath: string | null;
  /** The SHA-256 hash of the recording, or else the pronunciation. */
  fingerprint: string;
  status: 'current' | 'missing' | 'outdated';
}

export function getClipPath(clipId: string): string {
  return path.posix.join(CLIPS_DIRECTORY, `${clipId}.mp3`);
}

function getManifestPath(pointId: string): string {
  return path.join(CLIP_MANIFESTS_DIRECTORY, `${pointId}.json`);
}

export function readClipManifest(pointId: string): ClipManifest {
  const manifestPath = getManifestPath(pointId);
  return existsSync(manifestPath) ? JSON.parse(readFileSync(manifestPath, 'utf8')) : {};
}

export function writeClipManifest(pointId: string, clips: Clip[]): void {
  const manifest = Object.fromEntries(clips.map(({ id, fingerprint }) => [id, fingerprint]));
  mkdirSync(CLIP_MANIFESTS_DIRECTORY, { recursive: true });
  writeFileSync(getManifestPath(pointId), `${JSON.stringify(manifest, null, 2)}\n`);
}

function findRecordingPath(clipId: string): string | null {
  const recordingPath = path.join(RECORDINGS_DIRECTORY, `${clipId}.wav`);
  return existsSync(recordingPath) ? recordingPath : null;
}

function hashFile(file: string): string {
  return `sha256:${createHash('sha256').update(readFileSync(file)).digest('hex')}`;
}

function getClipStatus(
  clipId: string,
  fingerprint: string,
  manifest: ClipManifest,
): Clip['status'] {
  if (!existsSync(getClipPath(clipId))) return 'missing';
  return manifest[clipId] === fingerprint ? 'current' : 'outdated';
}

/** Returns the clips that `lesson` requires, each with the status of its file. */
export function listClips(lesson: LessonSource): Clip[] {
  const manifest = readClipManifest(lesson.id);
  return listVoicedSentences(lesson).map((sentence) => {
    const recordingPath = findRecordingPath(sentence.id);
    const fingerprint = recordingPath ? hashFile(recordingPath) : sentence.pronunciation;
    const status = getClipStatus(sentence.id, fingerprint, manifest);
    return { ...sentence, recordingPath, fingerprint, status };
  });
}
