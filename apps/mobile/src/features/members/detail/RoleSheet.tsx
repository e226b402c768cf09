import { isLastOwner, type Member, ROLES } from '@logbook/domain';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../../../data/ConnectionNotice';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Notice } from '../../../ui/feedback/Notice';
import { Button } from '../../../ui/input/Button';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { BottomSheet } from '../../../ui/sheets/BottomSheet';
import { useMembers } from '../member-queries';
import { changeMemberRole } from '../membership-actions';

export function RoleSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { data: members = [] } = useMembers();
  const [role, setRole] = useState(member.role);
  const saveRole = useAction(() => changeMemberRole(runtime, member.uid, role).then(onClose));
  const isLocked = isLastOwner(members, member.uid);

  const actions = (
    <>
      {isLocked ? <Notice tone="info" icon={Info} text={t('members.lastOwnerHint')} /> : <ConnectionNotice />}
      <Button
        label={t('members.changeRole')}
        isDisabled={isLocked || role === member.role}
        isBusy={saveRole.isPending}
        onPress={saveRole.mutate}
      />
    </>
  );

  return (
    <BottomSheet title={t('members.role')} subtitle={member.displayName} isList actions={actions} onClose={onClose}>
      <ListGroup>
        {ROLES.map((option) => (
          <ListRow
            key={option}
            title={t(`members.roles.${option}`)}
            subtitle={t(`members.roleHints.${option}`)}
            selection={{ role: 'radio', isSelected: option === role }}
            onPress={() => setRole(option)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
