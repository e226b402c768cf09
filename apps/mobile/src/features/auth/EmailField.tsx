import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '../../ui/input/FormTextField';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/metrics';

export function EmailField<Values extends FieldValues>(props: Omit<FormTextFieldProps<Values>, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
