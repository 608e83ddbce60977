import { useMutation, type QueryKey } from '@tanstack/react-query';

import { refreshChangedItem } from '@/services/detail.service';
import { showSnackbar } from '@/stores/overlay.store';
import { getErrorMessage } from '@/utils/error-message';
import { playHaptic } from '@/utils/feedback';

/**
 * A change to the report or notice at `itemKey`, with its outcome in a snackbar. It stays pending
 * until the item is refetched, after a failure too: a refusal means that the screen is out of date.
 */
export function useItemMutation<TInput = void>(
  itemKey: QueryKey,
  sendRequest: (input: TInput) => Promise<unknown>,
  getSuccessMessage?: (input: TInput) => string,
) {
  return useMutation({
    mutationFn: sendRequest,
    onSuccess(_result, input) {
      playHaptic('success');
      if (getSuccessMessage) showSnackbar(getSuccessMessage(input));
    },
    onError(error) {
      playHaptic('refusal');
      showSnackbar(getErrorMessage(error));
    },
    onSettled: () => refreshChangedItem(itemKey),
  });
}
