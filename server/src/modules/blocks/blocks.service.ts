import type { AppContext } from '../../context.js';
import { publishAccountChange } from '../../events/publish.js';
import { ProblemError } from '../../http/problem.js';
import { deleteBlock, findBlockPage, upsertBlock, type BlockRow } from './blocks.repository.js';
import type { Block } from './blocks.schemas.js';

function createBlockResponse(row: BlockRow): Block {
  return {
    blocked_id: row.blocked_id,
    first_name: row.first_name,
    created_at: row.created_at.toISOString(),
  };
}

export async function listBlocks(context: AppContext, userId: string, cursor: string | undefined) {
  const page = await findBlockPage(context.database, userId, cursor);
  return { items: page.rows.map(createBlockResponse), next_cursor: page.next_cursor };
}

export async function blockUser(
  context: AppContext,
  userId: string,
  blockedId: string,
): Promise<Block> {
  if (blockedId === userId) {
    throw new ProblemError('invalid_input', 'blocked_id must not be the caller', {
      errors: { blocked_id: ['must not be the caller'] },
    });
  }
  return context.database.transaction().execute(async (transaction) => {
    const row = await upsertBlock(transaction, {
      blocker_id: userId,
      blocked_id: blockedId,
      created_at: context.clock.now(),
    });
    await publishAccountChange(transaction, userId);
    return createBlockResponse(row);
  });
}

export async function unblockUser(
  context: AppContext,
  userId: string,
  blockedId: string,
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    await deleteBlock(transaction, userId, blockedId);
    await publishAccountChange(transaction, userId);
  });
}
