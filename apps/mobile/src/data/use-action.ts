import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/platform-context';
import { useFailureFeedback } from '../ui/feedback/use-feedback';
import { getErrorTextKey } from './error-text';

export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { errorReporter } = usePlatform();
  const showFailure = useFailureFeedback();

  return (error) => {
    const textKey = getErrorTextKey(error);
    if (textKey === 'errors.unexpected') errorReporter.reportError('storage', error);
    showFailure(t(textKey));
  };
}

/** Wraps a user's action: `isPending` drives a busy button, and a failure is shown as a toast. */
export function useAction<Result, Input = void>(
  action: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation<Result, Error, Input>({ mutationFn: (input: Input) => action(input), onError: useErrorToast() });
}
