import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui';
import { useSafetyActions } from '@/hooks/useSafetyActions';
import { showActionSheet } from '@/stores/overlay.store';
import type { LeaderboardRow } from '@/types/api.types';
import { createRowLabel, getFirstName } from '@/utils/leaderboard';

interface EntryButtonProps {
  row: LeaderboardRow;
  isOwn: boolean;
  className: string;
  children: ReactNode;
}

/** Reads as one element, and opens Report user and Block. The user's own entry has no action. */
export function EntryButton({ row, isOwn, ...props }: EntryButtonProps) {
  const createSafetyActions = useSafetyActions();
  const label = createRowLabel(row, isOwn);
  if (isOwn) return <View accessible role="group" aria-label={label} {...props} />;

  const showActions = () =>
    showActionSheet({
      title: row.display_name,
      actions: createSafetyActions({ author: { id: row.user_id, first_name: getFirstName(row) } }),
    });
  return <Touchable label={label} onPress={showActions} {...props} />;
}
