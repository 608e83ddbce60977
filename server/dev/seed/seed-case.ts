import { addMilliseconds, DAY_MS } from '../../src/clock.js';
import type { FlagTargetType } from '../../src/db/database.generated.js';
import type { DemoUserKey } from './demo-users.js';
import type { DemoCase } from './demo.types.js';
import { seedNotification } from './seed-notification.js';
import { getPastTime, type Seeder } from './seeder.js';

interface CaseTarget {
  type: FlagTargetType;
  id: string;
  author: DemoUserKey;
  text: string;
}

export async function seedCase(seeder: Seeder, demoCase: DemoCase, target: CaseTarget) {
  const { context, transaction, userIds } = seeder;
  const { ageMinutes, hiddenBy } = demoCase;
  const createdAt = getPastTime(context, ageMinutes);
  const { id: caseId } = await transaction
    .insertInto('moderation_cases')
    .values({
      target_type: target.type,
      target_id: target.id,
      author_id: userIds[target.author],
      target_text: target.text,
      state: hiddenBy ? 'actioned' : 'open',
      created_at: createdAt,
      due_at: addMilliseconds(createdAt, DAY_MS),
      resolved_at: hiddenBy && getPastTime(context, hiddenBy.ageMinutes),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('abuse_flags')
    .values(
      demoCase.flaggers.map((flagger) => ({
        case_id: caseId,
        target_id: target.id,
        flagger_id: userIds[flagger],
        reason: demoCase.reason,
        comment: demoCase.comment,
        created_at: createdAt,
      })),
    )
    .execute();
  await seedNotification(seeder, { ageMinutes }, ['elena'], {
    type: 'flag_created',
    moderation_case_id: caseId,
  });
  if (!hiddenBy) return;
  await transaction
    .insertInto('moderation_actions')
    .values({
      case_id: caseId,
      moderator_id: userIds[hiddenBy.user],
      action: 'hide',
      created_at: getPastTime(context, hiddenBy.ageMinutes),
    })
    .execute();
}
