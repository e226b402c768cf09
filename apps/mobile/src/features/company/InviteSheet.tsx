import { formatInviteCode } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/input/Button';
import { Column } from '../../ui/layout/Box';
import { ShareIcon } from '../../ui/platform-icons';
import { BottomSheet } from '../../ui/sheets/BottomSheet';
import { Text } from '../../ui/Text';
import { completeInviteStep } from './company-actions';
import { useShareInvite } from './use-share-invite';

/** The invite step of the owner's checklist. Sharing does not complete it: Android does not report a cancelled share. */
export function InviteSheet({ inviteCode, onClose }: { inviteCode: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const shareInvite = useShareInvite();
  const sendInvitation = useAction(() => shareInvite(inviteCode).then(onClose));
  const skipInvitation = useAction(() => completeInviteStep(runtime).then(onClose));

  const actions = (
    <>
      <Button label={t('company.sendInvitation')} icon={ShareIcon} onPress={sendInvitation.mutate} />
      <Button label={t('company.workingAlone')} variant="neutral" onPress={skipInvitation.mutate} />
    </>
  );

  return (
    <BottomSheet title={t('company.inviteCode')} subtitle={t('company.inviteHint')} actions={actions} onClose={onClose}>
      <Column fill="surfaceInset" radius="button" align="center" paddingY="lg">
        <Text variant="largeTitle" selectable style={{ letterSpacing: 2 }}>
          {formatInviteCode(inviteCode)}
        </Text>
      </Column>
    </BottomSheet>
  );
}
