import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import { View } from 'react-native';
import { SkeletonList } from '@/components/ui';
import type { MapItemsState } from '@/hooks/map/useMapItems';
import type { MapItem } from '@/types/api.types';
import { MapItemRow } from './MapItemRow';

const renderItem: ListRenderItem<MapItem> = ({ item }) => <MapItemRow item={item} />;
const getItemId = ({ id }: MapItem) => id;
const getItemKind = ({ kind }: MapItem) => kind;
/** Otherwise FlashList would insert a new nearest item above the visible rows. */
const FIXED_SCROLL_OFFSET = { disabled: true };

type MapItemListProps = { list: MapItemsState } & Pick<
  FlashListProps<MapItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'renderScrollComponent'
>;

export function MapItemList({ list, ...listProps }: MapItemListProps) {
  return (
    <FlashList
      {...listProps}
      testID="map-list"
      data={list.items}
      renderItem={renderItem}
      keyExtractor={getItemId}
      getItemType={getItemKind}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      onEndReached={list.loadNextPage}
      ListFooterComponent={
        list.items.length > 0 ? (
          <View className="px-4 pb-6">{list.isFetchingNextPage && <SkeletonList count={1} />}</View>
        ) : null
      }
    />
  );
}
