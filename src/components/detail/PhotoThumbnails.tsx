import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Photo, Touchable } from '@/components/ui';
import type { RootStackParamList } from '@/types/navigation.types';
import { mergeClassNames } from '@/utils/class-names';

interface PhotoThumbnailsProps {
  photos: RootStackParamList['PhotoViewer']['photos'];
  /** `number` starts at 1. */
  getLabel: (values: { number: number; total: number }) => string;
  className?: string;
}

/** A row of thumbnails that open the viewer. Renders nothing when `photos` is empty. */
export function PhotoThumbnails({ photos, getLabel, className }: PhotoThumbnailsProps) {
  const navigation = useNavigation();
  if (photos.length === 0) return null;

  return (
    <View className={mergeClassNames('flex-row flex-wrap gap-2', className)}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={getLabel({ number: index + 1, total: photos.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
          className="rounded-xl"
        >
          <Photo source={photo} size="thumbnail" label={null} className="h-16 w-16 bg-border" />
        </Touchable>
      ))}
    </View>
  );
}
