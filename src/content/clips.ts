import { clipLoaders } from './generated/clipLoaders';

/** Returns the bundler's asset reference for the clip. */
export function loadClipAsset(clipId: string): number {
  const load = clipLoaders[clipId];
  if (!load) throw new Error(`No audio asset for clipId "${clipId}"`);
  return load();
}
