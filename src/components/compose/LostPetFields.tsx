import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Chip, FormTextField } from '@/components/ui';
import { TEXT_LIMITS } from '@/utils/text';

import type { LostPetValues } from './form-schemas';

const COMMON_SPECIES = ['dog', 'cat', 'bird'] as const;

export function LostPetFields({ fields }: { fields: UseFormReturn<LostPetValues> }) {
  const { t } = useTranslation('compose');
  const { control, setFocus, setValue } = fields;
  const species = useWatch({ control, name: 'species' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('lostPet.name')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('species')}
      />
      <FormTextField
        control={control}
        name="species"
        label={t('lostPet.species')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <View
        role="radiogroup"
        aria-label={t('lostPet.commonAnimals')}
        className="-mt-1 flex-row flex-wrap gap-2"
      >
        {COMMON_SPECIES.map((key) => t(`lostPet.speciesNames.${key}`)).map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={species === name}
            onPress={() => setValue('species', name, { shouldValidate: true })}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="description"
        label={t('description')}
        placeholder={t('lostPet.descriptionPlaceholder')}
        maxCharacters={TEXT_LIMITS.description.max}
        multiline
      />
      <Banner
        tone="lost_pet"
        icon="eye"
        title={t('lostPet.publicNoteTitle')}
        message={t('lostPet.publicNoteMessage')}
      />
      <FormTextField
        control={control}
        name="contact_note"
        label={t('lostPet.contactNote')}
        placeholder={t('lostPet.contactNotePlaceholder')}
        maxCharacters={TEXT_LIMITS.note.max}
        multiline
      />
    </>
  );
}
