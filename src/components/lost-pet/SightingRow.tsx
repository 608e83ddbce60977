import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeedRow } from '@/components/detail/FeedRow';
import { MenuButton } from '@/components/detail/MenuButton';
import { PhotoThumbnails } from '@/components/detail/PhotoThumbnails';
import { Button, Text } from '@/components/ui';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import { useSafetyActions } from '@/hooks/useSafetyActions';
import { formatAge } from '@/utils/format';
import type { NumberedSighting } from '@/utils/sightings';

export function SightingRow({ sighting, now }: { sighting: NumberedSighting; now: number }) {
  const { t } = useTranslation(['lostPet', 'report', 'common']);
  const openDirections = useOpenDirections();
  const createSafetyActions = useSafetyActions();
  const { id, number, reporter, photos } = sighting;
  const name = reporter.first_name;

  return (
    <FeedRow
      leading={
        <View className="min-h-9 min-w-9 items-center justify-center rounded-full bg-lost-pet-soft px-2">
          <Text variant="strong" tone="lost_pet" aria-label={t('sightings.label', { number })}>
            {number}
          </Text>
        </View>
      }
      author={reporter}
      age={formatAge(sighting.observed_at, now)}
      text={sighting.note}
      menuButton={
        <MenuButton
          label={t('sightings.options', { name })}
          title={t('sightings.sheetTitle', { name })}
          actions={createSafetyActions({ author: reporter, content: { type: 'sighting', id } })}
        />
      }
    >
      <PhotoThumbnails
        photos={photos}
        getLabel={(values) => t('report:photos.open', values)}
        className="mt-2"
      />
      <Button
        size="small"
        variant="text"
        icon="navigate"
        label={t('common:actions.directions')}
        spokenLabel={t('sightings.directions', { number })}
        onPress={() => openDirections(sighting)}
        className="-mb-2 -ml-2 self-start px-2"
      />
    </FeedRow>
  );
}
