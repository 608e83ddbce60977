import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { requestApi } from '@/services/api';
import { refreshChangedItem } from '@/services/detail.service';
import { queryKeys } from '@/services/query-keys';
import type { CreateNoteRequest } from '@/types/api.types';

/** Returns a function that posts a note on the report, and rejects when that fails. */
export function useNoteSender(reportId: string) {
  const unconfirmedRequest = useRef<CreateNoteRequest>(null);

  return async function postNote(text: string): Promise<void> {
    // The same text keeps its client_uuid, so a retry after a lost response stores it once.
    if (unconfirmedRequest.current?.body !== text) {
      unconfirmedRequest.current = { client_uuid: randomUUID(), body: text };
    }
    const body = unconfirmedRequest.current;
    await requestApi('post', '/reports/{id}/notes', { path: { id: reportId }, body });
    unconfirmedRequest.current = null;
    void refreshChangedItem(queryKeys.report(reportId));
  };
}
