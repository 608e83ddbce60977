import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export interface ApiProcess {
  url: string;
  stop(): Promise<void>;
}

/** Starts the server's end-to-end entry, which has its own database and a free port. */
export async function startApiProcess(): Promise<ApiProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/e2e.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const match = /http:\/\/localhost:\d+/.exec(line);
      if (match) resolve(match[0]);
    });
    exit.then(([code]) => reject(new Error(`dev/e2e.ts exited with code ${code}`)), reject);
  });

  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
