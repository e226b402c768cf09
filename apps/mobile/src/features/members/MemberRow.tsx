import type { Member } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/feedback/Avatar';
import { ListRow } from '../../ui/layout/ListRow';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { useDetailJoin } from '../../ui/use-detail-join';

export const MEMBER_AVATAR_SIZE = 36;

/** A member in the company settings. `isDetailed` adds the trade and a missing account to the role. */
export function MemberRow({ member, isDetailed }: { member: Member; isDetailed?: boolean }): ReactElement {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const navigation = useNavigation();
  const roleText = t(`members.roles.${member.role}`);
  const accountText = !member.hasAccount && t('members.noAccount');
  const isLargeText = useIsLargeText();
  // A trade keeps its typed case, so it gets its own line where a comma would precede it.
  const details = isLargeText
    ? { detail: joinDetails([roleText, accountText]), subtitle: member.trade ?? undefined }
    : { subtitle: joinDetails([roleText, member.trade, accountText]) };

  return (
    <ListRow
      title={member.displayName}
      {...(isDetailed ? details : { value: roleText })}
      leading={<Avatar member={member} size={MEMBER_AVATAR_SIZE} />}
      onPress={() => navigation.navigate('Member', { uid: member.uid })}
    />
  );
}
