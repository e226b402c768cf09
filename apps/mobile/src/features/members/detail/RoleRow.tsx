import type { Member } from '@logbook/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../../ui/layout/IconRow';
import { RoleSheet } from './RoleSheet';

export function RoleRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconRow
        icon={ShieldCheck}
        title={t('members.role')}
        value={t(`members.roles.${member.role}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RoleSheet member={member} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
