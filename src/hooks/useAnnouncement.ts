import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { announceMessage } from '@/utils/feedback';

/** Has the screen reader speak `message` when it appears or changes, unless its screen is covered. */
export function useAnnouncement(message: string | undefined): void {
  // Undefined outside a screen, as for the snackbar.
  const navigation = use(NavigationContext);
  const isVisible = useEffectEvent(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    // A screen that replaces its navigator's other screens gets the focus after its mount effects.
    void Promise.resolve().then(() => {
      if (message && isVisible()) announceMessage(message);
    });
  }, [message]);
}
