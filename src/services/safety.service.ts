import type { CreateFlagRequest } from '@/types/api.types';
import type { CaseAction } from '@/utils/moderation';

import { requestApi } from './api';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

export async function createFlag(body: CreateFlagRequest) {
  const receipt = await requestApi('post', '/flags', { body });
  void queryClient.invalidateQueries({ queryKey: queryKeys.flags });
  return receipt;
}

export async function blockUser(userId: string): Promise<void> {
  await requestApi('post', '/blocks', { body: { blocked_id: userId } });
}

export function refreshAfterBlock(): Promise<void> {
  // An inactive query would show the blocked user's content until its next refetch.
  queryClient.removeQueries({ type: 'inactive' });
  return queryClient.invalidateQueries();
}

export async function unblockUser(userId: string): Promise<void> {
  await requestApi('delete', '/blocks/{blocked_id}', { path: { blocked_id: userId } });
}

export function sendCaseAction(caseId: string, action: CaseAction) {
  const path = { id: caseId };
  return action === 'restore' || action === 'unsuspend'
    ? requestApi('post', '/flags/{id}/undo', { path, body: { action } })
    : requestApi('post', '/flags/{id}/resolve', { path, body: { action } });
}

/** Invalidates every query, since any can hold the affected content, and waits for `queryKey`. */
export async function refreshAfterVisibilityChange(queryKey: readonly string[]): Promise<void> {
  void queryClient.invalidateQueries();
  await queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
}
