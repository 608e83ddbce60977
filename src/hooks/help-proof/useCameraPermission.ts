import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters';
import { queryKeys } from '@/services/query-keys';

/** Prompts at once if the user was never asked, and reads the status again on every foreground. */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const { data: status, refetch } = useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () => camera.getPermission(),
    staleTime: 0,
    gcTime: 0,
  });
  const { mutate, isIdle, isPending } = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSettled: () => refetch(),
  });
  const needsFirstPrompt = status === 'undetermined' && isIdle;

  useEffect(() => {
    if (needsFirstPrompt) mutate();
  }, [needsFirstPrompt, mutate]);

  return {
    /** Undefined while the status is read or the prompt is shown. */
    status: needsFirstPrompt || isPending ? undefined : status,
    requestPermission: () => mutate(),
  };
}
