import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Photo, Text, Touchable } from '@/components/ui';
import type { ModerationCase } from '@/types/api.types';

export function FlaggedContent({
  text,
  photos,
}: {
  text: string;
  photos: ModerationCase['photos'];
}) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();

  return (
    <View className="gap-2.5 rounded-control bg-surface p-3">
      <Text>{text}</Text>
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              label={t('moderation.photo', { number: index + 1, total: photos.length })}
              onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
              className="rounded-xl"
            >
              <Photo
                source={photo}
                label={null}
                size="thumbnail"
                className="h-[72px] w-[72px] rounded-xl bg-border"
              />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}
