import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { useSessionManager } from './session-context';

export function SignOutSheet({ unsentCount, onClose }: { unsentCount: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useAction(useSessionManager().signOut);

  return (
    <ConfirmSheet
      icon={Power}
      title={t('auth.signOutTitle')}
      text={unsentCount > 0 ? t('auth.signOutUnsent', { count: unsentCount }) : t('auth.signOutText')}
      confirmLabel={t('auth.signOut')}
      cancelLabel={t('common.cancel')}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
