import type { AppContext } from '../../context.js';
import { createIdempotently } from '../../db/idempotency.js';
import { publishReportChanges } from '../../events/publish.js';
import { notifyUsers } from '../notifications/notify.js';
import { awardPoints } from '../points/points.service.js';
import { consumeRateLimit } from '../rate-limits/rate-limits.service.js';
import { assertReportStatus } from '../report-lifecycle/report-guards.js';
import { lockReport, recordReportActivity } from '../report-lifecycle/report-transitions.js';
import { listFollowerIds, requireReport } from '../reports/reports.repository.js';
import { findNote, listNotePage } from './notes.repository.js';
import type { CreateNoteRequest } from './notes.schemas.js';

export async function listNotes(
  { database, clock }: AppContext,
  viewerId: string,
  reportId: string,
  cursor: string | undefined,
) {
  await requireReport(database, reportId, viewerId, clock.now());
  return listNotePage(database, reportId, viewerId, cursor);
}

export function createNote(
  context: AppContext,
  authorId: string,
  reportId: string,
  request: CreateNoteRequest,
) {
  return createIdempotently(context, {
    userId: authorId,
    clientUuid: request.client_uuid,
    async create(transaction, noteId) {
      const report = await lockReport(context, transaction, reportId, authorId);
      assertReportStatus(report, ['open', 'helped']);
      await consumeRateLimit(context, transaction, 'notes', authorId);

      await transaction
        .insertInto('notes')
        .values({
          id: noteId,
          report_id: reportId,
          author_id: authorId,
          body: request.body,
          created_at: context.clock.now(),
        })
        .execute();
      await recordReportActivity(context, transaction, reportId);
      await awardPoints(context, transaction, { itemId: noteId, userId: authorId, reason: 'note' });
      await notifyUsers(context, transaction, {
        type: 'note_added',
        actorId: authorId,
        recipientIds: await listFollowerIds(transaction, reportId),
        reportId,
        noteId,
      });
      await publishReportChanges(context, transaction, [reportId]);
    },
    find: (noteId) => findNote(context.database, noteId, authorId),
  });
}

export async function muteReport(
  { database, clock }: AppContext,
  userId: string,
  reportId: string,
) {
  await requireReport(database, reportId, userId, clock.now());
  await database
    .insertInto('report_mutes')
    .values({ report_id: reportId, user_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unmuteReport(
  { database, clock }: AppContext,
  userId: string,
  reportId: string,
) {
  await requireReport(database, reportId, userId, clock.now());
  await database
    .deleteFrom('report_mutes')
    .where('report_id', '=', reportId)
    .where('user_id', '=', userId)
    .execute();
}
