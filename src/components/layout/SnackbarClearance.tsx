import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { registerBottomBar } from '@/stores/overlay.store';

/** Keeps the snackbar above a bottom bar of `height` points while this screen is focused. */
export function SnackbarClearance({ height }: { height: number }) {
  const id = useId();
  useFocusEffect(useCallback(() => registerBottomBar(id, height), [id, height]));
  return null;
}
