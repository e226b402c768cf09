import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/feedback/Avatar';
import { IconButton } from '../../ui/input/IconButton';
import { Column } from '../../ui/layout/Box';
import { DetailHeader } from '../../ui/layout/DetailHeader';
import { useSession } from '../auth/session-context';
import { useCurrentMember } from '../members/current-member';
import { NameSheet } from './NameSheet';

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const { member } = useCurrentMember();
  const session = useSession();
  const [isNameOpen, setIsNameOpen] = useState(false);

  return (
    <Column paddingY="xs">
      <DetailHeader
        leading={<Avatar member={member} size={72} />}
        title={member.displayName}
        subtitle={session?.account.email}
        trailing={
          <IconButton
            icon={Pencil}
            color="textSecondary"
            label={t('profile.editName')}
            onPress={() => setIsNameOpen(true)}
          />
        }
      />
      {isNameOpen && <NameSheet onClose={() => setIsNameOpen(false)} />}
    </Column>
  );
}
