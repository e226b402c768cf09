import type { Member } from '@logbook/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { reactivateMember } from '../membership-actions';
import { getDeactivationTextKey } from './deactivation-text-key';

export function ReactivationBar({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const submitReactivation = useAction(() => reactivateMember(runtime, member.uid));

  return (
    <ActionBar isUnderLongContent>
      <Button
        label={t(`${getDeactivationTextKey(member)}.undo`)}
        icon={UserCheck}
        isBusy={submitReactivation.isPending}
        onPress={submitReactivation.mutate}
      />
    </ActionBar>
  );
}
