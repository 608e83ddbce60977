import { useQuery } from '@tanstack/react-query';

import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';

export type LeaderboardPeriod = 'month' | 'all';

export function useLeaderboard(period: LeaderboardPeriod) {
  useRefetchOnFocus(queryKeys.leaderboards);
  return useQuery({
    queryKey: queryKeys.leaderboard(period),
    queryFn: ({ signal }) => requestApi('get', '/leaderboard', { query: { period }, signal }),
  });
}
