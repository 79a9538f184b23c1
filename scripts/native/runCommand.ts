import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
export const REACT_NATIVE_CLI = path.join(MODULES_DIRECTORY, 'react-native/cli.js');

export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `executable` in the project's root and returns its stdout. A failure includes its output. */
export function runCommand(executable: string, args: string[], env?: NodeJS.ProcessEnv): string {
  const { status, stdout, stderr, error } = spawnSync(executable, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(`${executable} ${args.join(' ')} exited with ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}
