import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { Banner, Button, ButtonRow } from '@/components/ui';
import type { DraftPhotos, PhotoError } from '@/hooks/compose/useDraftPhotos';
import { useIsShortScreen } from '@/hooks/compose/useIsShortScreen';
import { MAX_PHOTO_COUNT } from '@/services/draft.service';

import { FirstPhotoTile, PhotoGrid } from './PhotoGrid';

interface PhotoPickerProps {
  photos: DraftPhotos;
  /** Shows one row of thumbnails, for a page that has other content. */
  isCompact?: boolean;
  /** What the large tile opens while there is no photo. */
  mainSource?: 'camera' | 'gallery';
}

export function PhotoPicker({
  photos,
  isCompact = false,
  mainSource = 'camera',
}: PhotoPickerProps) {
  const { t } = useTranslation('compose');
  const isShortScreen = useIsShortScreen();
  const isEmpty = photos.freeSlotCount === MAX_PHOTO_COUNT;

  // The buttons stay enabled at the limit, so that a press can say why nothing is added.
  // An error replaces the large tile, which would push it off a small screen.
  return (
    <View className="gap-3">
      {isEmpty && !isCompact && !photos.error && (
        <FirstPhotoTile
          source={mainSource}
          onPress={mainSource === 'camera' ? photos.takePhoto : photos.pickFromGallery}
        />
      )}
      {!isEmpty && <PhotoGrid photos={photos} isCompact={isCompact || isShortScreen} />}
      {photos.error && <PhotoErrorBanner error={photos.error} />}
      <ButtonRow>
        <Button
          variant="tonal"
          icon="camera"
          label={t('photos.camera.name')}
          onPress={photos.takePhoto}
        />
        <Button
          variant="tonal"
          icon="images"
          label={t('photos.gallery.name')}
          onPress={photos.pickFromGallery}
        />
      </ButtonRow>
    </View>
  );
}

function PhotoErrorBanner({ error }: { error: PhotoError }) {
  const { t } = useTranslation(['compose', 'common']);
  const { links } = useAdapters();
  return (
    <Banner
      isAlert
      icon="alert-circle"
      title={t(`photos.errors.${error}.title`, { max: MAX_PHOTO_COUNT })}
      message={t(`photos.errors.${error}.message`)}
    >
      {error === 'cameraDenied' && (
        <Button
          variant="outline"
          size="small"
          icon="settings-outline"
          label={t('common:actions.openSettings')}
          onPress={() => void links.openSettings()}
          className="bg-card"
        />
      )}
    </Banner>
  );
}
