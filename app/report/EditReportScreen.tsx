import { useTranslation } from 'react-i18next';

import { EditLoader } from '@/components/compose/EditLoader';
import { ReportForm } from '@/components/compose/ReportForm';
import { useSaveEdit } from '@/hooks/compose/useSaveEdit';
import { useReport } from '@/hooks/useReport';
import { saveReportEdit } from '@/services/edit.service';
import type { UpdateReportRequest } from '@/types/api.types';
import type { RootScreenProps } from '@/types/navigation.types';

export function EditReportScreen({ route }: RootScreenProps<'EditReport'>) {
  const { t } = useTranslation('compose');
  const { reportId } = route.params;
  const query = useReport(reportId);
  const submitProps = useSaveEdit((changes: UpdateReportRequest) =>
    saveReportEdit(reportId, changes),
  );

  return (
    <EditLoader
      title={t('report.editTitle')}
      draftKey={`report_edit:${reportId}`}
      query={query}
      isEditable={(report) => report.status === 'open'}
    >
      {(report) => <ReportForm report={report} {...submitProps} />}
    </EditLoader>
  );
}
