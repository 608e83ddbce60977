import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmailField } from '@/components/auth/EmailField';
import { SignInHero } from '@/components/auth/SignInHero';
import { PageTitle, ScrollScreen } from '@/components/layout';
import { Button, ErrorBanner, FormTextField, Text } from '@/components/ui';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { signIn } from '@/services/session.service';
import { gradients } from '@/theme';
import type { RootScreenProps } from '@/types/navigation.types';
import { signInSchema } from '@/utils/account-schemas';
import { mergeClassNames } from '@/utils/class-names';

/** From the bottom of the e-mail field to the bottom of the Sign in button. */
const SUBMIT_BUTTON_DISTANCE = 210;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'account']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmit(form, signIn);

  return (
    <View className="flex-1">
      {isFocused && <StatusBar style="light" />}
      <ScrollScreen isFullBleed focusedFieldMargin={SUBMIT_BUTTON_DISTANCE}>
        <SignInHero />
        <View
          className={mergeClassNames(
            '-mt-7 grow gap-3 rounded-t-sheet bg-background pb-2 pt-6',
            isLargeText ? 'px-4' : 'px-6',
          )}
        >
          <PageTitle title={t('signIn.title')} />
          <EmailField
            control={form.control}
            name="email"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormTextField
            isPassword
            control={form.control}
            name="password"
            label={t('fields.password')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          <Button
            variant="text"
            size="small"
            label={t('signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
            className="-my-2 self-end px-0"
          />
          <ErrorBanner error={error} />
          <Button label={t('signIn.submit')} isLoading={isSubmitting} onPress={submitForm} />
          <View className="flex-row flex-wrap items-center justify-center">
            <Text tone="muted">{t('signIn.newHere')}</Text>
            <Button
              variant="text"
              size="small"
              label={t('signIn.createAccount')}
              onPress={() => navigation.navigate('SignUp')}
              className="px-1.5"
            />
          </View>
          <Button
            variant="text"
            size="small"
            icon="information-circle-outline"
            label={t('account:about.title')}
            onPress={() => navigation.navigate('About')}
            className="mt-auto self-center"
          />
        </View>
      </ScrollScreen>
      {/* Keeps the light status bar readable when the sheet scrolls under it. */}
      <View
        className="absolute inset-x-0 top-0"
        style={{ height: insets.top, backgroundColor: gradients.brand[0] }}
      />
    </View>
  );
}
