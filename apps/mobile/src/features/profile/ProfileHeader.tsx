import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/feedback/Avatar';
import { IconButton } from '../../ui/input/IconButton';
import { Column } from '../../ui/layout/Box';
import { DetailHeader } from '../../ui/layout/DetailHeader';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/metrics';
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
        leading={<Avatar member={member} size={64} />}
        title={member.displayName}
        trailing={
          <IconButton
            icon={Pencil}
            color="textSecondary"
            label={t('profile.editName')}
            onPress={() => setIsNameOpen(true)}
          />
        }
      >
        <Text
          variant="detail"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {session?.account.email}
        </Text>
      </DetailHeader>
      {isNameOpen && <NameSheet onClose={() => setIsNameOpen(false)} />}
    </Column>
  );
}
