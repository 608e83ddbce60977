import { HOUR_MS } from '../../clock.js';
import type { ClaimMethod, ClaimState, PointReason } from '../../db/database.generated.js';

export const CLAIM_LIFETIME_MS = 48 * HOUR_MS;

export const POINT_REASON_BY_METHOD: Record<ClaimMethod, PointReason> = {
  photo_verified: 'verified_help',
  owner_request: 'approved_help',
};

interface ExistingClaim {
  method: ClaimMethod;
  state: ClaimState;
}

/**
 * Whether a helper's request may replace their claim on an open report. A photo upgrades an
 * unanswered request. A cancelled claim was never judged, so either method renews it.
 */
export function canReplaceClaim(claim: ExistingClaim, method: ClaimMethod): boolean {
  if (claim.state === 'cancelled') return true;
  return method === 'photo_verified' && (claim.state === 'pending' || claim.state === 'expired');
}
