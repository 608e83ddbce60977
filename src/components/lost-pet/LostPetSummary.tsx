import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailFacts } from '@/components/detail/DetailFacts';
import { Tag, Text } from '@/components/ui';
import type { LostPetCard } from '@/types/api.types';

export function LostPetSummary({ lostPet }: { lostPet: LostPetCard }) {
  const { t } = useTranslation('lostPet');
  const { name, species, description, status } = lostPet;
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Tag
          tone="lost_pet"
          icon="paw"
          label={status === 'active' ? t('lostSpecies', { species }) : species}
        />
      </View>
      <Text selectable variant="large">
        {description}
      </Text>
      <DetailFacts item={lostPet} />
    </View>
  );
}
