import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/database.js';
import { paginateByTime } from '../../db/pagination.js';

/** NULL when the target is gone. */
const isTargetHidden = sql<boolean | null>`CASE cases.target_type
  WHEN 'report' THEN (SELECT status = 'hidden' FROM reports WHERE id = cases.target_id)
  WHEN 'note' THEN (SELECT status = 'hidden' FROM notes WHERE id = cases.target_id)
  WHEN 'lost_pet' THEN (SELECT status = 'hidden' FROM lost_pets WHERE id = cases.target_id)
  WHEN 'sighting' THEN (SELECT status = 'hidden' FROM sightings WHERE id = cases.target_id)
  ELSE false END`;

function selectCases(database: Database) {
  return database
    .selectFrom('moderation_cases as cases')
    .innerJoin('users as authors', 'authors.id', 'cases.author_id')
    .select(['cases.id', 'target_type', 'target_id', 'target_text', 'author_id', 'state'])
    .select(['cases.created_at', 'due_at'])
    .select((eb) => [
      'authors.first_name',
      'authors.last_name',
      'authors.suspended',
      isTargetHidden.as('is_target_hidden'),
      jsonArrayFrom(
        eb
          .selectFrom('abuse_flags')
          .select(['reason', 'comment'])
          .whereRef('case_id', '=', 'cases.id')
          .orderBy('abuse_flags.created_at'),
      ).as('flags'),
      jsonArrayFrom(
        eb
          .selectFrom('moderation_actions as actions')
          .leftJoin('users', 'users.id', 'actions.moderator_id')
          .select(['action', 'actions.created_at', 'users.first_name as moderator_name'])
          .whereRef('case_id', '=', 'cases.id')
          .orderBy('actions.id'),
      ).as('actions'),
      jsonArrayFrom(
        eb
          .selectFrom('photos')
          .select(['photos.id', 'storage_key'])
          .where(sql<boolean>`cases.target_id IN (report_id, lost_pet_id, sighting_id)`)
          .orderBy('position'),
      ).as('photos'),
    ]);
}

export type CaseRow = NonNullable<Awaited<ReturnType<typeof findCase>>>;

export function findCase(database: Database, caseId: string) {
  return selectCases(database).where('cases.id', '=', caseId).executeTakeFirst();
}

export function findOpenCasePage(database: Database, cursor: string | undefined) {
  return paginateByTime(selectCases(database).where('cases.state', '=', sql.lit('open')), {
    cursor,
    timeColumn: 'cases.due_at',
    idColumn: 'cases.id',
    direction: 'asc',
  });
}

export function findResolvedCasePage(database: Database, cursor: string | undefined) {
  return paginateByTime(selectCases(database).where('cases.state', '<>', sql.lit('open')), {
    cursor,
    timeColumn: 'cases.resolved_at',
    idColumn: 'cases.id',
  });
}

export async function countOpenCases(database: Database): Promise<number> {
  const { count } = await database
    .selectFrom('moderation_cases')
    .select(sql<number>`count(*)::integer`.as('count'))
    .where('state', '=', sql.lit('open'))
    .executeTakeFirstOrThrow();
  return count;
}
