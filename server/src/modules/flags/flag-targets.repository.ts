import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import {
  isLostPetReadable,
  isNoteReadable,
  isReportReadable,
  isSightingReadable,
} from '../visibility/visibility.js';
import type { FlagTargetType } from './flags.schemas.js';

interface TargetQuery {
  id: string;
  viewerId: string;
  now: Date;
}

type TargetFinder = (
  database: Database,
  query: TargetQuery,
) => Promise<{ author_id: string; text: string } | undefined>;

/** Finds the author and text of a target that the viewer may read. */
export const TARGET_FINDERS: Record<FlagTargetType, TargetFinder> = {
  report: (database, { id, viewerId, now }) =>
    database
      .selectFrom('reports')
      .select(['owner_id as author_id', 'description as text'])
      .where('id', '=', id)
      .where(isReportReadable(viewerId, now))
      .executeTakeFirst(),

  note: (database, { id, viewerId, now }) =>
    database
      .selectFrom('notes')
      .innerJoin('reports', 'reports.id', 'notes.report_id')
      .select(['notes.author_id', 'notes.body as text'])
      .where('notes.id', '=', id)
      .where(isNoteReadable(viewerId))
      .where(isReportReadable(viewerId, now))
      .executeTakeFirst(),

  lost_pet: (database, { id, viewerId }) =>
    database
      .selectFrom('lost_pets')
      .select([
        'owner_id as author_id',
        sql<string>`concat_ws(chr(10), name, species, description, contact_note)`.as('text'),
      ])
      .where('id', '=', id)
      .where(isLostPetReadable(viewerId))
      .executeTakeFirst(),

  sighting: (database, { id, viewerId }) =>
    database
      .selectFrom('sightings')
      .innerJoin('lost_pets', 'lost_pets.id', 'sightings.lost_pet_id')
      .select(['sightings.reporter_id as author_id', 'sightings.note as text'])
      .where('sightings.id', '=', id)
      .where(isSightingReadable(viewerId))
      .executeTakeFirst(),

  user: (database, { id }) =>
    database
      .selectFrom('users')
      .select(['id as author_id', 'first_name as text'])
      .where('id', '=', id)
      .executeTakeFirst(),
};

/** The report or notice that is, or contains, the content with `contentId`. */
export async function findContentSubject(
  database: Database,
  contentId: string,
): Promise<{ reportId: string } | { lostPetId: string } | undefined> {
  const { rows } = await sql<{ id: string; is_report: boolean }>`
    SELECT id, true AS is_report FROM reports WHERE id = ${contentId}
    UNION ALL SELECT report_id, true FROM notes WHERE id = ${contentId}
    UNION ALL SELECT id, false FROM lost_pets WHERE id = ${contentId}
    UNION ALL SELECT lost_pet_id, false FROM sightings WHERE id = ${contentId}
  `.execute(database);
  const [subject] = rows;
  return subject && (subject.is_report ? { reportId: subject.id } : { lostPetId: subject.id });
}
