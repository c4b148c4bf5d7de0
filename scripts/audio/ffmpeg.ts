import { execFileSync } from 'node:child_process';

/** Output options that omit version and metadata tags, so equal input gives equal bytes. */
export const BITEXACT_OPTIONS = ['-fflags', '+bitexact', '-map_metadata', '-1'];

/** Runs ffmpeg with `input` as its stdin and returns its stdout. */
export function runFfmpeg(options: string[], input?: Buffer): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...options], {
    input,
    maxBuffer: Infinity,
  });
}
