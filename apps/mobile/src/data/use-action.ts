import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/platform-context';
import { useFailureFeedback } from '../ui/feedback/use-feedback';
import { getErrorTextKey } from './error-text';

/** Returns a function that reports `error` if the app has no specific text for it. */
export function useUnexpectedErrorReport(): (error: unknown) => void {
  const { errorReporter } = usePlatform();

  return (error) => {
    if (getErrorTextKey(error) === 'errors.unexpected') errorReporter.reportError('storage', error);
  };
}

export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const reportIfUnexpected = useUnexpectedErrorReport();
  const showFailure = useFailureFeedback();

  return (error) => {
    reportIfUnexpected(error);
    showFailure(t(getErrorTextKey(error)));
  };
}

/** Wraps a user's action: `isPending` drives a busy button, and a failure is shown as a toast. */
export function useAction<Result, Input = void>(
  action: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation<Result, Error, Input>({ mutationFn: (input: Input) => action(input), onError: useErrorToast() });
}
