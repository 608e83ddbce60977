import type { AppContext } from '../../src/context.js';
import { DEMO_LOST_PETS } from './demo-lost-pets.js';
import { DEMO_REPORTS } from './demo-reports.js';
import { seedLostPet } from './seed-lost-pet.js';
import { seedPlaces } from './seed-places.js';
import { seedReport } from './seed-report.js';
import { hasDemoUsers, seedUsers } from './seed-users.js';
import { stopClock } from './seeder.js';

/** Fills the database with a demo Montevideo, dated relative to the clock, unless it has one. */
export async function seedDemoData(appContext: AppContext): Promise<void> {
  if (await hasDemoUsers(appContext.database)) return;
  await appContext.database.transaction().execute(async (transaction) => {
    const context = stopClock({ ...appContext, database: transaction }, appContext.clock.now());
    const seeder = { context, transaction, userIds: await seedUsers(context, transaction) };
    for (const report of DEMO_REPORTS) await seedReport(seeder, report);
    for (const lostPet of DEMO_LOST_PETS) await seedLostPet(seeder, lostPet);
    await seedPlaces(seeder);
  });
}
