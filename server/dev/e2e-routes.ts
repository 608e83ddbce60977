import { json, Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../src/context.js';
import type { FakeClock } from './fakes/fake-clock.js';
import type { FakeMailer } from './fakes/fake-mailer.js';
import { resetData } from './reset-data.js';
import { attemptQueuedJobs, runPeriodicJobs } from './run-jobs.js';
import { seedDemoData } from './seed/seed.js';

const resetSchema = z.object({ seed: z.boolean().optional() }).default({});
const advanceSchema = z.object({ milliseconds: z.number().min(0) });
const roleSchema = z.object({ email: z.string(), role: z.enum(['user', 'moderator']) });

/** The routes through which end-to-end tests control the server. */
export function createControlRouter(context: AppContext, clock: FakeClock, mailer: FakeMailer) {
  const router = Router().use(json());

  router.post('/reset', async (request, response) => {
    await resetData(context.database);
    clock.reset();
    mailer.sentMails.length = 0;
    if (resetSchema.parse(request.body).seed) await seedDemoData(context);
    response.sendStatus(204);
  });

  router.post('/clock/advance', async (request, response) => {
    clock.advance(advanceSchema.parse(request.body).milliseconds);
    await runPeriodicJobs(context);
    const errors = await attemptQueuedJobs(context);
    if (errors.length > 0) throw errors[0];
    response.json({ now: clock.now() });
  });

  router.get('/mail', async (_request, response) => {
    await attemptQueuedJobs(context);
    response.json(mailer.sentMails);
  });

  router.post('/set-role', async (request, response) => {
    const { email, role } = roleSchema.parse(request.body);
    await context.database
      .updateTable('users')
      .set({ role })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow();
    response.sendStatus(204);
  });

  return router;
}
