import { formatInviteCode } from '@logbook/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../../data/ConnectionNotice';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/input/Button';
import { Column } from '../../ui/layout/Box';
import { ControlRow } from '../../ui/layout/ControlRow';
import { ShareIcon } from '../../ui/platform-icons';
import { MessageSheet } from '../../ui/sheets/MessageSheet';
import { Text } from '../../ui/Text';
import { useShareInvite } from './use-share-invite';

interface InviteCardProps {
  label: string;
  hint: string;
  inviteCode: string;
  renewCode: () => Promise<void>;
}

/** The invite code of the company or of one member, with sharing and renewal. */
export function InviteCard({ label, hint, inviteCode, renewCode }: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const [isRenewalOpen, setIsRenewalOpen] = useState(false);
  const shareInvite = useAction(useShareInvite());
  const closeRenewal = (): void => setIsRenewalOpen(false);
  const confirmRenewal = useAction(() => renewCode().then(closeRenewal));

  return (
    <Column fill="surface" radius="button" gap="md" padding="gutter">
      <Column>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="largeTitle" selectable style={{ letterSpacing: 2 }}>
          {formatInviteCode(inviteCode)}
        </Text>
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      </Column>
      <ControlRow weights={[3, 2]}>
        <Button label={t('company.invite')} icon={ShareIcon} onPress={() => shareInvite.mutate(inviteCode)} />
        <Button label={t('common.change')} variant="neutral" onPress={() => setIsRenewalOpen(true)} />
      </ControlRow>
      {isRenewalOpen && (
        <MessageSheet
          icon={RefreshCw}
          tone="warning"
          title={t('company.renewal.title')}
          text={t('company.renewal.text')}
          buttons={[
            { label: t('company.renewal.submit'), isBusy: confirmRenewal.isPending, onPress: confirmRenewal.mutate },
            { label: t('common.keep'), variant: 'neutral', onPress: closeRenewal },
          ]}
          hasUrgentContent
          onClose={closeRenewal}
        >
          <ConnectionNotice />
        </MessageSheet>
      )}
    </Column>
  );
}
