import { useQuery } from '@tanstack/react-query';
import { useAdapters, type PermissionStatus } from '@/adapters';
import { queryKeys } from '@/services/query-keys';

/** Read again on every foreground, since the user can change it in the system settings. */
export function useNotificationPermission(): PermissionStatus | undefined {
  const { notifications } = useAdapters();
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
    gcTime: 0,
  }).data;
}
