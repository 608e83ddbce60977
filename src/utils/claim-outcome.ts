import type { HelpClaim, ReportCard } from '@/types/api.types';

import { hasErrorCode } from './api-error';
import { canClaimHelp } from './report-rules';

export type ClaimOutcome =
  { kind: 'approved' | 'requested'; claim: HelpClaim } | { kind: 'helped_by_other' | 'refused' };

interface ClaimAttempt {
  report: ReportCard;
  /** The user's claim in the latest copy of `report`. */
  storedClaim: HelpClaim | undefined;
  /** The state of the request that this attempt sent, if any. */
  request: { data: HelpClaim | undefined; error: unknown; isPending: boolean };
}

const REFUSAL_CODES = ['invalid_state', 'claim_not_allowed'] as const;

/** How an attempt to claim help has ended, or null while the user can still act. */
export function getClaimOutcome({
  report,
  storedClaim,
  request,
}: ClaimAttempt): ClaimOutcome | null {
  const approvedClaim = [request.data, storedClaim].find((claim) => claim?.state === 'approved');
  if (approvedClaim) return { kind: 'approved', claim: approvedClaim };
  if (request.isPending) return null;
  if (report.helped_at !== null) return { kind: 'helped_by_other' };
  if (!canClaimHelp(report, storedClaim)) return { kind: 'refused' };
  if (request.data?.state === 'pending') return { kind: 'requested', claim: request.data };

  // A repeated claim is answered with the existing one, even if that was rejected or has expired.
  const isRefused = request.data || REFUSAL_CODES.some((code) => hasErrorCode(request.error, code));
  return isRefused ? { kind: 'refused' } : null;
}
