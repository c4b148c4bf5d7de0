import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoExport } from './runExpoExport';

export const RELEASE_DIRECTORY = 'build/release';
const BYTES_PER_MEGABYTE = 1_000_000;

export interface ReleaseBundle {
  platform: string;
  bytecodeMegabytes: number;
  assetMegabytes: number;
  /** The path of every module in the bundle, from its source map. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(RELEASE_DIRECTORY, relativePath), 'utf8'));
}

function sumMegabytes(relativePaths: string[]): number {
  const sizes = relativePaths.map((file) => statSync(path.join(RELEASE_DIRECTORY, file)).size);
  return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MEGABYTE;
}

/** Exports the production entry as Hermes bytecode for iOS and Android, and measures the result. */
export function exportReleaseBundles(): ReleaseBundle[] {
  runExpoExport('.', RELEASE_DIRECTORY, ['--source-maps']);
  const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bytecodeMegabytes: sumMegabytes([bundle]),
    assetMegabytes: sumMegabytes([...new Set(assets.map((asset) => asset.path))]),
    sourcePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
  }));
}
