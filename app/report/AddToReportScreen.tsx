import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { noteFieldsSchema } from '@/components/compose/form-schemas';
import { ReportComparison } from '@/components/compose/ReportComparison';
import { BottomBar, Header, ScrollScreen } from '@/components/layout';
import {
  Banner,
  Button,
  ErrorBanner,
  FormTextField,
  QueryState,
  SkeletonList,
} from '@/components/ui';
import { useNoteSender } from '@/hooks/detail/useNoteSender';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useReport } from '@/hooks/useReport';
import { discardDraft } from '@/services/draft.service';
import { getDraft } from '@/stores/draft.store';
import { showSnackbar } from '@/stores/overlay.store';
import type { RootScreenProps } from '@/types/navigation.types';
import { TEXT_LIMITS } from '@/utils/text';

/** Turns the description of the report draft into a note on an existing report. */
export function AddToReportScreen({ navigation, route }: RootScreenProps<'AddToReport'>) {
  const { t } = useTranslation('compose');
  const { reportId } = route.params;
  const query = useReport(reportId);
  const [draftValues] = useState(() => getDraft('report')?.values);
  const postNote = useNoteSender(reportId);
  const form = useForm({
    resolver: zodResolver(noteFieldsSchema),
    defaultValues: { note: draftValues?.description ?? '' },
  });

  const { submitForm, isSubmitting, error } = useFormSubmit(form, async ({ note }) => {
    await postNote(note);
    showSnackbar(t('nearby.noteAdded'));
    // The user may have returned to the draft during the request.
    if (!navigation.isFocused()) return;
    void discardDraft('report');
    navigation.popTo('Tabs');
    navigation.navigate('ReportDetail', { reportId });
  });
  useDiscardGuard(form.formState.isDirty && !isSubmitting);

  const footer = (
    <BottomBar>
      <ErrorBanner error={error} />
      {query.data && (
        <Button label={t('nearby.addNote')} isLoading={isSubmitting} onPress={submitForm} />
      )}
      <Button
        variant="text"
        size="small"
        label={t('nearby.different')}
        onPress={navigation.goBack}
      />
    </BottomBar>
  );

  return (
    <ScrollScreen header={<Header title={t('nearby.compareTitle')} />} footer={footer}>
      <QueryState query={query} skeleton={<SkeletonList count={2} />}>
        {(report) => (
          <>
            <ReportComparison report={report} />
            {draftValues?.is_emergency && !report.is_emergency && (
              <Banner tone="emergency" icon="alert-circle" message={t('nearby.emergencyWarning')} />
            )}
            <FormTextField
              control={form.control}
              name="note"
              label={t('nearby.note')}
              hint={t('nearby.noteHint')}
              maxCharacters={TEXT_LIMITS.note.max}
              multiline
            />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
