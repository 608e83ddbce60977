import { expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';
import { runCommand } from './run-command.js';

const server = await startTestServer();

it('admits the named account again', async () => {
  const user = await createTestUser(server, { suspended: true });

  await runCommand(server.context.config.databaseUrl, 'unsuspend', user.email);

  expect((await user.get('/me/reports')).status).toBe(200);
});
