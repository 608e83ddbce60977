import { useEffect, useEffectEvent } from 'react';

import { i18n } from '@/locales/i18n';
import { subscribeToResume } from '@/services/query-client';
import { requestConfirmation, resolveConfirmation } from '@/stores/overlay.store';

import { useDiscardGuard } from '../useDiscardGuard';

function confirmProofDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('helpProof:unsent.leave.title'),
    message: i18n.t('helpProof:unsent.leave.message'),
    confirmLabel: i18n.t('helpProof:unsent.leave.confirm'),
    cancelLabel: i18n.t('helpProof:unsent.leave.cancel'),
    isDestructive: true,
  });
}

/** Asks before a verified proof is left behind, and resends a failed one on reconnect and foreground. */
export function useUnsentProof(
  { isVerified, hasFailed }: { isVerified: boolean; hasFailed: boolean },
  sendClaim: () => void,
): void {
  useDiscardGuard(isVerified, confirmProofDiscard);
  // The question is obsolete once the claim has an outcome, which unmounts the caller.
  useEffect(() => (isVerified ? () => resolveConfirmation(false) : undefined), [isVerified]);

  const resendClaim = useEffectEvent(() => {
    if (isVerified && hasFailed) sendClaim();
  });
  useEffect(() => subscribeToResume(() => resendClaim()), []);
}
