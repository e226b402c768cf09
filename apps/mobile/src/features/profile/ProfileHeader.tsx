import type { ReactElement } from 'react';
import { Avatar } from '../../ui/feedback/Avatar';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { useSession } from '../auth/session-context';
import { useCurrentMember } from '../members/current-member';

export function ProfileHeader(): ReactElement {
  const { member } = useCurrentMember();
  const session = useSession();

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
    </Row>
  );
}
