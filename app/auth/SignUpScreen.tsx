import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/EmailField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { RulesConsent } from '@/components/auth/RulesConsent';
import { BottomBar, Header, PageTitle, ScrollScreen } from '@/components/layout';
import { Button, ErrorBanner, FieldError, FormTextField } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSignUpForm } from '@/hooks/useSignUpForm';

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const { form, submitForm, isSubmitting, error } = useSignUpForm();
  const { control } = form;
  useDiscardGuard(form.formState.isDirty && !isSubmitting);

  return (
    <ScrollScreen
      header={<Header />}
      footer={
        <BottomBar>
          {/* The checkbox cannot take focus and may be scrolled out of view, so its error is here. */}
          <FieldError message={form.formState.errors.hasAcceptedRules?.message} />
          <ErrorBanner error={error} />
          <Button label={t('signUp.submit')} isLoading={isSubmitting} onPress={submitForm} />
        </BottomBar>
      }
    >
      <PageTitle title={t('signUp.title')} subtitle={t('signUp.subtitle')} />
      <FormTextField
        control={control}
        name="first_name"
        label={t('fields.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('last_name')}
      />
      <FormTextField
        control={control}
        name="last_name"
        label={t('fields.lastName')}
        hint={t('fields.lastNameHint')}
        autoComplete="family-name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('fields.password')}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="hasAcceptedRules"
        render={({ field, fieldState }) => (
          <RulesConsent
            isAccepted={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
    </ScrollScreen>
  );
}
