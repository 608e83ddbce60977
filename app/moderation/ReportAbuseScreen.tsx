import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomBar, Header, PageTitle, ScrollScreen } from '@/components/layout';
import { ReasonPicker } from '@/components/moderation/ReasonPicker';
import { Button, ErrorBanner, FieldError, FormTextField } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { createFlag } from '@/services/safety.service';
import { showSnackbar } from '@/stores/overlay.store';
import type { RootScreenProps } from '@/types/navigation.types';
import { playHaptic } from '@/utils/feedback';
import { flagFormSchema } from '@/utils/flags';
import { TEXT_LIMITS } from '@/utils/text';

export function ReportAbuseScreen({ navigation, route }: RootScreenProps<'ReportAbuse'>) {
  const { t } = useTranslation(['safety', 'report']);
  const { targetType, targetId } = route.params;
  const form = useForm({ resolver: zodResolver(flagFormSchema), defaultValues: { comment: '' } });
  const reason = useController({ control: form.control, name: 'reason' });
  const { submitForm, isSubmitting, error } = useFormSubmit(form, async (values) => {
    const receipt = await createFlag({ target_type: targetType, target_id: targetId, ...values });
    playHaptic('send');
    showSnackbar(t(receipt.is_reviewed ? 'flag.alreadyReviewed' : 'flag.success'));
    if (navigation.isFocused()) navigation.goBack();
  });
  useDiscardGuard(Boolean(form.formState.dirtyFields.comment) && !isSubmitting);

  return (
    <ScrollScreen
      header={
        <Header
          leading="close"
          title={t(
            targetType === 'user' ? 'report:safety.reportUser' : 'report:safety.reportAbuse',
          )}
        />
      }
      footer={
        <BottomBar>
          {/* The reasons can be scrolled out of view, so their error is shown here. */}
          <FieldError message={reason.fieldState.error?.message} />
          <ErrorBanner error={error} />
          <Button
            icon="flag"
            label={t('flag.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </BottomBar>
      }
    >
      <PageTitle title={t(`flag.question.${targetType}`)} subtitle={t('flag.message')} />
      <ReasonPicker
        value={reason.field.value}
        isInvalid={reason.fieldState.invalid}
        onChange={reason.field.onChange}
      />
      <FormTextField
        multiline
        control={form.control}
        name="comment"
        label={t('flag.comment')}
        maxCharacters={TEXT_LIMITS.note.max}
      />
    </ScrollScreen>
  );
}
