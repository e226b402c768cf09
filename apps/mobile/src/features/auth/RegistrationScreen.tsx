import { type Credentials, displayNameSchema, emailSchema, ENDPOINTS, newPasswordSchema } from '@logbook/domain';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { FormTextField } from '../../ui/input/FormTextField';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { ScreenIntro } from '../../ui/layout/ScreenIntro';
import { EmailField } from './EmailField';
import { EmailVerificationFlow } from './EmailVerificationFlow';
import { NewPasswordField } from './NewPasswordField';
import { useSessionManager } from './session-context';

const formSchema = Joi.object<Credentials & { displayName: string }, true>({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function RegistrationScreen({ route }: ScreenProps<'Registration'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { createClient } = useSessionManager();
  const form = useSchemaForm(formSchema, { displayName: '', email: route.params.email, password: '' });

  return (
    <EmailVerificationFlow
      purpose="registration"
      stepCount={3}
      form={form}
      fetchSession={(values, code) =>
        createClient().fetchEndpoint(ENDPOINTS.registerAccount, { ...values, code, language })
      }
      renderFields={(submitForm) => (
        <>
          <ScreenIntro title={t('auth.registrationTitle')}>{t('auth.registrationIntro')}</ScreenIntro>
          <FormTextField
            control={form.control}
            name="displayName"
            label={t('auth.displayName')}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('email')}
          />
          <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
          <NewPasswordField
            control={form.control}
            name="password"
            label={t('auth.password')}
            onSubmitEditing={submitForm}
          />
        </>
      )}
    />
  );
}
