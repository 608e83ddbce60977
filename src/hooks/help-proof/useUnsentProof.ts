import { useEffect, useEffectEvent } from 'react';

import { i18n } from '@/locales/i18n';
import { subscribeToResume } from '@/services/query-client';
import { requestConfirmation, resolveConfirmation } from '@/stores/overlay.store';
import { toApiError } from '@/utils/api-error';
import { isRefusal } from '@/utils/outbox-rules';

import { useDiscardGuard } from '../useDiscardGuard';

export const PROOF_RETRY_DELAY_MS = 20_000;

function confirmProofDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('helpProof:unsent.leave.title'),
    message: i18n.t('helpProof:unsent.leave.message'),
    confirmLabel: i18n.t('helpProof:unsent.leave.confirm'),
    cancelLabel: i18n.t('helpProof:unsent.leave.cancel'),
    isDestructive: true,
  });
}

/** Asks before a verified proof is left behind, and resends it after a transient `error`. */
export function useUnsentProof(
  { isVerified, error }: { isVerified: boolean; error: unknown },
  sendClaim: () => void,
): void {
  useDiscardGuard(isVerified, confirmProofDiscard);
  // The question is obsolete once the claim has an outcome, which unmounts the caller.
  useEffect(() => (isVerified ? () => resolveConfirmation(false) : undefined), [isVerified]);

  const resendClaim = useEffectEvent(sendClaim);
  useEffect(() => {
    if (!isVerified || !error || isRefusal(toApiError(error))) return;
    const timer = setTimeout(() => resendClaim(), PROOF_RETRY_DELAY_MS);
    const unsubscribe = subscribeToResume(() => resendClaim());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isVerified, error]);
}
