import { expect, test } from 'vitest';
import { DOCUMENTS_BY_LANGUAGE } from '../../src/modules/pages/documents/documents.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ environment: { SUPPORT_EMAIL: "o'neil@example.com" } });

test.each([
  ['/privacy', 'Privacy'],
  ['/rules', 'Community rules'],
  ['/account-deletion', 'Delete your account'],
])('serves %s without a token', async (path, title) => {
  const response = await server.anonymous
    .get(path)
    .expect(200)
    .expect('Content-Type', /text\/html/);

  expect(response.text).toContain(`<h1>${title}</h1>`);
});

test.each([
  ['es-UY,en;q=0.5', 'es'],
  ['de', 'en'],
])('answers Accept-Language %s in %s', async (header, language) => {
  const response = await server.anonymous.get('/privacy').set('Accept-Language', header);

  expect(response.text).toContain(`<html lang="${language}">`);
});

test('prefers the language parameter to Accept-Language', async () => {
  const response = await server.anonymous.get('/rules?language=tr').set('Accept-Language', 'es');

  expect(response.text).toContain('<h1>Topluluk kuralları</h1>');
});

test('shows the support address, escaped', async () => {
  const response = await server.anonymous.get('/account-deletion');

  expect(response.text).toContain('href="mailto:o&#39;neil@example.com"');
});

test('sends a content security policy', async () => {
  await server.anonymous.get('/privacy').expect('Content-Security-Policy', /default-src 'self'/);
});

test('gives the app the texts in its language', async () => {
  const response = await server.anonymous.get('/about').set('Accept-Language', 'es').expect(200);

  expect(response.body).toMatchObject({
    support_email: "o'neil@example.com",
    is_password_reset_available: true,
    privacy: { title: 'Privacidad' },
  });
});

test.each(['es', 'tr'])('the %s texts state the same periods as the English ones', (language) => {
  const listNumbers = ({ privacy, rules, accountDeletion }) =>
    [privacy, rules, accountDeletion]
      .flatMap(({ sections }) => sections)
      .map(({ body }) => body.match(/\d+/g)?.sort());

  expect(listNumbers(DOCUMENTS_BY_LANGUAGE[language])).toEqual(
    listNumbers(DOCUMENTS_BY_LANGUAGE.en),
  );
});
