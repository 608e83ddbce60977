import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { ModerationActionType } from '../../db/database.generated.js';
import { publishAccountChange } from '../../events/publish.js';
import { ProblemError } from '../../http/problem.js';
import { hideLostPet, restoreLostPet } from '../lost-pets/lost-pet-moderation.js';
import { hideNote, restoreNote } from '../notes/note-moderation.js';
import { notifyUsers } from '../notifications/notify.js';
import { hideReport, restoreReport } from '../report-lifecycle/report-moderation.js';
import { hideSighting, restoreSighting } from '../sightings/sighting-moderation.js';
import { findContentSubject } from './flag-targets.repository.js';
import { insertAction, lockCase, markCaseResolved, updateSuspension } from './flags.repository.js';

type LockedCase = NonNullable<Awaited<ReturnType<typeof lockCase>>>;

const CONTENT_MODERATION = {
  report: { hide: hideReport, restore: restoreReport },
  note: { hide: hideNote, restore: restoreNote },
  lost_pet: { hide: hideLostPet, restore: restoreLostPet },
  sighting: { hide: hideSighting, restore: restoreSighting },
};

/** Runs `applyAction` on the locked case, and records who did it. */
async function actOnCase(
  context: AppContext,
  record: { moderator_id: string; case_id: string; action: ModerationActionType },
  applyAction: (transaction: Database, lockedCase: LockedCase) => Promise<void>,
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const lockedCase = await lockCase(transaction, record.case_id);
    if (!lockedCase) throw new ProblemError('not_found', `flag ${record.case_id} does not exist`);
    if (lockedCase.author_id === record.moderator_id) {
      throw new ProblemError('forbidden', 'the flagged content must not belong to the caller');
    }
    await applyAction(transaction, lockedCase);
    await insertAction(transaction, { ...record, created_at: context.clock.now() });
  });
}

/** Returns false if the target is a user, is gone or is hidden already. */
async function hideTarget(context: AppContext, transaction: Database, lockedCase: LockedCase) {
  const { target_type: targetType, target_id: targetId } = lockedCase;
  if (targetType === 'user') return false;
  const wasHidden = await CONTENT_MODERATION[targetType].hide(context, transaction, targetId);
  const subject = wasHidden && (await findContentSubject(transaction, targetId));
  if (!subject) return false;
  await notifyUsers(context, transaction, {
    type: 'content_hidden',
    actorId: null,
    recipientIds: [lockedCase.author_id],
    ...subject,
  });
  return true;
}

/** Returns false if the target is a user, is gone or is not hidden. */
async function restoreTarget(context: AppContext, transaction: Database, lockedCase: LockedCase) {
  const { target_type: targetType, target_id: targetId } = lockedCase;
  if (targetType === 'user') return false;
  return CONTENT_MODERATION[targetType].restore(context, transaction, targetId);
}

async function setSuspension(transaction: Database, userId: string, suspended: boolean) {
  const hasChanged = await updateSuspension(transaction, userId, suspended);
  if (hasChanged) await publishAccountChange(transaction, userId);
  return hasChanged;
}

export function resolveCase(
  context: AppContext,
  moderatorId: string,
  caseId: string,
  action: 'hide' | 'dismiss' | 'suspend',
): Promise<void> {
  const record = { moderator_id: moderatorId, case_id: caseId, action };
  return actOnCase(context, record, async (transaction, lockedCase) => {
    if (lockedCase.state !== 'open') {
      throw new ProblemError('invalid_state', `flag state is ${lockedCase.state}, expected open`);
    }
    if (action === 'hide' && !(await hideTarget(context, transaction, lockedCase))) {
      throw new ProblemError('invalid_state', 'the target is not visible content');
    }
    if (action === 'suspend') {
      // Resolving removes the case from the queue, so its content must not stay public.
      await hideTarget(context, transaction, lockedCase);
      await setSuspension(transaction, lockedCase.author_id, true);
    }
    await markCaseResolved(transaction, caseId, {
      state: action === 'dismiss' ? 'dismissed' : 'actioned',
      resolved_at: context.clock.now(),
    });
  });
}

export function undoCaseAction(
  context: AppContext,
  moderatorId: string,
  caseId: string,
  action: 'restore' | 'unsuspend',
): Promise<void> {
  const record = { moderator_id: moderatorId, case_id: caseId, action };
  return actOnCase(context, record, async (transaction, lockedCase) => {
    if (lockedCase.state !== 'actioned') {
      throw new ProblemError(
        'invalid_state',
        `flag state is ${lockedCase.state}, expected actioned`,
      );
    }
    const hasChanged =
      action === 'restore'
        ? await restoreTarget(context, transaction, lockedCase)
        : await setSuspension(transaction, lockedCase.author_id, false);
    if (!hasChanged) throw new ProblemError('invalid_state', `there is nothing to ${action}`);
  });
}
