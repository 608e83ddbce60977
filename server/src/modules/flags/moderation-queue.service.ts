import type { AppContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { createPhotoResponse } from '../media/photo-urls.js';
import { formatDisplayName } from '../points/display-name.js';
import type { ModerationCase } from './flags.schemas.js';
import {
  countOpenCases,
  findCase,
  findOpenCasePage,
  findResolvedCasePage,
  type CaseRow,
} from './moderation-queue.repository.js';

function getTargetStatus(row: CaseRow): ModerationCase['target_status'] {
  if (row.is_target_hidden === null) return 'deleted';
  return row.is_target_hidden ? 'hidden' : 'visible';
}

function createCaseResponse(context: AppContext, row: CaseRow): ModerationCase {
  return {
    id: row.id,
    target_type: row.target_type,
    target_id: row.target_id,
    target_text: row.target_text,
    target_status: getTargetStatus(row),
    photos: row.photos.map((photo) => createPhotoResponse(context, photo)),
    author: { id: row.author_id, display_name: formatDisplayName(row), suspended: row.suspended },
    flags: row.flags,
    state: row.state,
    actions: row.actions.map(({ action, moderator_name, created_at }) => ({
      action,
      moderator_name,
      created_at: new Date(created_at).toISOString(),
    })),
    created_at: row.created_at.toISOString(),
    due_at: row.due_at.toISOString(),
  };
}

export async function getCase(context: AppContext, caseId: string): Promise<ModerationCase> {
  const row = await findCase(context.database, caseId);
  if (!row) throw new ProblemError('not_found', `flag ${caseId} does not exist`);
  return createCaseResponse(context, row);
}

export async function listCases(
  context: AppContext,
  state: 'open' | 'resolved',
  cursor: string | undefined,
) {
  const findPage = state === 'open' ? findOpenCasePage : findResolvedCasePage;
  const [page, openCount] = await Promise.all([
    findPage(context.database, cursor),
    countOpenCases(context.database),
  ]);
  return {
    items: page.rows.map((row) => createCaseResponse(context, row)),
    next_cursor: page.next_cursor,
    open_count: openCount,
  };
}
