import { isSignatureDrawn, type SignatureStrokes } from '@logbook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureFeedback } from '../../../ui/feedback/use-feedback';
import type { SignaturePadProps } from '../../../ui/input/SignaturePad';

interface SignatureField {
  strokes: SignatureStrokes;
  padProps: Omit<SignaturePadProps, 'label'>;
  /** Returns whether the pad holds a signature. A toast repeats the error, because the pad can be scrolled away. */
  validateSignature: () => boolean;
}

export function useSignatureField(): SignatureField {
  const { t } = useTranslation();
  const showFailure = useFailureFeedback();
  const [strokes, setStrokes] = useState<SignatureStrokes>([]);
  const [showsError, setShowsError] = useState(false);
  const isDrawn = isSignatureDrawn(strokes);

  function validateSignature(): boolean {
    if (isDrawn) return true;
    setShowsError(true);
    showFailure(t('signing.missing'));
    return false;
  }

  const error = showsError && !isDrawn ? t('signing.required') : undefined;
  return { strokes, padProps: { strokes, error, onChange: setStrokes }, validateSignature };
}
