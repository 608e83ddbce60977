import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormIntro } from '@/components/auth/FormIntro';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { BottomBar, Header, ScrollScreen } from '@/components/layout';
import { Button, ErrorBanner, FormTextField } from '@/components/ui';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { confirmPasswordReset, requestPasswordReset } from '@/services/password.service';
import { showSnackbar } from '@/stores/overlay.store';
import type { RootScreenProps } from '@/types/navigation.types';
import { RESET_CODE_LENGTH, resetPasswordSchema } from '@/utils/account-schemas';
import { playHaptic } from '@/utils/feedback';

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', new_password: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmit(
    form,
    async (values) => {
      await confirmPasswordReset({ email, ...values });
      playHaptic('success');
      showSnackbar(t('reset.success'));
    },
    { invalid_reset_code: 'code' },
  );
  const resend = useMutation({
    mutationFn: () => requestPasswordReset(email),
    onSuccess: () => {
      form.resetField('code');
      showSnackbar(t('reset.resent'));
    },
  });

  return (
    <ScrollScreen
      header={<Header />}
      footer={
        <BottomBar>
          <ErrorBanner error={error ?? resend.error} />
          <Button label={t('reset.submit')} isLoading={isSubmitting} onPress={submitForm} />
        </BottomBar>
      }
    >
      <FormIntro
        icon="mail-open"
        title={t('reset.title')}
        message={t('reset.message', { email })}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('fields.code', { length: RESET_CODE_LENGTH })}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField
        control={form.control}
        name="new_password"
        label={t('fields.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="text"
        size="small"
        icon="refresh"
        label={t('reset.resend')}
        isLoading={resend.isPending}
        onPress={resend.mutate}
        className="self-center"
      />
    </ScrollScreen>
  );
}
