import type { AppContext } from '../../context.js';
import type { ContentStatus } from '../../db/database.generated.js';
import type { Database } from '../../db/database.js';
import { publishReportChanges } from '../../events/publish.js';
import { reinstatePoints, reversePoints } from '../points/points.service.js';

async function setNoteStatus(
  context: AppContext,
  transaction: Database,
  noteId: string,
  status: ContentStatus,
): Promise<boolean> {
  const note = await transaction
    .updateTable('notes')
    .set({ status, hidden_at: status === 'hidden' ? context.clock.now() : null })
    .where('id', '=', noteId)
    .where('status', '<>', status)
    .returning('report_id')
    .executeTakeFirst();
  if (!note) return false;

  if (status === 'hidden') await reversePoints(context, transaction, noteId);
  else await reinstatePoints(context, transaction, noteId);
  await publishReportChanges(context, transaction, [note.report_id]);
  return true;
}

/** Returns false when the note is gone or already hidden. */
export function hideNote(context: AppContext, transaction: Database, noteId: string) {
  return setNoteStatus(context, transaction, noteId, 'hidden');
}

/** Returns false when the note is gone or not hidden. */
export function restoreNote(context: AppContext, transaction: Database, noteId: string) {
  return setNoteStatus(context, transaction, noteId, 'visible');
}
