import { type Credentials, ENDPOINTS } from '@logbook/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { ErrorNotice } from '../../data/ErrorNotice';
import { Notice } from '../../ui/feedback/Notice';
import { Button } from '../../ui/input/Button';
import { PasswordField } from '../../ui/input/PasswordField';
import { TextButton } from '../../ui/input/TextButton';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { Column, Row } from '../../ui/layout/Box';
import { FormBody } from '../../ui/layout/FormBody';
import { SPACING } from '../../ui/theme/metrics';
import { EmailField } from './EmailField';
import { useSessionManager } from './session-context';
import { SignInHero } from './SignInHero';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { state, createClient, storeSession } = useSessionManager();
  const expiredEmail = useStore(state, (sessionState) => sessionState.expiredEmail);
  const form = useSchemaForm(ENDPOINTS.createSession.inputSchema, { email: expiredEmail ?? '', password: '' });
  const signIn = useMutation({
    mutationFn: async (credentials: Credentials) =>
      storeSession(await createClient().fetchEndpoint(ENDPOINTS.createSession, credentials)),
  });
  const submitForm = (): void => void form.handleSubmit((credentials) => signIn.mutate(credentials))();
  const hasFormMessage = expiredEmail !== null || signIn.isError || Object.keys(form.formState.errors).length > 0;

  const actions = (
    <>
      <Button
        label={t(signIn.isPending ? 'auth.signingIn' : 'auth.signIn')}
        isBusy={signIn.isPending}
        onPress={submitForm}
      />
      <Button
        label={t('auth.createAccount')}
        variant="neutral"
        onPress={() => navigation.navigate('Registration', { email: form.getValues('email') })}
      />
    </>
  );

  return (
    <Column isFlexible fill="background">
      {isFocused && <StatusBar barStyle="light-content" />}
      <FormBody actions={actions} contentStyle={{ flexGrow: 1 }}>
        <SignInHero hasFormMessage={hasFormMessage} />
        <Column gap="sm" paddingX="gutter" style={{ paddingTop: SPACING.lg }}>
          {expiredEmail !== null && !signIn.error && <Notice tone="info" icon={Info} text={t('auth.sessionExpired')} />}
          <ErrorNotice error={signIn.error} />
          <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
          <PasswordField
            control={form.control}
            name="password"
            label={t('auth.password')}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          <Row justify="flex-end" paddingY="md">
            <TextButton
              label={t('auth.forgotPassword')}
              onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
            />
          </Row>
        </Column>
      </FormBody>
    </Column>
  );
}
