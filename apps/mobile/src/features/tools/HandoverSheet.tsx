import type { Member, Tool } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/input/Button';
import { useMembers } from '../members/member-queries';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { useRecipientProjects } from './recipient-projects';
import { MOVE_ICONS } from './tool-icons';
import { useToolMover } from './use-tool-mover';

export function HandoverSheet({ tool, onClose }: { tool: Tool; onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { submitMove } = useToolMover(tool);
  const { data: members = [] } = useMembers();
  const { data: projectByUid } = useRecipientProjects(tool);
  const [selectedUids, setSelectedUids] = useState<string[]>([]);
  // The order depends on `projectByUid`, and rows must not move under a finger.
  if (!projectByUid) return null;
  const holder = members.find(({ uid }) => uid === tool.holderUid);
  const holderText = holder ? t('tools.heldBy', { name: holder.displayName }) : t('tools.statuses.in_store');
  const isOnToolProject = ({ uid }: Member): boolean => projectByUid.get(uid)?.id === tool.projectId;
  const recipients = members
    .filter((member) => member.active && member !== holder)
    .sort((left, right) => Number(isOnToolProject(right)) - Number(isOnToolProject(left)));
  const recipient = recipients.find(({ uid }) => selectedUids.includes(uid));

  function confirmHandover(): void {
    submitMove({ kind: 'handover', recipientUid: recipient?.uid });
    onClose();
  }

  return (
    <MemberPickerSheet
      title={t('tools.chooseRecipient')}
      subtitle={tool.name}
      caption={holderText}
      members={recipients}
      findSubtitle={({ uid }) => projectByUid.get(uid)?.name}
      selectionRole="radio"
      selectedUids={selectedUids}
      onChange={setSelectedUids}
      actions={
        <Button
          label={t('tools.confirmHandover')}
          icon={MOVE_ICONS.handover}
          isDisabled={!recipient}
          onPress={confirmHandover}
        />
      }
      onClose={onClose}
    />
  );
}
