import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/input/Button';
import { PickerField } from '../../../ui/input/PickerField';
import { getFirstName } from '../../members/first-name';
import { useMembers } from '../../members/member-queries';
import { MemberPickerSheet } from '../../members/MemberPickerSheet';

/** The project's members. A sole trader has no one to choose, and sees nothing. */
export function CrewField({
  memberUids,
  onChange,
}: {
  memberUids: string[];
  onChange: (memberUids: string[]) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const members = useMembers().data?.filter((member) => member.active) ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  if (members.length <= 1) return null;

  const crew = members.filter((member) => memberUids.includes(member.uid));
  return (
    <>
      <PickerField
        label={t('projects.crew')}
        valueText={crew.length > 0 ? crew.map(getFirstName).join(', ') : undefined}
        placeholder={t('projects.crewEmpty')}
        icon={Users}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemberPickerSheet
          title={t('projects.crew')}
          subtitle={t('projects.crewHint')}
          members={members}
          selectionRole="checkbox"
          selectedUids={memberUids}
          actions={<Button label={t('common.done')} onPress={closeSheet} />}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
