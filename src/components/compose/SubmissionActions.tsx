import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { Submission } from '@/hooks/compose/useSubmission';
import { useBackToMap } from '@/hooks/detail/useBackToMap';

export function SubmissionActions({ submission }: { submission: Submission }) {
  const { t } = useTranslation(['compose', 'common']);
  const navigation = useNavigation();
  const returnToMap = useBackToMap();
  const { content, state, returnToForm } = submission;
  const closeButton = (
    <Button
      variant="text"
      size="small"
      label={t('common:actions.close')}
      onPress={navigation.goBack}
    />
  );

  if (state.status === 'sending') return closeButton;
  if (state.status === 'refused') {
    return (
      <>
        <Button label={t('result.actions.edit')} onPress={returnToForm} />
        {closeButton}
      </>
    );
  }
  if (content.kind === 'sighting') {
    return <Button label={t('common:actions.done')} onPress={navigation.goBack} />;
  }

  const recordId = state.status === 'sent' ? state.id : null;
  const isReport = content.kind === 'report';
  const openRecord = isReport
    ? StackActions.replace('ReportDetail', { reportId: recordId })
    : StackActions.replace('LostPetDetail', { lostPetId: recordId });
  const recordLabel = t(isReport ? 'result.actions.viewReport' : 'result.actions.viewNotice');

  return (
    <>
      <Button label={t('result.actions.map')} onPress={returnToMap} />
      <Button
        variant="text"
        size="small"
        label={recordId ? recordLabel : t('result.actions.myReports')}
        onPress={() => navigation.dispatch(recordId ? openRecord : StackActions.popTo('MyReports'))}
      />
    </>
  );
}
