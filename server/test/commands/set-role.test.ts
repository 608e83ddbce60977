import { expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';
import { runCommand } from './run-command.js';

const server = await startTestServer();

const setRole = (email, role) =>
  runCommand(server.context.config.databaseUrl, 'set-role', email, role);

const listRoles = () =>
  server.database.selectFrom('users').select('role').orderBy('email').execute();

it('appoints only the named account, whatever the case of its address', async () => {
  await createTestUser(server, { email: 'ana@example.com' });
  await createTestUser(server, { email: 'bea@example.com' });

  await setRole('Ana@Example.com', 'moderator');

  expect(await listRoles()).toEqual([{ role: 'moderator' }, { role: 'user' }]);
});

it('removes a moderator', async () => {
  const { email } = await createTestUser(server, { role: 'moderator' });

  await setRole(email, 'user');

  expect(await listRoles()).toEqual([{ role: 'user' }]);
});

it('exits with 1 for an unknown account', async () => {
  expect(await setRole('absent@example.com', 'user')).toMatchObject({
    stderr: 'error: no account has the email absent@example.com\n',
    exitCode: 1,
  });
});

it('exits with 2 for an unknown role', async () => {
  expect(await setRole('ana@example.com', 'admin')).toMatchObject({
    stderr: expect.stringContaining('user, moderator'),
    exitCode: 2,
  });
});
