import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSyncState } from '../data/runtime-context';
import { useAction } from '../data/use-action';
import { useUnsentItems } from '../data/use-unsent-items';
import { SignOutSheet } from '../features/auth/SignOutSheet';
import { StateView } from '../ui/feedback/StateView';
import { Button } from '../ui/input/Button';
import { ActionBar } from '../ui/layout/ActionBar';
import { Column } from '../ui/layout/Box';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { AccessEndedView } from './AccessEndedView';
import { HomeSkeleton } from './home/HomeSkeleton';

/** Shown while the phone has no company data: before the first sync, or after the member was deactivated. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncState((state) => state.status);
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const retrySync = useAction(useRuntime().sync.requestSync);
  const unsentCount = useUnsentItems().data?.length ?? 0;
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  // Only a purge removes the company from a synced phone, which identifies a deactivation without a connection too.
  if (status === 'revoked' || (hasSynced && status !== 'online')) return <AccessEndedView />;

  if (status === 'connecting' || status === 'online') {
    return (
      <Screen>
        <ScreenHeader overline={t('common.appName')} title={t('sync.loadingCompany')} />
        <Column paddingX="gutter" paddingY="sm">
          <HomeSkeleton />
        </Column>
      </Screen>
    );
  }

  return (
    <Screen>
      <StateView illustration="error" title={t('common.loadFailed')} hint={t('sync.firstSyncHint')} />
      <ActionBar>
        <Button label={t('common.retry')} icon={RefreshCw} isBusy={retrySync.isPending} onPress={retrySync.mutate} />
        <Button label={t('auth.signOut')} variant="neutral" onPress={() => setIsSignOutOpen(true)} />
      </ActionBar>
      {isSignOutOpen && <SignOutSheet unsentCount={unsentCount} onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
