import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { RuntimeContext } from '../../data/runtime-context';
import { useUnsentItems } from '../../data/use-unsent-items';
import { Notice } from '../../ui/feedback/Notice';
import { useToast } from '../../ui/feedback/toast-store';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScreenIntro } from '../../ui/layout/ScreenIntro';
import { EmailText } from '../auth/EmailText';
import { PasswordConfirmationForm } from '../auth/PasswordConfirmationForm';
import { useSession, useSessionManager } from '../auth/session-context';
import { useDrafts } from '../log/drafts/draft-queries';
import { deleteAccount } from './profile-actions';

function UnsentWorkNotice(): ReactElement | null {
  const { t } = useTranslation();
  const unsentCount = useUnsentItems().data?.length ?? 0;
  const count = unsentCount + (useDrafts().data?.length ?? 0);
  return count > 0 ? <Notice tone="warning" icon={CloudOff} text={t('profile.deletion.unsent', { count })} /> : null;
}

/** Also serves an account without a membership, which has no runtime. */
export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const email = useSession()?.account.email ?? '';
  const runtime = use(RuntimeContext);
  const showToast = useToast();

  async function sendPassword(password: string): Promise<void> {
    await deleteAccount(sessionManager, runtime, password);
    showToast({ tone: 'success', text: t('profile.deletion.done') });
  }

  return (
    <Screen>
      <NavigationBar />
      <PasswordConfirmationForm
        submitLabel={t('profile.deletion.submit')}
        busyLabel={t('profile.deletion.busy')}
        sendPassword={sendPassword}
      >
        <ScreenIntro title={t('profile.deletion.title')}>
          <EmailText email={email} />
          {'\n'}
          {t('profile.deletion.intro')}
        </ScreenIntro>
        <Notice
          tone="warning"
          icon={Trash}
          title={t('profile.deletion.erasedTitle')}
          text={t('profile.deletion.erased')}
        />
        <Notice icon={Archive} title={t('profile.deletion.retainedTitle')} text={t('profile.deletion.retained')} />
        {runtime && <UnsentWorkNotice />}
      </PasswordConfirmationForm>
    </Screen>
  );
}
