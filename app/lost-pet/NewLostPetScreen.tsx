import { LostPetForm } from '@/components/compose/LostPetForm';
import { SubmissionResult } from '@/components/compose/SubmissionResult';
import { useSubmission } from '@/hooks/compose/useSubmission';

export function NewLostPetScreen() {
  const { submission, submitContent } = useSubmission();
  if (submission) return <SubmissionResult submission={submission} />;
  return <LostPetForm onSubmit={(payload) => submitContent({ kind: 'lost_pet', payload })} />;
}
