import { expect, test } from 'vitest';
import { createReport } from '../support/actions.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';
import { runCommand } from './run-command.js';

const server = await startTestServer();

const deleteAccount = (email) =>
  runCommand(server.context.config.databaseUrl, 'delete-account', email);

test('deletes only the named account', async () => {
  const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
  await createReport(user);

  await deleteAccount(user.email);

  await user.get('/me').expect(401);
  await otherUser.get('/me').expect(200);
});

test('fails for an unknown address', async () => {
  expect(await deleteAccount('nobody@example.com')).toMatchObject({ exitCode: 1 });
});
