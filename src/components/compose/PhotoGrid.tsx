import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, IconCircle, Photo, Text, Touchable } from '@/components/ui';
import type { DraftPhoto, DraftPhotos } from '@/hooks/compose/useDraftPhotos';
import { useIsShortScreen } from '@/hooks/compose/useIsShortScreen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MAX_PHOTO_COUNT } from '@/services/draft.service';
import { showActionSheet } from '@/stores/overlay.store';
import { useTheme } from '@/theme';
import { mergeClassNames } from '@/utils/class-names';

const ADD_TILE_CLASS_NAME =
  'items-center justify-center rounded-card border-2 border-dashed border-accent bg-primary-soft/50';
const SLOT_INDEXES = Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => index);

/** The first photo is large and the others share a row; `isCompact` puts all in one row. */
export function PhotoGrid({ photos, isCompact }: { photos: DraftPhotos; isCompact: boolean }) {
  const { items, encodingCount } = photos;
  const usedSlotCount = items.length + encodingCount;

  function renderSlot(index: number, className: string) {
    const photo = items[index];
    if (photo)
      return (
        <DraftPhotoTile key={photo.key} photo={photo} number={index + 1} className={className} />
      );
    if (index < usedSlotCount) return <EncodingTile key={index} className={className} />;
    if (index === usedSlotCount) {
      // The wrapper keeps the tile's border and padding out of the row's width distribution.
      return (
        <View key={index} className={className}>
          <AddTile photos={photos} />
        </View>
      );
    }
    return <View key={index} className={className} />;
  }

  return (
    <View className="gap-3">
      {!isCompact && renderSlot(0, 'aspect-[3/2]')}
      <View className="flex-row gap-3">
        {SLOT_INDEXES.slice(isCompact ? 0 : 1).map((index) => renderSlot(index, 'min-h-28 flex-1'))}
      </View>
    </View>
  );
}

function DraftPhotoTile(props: { photo: DraftPhoto; number: number; className: string }) {
  const { t } = useTranslation('compose');
  const { photo, number, className } = props;
  return (
    <View className={className}>
      <Photo
        source={photo.source}
        label={t('photos.photo', { number })}
        className="absolute inset-0 rounded-card"
      />
      <View className="absolute right-0 top-0">
        <Touchable
          label={t('photos.remove', { number })}
          onPress={photo.remove}
          className="h-12 w-12 items-center justify-center rounded-full"
        >
          <View className="h-8 w-8 items-center justify-center rounded-full bg-black/60">
            <Icon name="close" size={19} tone="white" />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

function EncodingTile({ className }: { className: string }) {
  const { t } = useTranslation('compose');
  const { tones } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.encoding')}
      className={mergeClassNames('items-center justify-center rounded-card bg-surface', className)}
    >
      <ActivityIndicator aria-hidden color={tones.primary.text} />
    </View>
  );
}

function AddTile({ photos }: { photos: DraftPhotos }) {
  const { t } = useTranslation('compose');
  const isLargeText = useIsLargeText();
  const remainingText = t('photos.remaining', { count: photos.freeSlotCount });

  function chooseSource(): void {
    showActionSheet({
      title: t('photos.add'),
      actions: [
        { label: t('photos.camera.action'), icon: 'camera-outline', onPress: photos.takePhoto },
        {
          label: t('photos.gallery.action'),
          icon: 'images-outline',
          onPress: photos.pickFromGallery,
        },
      ],
    });
  }

  return (
    <Touchable
      label={`${t('photos.add')}, ${remainingText}`}
      onPress={chooseSource}
      className={mergeClassNames(ADD_TILE_CLASS_NAME, 'grow gap-1 p-1')}
    >
      <Icon name="add" size={26} tone="primary" />
      {!isLargeText && (
        <Text variant="label" tone="primary" className="max-w-full text-center">
          {remainingText}
        </Text>
      )}
    </Touchable>
  );
}

export function FirstPhotoTile({
  source,
  onPress,
}: {
  source: 'camera' | 'gallery';
  onPress: () => void;
}) {
  const { t } = useTranslation('compose');
  const isShortScreen = useIsShortScreen();
  return (
    <Touchable
      label={t(`photos.${source}.action`)}
      accessibilityHint={t(`photos.${source}.hint`)}
      onPress={onPress}
      className={mergeClassNames(
        ADD_TILE_CLASS_NAME,
        'gap-1 px-4',
        isShortScreen ? 'py-5' : 'py-14',
      )}
    >
      <IconCircle isSolid icon={source === 'camera' ? 'camera' : 'images'} size={72} />
      <Text variant="heading" className="mt-2 max-w-full text-center">
        {t(`photos.${source}.action`)}
      </Text>
      <Text tone="muted" className="max-w-full text-center">
        {t(`photos.${source}.hint`)}
      </Text>
    </Touchable>
  );
}
