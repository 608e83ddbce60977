import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showSnackbar } from '@/stores/overlay.store';
import { playHaptic } from '@/utils/feedback';

/** Runs `saveEdit` and closes the screen. The result is the edit form's submit props. */
export function useSaveEdit<Payload>(saveEdit: (payload: Payload) => Promise<void>) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: saveEdit,
    onSuccess: () => {
      playHaptic('success');
      showSnackbar(t('edit.saved'));
    },
    onError: () => playHaptic('refusal'),
  });

  return {
    // Unlike the callbacks above, this one is skipped when the user has already left.
    onSubmit: (payload: Payload) =>
      mutate(payload, { onSuccess: () => navigation.dispatch(StackActions.pop()) }),
    isSubmitting: isPending,
    submitError: error,
  };
}
