import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SupportContact } from '@/components/account/SupportContact';
import { EmailField } from '@/components/auth/EmailField';
import { FormIntro } from '@/components/auth/FormIntro';
import { BottomBar, Header, ScrollScreen } from '@/components/layout';
import { Button, ErrorBanner } from '@/components/ui';
import { useAbout } from '@/hooks/useAbout';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { requestPasswordReset } from '@/services/password.service';
import type { RootScreenProps } from '@/types/navigation.types';
import { forgotPasswordSchema, RESET_CODE_LENGTH } from '@/utils/account-schemas';
import { hasErrorCode } from '@/utils/api-error';

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('auth');
  const { data: about } = useAbout();
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmit(form, async ({ email }) => {
    await requestPasswordReset(email);
    navigation.navigate('ResetPassword', { email });
  });

  if (about?.is_password_reset_available === false || hasErrorCode(error, 'mail_not_configured')) {
    const hasNoAddress = about?.support_email === null;
    return (
      <ScrollScreen header={<Header />}>
        <FormIntro
          icon="key"
          title={t('forgot.title')}
          message={t(hasNoAddress ? 'forgot.unavailableWithoutSupport' : 'forgot.unavailable')}
        />
        <SupportContact />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={<Header />}
      footer={
        <BottomBar>
          <ErrorBanner error={error} />
          <Button label={t('forgot.submit')} isLoading={isSubmitting} onPress={submitForm} />
        </BottomBar>
      }
    >
      <FormIntro
        icon="key"
        title={t('forgot.title')}
        message={t('forgot.message', { length: RESET_CODE_LENGTH })}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
