import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollScreen } from '@/components/layout';
import { SheetHandle } from '@/components/ui';
import type { ActionSheetOptions } from '@/stores/overlay.store';
import { radii } from '@/theme';
import type { Photo } from '@/types/api.types';

import { DetailTopBar, TOP_BAR_HEIGHT } from './DetailTopBar';
import { PhotoPager } from './PhotoPager';

/** The photo's share of the window's height. */
const PHOTO_HEIGHT_RATIO = 0.36;
/** The bar turns opaque this much earlier, before the page counter slides under its buttons. */
const PAGE_COUNTER_CLEARANCE = 40;

interface DetailLayoutProps {
  title: string;
  /** Undefined while the item is loading. */
  photos: Photo[] | undefined;
  menu?: ActionSheetOptions;
  footer?: ReactNode;
  children: ReactNode;
}

/** Photos under a sheet, with a top bar that turns opaque when the sheet reaches it. */
export function DetailLayout({ title, photos, menu, footer, children }: DetailLayoutProps) {
  const insets = useSafeAreaInsets();
  const sheetTop = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO);
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const hidingOffset = sheetTop - insets.top - TOP_BAR_HEIGHT - PAGE_COUNTER_CLEARANCE;

  return (
    <View className="flex-1">
      <DetailTopBar title={title} menu={menu} isOpaque={isPhotoHidden || !photos} />
      <ScrollScreen
        isFullBleed
        footer={footer}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsPhotoHidden(nativeEvent.contentOffset.y > hidingOffset)}
      >
        <PhotoPager photos={photos ?? []} height={sheetTop + radii.sheet} />
        <View
          className="grow rounded-t-sheet bg-background px-4 pb-6"
          style={{ marginTop: -radii.sheet }}
        >
          <SheetHandle />
          <View className="gap-4">{children}</View>
        </View>
      </ScrollScreen>
    </View>
  );
}
