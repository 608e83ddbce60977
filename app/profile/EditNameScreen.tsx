import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormIntro } from '@/components/auth/FormIntro';
import { BottomBar, Header, ScrollScreen } from '@/components/layout';
import { Button, ErrorBanner, FormTextField } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { updateName } from '@/services/profile.service';
import { showSnackbar } from '@/stores/overlay.store';
import { useSessionStore } from '@/stores/session.store';
import type { RootScreenProps } from '@/types/navigation.types';
import { fullNameSchema } from '@/utils/account-schemas';
import { playHaptic } from '@/utils/feedback';

export function EditNameScreen({ navigation }: RootScreenProps<'EditName'>) {
  const { t } = useTranslation(['community', 'auth', 'common']);
  const user = useSessionStore((state) => state.user);
  const form = useForm({
    resolver: zodResolver(fullNameSchema),
    defaultValues: { first_name: user?.first_name ?? '', last_name: user?.last_name ?? '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmit(form, async (values) => {
    await updateName(values);
    playHaptic('success');
    showSnackbar(t('editName.success'));
    if (navigation.isFocused()) navigation.goBack();
  });
  useDiscardGuard(form.formState.isDirty && !isSubmitting);

  return (
    <ScrollScreen
      header={<Header />}
      footer={
        <BottomBar>
          <ErrorBanner error={error} />
          <Button label={t('common:actions.save')} isLoading={isSubmitting} onPress={submitForm} />
        </BottomBar>
      }
    >
      <FormIntro icon="person" title={t('editName.title')} message={t('editName.message')} />
      <FormTextField
        control={form.control}
        name="first_name"
        label={t('auth:fields.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('last_name')}
      />
      <FormTextField
        control={form.control}
        name="last_name"
        label={t('auth:fields.lastName')}
        autoComplete="family-name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
