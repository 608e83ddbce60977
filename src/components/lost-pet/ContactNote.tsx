import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, IconCircle, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { LostPet } from '@/types/api.types';

/** The owner also gets a warning, because a public contact attracts payment scams. */
export function ContactNote({ lostPet, isOwner }: { lostPet: LostPet; isOwner: boolean }) {
  const { t } = useTranslation('lostPet');
  const isLargeText = useIsLargeText();
  return (
    <>
      <Card className="flex-row gap-3 p-3">
        {!isLargeText && <IconCircle icon="chatbubble-ellipses" tone="lost_pet" size={40} />}
        <View className="flex-1">
          <Text variant="label" tone="muted">
            {isOwner ? t('ownContact') : t('contact', { name: lostPet.owner.first_name })}
          </Text>
          <Text selectable className="font-medium">
            {lostPet.contact_note}
          </Text>
        </View>
      </Card>
      {isOwner && (
        <Banner icon="shield-checkmark" title={t('scam.title')} message={t('scam.message')} />
      )}
    </>
  );
}
