import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { TEXT_LIMITS } from '@/utils/text';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      isPassword
      hint={t('fields.passwordHint', { min: TEXT_LIMITS.password.min })}
      autoComplete="new-password"
      {...props}
    />
  );
}
