import type { Database } from '../../db/database.js';
import { paginateByTime } from '../../db/pagination.js';

function selectBlocks(database: Database, blockerId: string) {
  return database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blocked_id')
    .select(['blocks.blocked_id', 'users.first_name', 'blocks.created_at'])
    .where('blocks.blocker_id', '=', blockerId);
}

export function findBlockPage(database: Database, blockerId: string, cursor: string | undefined) {
  return paginateByTime(selectBlocks(database, blockerId), {
    cursor,
    timeColumn: 'blocks.created_at',
    idColumn: 'blocks.blocked_id',
  });
}

export type BlockRow = Awaited<ReturnType<typeof upsertBlock>>;

/** Keeps an existing block as it is. */
export async function upsertBlock(
  database: Database,
  block: { blocker_id: string; blocked_id: string; created_at: Date },
) {
  await database
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return selectBlocks(database, block.blocker_id)
    .where('blocks.blocked_id', '=', block.blocked_id)
    .executeTakeFirstOrThrow();
}

export async function deleteBlock(database: Database, blockerId: string, blockedId: string) {
  await database
    .deleteFrom('blocks')
    .where('blocker_id', '=', blockerId)
    .where('blocked_id', '=', blockedId)
    .execute();
}
