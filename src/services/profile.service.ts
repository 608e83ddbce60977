import { setSessionUser } from '@/stores/session.store';
import type { UpdateMeRequest } from '@/types/api.types';

import { requestApi } from './api';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

export async function updateName(body: UpdateMeRequest): Promise<void> {
  const user = await requestApi('patch', '/me', { body });
  queryClient.setQueryData(queryKeys.me, user);
  await setSessionUser(user);
  // The name is part of the user's reports, notes and leaderboard rows.
  void queryClient.invalidateQueries();
}
