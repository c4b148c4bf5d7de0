import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs `expo export` on `projectDirectory` without contacting Expo's servers. */
export function runExpoExport(
  projectDirectory: string,
  outputDirectory: string,
  options: string[],
): void {
  const cliPath = require.resolve('expo/bin/cli');
  const outputOption = ['--output-dir', path.resolve(outputDirectory)];
  execFileSync(process.execPath, [cliPath, 'export', ...outputOption, ...options], {
    cwd: projectDirectory,
    // The standard output lists all 1,800 clips.
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
