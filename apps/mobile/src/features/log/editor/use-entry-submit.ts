import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../data/use-action';
import { useFailureFeedback, useSuccessFeedback } from '../../../ui/feedback/use-feedback';
import { type EntryForm, isEntryFormValid } from './entry-form';

interface EntrySubmit {
  /** Set after the first attempt to save. */
  showsErrors: boolean;
  submitForm: UseMutationResult<void, Error, void>;
}

/** Runs `saveEntry` when `form` is valid, and tells the user the outcome. */
export function useEntrySubmit(form: EntryForm, successText: string, saveEntry: () => Promise<void>): EntrySubmit {
  const { t } = useTranslation();
  const showSuccess = useSuccessFeedback();
  const showFailure = useFailureFeedback();
  const [showsErrors, setShowsErrors] = useState(false);

  const submitForm = useAction(async () => {
    setShowsErrors(true);
    if (!isEntryFormValid(form)) {
      showFailure(t('validation.checkFields'));
      return;
    }
    await saveEntry();
    showSuccess(successText);
  });
  return { showsErrors, submitForm };
}
