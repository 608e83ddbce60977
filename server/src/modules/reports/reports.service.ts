import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { createIdempotently } from '../../db/idempotency.js';
import { paginateByTime } from '../../db/pagination.js';
import { publishReportChanges } from '../../events/publish.js';
import { listClaims } from '../claims/claims.repository.js';
import { findHotline } from '../hotlines/hotlines.service.js';
import { attachPhotos, replacePhotos } from '../media/photos.service.js';
import { alertNearbyUsers } from '../notifications/notify.js';
import { awardPoints } from '../points/points.service.js';
import { consumeRateLimit } from '../rate-limits/rate-limits.service.js';
import { assertReportOwner, assertReportStatus } from '../report-lifecycle/report-guards.js';
import { lockReport, updateReportRow } from '../report-lifecycle/report-transitions.js';
import { clampObservedAt } from './observed-at.js';
import { createReportCard, selectReportCards } from './report-cards.js';
import { createReportNotFoundProblem, selectFollowers } from './reports.repository.js';
import type { CreateReportRequest, Report, UpdateReportRequest } from './reports.schemas.js';

async function findReport(
  context: AppContext,
  viewerId: string,
  reportId: string,
): Promise<Report | undefined> {
  const row = await selectReportCards(context, viewerId)
    .select([
      sql<boolean>`${viewerId} IN (${selectFollowers()})`.as('is_following'),
      sql<boolean>`EXISTS (
        SELECT FROM report_mutes WHERE report_id = reports.id AND user_id = ${viewerId})`.as(
        'is_muted',
      ),
    ])
    .where('id', '=', reportId)
    .executeTakeFirst();
  if (!row) return undefined;
  const [hotline, claims] = await Promise.all([
    findHotline(context, row),
    listClaims(context, { reportId, viewerId, isOwner: row.owner.id === viewerId }),
  ]);
  return {
    ...createReportCard(context, row),
    hotline,
    claims,
    is_following: row.is_following,
    is_muted: row.is_muted,
  };
}

export async function getReport(
  context: AppContext,
  viewerId: string,
  reportId: string,
): Promise<Report> {
  const report = await findReport(context, viewerId, reportId);
  if (!report) throw createReportNotFoundProblem(reportId);
  return report;
}

export async function listOwnReports(context: AppContext, userId: string, cursor?: string) {
  const { rows, next_cursor } = await paginateByTime(
    selectReportCards(context, userId).where('owner_id', '=', userId),
    { cursor, timeColumn: 'reports.created_at', idColumn: 'reports.id' },
  );
  return { items: rows.map((row) => createReportCard(context, row)), next_cursor };
}

export function createReport(context: AppContext, userId: string, request: CreateReportRequest) {
  const { storage_keys: storageKeys, observed_at: observedAt, ...content } = request;
  return createIdempotently(context, {
    userId,
    clientUuid: request.client_uuid,
    async create(transaction, reportId) {
      const now = context.clock.now();
      await consumeRateLimit(context, transaction, 'reports', userId);
      await transaction
        .insertInto('reports')
        .values({
          ...content,
          id: reportId,
          owner_id: userId,
          was_emergency: content.is_emergency,
          observed_at: clampObservedAt(observedAt, now),
          created_at: now,
          last_activity_at: now,
        })
        .execute();
      await attachPhotos(transaction, {
        parentType: 'report',
        parentId: reportId,
        uploaderId: userId,
        storageKeys,
      });
      await awardPoints(context, transaction, { userId, itemId: reportId, reason: 'report' });
      const type = content.is_emergency ? 'emergency_nearby' : 'report_nearby';
      await alertNearbyUsers(context, transaction, { type, actorId: userId, reportId });
      await publishReportChanges(context, transaction, [reportId]);
    },
    find: (reportId) => findReport(context, userId, reportId),
  });
}

export async function updateReport(
  context: AppContext,
  userId: string,
  reportId: string,
  request: UpdateReportRequest,
): Promise<Report> {
  const { storage_keys: storageKeys, ...changes } = request;
  await context.database.transaction().execute(async (transaction) => {
    const now = context.clock.now();
    const report = await lockReport(context, transaction, reportId, userId);
    assertReportOwner(report, userId);
    assertReportStatus(report, ['open']);
    if (Object.keys(request).length === 0) return;

    const isFirstEmergency = changes.is_emergency === true && !report.was_emergency;
    await updateReportRow(transaction, reportId, {
      ...changes,
      was_emergency: report.was_emergency || isFirstEmergency,
      edited_at: now,
      last_activity_at: now,
    });
    if (storageKeys) {
      await replacePhotos(transaction, {
        parentType: 'report',
        parentId: reportId,
        uploaderId: userId,
        storageKeys,
      });
    }
    if (isFirstEmergency) {
      await alertNearbyUsers(context, transaction, {
        type: 'emergency_nearby',
        actorId: userId,
        reportId,
      });
    }
    await publishReportChanges(context, transaction, [reportId], report);
  });
  return getReport(context, userId, reportId);
}
