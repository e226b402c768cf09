import type { SignatureStrokes } from '@logbook/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAction } from '../../../data/use-action';
import { usePlatform } from '../../../platform/platform-context';
import type { SignaturePadProps } from '../../../ui/input/SignaturePad';
import { useSignatureField } from '../signing/use-signature-field';

interface SignedForm {
  padProps: Omit<SignaturePadProps, 'label'>;
  isSaved: boolean;
  submitForm: UseMutationResult<void, Error, void>;
}

/** Runs `saveValues` once `form` is valid and signed. */
export function useSignedForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values, strokes: SignatureStrokes) => Promise<void>,
): SignedForm {
  const { haptics } = usePlatform();
  const { strokes, padProps, validateSignature } = useSignatureField();
  const [isSaved, setIsSaved] = useState(false);

  async function saveSignedValues(values: Values): Promise<void> {
    if (!validateSignature()) return;
    await saveValues(values, strokes);
    haptics.playFeedback('success');
    setIsSaved(true);
  }

  return { padProps, isSaved, submitForm: useAction(() => form.handleSubmit(saveSignedValues)()) };
}
