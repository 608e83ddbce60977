import { useQuery } from '@tanstack/react-query';

import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';

export type RankingPeriod = 'month' | 'all';

export function useLeaderboard(period: RankingPeriod) {
  useRefetchOnFocus(queryKeys.leaderboards);
  return useQuery({
    queryKey: queryKeys.leaderboard(period),
    queryFn: ({ signal }) => requestApi('get', '/leaderboard', { query: { period }, signal }),
  });
}
