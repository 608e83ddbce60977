import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { ProblemError } from '../../http/problem.js';
import { notifyUsers } from '../notifications/notify.js';
import { consumeRateLimit } from '../rate-limits/rate-limits.service.js';
import { lockUser } from '../users/users.repository.js';
import { TARGET_FINDERS } from './flag-targets.repository.js';
import {
  findCaseFlaggedBy,
  insertFlag,
  listModeratorIds,
  upsertOpenCase,
} from './flags.repository.js';
import type { CreateFlagRequest } from './flags.schemas.js';

const REVIEW_DEADLINE_MS = DAY_MS;

async function addFlagToCase(
  context: AppContext,
  transaction: Database,
  flaggerId: string,
  { target_type, target_id, reason, comment }: CreateFlagRequest,
) {
  const now = context.clock.now();
  const findTarget = TARGET_FINDERS[target_type];
  const target = await findTarget(transaction, { id: target_id, viewerId: flaggerId, now });
  if (!target) throw new ProblemError('not_found', `${target_type} ${target_id} does not exist`);
  if (target.author_id === flaggerId) {
    throw new ProblemError('forbidden', 'target_id must not belong to the caller');
  }
  await consumeRateLimit(context, transaction, 'flags', flaggerId);

  const newCaseId = randomUUID();
  const openCase = await upsertOpenCase(transaction, {
    id: newCaseId,
    target_type,
    target_id,
    author_id: target.author_id,
    target_text: target.text,
    created_at: now,
    due_at: addMilliseconds(now, REVIEW_DEADLINE_MS),
  });
  await insertFlag(transaction, {
    case_id: openCase.id,
    target_id,
    flagger_id: flaggerId,
    reason,
    comment,
    created_at: now,
  });
  if (openCase.id === newCaseId) {
    await notifyUsers(context, transaction, {
      type: 'flag_created',
      // No actor: flaggers stay anonymous.
      actorId: null,
      recipientIds: await listModeratorIds(transaction, [flaggerId, target.author_id]),
      moderationCaseId: newCaseId,
    });
  }
  return openCase;
}

/** Returns the case that holds the caller's flag on the target. */
export function createFlag(context: AppContext, flaggerId: string, request: CreateFlagRequest) {
  return context.database.transaction().execute(async (transaction) => {
    // A repeated request waits here, and then finds the first one's flag.
    await lockUser(transaction, flaggerId);
    const earlierCase = await findCaseFlaggedBy(transaction, flaggerId, request.target_id);
    const { id, due_at, state } =
      earlierCase ?? (await addFlagToCase(context, transaction, flaggerId, request));
    return { isNew: !earlierCase, id, due_at: due_at.toISOString(), is_reviewed: state !== 'open' };
  });
}
