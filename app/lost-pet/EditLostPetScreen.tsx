import { useTranslation } from 'react-i18next';

import { EditLoader } from '@/components/compose/EditLoader';
import { LostPetForm } from '@/components/compose/LostPetForm';
import { useSaveEdit } from '@/hooks/compose/useSaveEdit';
import { useLostPet } from '@/hooks/useLostPet';
import { saveLostPetEdit } from '@/services/edit.service';
import type { UpdateLostPetRequest } from '@/types/api.types';
import type { RootScreenProps } from '@/types/navigation.types';

export function EditLostPetScreen({ route }: RootScreenProps<'EditLostPet'>) {
  const { t } = useTranslation('compose');
  const { lostPetId } = route.params;
  const query = useLostPet(lostPetId);
  const submitProps = useSaveEdit((changes: UpdateLostPetRequest) =>
    saveLostPetEdit(lostPetId, changes),
  );

  return (
    <EditLoader
      title={t('lostPet.editTitle')}
      draftKey={`lost_pet_edit:${lostPetId}`}
      query={query}
      isEditable={(lostPet) => lostPet.status === 'active'}
    >
      {(lostPet) => <LostPetForm lostPet={lostPet} {...submitProps} />}
    </EditLoader>
  );
}
