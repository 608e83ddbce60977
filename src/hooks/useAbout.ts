import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';

/** The operator's support address and policy texts. It needs no session. */
export function useAbout() {
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: queryKeys.about(i18n.language),
    queryFn: ({ signal }) => requestApi('get', '/about', { signal }),
  });
}
