import { afterAll, inject } from 'vitest';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/database-admin.js';

/** Returns the URL of a migrated, empty database that is dropped after the file's tests. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseUrl'));
  afterAll(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
