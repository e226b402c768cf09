import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSyncState } from '../data/runtime-context';
import { useAction } from '../data/use-action';
import { useUnsentItems } from '../data/use-unsent-items';
import { SignOutSheet } from '../features/auth/SignOutSheet';
import { ListSkeleton } from '../ui/feedback/Skeleton';
import { StateView } from '../ui/feedback/StateView';
import { Button } from '../ui/input/Button';
import { ActionBar } from '../ui/layout/ActionBar';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';

/** Shown while the phone has no company data: before the first sync, or after the member was deactivated. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncState((state) => state.status);
  const retrySync = useAction(useRuntime().sync.requestSync);
  const unsentCount = useUnsentItems().data?.length ?? 0;
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  if (status === 'connecting' || status === 'online') {
    return (
      <Screen>
        <ScreenHeader overline={t('common.appName')} title={t('sync.loadingCompany')} />
        <ListSkeleton />
      </Screen>
    );
  }

  return (
    <Screen>
      {status === 'revoked' ? (
        <StateView illustration="noAccess" title={t('common.noAccess')} hint={t('sync.revokedHint')} />
      ) : (
        <StateView illustration="error" title={t('common.loadFailed')} hint={t('sync.firstSyncHint')} />
      )}
      <ActionBar>
        {unsentCount > 0 && (
          <Button label={t('sync.showUnsent')} variant="neutral" onPress={() => navigation.navigate('Sync')} />
        )}
        <Button label={t('common.retry')} icon={RefreshCw} isBusy={retrySync.isPending} onPress={retrySync.mutate} />
        <Button label={t('auth.signOut')} variant="neutral" onPress={() => setIsSignOutOpen(true)} />
      </ActionBar>
      {isSignOutOpen && <SignOutSheet unsentCount={unsentCount} onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
