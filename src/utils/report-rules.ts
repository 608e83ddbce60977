import type { HelpClaim, Report, ReportCard } from '@/types/api.types';

export function findOwnClaim(report: Report | undefined, userId: string | null) {
  return report?.claims.find(({ helper }) => helper?.id === userId);
}

/** For a user other than the owner. A photo can upgrade any claim but a rejected one. */
export function canClaimHelp({ status }: ReportCard, ownClaim: HelpClaim | undefined): boolean {
  return status === 'open' && ownClaim?.state !== 'rejected';
}

/** For the owner. A report that was closed for inactivity was never helped, and stays closed. */
export function canReopenReport({ status, helped_at }: ReportCard): boolean {
  return helped_at !== null && (status === 'helped' || status === 'closed');
}
