import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { signUp } from '@/services/session.service';
import { requestConfirmation } from '@/stores/overlay.store';
import { signUpSchema } from '@/utils/account-schemas';
import { playHaptic } from '@/utils/feedback';

import { useFormSubmit } from './useFormSubmit';

/** The sign-up form. The disclaimer must be acknowledged once before the account is created. */
export function useSignUpForm() {
  const { t } = useTranslation(['auth', 'common']);
  const hasAcknowledgedDisclaimer = useRef(false);
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {
      first_name: '',
      last_name: '',
      email: '',
      password: '',
      hasAcceptedRules: false,
    },
  });

  async function createAccount({ hasAcceptedRules, ...account }: z.output<typeof signUpSchema>) {
    hasAcknowledgedDisclaimer.current ||= await requestConfirmation({
      icon: 'medkit',
      title: t('disclaimer.title'),
      message: t('common:disclaimer'),
      confirmLabel: t('disclaimer.confirm'),
    });
    if (!hasAcknowledgedDisclaimer.current) return;
    await signUp(account);
    playHaptic('success');
  }

  return { form, ...useFormSubmit(form, createAccount, { email_taken: 'email' }) };
}
