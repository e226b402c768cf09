import { MIN_PASSWORD_LENGTH } from '@logbook/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormTextFieldProps } from '../../ui/input/FormTextField';
import { PasswordField } from '../../ui/input/PasswordField';

export function NewPasswordField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      enterKeyHint="go"
      placeholder={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
}
