import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { consumeRateLimit } from '../../src/modules/rate-limits/rate-limits.service.js';
import { createJpeg, postPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

const consume = (name, subject, database = server.database) =>
  consumeRateLimit(server.context, database, name, subject);

async function consumeMany(name, subject, count) {
  const results = await Promise.allSettled(
    Array.from({ length: count }, () => consume(name, subject)),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

async function readMany(user, count) {
  for (let index = 0; index < count; index++) await user.get('/blocks').expect(200);
}

const signUp = (email) =>
  server.anonymous
    .post('/auth/signup')
    .send({ email, password: 'a long password', first_name: 'A', last_name: 'B' });

test('admits exactly the limit under concurrency', async () => {
  expect(await consumeMany('reports', 'subject', 40)).toBe(30);
});

test('counts each subject separately', async () => {
  await consumeMany('reports', 'subject', 30);

  await expect(consume('reports', 'other subject')).resolves.toBeUndefined();
});

test('gives the remainder of the window as the retry delay', async () => {
  await consumeMany('reports', 'subject', 30);

  server.clock.advance(50 * MINUTE_MS);

  await expect(consume('reports', 'subject')).rejects.toMatchObject({ retryAfterSeconds: 600 });
});

test('returns a use when its transaction rolls back', async () => {
  const transaction = await server.database.startTransaction().execute();
  await consume('reports', 'subject', transaction);

  await transaction.rollback().execute();

  expect(await consumeMany('reports', 'subject', 30)).toBe(30);
});

test('purges expired counters', async () => {
  await consume('reports', 'subject');
  server.clock.advance(HOUR_MS);

  await server.runPeriodicJobs();

  expect(await server.database.selectFrom('rate_limits').selectAll().execute()).toEqual([]);
});

test('refuses the 61st sign-up from one address, whatever X-Forwarded-For claims', async () => {
  await consumeMany('sign_ups', '127.0.0.1', 59);
  await signUp('first@example.com').expect(201);

  await signUp('second@example.com').set('X-Forwarded-For', '203.0.113.9').expect(429);
});

test('refuses the 201st photo in an hour', async () => {
  const user = await createTestUser(server);
  await consumeMany('photos', user.id, 199);
  await postPhoto(user, await createJpeg()).expect(201);

  await postPhoto(user, await createJpeg()).expect(429);
});

test('refuses the 601st read until the minute has passed', async () => {
  const user = await createTestUser(server);
  await readMany(user, 600);

  await user.get('/blocks').expect(429).expect('Retry-After', '60');
  server.clock.advance(MINUTE_MS);
  await user.get('/blocks').expect(200);
});
