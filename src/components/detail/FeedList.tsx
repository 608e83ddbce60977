import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import type { Feed } from '@/hooks/detail/useFeed';
import { isConnectionError } from '@/utils/api-error';
import { getErrorMessage } from '@/utils/error-message';

interface FeedListProps<TItem> {
  feed: Feed<TItem>;
  emptyMessage: string;
  moreLabel: string;
  /** Returns an element with a `key`. */
  renderItem: (item: TItem, index: number) => ReactElement;
}

/** The notes or sightings of a detail screen, one page at a time. */
export function FeedList<TItem>({
  feed,
  emptyMessage,
  moreLabel,
  renderItem,
}: FeedListProps<TItem>) {
  const { t } = useTranslation();
  const { items, error } = feed;

  if (!items && !error) return <FeedSkeleton />;
  if (items?.length === 0 && !error) return <Text tone="muted">{emptyMessage}</Text>;
  return (
    <View className="gap-3.5">
      {items?.map(renderItem)}
      {error ? (
        <Banner
          tone="neutral"
          icon={isConnectionError(error) ? 'cloud-offline' : 'alert-circle'}
          message={getErrorMessage(error)}
        >
          <Button
            size="small"
            variant="outline"
            icon="refresh"
            label={t('actions.retry')}
            isLoading={feed.isFetching}
            onPress={feed.retryFetch}
            className="bg-card"
          />
        </Banner>
      ) : (
        feed.hasNextPage && (
          <Button
            size="small"
            variant="tonal"
            label={moreLabel}
            isLoading={feed.isFetchingNextPage}
            onPress={feed.fetchNextPage}
          />
        )
      )}
    </View>
  );
}

function FeedSkeleton() {
  return (
    <SkeletonGroup className="gap-4">
      {[0, 1].map((index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-9 w-9 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3 w-1/3" />
            <Skeleton className="h-3.5 w-4/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
