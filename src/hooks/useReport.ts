import { useQuery } from '@tanstack/react-query';

import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';

export function useReport(id: string) {
  return useQuery({
    queryKey: queryKeys.report(id),
    queryFn: ({ signal }) => requestApi('get', '/reports/{id}', { path: { id }, signal }),
  });
}
