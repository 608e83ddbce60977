import { View } from 'react-native';

import { Avatar, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUserId } from '@/stores/session.store';
import type { LeaderboardRow } from '@/types/api.types';
import { mergeClassNames } from '@/utils/class-names';
import { formatNumber } from '@/utils/format';
import { formatRowName, formatShortPoints, getFirstName } from '@/utils/leaderboard';

import { BadgeStrip } from './BadgeStrip';
import { EntryButton } from './EntryButton';

export function RankRow({ row }: { row: LeaderboardRow }) {
  const isOwn = useUserId() === row.user_id;
  const isLargeText = useIsLargeText();
  const name = formatRowName(row, isOwn);
  const rank = formatNumber(row.rank);

  return (
    <EntryButton
      row={row}
      isOwn={isOwn}
      className={mergeClassNames(
        'min-h-[60px] rounded-card border px-3.5 py-2.5',
        isOwn ? 'border-accent bg-primary-soft' : 'border-border bg-card',
        isLargeText ? 'gap-1' : 'flex-row items-center gap-2.5',
      )}
    >
      {isLargeText ? (
        <>
          <Text variant="strong">
            <Text variant="strong" tone="muted">
              {rank}.{' '}
            </Text>
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text>{formatShortPoints(row)}</Text>
            <BadgeStrip badges={row.badges} />
          </View>
        </>
      ) : (
        <>
          <Text variant="strong" tone="muted" className="min-w-5 shrink-0">
            {rank}
          </Text>
          <Avatar name={getFirstName(row)} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="strong">{name}</Text>
            <BadgeStrip badges={row.badges} />
          </View>
          <Text variant="subheading" className="min-w-8 shrink-0 text-right">
            {formatNumber(row.points)}
          </Text>
        </>
      )}
    </EntryButton>
  );
}
