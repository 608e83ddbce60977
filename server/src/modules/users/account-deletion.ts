import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { publishAccountDeletion } from '../../events/publish.js';

/** Foreign keys remove or anonymize the user's rows, and a job deletes the photo files. */
export async function deleteAccount(
  context: Pick<AppContext, 'database' | 'clock'>,
  userId: string,
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    // Other writes lock an item before its owner or helper; the reverse order would deadlock.
    await sql`
      SELECT FROM reports WHERE id IN (
        SELECT id FROM reports WHERE owner_id = ${userId}
        UNION SELECT report_id FROM help_claims WHERE helper_id = ${userId})
      ORDER BY id FOR NO KEY UPDATE
    `.execute(transaction);
    await sql`SELECT FROM lost_pets WHERE owner_id = ${userId} FOR NO KEY UPDATE`.execute(
      transaction,
    );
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
