import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const ACCOUNT = {
  email: 'ayse@example.com',
  password: 'a long password',
  first_name: 'Ayşe',
  last_name: 'Yılmaz',
};

const signUp = (overrides = {}) =>
  server.anonymous.post('/auth/signup').send({ ...ACCOUNT, ...overrides });

test('returns an access token for the new account', async () => {
  const { body: session } = await signUp().expect(201);

  const response = await server.anonymous.get('/me').auth(session.access_token, { type: 'bearer' });

  expect(response.body).toMatchObject({
    email: ACCOUNT.email,
    role: 'user',
    points: 0,
    badges: [],
  });
});

test('stores the password as an argon2id hash', async () => {
  await signUp().expect(201);

  const user = await server.database.selectFrom('users').selectAll().executeTakeFirstOrThrow();

  expect(user.password_hash).toMatch(/^\$argon2id\$/);
});

test('does not store the refresh token', async () => {
  const { body: session } = await signUp().expect(201);

  const row = await server.database.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();

  expect(JSON.stringify(row)).not.toContain(session.refresh_token);
});

test('ignores a role in the request', async () => {
  const response = await signUp({ role: 'moderator' }).expect(201);

  expect(response.body.user.role).toBe('user');
});

test('returns 409 for an address that differs only in case and spacing', async () => {
  await signUp().expect(201);

  const response = await signUp({ email: ' AYSE@Example.com ' }).expect(409);

  expect(response.body.code).toBe('email_taken');
});

test('creates one account from concurrent requests', async () => {
  const responses = await Promise.all([signUp(), signUp(), signUp()]);

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
});

test('counts the length of a name in code points', async () => {
  const firstName = '🐈'.repeat(50);

  const response = await signUp({ first_name: firstName }).expect(201);

  expect(response.body.user.first_name).toBe(firstName);
});

test.each([
  ['email', 'not-an-address'],
  ['password', 'seven77'],
  ['password', 'x'.repeat(129)],
  ['first_name', '   '],
  ['first_name', 'ayse@example.com'],
  ['last_name', 'x'.repeat(51)],
  ['last_name', 'a\0b'],
  ['last_name', '\ud800'],
])('returns 400 naming %s for %j', async (field, value) => {
  const response = await signUp({ [field]: value }).expect(400);

  expect(Object.keys(response.body.errors)).toEqual([field]);
});
