import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/feedback/Avatar';
import { IconButton } from '../../ui/input/IconButton';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { useSession } from '../auth/session-context';
import { useCurrentMember } from '../members/current-member';
import { NameSheet } from './NameSheet';

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const { member } = useCurrentMember();
  const session = useSession();
  const [isNameOpen, setIsNameOpen] = useState(false);

  return (
    <Row gap="gutter" paddingY="md">
      <Avatar member={member} size={72} />
      <Column isFlexible>
        <Text variant="largeTitle" role="heading">
          {member.displayName}
        </Text>
        <Text variant="detail" color="textSecondary">
          {session?.account.email}
        </Text>
      </Column>
      <IconButton
        icon={Pencil}
        color="textSecondary"
        label={t('profile.editName')}
        onPress={() => setIsNameOpen(true)}
      />
      {isNameOpen && <NameSheet onClose={() => setIsNameOpen(false)} />}
    </Row>
  );
}
