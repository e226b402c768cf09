import { ENDPOINTS } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../../data/ConnectionNotice';
import { ErrorNotice } from '../../data/ErrorNotice';
import { useRuntime } from '../../data/runtime-context';
import type { ScreenProps } from '../../navigation/routes';
import { useToast } from '../../ui/feedback/toast-store';
import { Button } from '../../ui/input/Button';
import { PasswordField } from '../../ui/input/PasswordField';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { FormBody } from '../../ui/layout/FormBody';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScreenIntro } from '../../ui/layout/ScreenIntro';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { NewPasswordField } from '../auth/NewPasswordField';
import { usePasswordSubmission } from '../auth/use-password-submission';
import { changePassword } from './profile-actions';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useToast();
  const form = useSchemaForm(ENDPOINTS.changePassword.inputSchema, { password: '', newPassword: '' });
  const submission = usePasswordSubmission(form, async (input) => {
    await changePassword(runtime, input);
    showToast({ tone: 'success', text: t('profile.password.changed') });
    if (navigation.isFocused()) navigation.goBack();
  });

  const actions = (
    <>
      {submission.error ? <ErrorNotice error={submission.error} /> : <ConnectionNotice />}
      <Button label={t('profile.password.save')} isBusy={submission.isPending} onPress={submission.mutate} />
    </>
  );

  return (
    <Screen>
      <NavigationBar leaveAction="close" />
      <FormBody actions={actions}>
        <ScreenIntro title={t('profile.password.title')}>{t('profile.password.intro')}</ScreenIntro>
        <PasswordField
          control={form.control}
          name="password"
          label={t('profile.password.current')}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <Text variant="detail" color="textSecondary" style={{ marginTop: -SPACING.xs, marginBottom: SPACING.gutter }}>
          {t('profile.password.forgottenHint')}
        </Text>
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          onSubmitEditing={() => submission.mutate()}
        />
      </FormBody>
    </Screen>
  );
}
