import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoThumbnails } from '@/components/detail/PhotoThumbnails';
import { Text } from '@/components/ui';
import type { ModerationCase } from '@/types/api.types';

export function FlaggedContent({
  text,
  photos,
}: {
  text: string;
  photos: ModerationCase['photos'];
}) {
  const { t } = useTranslation('safety');

  return (
    <View className="gap-2.5 rounded-control bg-surface p-3">
      <Text>{text}</Text>
      <PhotoThumbnails photos={photos} getLabel={(values) => t('moderation.photo', values)} />
    </View>
  );
}
