import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { requestApi } from '@/services/api';
import { refreshChangedItem } from '@/services/detail.service';
import { queryKeys } from '@/services/query-keys';
import type { CreateNoteRequest } from '@/types/api.types';
import { getErrorMessage } from '@/utils/error-message';
import { playHaptic } from '@/utils/feedback';
import { createTextSchema, normalizeText, TEXT_LIMITS } from '@/utils/text';

import { useDiscardGuard } from '../useDiscardGuard';

const noteSchema = createTextSchema(TEXT_LIMITS.note);

export function useNoteForm(reportId: string) {
  const [text, setText] = useState('');
  const unconfirmedRequest = useRef<CreateNoteRequest>(null);
  const hasText = normalizeText(text) !== '';
  const validation = noteSchema.safeParse(text);
  useDiscardGuard(hasText);

  const mutation = useMutation({
    mutationFn: (body: CreateNoteRequest) =>
      requestApi('post', '/reports/{id}/notes', { path: { id: reportId }, body }),
    onSuccess(_note, { body }) {
      playHaptic('send');
      unconfirmedRequest.current = null;
      // Text that was changed during the request is kept.
      setText((currentText) => (normalizeText(currentText) === body ? '' : currentText));
      void refreshChangedItem(queryKeys.report(reportId));
    },
    onError: () => playHaptic('refusal'),
  });

  function sendNote(): void {
    if (!validation.success) return;
    // The same text keeps its client_uuid, so a retry after a lost response stores it once.
    if (unconfirmedRequest.current?.body !== validation.data) {
      unconfirmedRequest.current = { client_uuid: randomUUID(), body: validation.data };
    }
    mutation.mutate(unconfirmedRequest.current);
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
