import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/services/query-keys';
import { fetchMe } from '@/services/session.service';
import { useUserId } from '@/stores/session.store';
import { useOfflineData } from './useOfflineData';

/** The signed-in user's account. `data` falls back to the last stored result. */
export function useMe() {
  const isSignedIn = useUserId() !== null;
  const query = useQuery({
    queryKey: queryKeys.me,
    queryFn: ({ signal }) => fetchMe(signal),
    enabled: isSignedIn,
  });
  const { data, updatedAt } = useOfflineData('me', query);
  const { error, isError, refetch } = query;
  return { data, updatedAt, error, isError, isPending: !data && !isError, refetch };
}
