import BottomSheet, {
  useBottomSheetScrollableCreator,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, type ComponentProps } from 'react';
import { BackHandler, View } from 'react-native';
import { SheetHandle } from '@/components/ui';
import { shadows } from '@/theme';
import { MapItemList } from './MapItemList';

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      pointerEvents="none"
      className="rounded-t-sheet bg-background"
      style={[style, { boxShadow: shadows.floating }]}
    />
  );
}

interface MapSheetProps extends ComponentProps<typeof MapItemList> {
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export function MapSheet(props: MapSheetProps) {
  const { collapsedHeight, expandedHeight, isExpanded, onExpandedChange, ...listProps } = props;
  const SheetScrollView = useBottomSheetScrollableCreator();
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );

  const sheetRef = useRef<BottomSheet>(null);
  // The sheet drops a command that precedes its layout, so each new layout repeats it.
  useEffect(() => sheetRef.current?.snapToIndex(isExpanded ? 1 : 0), [isExpanded, snapPoints]);

  useFocusEffect(
    useCallback(() => {
      if (!isExpanded) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onExpandedChange(false);
        return true;
      });
      return () => subscription.remove();
    }, [isExpanded, onExpandedChange]),
  );

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      onChange={(index) => onExpandedChange(index === 1)}
      enableDynamicSizing={false}
      animateOnMount={false}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      // By default the sheet is one accessibility element, which hides the cards from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {/* Without a maximum height, FlashList measures an unbounded parent and mounts every row. */}
      <View className="flex-1" style={{ maxHeight: expandedHeight }}>
        <MapItemList {...listProps} renderScrollComponent={SheetScrollView} />
      </View>
    </BottomSheet>
  );
}
