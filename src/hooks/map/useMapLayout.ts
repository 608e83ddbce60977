import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The handle, the summary, one card and the edge of the next. */
const MAX_COLLAPSED_HEIGHT = 216;
const MAX_COLLAPSED_FRACTION = 0.32;
const MIN_HEADER_HEIGHT = 112;
/** Room for the locate button above a tall placeholder. */
const MIN_MAP_HEIGHT = 64;
const HANDLE_HEIGHT = 21;
/** With less room than this under the header, the expanded sheet covers the header. */
const MIN_EXPANDED_HEIGHT = 320;

function useMeasuredHeight(estimatedHeight: number) {
  const [height, setHeight] = useState(estimatedHeight);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0.
    if (layout.height > 0) setHeight(Math.ceil(layout.height));
  }
  return [height, handleLayout] as const;
}

/** Divides the screen between header, map and sheet. `hasCards` is false for a placeholder. */
export function useMapLayout(hasCards: boolean) {
  const insets = useSafeAreaInsets();
  const [screenHeight, onScreenLayout] = useMeasuredHeight(useWindowDimensions().height);
  const [headerHeight, onHeaderLayout] = useMeasuredHeight(insets.top + MIN_HEADER_HEIGHT);
  const [placeholderHeight, onPlaceholderLayout] = useMeasuredHeight(0);

  const listHeight = Math.min(
    MAX_COLLAPSED_HEIGHT,
    Math.round(screenHeight * MAX_COLLAPSED_FRACTION),
  );
  const heightUnderHeader = screenHeight - headerHeight;
  const expandedHeight =
    heightUnderHeader >= MIN_EXPANDED_HEIGHT ? heightUnderHeader : screenHeight - insets.top;
  const messageHeight = hasCards ? 0 : placeholderHeight + HANDLE_HEIGHT;
  const collapsedHeight = Math.max(
    listHeight,
    Math.min(messageHeight, heightUnderHeader - MIN_MAP_HEIGHT),
  );

  // The padding ignores the sheet's content: a change of padding changes the viewport, and with it
  // the query and the content again.
  const mapPadding = useMemo(
    () => ({
      top: Math.min(headerHeight, screenHeight / 2),
      right: 0,
      bottom: listHeight,
      left: 0,
    }),
    [headerHeight, screenHeight, listHeight],
  );

  return {
    mapPadding,
    collapsedHeight,
    /** True when expanding the sheet shows more of its content. */
    isExpandable: hasCards || messageHeight > collapsedHeight,
    expandedHeight,
    onScreenLayout,
    onHeaderLayout,
    onPlaceholderLayout,
  };
}
