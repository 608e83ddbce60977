import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/utils/error-message';
import { playHaptic } from '@/utils/feedback';
import { createTextSchema, normalizeText, TEXT_LIMITS } from '@/utils/text';

import { useDiscardGuard } from '../useDiscardGuard';
import { useNoteSender } from './useNoteSender';

const noteSchema = createTextSchema(TEXT_LIMITS.note);

export function useNoteForm(reportId: string) {
  const [text, setText] = useState('');
  const hasText = normalizeText(text) !== '';
  const validation = noteSchema.safeParse(text);
  useDiscardGuard(hasText);

  const mutation = useMutation({
    mutationFn: useNoteSender(reportId),
    onSuccess(_result, sentText) {
      playHaptic('send');
      // Text that was changed during the request is kept.
      setText((currentText) => (normalizeText(currentText) === sentText ? '' : currentText));
    },
    onError: () => playHaptic('refusal'),
  });

  function sendNote(): void {
    if (validation.success) mutation.mutate(validation.data);
  }

  const validationMessage = hasText ? validation.error?.issues[0]?.message : undefined;
  const requestMessage = hasText && mutation.error ? getErrorMessage(mutation.error) : undefined;
  return {
    text,
    setText,
    sendNote,
    canSend: validation.success && !mutation.isPending,
    isSending: mutation.isPending,
    errorMessage: validationMessage ?? requestMessage,
  };
}
