import BottomSheet, {
  useBottomSheetScrollableCreator,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState, type ComponentProps } from 'react';
import { BackHandler, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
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

  // The sheet drops a command that precedes its first layout, which ends at an index of 0.
  const animatedIndex = useSharedValue(-1);
  const [hasLayout, setHasLayout] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.get() >= 0,
    (isOnScreen, wasOnScreen) => {
      if (isOnScreen && !wasOnScreen) scheduleOnRN(setHasLayout, true);
    },
  );

  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => {
    if (hasLayout) sheetRef.current?.snapToIndex(isExpanded ? 1 : 0);
  }, [hasLayout, isExpanded]);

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
      animatedIndex={animatedIndex}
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
