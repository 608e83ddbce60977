import { useMutation } from '@tanstack/react-query';

import { requestApi } from '@/services/api';
import { refreshChangedItem } from '@/services/detail.service';
import { queryKeys } from '@/services/query-keys';
import type { ClaimMethod } from '@/types/api.types';
import { isConnectionError } from '@/utils/api-error';
import { playHaptic } from '@/utils/feedback';

/** Sends only the method. Repeating a claim is safe: the server answers with the existing one. */
export function useHelpClaim(reportId: string) {
  return useMutation({
    mutationFn: (method: ClaimMethod) =>
      requestApi('post', '/claims', { body: { report_id: reportId, method } }),
    onSuccess: () => playHaptic('success'),
    onError(error) {
      if (!isConnectionError(error)) playHaptic('refusal');
    },
    // After a lost response, the refetched report shows that the claim was stored.
    onSettled: () => void refreshChangedItem(queryKeys.report(reportId)),
  });
}

export type ClaimMutation = ReturnType<typeof useHelpClaim>;
