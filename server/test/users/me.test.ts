import { expect, test } from 'vitest';
import { userSchema } from '../../src/modules/users/users.schemas.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

test('returns exactly the documented fields', async () => {
  const user = await createTestUser(server);

  const { body } = await user.get('/me').expect(200);

  expect(body).toEqual(userSchema.parse(body));
});

test('changes only the given name', async () => {
  const user = await createTestUser(server);

  const { body } = await user.patch('/me').send({ first_name: ' Deniz ' }).expect(200);

  expect(body).toMatchObject({ first_name: 'Deniz', last_name: user.last_name });
});

test('ignores fields other than the names', async () => {
  const user = await createTestUser(server);

  const { body } = await user.patch('/me').send({ role: 'moderator', email: 'a@example.com' });

  expect(body).toMatchObject({ role: 'user', email: user.email });
});

test('lets a suspended user read the account', async () => {
  const user = await createTestUser(server, { suspended: true });

  const { body } = await user.get('/me').expect(200);

  expect(body.suspended).toBe(true);
});
