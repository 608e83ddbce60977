import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { FittedPhoto } from '@/components/detail/FittedPhoto';
import { OverlayLabel } from '@/components/detail/OverlayLabel';
import { IconButton } from '@/components/ui';
import type { RootScreenProps } from '@/types/navigation.types';
import { announceMessage } from '@/utils/feedback';

const MAX_ZOOM_SCALE = 4;

/** Pinch or double-tap zooms. A swipe changes the photo, as do the buttons for a screen reader. */
export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation(['report', 'common']);
  const { photos, index: initialIndex } = route.params;
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const total = photos.length;
  const getPhotoLabel = (index: number) => t('photos.label', { number: index + 1, total });

  function showPhoto(index: number): void {
    galleryRef.current?.setIndex(index);
    setCurrentIndex(index);
    announceMessage(getPhotoLabel(index));
  }

  return (
    <View className="flex-1 bg-black">
      <StatusBar style="light" />
      <View className="absolute left-4 z-10" style={{ top: insets.top + 8 }}>
        <IconButton
          variant="overlay"
          icon="close"
          label={t('common:actions.close')}
          onPress={navigation.goBack}
        />
      </View>
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={initialIndex}
        maxScale={MAX_ZOOM_SCALE}
        keyExtractor={(photo) => photo.id}
        onIndexChange={setCurrentIndex}
        renderItem={(photo, index) => <FittedPhoto source={photo} label={getPhotoLabel(index)} />}
      />
      {total > 1 && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 z-10 flex-row items-center justify-center gap-3"
          style={{ bottom: insets.bottom + 16 }}
        >
          <IconButton
            variant="overlay"
            icon="chevron-back"
            label={t('photos.previous')}
            disabled={currentIndex === 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <OverlayLabel text={`${currentIndex + 1} / ${total}`} />
          <IconButton
            variant="overlay"
            icon="chevron-forward"
            label={t('photos.next')}
            disabled={currentIndex === total - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}
