import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { matchAnyId } from '../../db/prepared-pool.js';
import { formatTimestamp } from '../../db/timestamps.js';
import type { PublicUser } from '../../http/common.schemas.js';
import { createPhotoResponse } from '../media/photo-urls.js';
import { selectPhotos } from '../media/photos.service.js';
import {
  deriveHelpedExpiry,
  deriveReportStatus,
  isNotBlockedBy,
  isNoteReadable,
  isReportReadable,
} from '../visibility/visibility.js';
import type { ReportCard } from './reports.schemas.js';

function selectPublicUser(userColumn: string) {
  return sql<PublicUser>`(
    SELECT json_build_object('id', id, 'first_name', first_name)
    FROM users WHERE id = ${sql.ref(userColumn)})`;
}

/** The cards of all reports that the viewer may read; the caller narrows the query. */
export function selectReportCards({ database, clock }: AppContext, viewerId: string) {
  const now = clock.now();
  return database
    .selectFrom('reports')
    .select(['id', 'need', 'description', 'is_emergency', 'lat', 'lng'])
    .select([
      formatTimestamp(sql`observed_at`).as('observed_at'),
      formatTimestamp(sql`created_at`).as('created_at'),
      formatTimestamp<string | null>(sql`edited_at`).as('edited_at'),
      formatTimestamp<string | null>(sql`helped_at`).as('helped_at'),
      formatTimestamp<string | null>(deriveHelpedExpiry()).as('expires_at'),
      deriveReportStatus(now).as('status'),
      selectPublicUser('reports.owner_id').as('owner'),
      selectPhotos('report').as('photos'),
      sql<number>`(
        SELECT count(*)::integer FROM notes
        WHERE report_id = reports.id AND ${isNoteReadable(viewerId)})`.as('note_count'),
      sql<PublicUser[] | null>`(
        SELECT json_agg(${selectPublicUser('responders.user_id')} ORDER BY expires_at, user_id)
        FROM responders WHERE report_id = reports.id AND expires_at > ${now}
          AND ${isNotBlockedBy(viewerId, 'responders.user_id')})`.as('responders'),
      sql<PublicUser | null>`CASE WHEN helped_at IS NOT NULL THEN (
        SELECT ${selectPublicUser('help_claims.helper_id')} FROM help_claims
        WHERE report_id = reports.id AND state = 'approved'
          AND ${isNotBlockedBy(viewerId, 'help_claims.helper_id')}) END`.as('helper'),
    ])
    .where(isReportReadable(viewerId, now));
}

type ReportCardRow = Awaited<ReturnType<ReturnType<typeof selectReportCards>['execute']>>[number];

export function createReportCard(context: AppContext, row: ReportCardRow): ReportCard {
  return {
    kind: 'report',
    id: row.id,
    owner: row.owner,
    need: row.need,
    description: row.description,
    is_emergency: row.is_emergency,
    lat: row.lat,
    lng: row.lng,
    status: row.status,
    photos: row.photos.map((photo) => createPhotoResponse(context, photo)),
    note_count: row.note_count,
    responders: row.status === 'open' ? (row.responders ?? []) : [],
    helper: row.helper,
    observed_at: row.observed_at,
    created_at: row.created_at,
    edited_at: row.edited_at,
    helped_at: row.helped_at,
    expires_at: row.status === 'helped' ? row.expires_at : null,
  };
}

/** In no particular order. */
export async function listReportCards(
  context: AppContext,
  viewerId: string,
  reportIds: readonly string[],
): Promise<ReportCard[]> {
  if (reportIds.length === 0) return [];
  const rows = await selectReportCards(context, viewerId)
    .where('id', '=', matchAnyId(reportIds))
    .execute();
  return rows.map((row) => createReportCard(context, row));
}
