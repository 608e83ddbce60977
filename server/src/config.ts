import { homedir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { StartupError } from './startup-error.js';

const MIN_JWT_SECRET_LENGTH = 32;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  JWT_SECRET: z.string().min(MIN_JWT_SECRET_LENGTH),
  DEFAULT_HOTLINE_PHONE: z.string().regex(/^\+?\d[\d ()-]*$/, 'must be a phone number'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  // Outside the working directory, which an upgrade replaces.
  MEDIA_DIRECTORY: z.string().default(() => join(homedir(), '.local/share/pawflare/media')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  SUPPORT_EMAIL: z.email().optional(),
  LEADERBOARD_TIME_ZONE: z.string().refine(isTimeZone, 'must be an IANA time zone').default('UTC'),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
});

const s3EnvironmentSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});

type Environment = Record<string, string | undefined>;

function parseEnvironment<TSchema extends z.ZodType>(schema: TSchema, environment: Environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(['Invalid environment:', ...lines].join('\n'));
}

export function parseS3Config(environment: Environment) {
  const variables = parseEnvironment(s3EnvironmentSchema, environment);
  return {
    endpoint: variables.S3_ENDPOINT,
    bucket: variables.S3_BUCKET,
    region: variables.S3_REGION,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  };
}

export function parseConfig(environment: Environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  if (variables.SMTP_URL && !variables.SUPPORT_EMAIL) {
    throw new StartupError('SUPPORT_EMAIL is required with SMTP_URL: it is the sender address');
  }
  const usesS3 = Object.keys(s3EnvironmentSchema.shape).some((name) => environment[name]);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    jwtSecret: variables.JWT_SECRET,
    defaultHotlinePhone: variables.DEFAULT_HOTLINE_PHONE,
    port: variables.PORT,
    host: variables.HOST,
    logLevel: variables.LOG_LEVEL,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    s3: usesS3 ? parseS3Config(environment) : null,
    smtpUrl: variables.SMTP_URL ?? null,
    supportEmail: variables.SUPPORT_EMAIL ?? null,
    leaderboardTimeZone: variables.LEADERBOARD_TIME_ZONE,
    trustedProxyCount: variables.TRUST_PROXY,
    /** Prefix of photo URLs, without a trailing slash. Empty for URLs relative to the API origin. */
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, '') ?? '',
  };
}

export type Config = ReturnType<typeof parseConfig>;
export type S3Config = ReturnType<typeof parseS3Config>;
