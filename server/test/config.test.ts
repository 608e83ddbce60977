import { homedir } from 'node:os';
import { expect, test } from 'vitest';
import { parseConfig } from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/pawflare',
  JWT_SECRET: 'x'.repeat(32),
  DEFAULT_HOTLINE_PHONE: '153',
};

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name}: is required`);
});

test.each([
  ['JWT_SECRET', 'short'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['LEADERBOARD_TIME_ZONE', 'Mars/Olympus'],
  ['PUBLIC_URL', 'example.com'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

test('requires an explicit endpoint and credentials with a bucket', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, S3_BUCKET: 'photos' })).toThrow(
    /S3_ENDPOINT.*S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/s,
  );
});

test('requires a sender address with SMTP_URL', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, SMTP_URL: 'smtp://localhost' })).toThrow(
    'SUPPORT_EMAIL',
  );
});

test('stores photos under the home directory by default, which outlives an upgrade', () => {
  expect(parseConfig(REQUIRED_VARIABLES).mediaDirectory).toBe(
    `${homedir()}/.local/share/pawflare/media`,
  );
});

test('trusts no proxy by default', () => {
  expect(parseConfig(REQUIRED_VARIABLES).trustedProxyCount).toBe(0);
});

test('removes a trailing slash from PUBLIC_URL', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://example.com/api/' });

  expect(config.publicUrl).toBe('https://example.com/api');
});
