import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryClient } from '@/services/query-client';

/**
 * Refetches the stale queries under `queryKey` when the screen gains focus. A tab stays mounted, so
 * its queries would not refetch by themselves. `queryKey` must be referentially stable.
 */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryKey]),
  );
}
