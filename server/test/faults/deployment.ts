import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { afterAll, beforeEach, vi } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.js';
import { systemClock } from '../../src/clock.js';
import { lockTable, WAIT_OPTIONS } from '../support/locks.js';
import { startTestServer } from '../support/test-server.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export { WAIT_OPTIONS };

type Environment = Record<string, string>;

interface LogEntry {
  msg: string;
  port?: number;
  err?: object;
}

function spawnProductionEntry(environment: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...DEVELOPMENT_ENVIRONMENT, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const logEntries: LogEntry[] = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line) as LogEntry));
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]).then(([[code], stderr]) => ({
    code: code as number | null,
    stderr,
  }));
  return {
    logEntries,
    exit,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exit;
    },
  };
}

/**
 * A database and a media directory for processes of the production entry, which run on the system
 * clock. Await it at the top level of a test file.
 */
export async function createDeployment() {
  const { context, database } = await startTestServer({
    dependencies: { clock: systemClock },
    resetBeforeEach: false,
  });
  const { databaseUrl, mediaDirectory } = context.config;
  const processes: ReturnType<typeof spawnProductionEntry>[] = [];
  const killProcesses = async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.kill('SIGKILL')));
  };
  afterAll(killProcesses);
  beforeEach(({ onTestFailed }) => {
    onTestFailed(() => {
      const logEntries = processes.flatMap((serverProcess) => serverProcess.logEntries);
      console.error(logEntries.filter((entry) => entry.err).slice(-3));
    });
  });

  function spawnProcess(environment: Environment = {}) {
    const serverProcess = spawnProductionEntry({
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      ...environment,
    });
    processes.push(serverProcess);
    return serverProcess;
  }

  /** Resolves once the process listens. The result serves as `server` for the other helpers. */
  async function startProcess(environment: Environment = {}) {
    const serverProcess = spawnProcess(environment);
    const { port } = await vi.waitUntil(async () => {
      if (!serverProcess.isRunning()) throw new Error((await serverProcess.exit).stderr);
      return serverProcess.logEntries.find((entry) => entry.msg === 'listening');
    }, WAIT_OPTIONS);
    return { ...serverProcess, context, url: `http://127.0.0.1:${port}` };
  }

  async function hasBlockedQuery() {
    const { rows } = await sql`
      SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event = 'relation' AND query ILIKE '%insert into%'
    `.execute(database);
    return rows.length > 0;
  }

  async function listAlertJobs() {
    const { rows } = await sql`
      SELECT FROM graphile_worker.jobs WHERE task_identifier = 'alert_nearby_users'
    `.execute(database);
    return rows;
  }

  return {
    context,
    database,
    spawnProcess,
    startProcess,
    killProcesses,
    lockTable: (tableName: string) => lockTable(database, tableName),
    waitForBlockedQuery: () => vi.waitUntil(hasBlockedQuery, WAIT_OPTIONS),
    waitForEmptyAlertQueue: () =>
      vi.waitUntil(async () => (await listAlertJobs()).length === 0, WAIT_OPTIONS),
  };
}
