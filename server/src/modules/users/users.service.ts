import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { getPointsSummary } from '../points/points.service.js';
import { findAccount } from './users.repository.js';
import type { updateMeOperation, userSchema } from './users.schemas.js';

/** Includes the e-mail address and surname, so it is only for the user themselves. */
export async function getOwnAccount(
  context: AppContext,
  userId: string,
): Promise<z.output<typeof userSchema>> {
  const [account, pointsSummary] = await Promise.all([
    findAccount(context.database, userId),
    getPointsSummary(context, userId),
  ]);
  if (!account) throw new ProblemError('invalid_token', 'the account has been deleted');
  return { ...account, ...pointsSummary, created_at: account.created_at.toISOString() };
}

export async function updateName(
  context: AppContext,
  userId: string,
  name: z.output<typeof updateMeOperation.body>,
): Promise<void> {
  if (Object.keys(name).length === 0) return;
  await context.database.updateTable('users').set(name).where('id', '=', userId).execute();
}
