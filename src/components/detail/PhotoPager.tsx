import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Photo, Touchable } from '@/components/ui';
import type { Photo as PhotoData } from '@/types/api.types';

import { OverlayLabel } from './OverlayLabel';

/** Full-width photos that page sideways. A tap opens the viewer. */
export function PhotoPager({ photos, height }: { photos: PhotoData[]; height: number }) {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const total = photos.length;

  return (
    <View className="bg-surface" style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            label={t('photos.open', { number: index + 1, total })}
            onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
          >
            <Photo source={photo} label={null} style={{ width, height }} />
          </Touchable>
        ))}
      </ScrollView>
      {total > 1 && (
        <View aria-hidden pointerEvents="none" className="absolute bottom-10 right-4">
          <OverlayLabel text={`${Math.min(pageIndex + 1, total)} / ${total}`} />
        </View>
      )}
    </View>
  );
}
