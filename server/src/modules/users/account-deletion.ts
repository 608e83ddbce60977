import type { AppContext } from '../../context.js';
import { publishAccountDeletion } from '../../events/publish.js';

/** Foreign keys remove or anonymize the user's rows, and a job deletes the photo files. */
export async function deleteAccount(
  context: Pick<AppContext, 'database' | 'clock'>,
  userId: string,
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    // A write to a report or notice locks it before its owner; the reverse order would deadlock.
    for (const tableName of ['reports', 'lost_pets'] as const) {
      await transaction
        .selectFrom(tableName)
        .select('id')
        .where('owner_id', '=', userId)
        .forNoKeyUpdate()
        .execute();
    }
    // The lock makes the user's concurrent writes finish first or fail, so none escapes the events.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forUpdate()
      .execute();
    await publishAccountDeletion(context, transaction, userId);
    // An approved claim stays, without its helper, because the report stays helped.
    await transaction
      .deleteFrom('help_claims')
      .where('helper_id', '=', userId)
      .where('state', '<>', 'approved')
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
