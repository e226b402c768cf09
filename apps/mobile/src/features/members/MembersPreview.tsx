import { ROLES } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Square } from '../../ui/layout/Box';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { Text } from '../../ui/Text';
import { useMembers } from './member-queries';
import { MEMBER_AVATAR_SIZE, MemberRow } from './MemberRow';

const PREVIEW_MEMBER_COUNT = 4;

/** The first active members by descending role, and a link to the full list. */
export function MembersPreview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: members = [] } = useMembers();
  const activeMembers = members
    .filter((member) => member.active)
    .sort((left, right) => ROLES.indexOf(right.role) - ROLES.indexOf(left.role));
  const hiddenCount = activeMembers.length - PREVIEW_MEMBER_COUNT;

  return (
    <>
      <SectionHeader title={t('members.title')} detail={t('members.count', { count: activeMembers.length })} />
      <ListGroup leadingWidth={MEMBER_AVATAR_SIZE}>
        {activeMembers.slice(0, PREVIEW_MEMBER_COUNT).map((member) => (
          <MemberRow key={member.uid} member={member} />
        ))}
        <ListRow
          title={t('members.all')}
          leading={
            <Square size={MEMBER_AVATAR_SIZE} fill="surfaceMuted" radius="round">
              {hiddenCount > 0 ? (
                <Text variant="caption" maxFontSizeMultiplier={1}>
                  +{hiddenCount}
                </Text>
              ) : (
                <Icon icon={Users} size={18} />
              )}
            </Square>
          }
          onPress={() => navigation.navigate('Members')}
        />
      </ListGroup>
    </>
  );
}
