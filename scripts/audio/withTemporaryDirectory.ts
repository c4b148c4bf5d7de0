import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `action` with the absolute path of a new directory, which is removed afterwards. */
export async function withTemporaryDirectory(
  action: (directory: string) => void | Promise<void>,
): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'mamekan-'));
  try {
    await action(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
