import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Pin } from '@/types/api.types';

export function useOpenMapItem() {
  const navigation = useNavigation();
  return useCallback(
    ({ kind, id }: Pick<Pin, 'kind' | 'id'>) => {
      if (kind === 'report') navigation.navigate('ReportDetail', { reportId: id });
      else navigation.navigate('LostPetDetail', { lostPetId: id });
    },
    [navigation],
  );
}
