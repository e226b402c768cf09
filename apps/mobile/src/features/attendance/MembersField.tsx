import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/input/Button';
import { PickerField } from '../../ui/input/PickerField';
import { useMembers } from '../members/member-queries';
import { MemberPickerSheet } from '../members/MemberPickerSheet';

interface MembersFieldProps {
  label: string;
  selectionRole: 'radio' | 'checkbox';
  selectedUids: string[];
  error?: string;
  onChange: (selectedUids: string[]) => void;
}

/** Lists deactivated members last, because their final month can still need an entry. */
export function MembersField({ label, selectionRole, selectedUids, error, onChange }: MembersFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const selectedNames = members.filter(({ uid }) => selectedUids.includes(uid)).map((member) => member.displayName);

  function handleChange(uids: string[]): void {
    onChange(uids);
    if (selectionRole === 'radio') closeSheet();
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={selectedNames.join(', ') || t('common.choose')}
        icon={ChevronDown}
        isOpen={isOpen}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemberPickerSheet
          title={label}
          members={[...members].sort((left, right) => Number(right.active) - Number(left.active))}
          selectionRole={selectionRole}
          selectedUids={selectedUids}
          actions={selectionRole === 'checkbox' ? <Button label={t('common.done')} onPress={closeSheet} /> : undefined}
          onChange={handleChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
