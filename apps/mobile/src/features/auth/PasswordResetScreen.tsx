import { type Credentials, emailSchema, ENDPOINTS, newPasswordSchema } from '@logbook/domain';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { ScreenIntro } from '../../ui/layout/ScreenIntro';
import { EmailField } from './EmailField';
import { EmailVerificationFlow } from './EmailVerificationFlow';
import { NewPasswordField } from './NewPasswordField';
import { useSessionManager } from './session-context';

const formSchema = Joi.object<Credentials, true>({ email: emailSchema, password: newPasswordSchema });

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const { createClient } = useSessionManager();
  const form = useSchemaForm(formSchema, { email: route.params.email, password: '' });

  return (
    <EmailVerificationFlow
      purpose="password_reset"
      stepCount={2}
      form={form}
      fetchSession={(values, code) => createClient().fetchEndpoint(ENDPOINTS.resetPassword, { ...values, code })}
      renderFields={(submitForm) => (
        <>
          <ScreenIntro title={t('auth.resetTitle')}>{t('auth.resetIntro')}</ScreenIntro>
          <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
          <NewPasswordField
            control={form.control}
            name="password"
            label={t('auth.newPassword')}
            onSubmitEditing={submitForm}
          />
        </>
      )}
    />
  );
}
