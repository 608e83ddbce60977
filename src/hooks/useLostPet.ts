import { useQuery } from '@tanstack/react-query';

import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';

export function useLostPet(id: string) {
  return useQuery({
    queryKey: queryKeys.lostPet(id),
    queryFn: ({ signal }) => requestApi('get', '/lostpets/{id}', { path: { id }, signal }),
  });
}
