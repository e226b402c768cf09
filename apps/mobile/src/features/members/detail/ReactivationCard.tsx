import type { Member } from '@logbook/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Notice } from '../../../ui/feedback/Notice';
import { Button } from '../../../ui/input/Button';
import { reactivateMember } from '../membership-actions';

export function ReactivationCard({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const submitReactivation = useAction(() => reactivateMember(runtime, member.uid));

  return (
    <>
      <Notice
        tone="warning"
        icon={UserX}
        title={t('members.deactivation.doneTitle')}
        text={t('members.deactivation.doneText')}
      />
      <Button
        label={t('members.deactivation.undo')}
        icon={UserCheck}
        isBusy={submitReactivation.isPending}
        onPress={submitReactivation.mutate}
      />
    </>
  );
}
