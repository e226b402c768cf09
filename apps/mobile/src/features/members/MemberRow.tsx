import type { Member } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/feedback/Avatar';
import { ListRow } from '../../ui/layout/ListRow';

export const MEMBER_AVATAR_SIZE = 36;

/** A member in the company settings. */
export function MemberRow({ member, subtitle }: { member: Member; subtitle?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={member.displayName}
      subtitle={subtitle}
      value={t(`members.roles.${member.role}`)}
      leading={<Avatar member={member} size={MEMBER_AVATAR_SIZE} />}
      onPress={() => navigation.navigate('Member', { uid: member.uid })}
    />
  );
}
