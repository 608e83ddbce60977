import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pawflare';

/** Development values of the variables that production requires, and a support address. */
export const DEVELOPMENT_ENVIRONMENT = {
  JWT_SECRET: 'development-secret-never-used-in-production',
  // 555-0100 to 555-0199 are reserved for fiction.
  DEFAULT_HOTLINE_PHONE: '+12025550100',
  SUPPORT_EMAIL: 'support@pawflare.example',
};

/** Loads `server/.env` into the environment, which takes precedence, and returns DATABASE_URL. */
export function loadDevelopmentDatabaseUrl(): string {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}
