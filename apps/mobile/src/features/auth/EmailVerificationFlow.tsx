import { type CodePurpose, type Credentials, ENDPOINTS, type Session } from '@logbook/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../data/ErrorNotice';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/input/Button';
import { FormBody } from '../../ui/layout/FormBody';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { CodeStep } from './CodeStep';
import { useSessionManager } from './session-context';

interface EmailVerificationFlowProps<Values extends Credentials> {
  purpose: CodePurpose;
  stepCount: number;
  form: UseFormReturn<Values>;
  /** Exchanges the form's values and the e-mailed code for a session. */
  fetchSession: (values: Values, code: string) => Promise<Session>;
  renderFields: (submitForm: () => void) => ReactNode;
}

/** A form followed by the code step. Both are one screen, so that the password never enters navigation state. */
export function EmailVerificationFlow<Values extends Credentials>(
  props: EmailVerificationFlowProps<Values>,
): ReactElement {
  const { purpose, stepCount, form, fetchSession, renderFields } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { createClient, storeSession } = useSessionManager();
  const [submittedValues, setSubmittedValues] = useState<Values | null>(null);
  const returnToForm = (): void => setSubmittedValues(null);

  async function sendCode(values: Values): Promise<void> {
    await createClient().fetchEndpoint(ENDPOINTS.sendVerificationCode, { email: values.email, purpose, language });
    setSubmittedValues(values);
  }

  const codeRequest = useMutation({ mutationFn: sendCode });
  const submitForm = (): void => void form.handleSubmit((values) => codeRequest.mutate(values))();
  usePreventRemove(submittedValues !== null, returnToForm);

  return (
    <Screen>
      <NavigationBar subtitle={t('auth.step', { step: submittedValues ? 2 : 1, stepCount })} />
      {submittedValues ? (
        <CodeStep
          email={submittedValues.email}
          verifyCode={async (code) => storeSession(await fetchSession(submittedValues, code))}
          resendCode={() => sendCode(submittedValues)}
          onChangeEmail={returnToForm}
        />
      ) : (
        <FormBody
          actions={
            <>
              <ErrorNotice error={codeRequest.error} />
              <Button
                label={t(codeRequest.isPending ? 'auth.sendingCode' : 'auth.sendCode')}
                isBusy={codeRequest.isPending}
                onPress={submitForm}
              />
            </>
          }
        >
          {renderFields(submitForm)}
        </FormBody>
      )}
    </Screen>
  );
}
