import type { ReportStatus } from '../../db/database.generated.js';
import type { Database } from '../../db/database.js';
import { ProblemError } from '../../http/problem.js';
import { isNotBlockedBy } from '../visibility/visibility.js';

interface GuardedReport {
  owner_id: string;
  status: ReportStatus;
}

export function assertReportStatus(report: GuardedReport, statuses: readonly ReportStatus[]): void {
  if (statuses.includes(report.status)) return;
  throw new ProblemError(
    'invalid_state',
    `report status (${report.status}) must be ${statuses.join(' or ')}`,
  );
}

export function assertReportOwner(report: GuardedReport, userId: string): void {
  if (report.owner_id === userId) return;
  throw new ProblemError('forbidden', "the caller must be the report's owner");
}

/** The owner and a user whom the owner has blocked get the same error, which hides the block. */
export async function assertCanHelp(
  database: Database,
  report: GuardedReport,
  helperId: string,
): Promise<void> {
  assertReportStatus(report, ['open']);
  const eligibleHelper = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', helperId)
    .where('id', '<>', report.owner_id)
    .where(isNotBlockedBy(report.owner_id, 'users.id'))
    .executeTakeFirst();
  if (eligibleHelper) return;
  throw new ProblemError('claim_not_allowed', 'the caller may not help with this report');
}
