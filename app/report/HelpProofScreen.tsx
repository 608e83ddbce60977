import { DetailFallback } from '@/components/detail/DetailFallback';
import { ClaimOutcomeView } from '@/components/help-proof/ClaimOutcomeView';
import { ProofCamera } from '@/components/help-proof/ProofCamera';
import { useDetailState } from '@/hooks/detail/useDetailState';
import { useHelpClaim } from '@/hooks/help-proof/useHelpClaim';
import { useReport } from '@/hooks/useReport';
import { useUserId } from '@/stores/session.store';
import type { RootScreenProps } from '@/types/navigation.types';
import { getClaimOutcome } from '@/utils/claim-outcome';
import { findOwnClaim } from '@/utils/report-rules';

/** Opens over Report Detail, whose stream keeps the shared report query current. */
export function HelpProofScreen({ route }: RootScreenProps<'HelpProof'>) {
  const { reportId } = route.params;
  const query = useReport(reportId);
  const state = useDetailState('report', reportId, query);
  const claimMutation = useHelpClaim(reportId);
  const storedClaim = findOwnClaim(state.details, useUserId());
  const report = state.card;

  if (!report) {
    return <DetailFallback namespace="report" state={state} onRetry={() => void query.refetch()} />;
  }
  const outcome = getClaimOutcome({ report, storedClaim, request: claimMutation });
  if (outcome) return <ClaimOutcomeView report={report} outcome={outcome} />;
  return <ProofCamera report={report} storedClaim={storedClaim} claimMutation={claimMutation} />;
}
