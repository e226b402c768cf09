import type { Member } from '@logbook/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { Column } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { InviteCard } from '../../company/InviteCard';
import { renewPersonalInviteCode } from '../membership-actions';

export function PersonalInviteCard({ member: { uid, inviteCode } }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const renewCode = (): Promise<void> => renewPersonalInviteCode(runtime, uid);
  const createCode = useAction(renewCode);
  const label = t('members.personalCode.title');
  const hint = t('members.personalCode.hint');
  if (inviteCode) return <InviteCard label={label} hint={hint} inviteCode={inviteCode} renewCode={renewCode} />;

  return (
    <Column fill="surface" radius="button" gap="md" padding="gutter">
      <Column>
        <Text variant="label">{label}</Text>
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      </Column>
      <Button
        label={t('members.personalCode.create')}
        icon={UserPlus}
        isBusy={createCode.isPending}
        onPress={createCode.mutate}
      />
    </Column>
  );
}
