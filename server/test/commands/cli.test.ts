import { spawnSync } from 'node:child_process';
import { expect, it, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/database-admin.js';
import { createDatabase } from '../../src/db/database.js';
import { runCommand } from './run-command.js';

async function createUnmigratedDatabase() {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

it.each(['migrate', 'set-role', 'import-places', 'import-hotlines'])(
  'prints the help of %s without DATABASE_URL',
  async (command) => {
    expect(await runCommand(undefined, command, '--help')).toMatchObject({
      stdout: expect.stringContaining(`Usage: npm run cli -- ${command}`),
      exitCode: 0,
    });
  },
);

it('exits with 2 for an unknown command', async () => {
  expect((await runCommand(undefined, 'migrat')).exitCode).toBe(2);
});

it('exits the process with 1 and names DATABASE_URL when it is empty', () => {
  const result = spawnSync(process.execPath, ['--import', 'tsx', 'src/cli.ts', 'migrate'], {
    env: { ...process.env, DATABASE_URL: '' },
    encoding: 'utf8',
  });

  expect(result.stderr).toContain('error: DATABASE_URL is required');
  expect(result.status).toBe(1);
});

it('prints one line when the database does not exist', async () => {
  expect(await runCommand(createTemporaryDatabaseUrl('test'), 'migrate')).toMatchObject({
    stderr: expect.stringMatching(/^error: PostgreSQL: .+\n$/),
    exitCode: 1,
  });
});

it('names migrate when a migration is pending', async () => {
  const databaseUrl = await createUnmigratedDatabase();

  const { stderr } = await runCommand(databaseUrl, 'set-role', 'ana@example.com', 'user');

  expect(stderr).toContain('run "migrate" first');
});

it('migrates an empty database and loads the bundled data', async () => {
  const databaseUrl = await createUnmigratedDatabase();
  const database = createDatabase(databaseUrl);
  onTestFinished(() => database.destroy());

  const { stdout } = await runCommand(databaseUrl, 'migrate');

  expect(stdout).toContain('applied 0002_reference_data');
  expect(await database.selectFrom('hotlines').select('id').execute()).toHaveLength(6);
});
