import { ReportForm } from '@/components/compose/ReportForm';
import { SubmissionResult } from '@/components/compose/SubmissionResult';
import { useSubmission } from '@/hooks/compose/useSubmission';

export function NewReportScreen() {
  const { submission, submitContent } = useSubmission();
  if (submission) return <SubmissionResult submission={submission} />;
  return <ReportForm onSubmit={(payload) => submitContent({ kind: 'report', payload })} />;
}
