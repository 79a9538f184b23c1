import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const MAIN_PATH = path.resolve(__dirname, '../src/main.ts');

/** Holds the start-up lines and a few requests, without growing during a load test. */
const MAX_OUTPUT_LENGTH = 100_000;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the server on a free loopback port. Rejects with its output if it exits instead. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    cwd: __dirname,
    env: { ...process.env, HOST: '', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closeEvent = once(child, 'close');
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    function recordOutput(chunk: Buffer): void {
      if (output.length < MAX_OUTPUT_LENGTH) {
        output += chunk;
        const address = /listening at (http:[^"]+)"/.exec(output)?.[1];
        if (address) {
          resolve(address);
        }
      }
    }
    child.stdout.on('data', recordOutput);
    child.stderr.on('data', recordOutput);
    closeEvent.then(([code]) => reject(new Error(`Exit code ${code}: ${output}`)), reject);
  });

  /** Sends SIGTERM and waits for the exit. */
  async function stop(): Promise<{ exitCode: number | null; output: string }> {
    child.kill('SIGTERM');
    await closeEvent;
    return { exitCode: child.exitCode, output };
  }

  return { url, pid: child.pid, stop };
}
