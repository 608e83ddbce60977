import { randomUUID } from 'node:crypto';
import { addMilliseconds } from '../../src/clock.js';
import type { PointReason } from '../../src/db/database.generated.js';
import { awardPoints } from '../../src/modules/points/points.service.js';
import { RESPONDER_LIFETIME_MS } from '../../src/modules/responders/responders.service.js';
import type { DemoAction, DemoNote, DemoReport } from './demo.types.js';
import { seedCase } from './seed-case.js';
import { seedNotification } from './seed-notification.js';
import { seedPhotos } from './seed-photos.js';
import { getPastTime, stopClock, type Seeder } from './seeder.js';

type StoredReport = DemoReport & { id: string };

function seedAward(seeder: Seeder, action: DemoAction, itemId: string, reason: PointReason) {
  const { context, transaction, userIds } = seeder;
  const pastContext = stopClock(context, getPastTime(context, action.ageMinutes));
  return awardPoints(pastContext, transaction, { itemId, userId: userIds[action.user], reason });
}

function getStatusColumns({ context }: Seeder, { claim, withdrawalAgeMinutes }: DemoReport) {
  if (withdrawalAgeMinutes !== undefined) {
    return { status: 'withdrawn', closed_at: getPastTime(context, withdrawalAgeMinutes) } as const;
  }
  if (claim?.method === 'photo_verified') {
    return { status: 'helped', helped_at: getPastTime(context, claim.ageMinutes) } as const;
  }
  return { status: 'open' } as const;
}

async function seedNote(seeder: Seeder, report: StoredReport, note: DemoNote) {
  const { context, transaction, userIds } = seeder;
  const id = randomUUID();
  const hiddenBy = note.moderationCase?.hiddenBy;
  await transaction
    .insertInto('notes')
    .values({
      id,
      report_id: report.id,
      author_id: userIds[note.user],
      body: note.body,
      status: hiddenBy ? 'hidden' : 'visible',
      hidden_at: hiddenBy && getPastTime(context, hiddenBy.ageMinutes),
      created_at: getPastTime(context, note.ageMinutes),
    })
    .execute();
  if (note.moderationCase) {
    const target = { type: 'note', id, author: note.user, text: note.body } as const;
    await seedCase(seeder, note.moderationCase, target);
  }
  if (hiddenBy) return;
  await seedAward(seeder, note, id, 'note');
  await seedNotification(seeder, note, [report.user], {
    type: 'note_added',
    report_id: report.id,
    note_id: id,
  });
}

async function seedClaim(seeder: Seeder, { id: reportId, user: owner, claim }: StoredReport) {
  if (!claim) return;
  const { context, transaction, userIds } = seeder;
  const id = randomUUID();
  const isVerified = claim.method === 'photo_verified';
  await transaction
    .insertInto('help_claims')
    .values({
      id,
      report_id: reportId,
      helper_id: userIds[claim.user],
      method: claim.method,
      state: isVerified ? 'approved' : 'pending',
      created_at: getPastTime(context, claim.ageMinutes),
    })
    .execute();
  if (isVerified) await seedAward(seeder, claim, id, 'verified_help');
  await seedNotification(seeder, claim, [owner], {
    type: isVerified ? 'claim_verified' : 'claim_requested',
    report_id: reportId,
  });
}

async function seedResponder(seeder: Seeder, { id, user: owner, responder }: StoredReport) {
  if (!responder) return;
  const { context, transaction, userIds } = seeder;
  await transaction
    .insertInto('responders')
    .values({
      report_id: id,
      user_id: userIds[responder.user],
      expires_at: addMilliseconds(
        getPastTime(context, responder.ageMinutes),
        RESPONDER_LIFETIME_MS,
      ),
    })
    .execute();
  await seedNotification(seeder, responder, [owner], { type: 'responder_added', report_id: id });
}

export async function seedReport(seeder: Seeder, demoReport: DemoReport): Promise<void> {
  const { context, transaction, userIds } = seeder;
  const report = { ...demoReport, id: randomUUID() };
  const { id, isEmergency = false } = report;
  const createdAt = getPastTime(context, report.ageMinutes);
  const statusColumns = getStatusColumns(seeder, report);
  await transaction
    .insertInto('reports')
    .values({
      id,
      owner_id: userIds[report.user],
      client_uuid: randomUUID(),
      need: report.need,
      description: report.description,
      is_emergency: isEmergency,
      was_emergency: isEmergency,
      ...report.position,
      ...statusColumns,
      observed_at: createdAt,
      created_at: createdAt,
      last_activity_at: createdAt,
    })
    .execute();
  await seedPhotos(seeder, 'report', id, report);
  if (statusColumns.status !== 'withdrawn') await seedAward(seeder, report, id, 'report');
  await seedNotification(seeder, report, report.alertedUsers ?? [], {
    type: isEmergency ? 'emergency_nearby' : 'report_nearby',
    report_id: id,
  });
  for (const note of report.notes ?? []) await seedNote(seeder, report, note);
  await seedClaim(seeder, report);
  await seedResponder(seeder, report);
  if (report.moderationCase) {
    const target = { type: 'report', id, author: report.user, text: report.description } as const;
    await seedCase(seeder, report.moderationCase, target);
  }
}
