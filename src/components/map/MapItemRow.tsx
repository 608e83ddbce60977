import { memo } from 'react';
import { View } from 'react-native';
import { LostPetCard, ReportCard } from '@/components/cards';
import { useOpenMapItem } from '@/hooks/map/useOpenMapItem';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import type { MapItem } from '@/types/api.types';
import { isDeepEqual } from '@/utils/deep-equal';
import { calculateDistanceMeters } from '@/utils/geo';

// Rows are compared by content: every response brings new objects for unchanged items.
export const MapItemRow = memo(function MapItemRow({ item }: { item: MapItem }) {
  const position = useCurrentPosition();
  const openItem = useOpenMapItem();
  const cardProps = {
    distanceMeters: position && calculateDistanceMeters(position, item),
    onPress: () => openItem(item),
  };
  return (
    <View className="px-4 pb-2.5">
      {item.kind === 'report' ? (
        <ReportCard report={item} {...cardProps} />
      ) : (
        <LostPetCard lostPet={item} {...cardProps} />
      )}
    </View>
  );
}, isDeepEqual);
