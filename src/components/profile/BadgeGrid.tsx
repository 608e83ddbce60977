import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BadgeMedallion } from '@/components/artwork/BadgeMedallion';
import { Card, Skeleton, SkeletonGroup, Text, TouchableCard } from '@/components/ui';
import type { BadgeProgress } from '@/types/api.types';
import { mergeClassNames } from '@/utils/class-names';

import { BadgeDialog } from './BadgeDialog';

/** In points at font scale 1. In a narrower window, a third of the width breaks words. */
const MIN_WIDTH_FOR_COLUMNS = 300;
const MIN_WIDTH_FOR_EQUAL_COLUMNS = 360;

export function BadgeGrid({ badges }: { badges: BadgeProgress[] }) {
  const { t } = useTranslation('community');
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_WIDTH_FOR_COLUMNS;
  const hasEqualColumns = width / fontScale >= MIN_WIDTH_FOR_EQUAL_COLUMNS;
  const [selectedBadge, setSelectedBadge] = useState<BadgeProgress>();

  return (
    <View className={mergeClassNames('gap-2', hasColumns && 'flex-row')}>
      {badges.map((badge) => {
        const name = t(`badges.${badge.code}.name`);
        const status = badge.earned_at
          ? t('badges.earned')
          : t('badges.progress', { current: badge.count, required: badge.required_count });
        return (
          <TouchableCard
            key={badge.code}
            label={`${name}, ${status}`}
            onPress={() => setSelectedBadge(badge)}
            className={mergeClassNames(
              'items-center px-1 py-3',
              hasColumns && (hasEqualColumns ? 'flex-1' : 'min-w-[28%] shrink grow'),
            )}
          >
            <BadgeMedallion code={badge.code} isEarned={badge.earned_at !== null} />
            <Text variant="label" className="mt-1.5 max-w-full text-center">
              {name}
            </Text>
            <Text variant="caption" tone="muted" className="mt-auto max-w-full text-center">
              {status}
            </Text>
          </TouchableCard>
        );
      })}
      {selectedBadge && (
        <BadgeDialog badge={selectedBadge} onDismiss={() => setSelectedBadge(undefined)} />
      )}
    </View>
  );
}

export function BadgeGridSkeleton() {
  return (
    <SkeletonGroup className="flex-row gap-2">
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} className="flex-1 items-center gap-2 py-3">
          <Skeleton className="h-11 w-11 rounded-full" />
          <Skeleton className="h-3.5 w-full" />
          <Skeleton className="h-3 w-3/5" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
