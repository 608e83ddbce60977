import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context.js';
import { ProblemError } from '../http/problem.js';
import type { Database } from './database.js';

interface IdempotentCreate<TItem> {
  userId: string;
  clientUuid: string;
  /** Runs for the first request only, so rate limits and photo checks belong here. */
  create(transaction: Database, itemId: string): Promise<void>;
  /** Runs after the commit. `undefined` means that the item is gone. */
  find(itemId: string): Promise<TItem | undefined>;
}

/**
 * Creates an item once per user and `clientUuid`. A concurrent duplicate waits on the primary
 * key of `processed_requests`, then replays the committed item or takes over after a rollback.
 */
export async function createIdempotently<TItem>(
  context: AppContext,
  request: IdempotentCreate<TItem>,
): Promise<{ status: 200; body: TItem } | { status: 201; body: TItem }> {
  const newItemId = randomUUID();
  const itemId = await context.database.transaction().execute(async (transaction) => {
    const processedRequest = await transaction
      .insertInto('processed_requests')
      .values({ user_id: request.userId, client_uuid: request.clientUuid, item_id: newItemId })
      // Unlike DO NOTHING, this no-op update returns the existing row.
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'client_uuid']).doUpdateSet({ user_id: request.userId }),
      )
      .returning('item_id')
      .executeTakeFirstOrThrow();
    if (processedRequest.item_id === newItemId) await request.create(transaction, newItemId);
    return processedRequest.item_id;
  });

  const body = await request.find(itemId);
  if (body === undefined) {
    throw new ProblemError(
      'already_processed',
      `the item created for client_uuid ${request.clientUuid} is no longer available`,
    );
  }
  return { status: itemId === newItemId ? 201 : 200, body };
}
