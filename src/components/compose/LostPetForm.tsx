import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { formatLostPetTitle, LostPetTag, SummaryCard } from '@/components/cards';
import { useDraftForm, type DraftForm } from '@/hooks/compose/useDraftForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MAX_PHOTO_COUNT } from '@/services/draft.service';
import type { LostPet } from '@/types/api.types';

import { lostPetFieldsSchema, type LostPetValues } from './form-schemas';
import { LostPetFields } from './LostPetFields';
import { PhotoPicker } from './PhotoPicker';
import { PinPicker } from './PinPicker';
import { SteppedForm, type FormStep, type SubmitProps } from './SteppedForm';

/** Creates a notice, or edits `lostPet`. */
export function LostPetForm({
  lostPet,
  ...submitProps
}: SubmitProps<LostPetValues> & { lostPet?: LostPet }) {
  const { t } = useTranslation('compose');
  const { map } = useAdapters();
  const form = useDraftForm({
    draftKey: lostPet ? `lost_pet_edit:${lostPet.id}` : 'lost_pet',
    schema: lostPetFieldsSchema,
    initialValues: {
      name: lostPet?.name ?? '',
      species: lostPet?.species ?? '',
      description: lostPet?.description ?? '',
      contact_note: lostPet?.contact_note ?? '',
    },
    record: lostPet,
  });
  const { fields, photos, pin, isEdit } = form;

  const steps: FormStep[] = [
    {
      kind: 'photos',
      title: t(isEdit ? 'photos.editTitle' : 'lostPet.photosTitle'),
      subtitle: t('photos.subtitle', { max: MAX_PHOTO_COUNT }),
      content: <PhotoPicker photos={photos} isCompact={isEdit} mainSource="gallery" />,
    },
    {
      kind: 'fields',
      title: t('lostPet.fieldsTitle'),
      content: <LostPetFields fields={fields} />,
    },
    {
      kind: 'location',
      title: t('lostPet.locationTitle'),
      subtitle: map.isAvailable ? t('location.subtitle') : undefined,
      content: (
        <>
          <PinPicker pin={pin} variant="lost_pet" isCompact={isEdit} />
          {!isEdit && <LostPetPreview form={form} />}
        </>
      ),
    },
  ];

  const title = t(isEdit ? 'lostPet.editTitle' : 'lostPet.title');
  return <SteppedForm form={form} title={title} steps={steps} {...submitProps} />;
}

function LostPetPreview({ form }: { form: DraftForm<LostPetValues> }) {
  const { t } = useTranslation('compose');
  const isOnline = useIsOnline();
  const { name = '', species = '' } = form.draft.values;
  return (
    <SummaryCard
      photo={form.photos.items[0]?.source}
      tags={<LostPetTag />}
      tagLabels={[]}
      title={formatLostPetTitle({ name, species })}
      details={[t(isOnline ? 'lostPet.previewHint' : 'offlineHint')]}
    />
  );
}
