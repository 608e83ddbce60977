import { SightingForm } from '@/components/compose/SightingForm';
import { SubmissionResult } from '@/components/compose/SubmissionResult';
import { useSubmission } from '@/hooks/compose/useSubmission';
import type { RootScreenProps } from '@/types/navigation.types';

export function NewSightingScreen({ route }: RootScreenProps<'NewSighting'>) {
  const { lostPetId } = route.params;
  const { submission, submitContent } = useSubmission();
  if (submission) return <SubmissionResult submission={submission} />;
  return (
    <SightingForm
      lostPetId={lostPetId}
      onSubmit={(values) =>
        submitContent({ kind: 'sighting', payload: { ...values, lost_pet_id: lostPetId } })
      }
    />
  );
}
