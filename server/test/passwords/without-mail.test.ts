import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ dependencies: { mailer: null } });

test('returns 409 for a reset request', async () => {
  const response = await server.anonymous
    .post('/auth/password-reset')
    .send({ email: 'ayse@example.com' })
    .expect(409);

  expect(response.body.code).toBe('mail_not_configured');
});

test('tells the app that password reset is unavailable', async () => {
  const response = await server.anonymous.get('/about').expect(200);

  expect(response.body.is_password_reset_available).toBe(false);
});
