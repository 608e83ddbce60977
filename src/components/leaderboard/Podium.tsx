import { View } from 'react-native';

import { Avatar, Gradient, Icon, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { useUserId } from '@/stores/session.store';
import { TROPHY_GOLD, useTheme } from '@/theme';
import type { LeaderboardRow } from '@/types/api.types';
import { formatRowName, formatShortPoints, getFirstName } from '@/utils/leaderboard';

import { BadgeStrip } from './BadgeStrip';
import { EntryButton } from './EntryButton';

/** From left to right. */
const STEPS = [
  { rank: 2, height: 84, avatarSize: 56 },
  { rank: 1, height: 112, avatarSize: 72 },
  { rank: 3, height: 68, avatarSize: 56 },
];

type Step = (typeof STEPS)[number];

/** `rows` holds up to three rows in rank order. A step without a row stays empty. */
export function Podium({ rows }: { rows: LeaderboardRow[] }) {
  return (
    <View className="flex-row items-end gap-2">
      {STEPS.map((step) => {
        const row = rows[step.rank - 1];
        return (
          <View key={step.rank} aria-hidden={!row} className="flex-1">
            {row ? <PodiumEntry step={step} row={row} /> : <Pedestal step={step} />}
          </View>
        );
      })}
    </View>
  );
}

function PodiumEntry({ step, row }: { step: Step; row: LeaderboardRow }) {
  const isOwn = useUserId() === row.user_id;
  return (
    <EntryButton row={row} isOwn={isOwn} className="items-center gap-1.5 rounded-control">
      {step.rank === 1 && <Icon name="trophy" size={24} color={TROPHY_GOLD} />}
      <Avatar name={getFirstName(row)} size={step.avatarSize} />
      <Text variant="label" tone={isOwn ? 'primary' : 'default'} className="max-w-full text-center">
        {formatRowName(row, isOwn)}
      </Text>
      {row.badges.length > 0 && <BadgeStrip badges={row.badges} />}
      <Pedestal step={step} points={formatShortPoints(row)} />
    </EntryButton>
  );
}

function Pedestal({ step, points }: { step: Step; points?: string }) {
  const { colors } = useTheme();
  const isFirst = step.rank === 1;
  return (
    <Gradient
      // The suffixes are hexadecimal alpha values: 35% and 0%.
      colors={[
        isFirst ? `${colors.accent}59` : colors.border,
        isFirst ? `${colors.accent}00` : colors.background,
      ]}
      end={{ x: 0, y: 1 }}
      className="items-center justify-center self-stretch rounded-t-control p-1"
      style={{ minHeight: step.height }}
    >
      <Text variant="title" tone={isFirst ? 'primary' : 'muted'}>
        {step.rank}
      </Text>
      {points !== undefined && (
        <Text variant="label" className="text-center">
          {points}
        </Text>
      )}
    </Gradient>
  );
}

export function LeaderboardSkeleton() {
  return (
    <SkeletonGroup>
      <View className="flex-row items-end gap-2 pt-7">
        {STEPS.map(({ rank, height }) => (
          <View key={rank} className="flex-1 items-center gap-2.5">
            <Skeleton className="h-16 w-16 rounded-full" />
            <Skeleton className="h-3.5 w-3/5" />
            <View className="self-stretch rounded-control bg-border" style={{ height }} />
          </View>
        ))}
      </View>
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} className="h-[60px] rounded-card" />
      ))}
    </SkeletonGroup>
  );
}
