import { sql } from 'kysely';
import { ProblemError } from '../../http/problem.js';
import { defineRoute } from '../../http/route.js';
import { getHealthOperation } from './health.schemas.js';

export const healthRoutes = [
  defineRoute(getHealthOperation, async ({ context }) => {
    await sql`SELECT 1`.execute(context.database).catch((cause: unknown) => {
      throw new ProblemError('service_unavailable', 'the database is unavailable', { cause });
    });
    return { status: 200, body: { status: 'ok' as const } };
  }),
];
