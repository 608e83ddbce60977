import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { toApiError, type ErrorCode } from '@/utils/api-error';
import { getErrorMessage } from '@/utils/error-message';
import { playHaptic } from '@/utils/feedback';

/**
 * Validates `form` and passes its output to `sendValues`, one submission at a time. A rejection
 * whose code is in `fieldsByErrorCode` becomes that field's error; any other is returned as `error`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<void>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
) {
  const [error, setError] = useState<unknown>(null);
  const isInFlight = useRef(false);

  async function handleValidValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    try {
      await sendValues(values);
    } catch (sendError) {
      playHaptic('refusal');
      const field = fieldsByErrorCode[toApiError(sendError).code];
      if (field)
        form.setError(field, { message: getErrorMessage(sendError) }, { shouldFocus: true });
      else setError(sendError);
    }
  }

  async function submitForm(): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setError(null);
    await form.handleSubmit(handleValidValues, () => playHaptic('refusal'))();
    isInFlight.current = false;
  }

  return { submitForm, isSubmitting: form.formState.isSubmitting, error };
}
