import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Power from 'lucide-react-native/icons/power';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSyncState } from '../data/runtime-context';
import { useAction } from '../data/use-action';
import { useUnsentItems } from '../data/use-unsent-items';
import { useSessionManager } from '../features/auth/session-context';
import { SignOutSheet } from '../features/auth/SignOutSheet';
import { useDrafts } from '../features/log/drafts/draft-queries';
import { getRawTranscript } from '../features/log/drafts/log-draft';
import { UnsentItemCard } from '../features/profile/UnsentItemCard';
import { Notice } from '../ui/feedback/Notice';
import { StateMessage } from '../ui/feedback/StateView';
import { useDismissSuccessToastOnMount } from '../ui/feedback/toast-store';
import { Button } from '../ui/input/Button';
import { ActionBar } from '../ui/layout/ActionBar';
import { IconRow } from '../ui/layout/IconRow';
import { ListGroup } from '../ui/layout/ListGroup';
import { Screen } from '../ui/layout/Screen';
import { ScrollContent } from '../ui/layout/ScrollContent';
import { Text } from '../ui/Text';

/** What a deactivated member keeps: their unsent work, their drafts' text, and their account. */
export function AccessEndedView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: unsentItems } = useUnsentItems();
  const { data: drafts } = useDrafts();
  const isMembershipStale = useSyncState((state) => state.isMembershipStale);
  const retrySync = useAction(useRuntime().sync.requestSync);
  const { mutate: refreshIdentity, isPending: isRefreshing } = useAction(useSessionManager().refreshIdentity);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  useDismissSuccessToastOnMount();

  // The new membership has its own database, so switching to it hides the work that is left in this one.
  const hasNoLocalWork = unsentItems?.length === 0 && drafts?.length === 0;
  useEffect(() => {
    if (isMembershipStale && hasNoLocalWork) refreshIdentity();
  }, [isMembershipStale, hasNoLocalWork, refreshIdentity]);

  const unsentCount = unsentItems?.length ?? 0;
  return (
    <Screen>
      <ScrollContent>
        <StateMessage
          isInsideGutters
          illustration="noAccess"
          title={t('common.noAccess')}
          hint={t(isMembershipStale ? 'errors.stale_membership' : 'sync.revokedHint')}
          isCompact={!hasNoLocalWork}
        />
        {unsentCount + (drafts?.length ?? 0) > 0 && (
          <Notice tone="info" icon={Info} text={t('members.ended.localWork')}>
            {unsentCount > 0 && (
              <Button
                label={t('sync.showUnsent')}
                variant="onNotice"
                size="small"
                onPress={() => navigation.navigate('Sync')}
              />
            )}
          </Notice>
        )}
        {drafts?.map((draft) => (
          <UnsentItemCard key={draft.id} title={t('members.ended.draft')} recordedAt={draft.createdAt}>
            <Text selectable>
              {draft.form.formalText || getRawTranscript(draft) || t('members.ended.noTranscript')}
            </Text>
          </UnsentItemCard>
        ))}
        <ListGroup leadingWidth={24}>
          <IconRow
            icon={RefreshCw}
            title={t(retrySync.isPending ? 'sync.syncing' : 'common.retry')}
            hasChevron={false}
            onPress={retrySync.mutate}
          />
          <IconRow icon={Power} title={t('auth.signOut')} hasChevron={false} onPress={() => setIsSignOutOpen(true)} />
          <IconRow
            icon={Trash}
            title={t('profile.deletion.title')}
            titleColor="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScrollContent>
      <ActionBar>
        {isMembershipStale ? (
          <Button label={t('members.ended.openNewCompany')} isBusy={isRefreshing} onPress={refreshIdentity} />
        ) : (
          <Button label={t('members.ended.chooseCompany')} onPress={() => navigation.navigate('CompanySetup')} />
        )}
      </ActionBar>
      {isSignOutOpen && <SignOutSheet unsentCount={0} onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
