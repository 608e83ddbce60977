import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { getUserDrafts } from '@/stores/draft.store';
import { requireUserId } from '@/stores/session.store';
import { createOpenDraftAction } from '@/utils/draft-route';

/** Reopens the form that was waiting for the system camera or gallery when the app was killed. */
export function useInterruptedDraft(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const drafts = getUserDrafts(requireUserId());
    const draftKey = Object.keys(drafts).find((key) => drafts[key]?.isPickingPhotos);
    if (draftKey) navigation.dispatch(createOpenDraftAction(draftKey));
  }, [navigation]);
}
