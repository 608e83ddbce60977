// The visibility rule: who sees which item, and in which status. Expiry is derived from
// timestamps, so a read is correct even when no lifecycle job has run yet. Statuses are SQL
// literals, which lets a prepared statement use the partial indexes.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.js';
import type { ReportStatus } from '../../db/database.generated.js';

export const HELPED_WINDOW_MS = 15 * MINUTE_MS;
export const REPORT_IDLE_TIMEOUT_MS = 14 * DAY_MS;

type Condition = RawBuilder<SqlBool>;

function createInterval(milliseconds: number) {
  return sql`${sql.lit(`${milliseconds} milliseconds`)}::interval`;
}

/** True unless `viewerId` has blocked the user in `userColumn`, which must not be NULL. */
export function isNotBlockedBy(viewerId: string, userColumn: string): Condition {
  // NOT IN reads the viewer's blocks once into a hash table; NOT EXISTS would probe per row.
  return sql`${sql.ref(userColumn)} NOT IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId})`;
}

/** True unless `userId` has blocked, or is blocked by, the user in `userColumn`. */
export function hasNoBlockBetween(userId: string, userColumn: string): Condition {
  return sql`${sql.ref(userColumn)} NOT IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${userId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${userId})`;
}

/** True while a report is open, or helped less than `HELPED_WINDOW_MS` ago. */
export function isReportOnMap(now: Date): Condition {
  const idleCutoff = addMilliseconds(now, -REPORT_IDLE_TIMEOUT_MS);
  const helpedCutoff = addMilliseconds(now, -HELPED_WINDOW_MS);
  return sql`(
    reports.status = 'open' AND (reports.is_emergency OR reports.last_activity_at > ${idleCutoff})
    OR reports.status = 'helped' AND reports.helped_at > ${helpedCutoff})`;
}

export function deriveReportStatus(now: Date): RawBuilder<ReportStatus> {
  return sql`CASE
    WHEN reports.status IN ('open', 'helped') AND NOT ${isReportOnMap(now)} THEN 'closed'
    ELSE reports.status END`;
}

export function deriveHelpedExpiry(): RawBuilder<Date | null> {
  return sql`(reports.helped_at + ${createInterval(HELPED_WINDOW_MS)})`;
}

/** When a report closed, or will close without further activity. NULL for an open emergency. */
export function deriveReportClosedAt(): RawBuilder<Date | null> {
  return sql`CASE
    WHEN reports.status = 'helped' THEN ${deriveHelpedExpiry()}
    WHEN reports.status = 'open' AND NOT reports.is_emergency
      THEN reports.last_activity_at + ${createInterval(REPORT_IDLE_TIMEOUT_MS)}
    ELSE reports.closed_at END`;
}

/** Everyone reads a report on the map, claimants also a finished one, and its owner any. */
export function isReportReadable(viewerId: string, now: Date): Condition {
  return sql`(reports.owner_id = ${viewerId} OR ${isNotBlockedBy(viewerId, 'reports.owner_id')} AND (
    ${isReportOnMap(now)} OR reports.status <> 'hidden' AND EXISTS (
      SELECT FROM help_claims WHERE report_id = reports.id AND helper_id = ${viewerId})))`;
}

export function isLostPetOnMap(): Condition {
  return sql`lost_pets.status = 'active'`;
}

/** Everyone reads an active notice, sighting authors also a closed one, and its owner any. */
export function isLostPetReadable(viewerId: string): Condition {
  return sql`(lost_pets.owner_id = ${viewerId} OR ${isNotBlockedBy(viewerId, 'lost_pets.owner_id')} AND (
    ${isLostPetOnMap()} OR lost_pets.status = 'closed' AND EXISTS (
      SELECT FROM sightings WHERE lost_pet_id = lost_pets.id AND reporter_id = ${viewerId})))`;
}

export function isNoteReadable(viewerId: string): Condition {
  return sql`(notes.status = 'visible' AND ${isNotBlockedBy(viewerId, 'notes.author_id')})`;
}

/** The notice's owner, the author and moderators read a sighting. Needs `lost_pets` in scope. */
export function isSightingReadable(viewerId: string): Condition {
  return sql`(
    sightings.status = 'visible' AND ${isNotBlockedBy(viewerId, 'sightings.reporter_id')} AND (
      ${viewerId} IN (lost_pets.owner_id, sightings.reporter_id)
      OR EXISTS (SELECT FROM users AS viewer WHERE viewer.id = ${viewerId} AND role = 'moderator')))`;
}
