import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { LostPetCard } from '@/components/cards';
import { Banner, FormTextField, Text } from '@/components/ui';
import { useDraftForm } from '@/hooks/compose/useDraftForm';
import { useLostPet } from '@/hooks/useLostPet';
import { MAX_PHOTO_COUNT } from '@/services/draft.service';
import { TEXT_LIMITS } from '@/utils/text';

import { noteFieldsSchema, type NoteValues } from './form-schemas';
import { PhotoPicker } from './PhotoPicker';
import { PinPicker } from './PinPicker';
import { SteppedForm, type FormStep, type SubmitProps } from './SteppedForm';

export function SightingForm({
  lostPetId,
  onSubmit,
}: SubmitProps<NoteValues> & { lostPetId: string }) {
  const { t } = useTranslation('compose');
  const { map } = useAdapters();
  // The form works without the notice, which may not load offline.
  const { data: lostPet } = useLostPet(lostPetId);
  const form = useDraftForm({
    draftKey: `sighting:${lostPetId}`,
    schema: noteFieldsSchema,
    initialValues: { note: '' },
  });

  const steps: FormStep[] = [
    {
      kind: 'fields',
      title: t('sighting.fieldsTitle'),
      content: (
        <>
          {lostPet && <LostPetCard lostPet={lostPet} />}
          <FormTextField
            control={form.fields.control}
            name="note"
            label={t('sighting.note')}
            placeholder={t('sighting.notePlaceholder')}
            maxCharacters={TEXT_LIMITS.note.max}
            multiline
          />
          <View className="gap-0.5">
            <Text role="heading" variant="subheading">
              {t('sighting.photosTitle')}
            </Text>
            <Text variant="caption" tone="muted">
              {t('photos.subtitle', { max: MAX_PHOTO_COUNT })}
            </Text>
          </View>
          <PhotoPicker photos={form.photos} isCompact />
        </>
      ),
    },
    {
      kind: 'location',
      title: t('sighting.locationTitle'),
      subtitle: map.isAvailable ? t('location.subtitle') : undefined,
      content: (
        <>
          <PinPicker pin={form.pin} variant="lost_pet" fallbackCenter={lostPet} />
          <Banner tone="lost_pet" icon="lock-closed" message={t('sighting.privacyHint')} />
        </>
      ),
    },
  ];

  return <SteppedForm form={form} title={t('sighting.title')} steps={steps} onSubmit={onSubmit} />;
}
