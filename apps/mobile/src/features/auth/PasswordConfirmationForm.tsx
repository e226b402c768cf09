import { passwordConfirmationSchema } from '@logbook/domain';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../../data/ConnectionNotice';
import { ErrorNotice } from '../../data/ErrorNotice';
import { RuntimeContext } from '../../data/runtime-context';
import { Button } from '../../ui/input/Button';
import { PasswordField } from '../../ui/input/PasswordField';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { FormBody } from '../../ui/layout/FormBody';
import { usePasswordSubmission } from './use-password-submission';

interface PasswordConfirmationFormProps {
  /** The consequences, which the user reads before the password field. */
  children: ReactNode;
  submitLabel: string;
  busyLabel: string;
  sendPassword: (password: string) => Promise<void>;
}

/** The body of a screen whose action is irreversible. Only its button submits, never the keyboard. */
export function PasswordConfirmationForm({
  children,
  submitLabel,
  busyLabel,
  sendPassword,
}: PasswordConfirmationFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordConfirmationSchema, { password: '' });
  const submission = usePasswordSubmission(form, ({ password }) => sendPassword(password));
  // An account without a membership has no runtime, and so no sync status.
  const hasRuntime = use(RuntimeContext) !== null;

  const actions = (
    <>
      {submission.error ? <ErrorNotice error={submission.error} /> : hasRuntime && <ConnectionNotice />}
      <Button
        label={submission.isPending ? busyLabel : submitLabel}
        variant="danger"
        isBusy={submission.isPending}
        onPress={submission.mutate}
      />
    </>
  );

  return (
    <FormBody actions={actions}>
      {children}
      <PasswordField
        control={form.control}
        name="password"
        label={t('profile.password.confirm')}
        autoComplete="current-password"
        enterKeyHint="done"
      />
    </FormBody>
  );
}
