import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormIntro } from '@/components/auth/FormIntro';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { BottomBar, Header, ScrollScreen } from '@/components/layout';
import { Button, ErrorBanner, FormTextField } from '@/components/ui';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { changePassword } from '@/services/password.service';
import { showSnackbar } from '@/stores/overlay.store';
import type { RootScreenProps } from '@/types/navigation.types';
import { changePasswordSchema } from '@/utils/account-schemas';
import { playHaptic } from '@/utils/feedback';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['account', 'auth']);
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmit(
    form,
    async (values) => {
      await changePassword(values);
      playHaptic('success');
      showSnackbar(t('password.success'));
      if (navigation.isFocused()) navigation.goBack();
    },
    { wrong_password: 'current_password' },
  );

  return (
    <ScrollScreen
      header={<Header />}
      footer={
        <BottomBar>
          <ErrorBanner error={error} />
          <Button label={t('password.submit')} isLoading={isSubmitting} onPress={submitForm} />
        </BottomBar>
      }
    >
      <FormIntro icon="lock-closed" title={t('password.title')} message={t('password.message')} />
      <FormTextField
        isPassword
        control={form.control}
        name="current_password"
        label={t('auth:fields.currentPassword')}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <NewPasswordField
        control={form.control}
        name="new_password"
        label={t('auth:fields.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
