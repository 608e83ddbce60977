import { expect, test, vi } from 'vitest';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

test('describes an unknown path as a problem document', async () => {
  const response = await server.anonymous.get('/unknown').expect(404);

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, title: 'Not Found', code: 'not_found' });
});

test.each([
  ['malformed JSON', 'application/json', '{"email":'],
  ['a JSON scalar', 'application/json', '1'],
  ['an unsupported charset', 'application/json; charset=latin1', '{}'],
  ['a form', 'application/x-www-form-urlencoded', 'email=a'],
])('returns 400 for %s', async (_name, contentType, body) => {
  const response = await server.anonymous.post('/auth/login').type(contentType).send(body);

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_input' });
});

test('returns 400 for a malformed percent-encoding in the path', async () => {
  const user = await createTestUser(server);

  await user.put('/devices/%E0%A4%A').send({}).expect(400);
});

test('returns 413 for a JSON body over 32 KB', async () => {
  await server.anonymous
    .post('/auth/login')
    .send({ email: 'x'.repeat(32 * 1024) })
    .expect(413);
});

test('keeps the message of an unexpected error out of the response', async () => {
  const user = await createTestUser(server);
  vi.spyOn(server.context, 'loadSessionUser').mockRejectedValueOnce(new Error('internal state'));

  const response = await user.get('/me').expect(500);

  expect(response.text).not.toContain('internal state');
});
