import type { TestProject } from 'vitest/node';
import {
  createTemporaryDatabaseUrl,
  dropDatabase,
  prepareDatabase,
} from '../../dev/database-admin.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database per run. Each test file clones it. */
export async function setup(project: TestProject) {
  const templateDatabaseUrl = createTemporaryDatabaseUrl('template');
  const dropTemplate = () => dropDatabase(templateDatabaseUrl);
  try {
    await prepareDatabase(templateDatabaseUrl);
  } catch (error) {
    await dropTemplate();
    throw error;
  }
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return dropTemplate;
}
