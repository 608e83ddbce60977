import type { Database } from '../../db/database.js';
import { paginateByTime } from '../../db/pagination.js';
import { isNoteReadable } from '../visibility/visibility.js';
import type { Note } from './notes.schemas.js';

function selectReadableNotes(database: Database, viewerId: string) {
  return database
    .selectFrom('notes')
    .innerJoin('users', 'users.id', 'notes.author_id')
    .select(['notes.id', 'report_id', 'author_id', 'first_name', 'body', 'notes.created_at'])
    .where(isNoteReadable(viewerId));
}

type NoteRow = Awaited<ReturnType<ReturnType<typeof selectReadableNotes>['execute']>>[number];

function createNoteResponse(row: NoteRow): Note {
  return {
    id: row.id,
    report_id: row.report_id,
    author: { id: row.author_id, first_name: row.first_name },
    body: row.body,
    created_at: row.created_at.toISOString(),
  };
}

export async function findNote(database: Database, noteId: string, viewerId: string) {
  const row = await selectReadableNotes(database, viewerId)
    .where('notes.id', '=', noteId)
    .executeTakeFirst();
  return row && createNoteResponse(row);
}

export async function listNotePage(
  database: Database,
  reportId: string,
  viewerId: string,
  cursor: string | undefined,
) {
  const { rows, next_cursor } = await paginateByTime(
    selectReadableNotes(database, viewerId).where('report_id', '=', reportId),
    { cursor, timeColumn: 'notes.created_at', idColumn: 'notes.id' },
  );
  return { items: rows.map(createNoteResponse), next_cursor };
}
