import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState, SkeletonList, StaleDataBanner } from '@/components/ui';
import { useTheme } from '@/theme';
import { formatDateTime } from '@/utils/format';

type PagingState = Pick<
  UseInfiniteQueryResult,
  'isFetchingNextPage' | 'isFetchNextPageError' | 'hasNextPage' | 'fetchNextPage'
>;

interface PagedListProps<TItem> {
  list: {
    /** Undefined until the first result. */
    items: TItem[] | undefined;
    /** When `items` was loaded, in epoch milliseconds. */
    updatedAt: number;
    /** The result of `useInfiniteQuery`, or of `useQuery` for a list with one page. */
    query: { error: unknown; isFetching: boolean; refetch: () => unknown } & Partial<PagingState>;
  };
  renderItem: (item: TItem) => ReactElement;
  /** Scrolls with the rows, and stays in every state. */
  header?: ReactNode;
  empty: ReactElement;
  /** Follows the last row. Absent without rows. */
  footer?: ReactElement;
  skeletonLeading?: 'photo' | 'avatar';
  /** Replaces the default skeleton rows of the first load. */
  skeleton?: ReactElement;
}

function RowSeparator() {
  return <View className="h-2.5" />;
}

/** A virtualized list with paging, pull to refresh, and loading, empty, error and offline states. */
export function PagedList<TItem extends { id: string }>({
  list: { items, updatedAt, query },
  renderItem,
  header,
  empty,
  footer,
  skeletonLeading,
  skeleton = <SkeletonList leading={skeletonLeading} />,
}: PagedListProps<TItem>) {
  const { t } = useTranslation('outbox');
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { error, isFetching, isFetchingNextPage, isFetchNextPageError, hasNextPage } = query;
  const refetchList = () => void query.refetch();
  const fetchNextPage = () => void query.fetchNextPage?.();

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function renderEmptyList() {
    if (error) return <ErrorState error={error} onRetry={refetchList} isRetrying={isFetching} />;
    return items ? empty : skeleton;
  }

  function renderFooter() {
    if (isFetchingNextPage) {
      return <SkeletonList count={1} leading={skeletonLeading} className="pt-2.5" />;
    }
    if (isFetchNextPageError) return <ErrorState error={error} onRetry={fetchNextPage} />;
    return items?.length ? footer : null;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {header}
          {!!items?.length && (
            <StaleDataBanner
              error={isFetchNextPageError ? null : error}
              onRetry={refetchList}
              message={t('listDate', { date: formatDateTime(updatedAt) })}
            />
          )}
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      onEndReached={hasNextPage && !isFetching && !error ? fetchNextPage : undefined}
      // New rows arrive at the top, where the default would leave them scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 24 }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={tones.primary.text}
          colors={[tones.primary.text]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}
