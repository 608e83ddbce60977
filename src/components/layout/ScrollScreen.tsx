import { useRef, useState, type ReactNode } from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/utils/class-names';

import { SnackbarClearance } from './SnackbarClearance';

/** Above this share of the window's height, a header or footer scrolls with the content. */
const MAX_PINNED_HEIGHT_RATIO = 0.35;

interface ScrollScreenProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  header?: ReactNode;
  /** Usually a `BottomBar`. It rises with the keyboard. */
  footer?: ReactNode;
  /** Draws under the status bar and without padding, for a photo or artwork at the top. */
  isFullBleed?: boolean;
  /** Space to keep visible under the focused field. The default fits its error line. */
  focusedFieldMargin?: number;
  contentClassName?: string;
  children: ReactNode;
}

/** The layout of forms and detail screens: scrolling content that stays clear of the keyboard. */
export function ScrollScreen({
  header,
  footer,
  isFullBleed = false,
  focusedFieldMargin = 40,
  contentClassName,
  children,
  ...scrollViewProps
}: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const maxPinnedHeight = useWindowDimensions().height * MAX_PINNED_HEIGHT_RATIO;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const isHeaderPinned = headerHeight <= maxPinnedHeight;
  const isFooterPinned = footerHeight <= maxPinnedHeight;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const shouldRevealFooter = useRef(false);

  // An error message can unpin a visible footer, which would move both out of view.
  function handleFooterLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (shouldRevealFooter.current) scrollViewRef.current?.scrollToEnd({ animated: false });
    shouldRevealFooter.current =
      isFooterPinned && footerHeight > 0 && layout.height > maxPinnedHeight;
    setFooterHeight(layout.height);
  }

  const measuredHeader = (
    <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
  );
  const measuredFooter = <View onLayout={handleFooterLayout}>{footer}</View>;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: isFullBleed ? 0 : insets.top }}>
      {isHeaderPinned && measuredHeader}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={(isFooterPinned ? footerHeight : 0) + focusedFieldMargin}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
        {...scrollViewProps}
      >
        {!isHeaderPinned && measuredHeader}
        <View
          className={mergeClassNames(
            'grow',
            !isFullBleed && 'gap-4 px-4 pb-6 pt-2',
            contentClassName,
          )}
        >
          {children}
        </View>
        {!isFooterPinned && measuredFooter}
      </KeyboardAwareScrollView>
      {isFooterPinned && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>{measuredFooter}</KeyboardStickyView>
      )}
      {isFooterPinned && footerHeight > 0 && <SnackbarClearance height={footerHeight} />}
    </View>
  );
}
