import { hasErrorCode, type PasswordConfirmation } from '@logbook/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Submits a form that holds the current password. A wrong one is shown at its field, and is no `error`. */
export function usePasswordSubmission<Values extends PasswordConfirmation>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<void>,
): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();

  async function submitValues(values: Values): Promise<void> {
    try {
      await sendValues(values);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_credentials')) throw error;
      form.setError('password' as Path<Values>, { message: t('profile.password.wrong') }, { shouldFocus: true });
    }
  }

  return useMutation({ mutationFn: () => form.handleSubmit(submitValues)() });
}
