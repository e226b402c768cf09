import type { Member } from '@logbook/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingLabel } from '../../data/PendingLabel';
import { useRuntime } from '../../data/runtime-context';
import { SyncBanner } from '../../data/SyncBanner';
import type { Local } from '../../database/record-queries';
import type { ScreenProps } from '../../navigation/routes';
import { Avatar } from '../../ui/feedback/Avatar';
import { Notice } from '../../ui/feedback/Notice';
import { StateView } from '../../ui/feedback/StateView';
import { IconButton } from '../../ui/input/IconButton';
import { BottomInset } from '../../ui/layout/BottomInset';
import { DetailHeader } from '../../ui/layout/DetailHeader';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { getDeactivationTextKey } from './detail/deactivation-text-key';
import { DeactivationRow } from './detail/DeactivationRow';
import { MemberDetailRows } from './detail/MemberDetailRows';
import { PersonalInviteCard } from './detail/PersonalInviteCard';
import { ReactivationBar } from './detail/ReactivationBar';
import { useMember } from './member-queries';

/** The scroll offset beyond which the name's first line is out of view. */
const NAME_BOTTOM_OFFSET = 56;

function MemberHeader({ member }: { member: Local<Member> }): ReactElement {
  const { t } = useTranslation();

  return (
    <DetailHeader
      leading={<Avatar member={member} size={64} />}
      title={member.displayName}
      subtitle={t(member.hasAccount ? 'members.accountAttached' : 'members.accountMissing')}
    >
      {member.isPending && <PendingLabel />}
    </DetailHeader>
  );
}

export function MemberScreen({ navigation, route }: ScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation();
  const { uid } = useRuntime();
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);
  const member = useMember(route.params.uid);

  return (
    <Screen>
      <NavigationBar
        title={isHeaderHidden ? member?.displayName : t('members.member')}
        trailing={
          member && (
            <IconButton
              icon={Pencil}
              label={t('members.edit')}
              onPress={() => navigation.navigate('EditMember', { member })}
            />
          )
        }
      />
      <SyncBanner />
      {member ? (
        <ScrollContent
          onScroll={({ nativeEvent }) => setIsHeaderHidden(nativeEvent.contentOffset.y > NAME_BOTTOM_OFFSET)}
        >
          <MemberHeader member={member} />
          {!member.active && (
            <Notice
              tone="warning"
              icon={UserX}
              title={t(`${getDeactivationTextKey(member)}.doneTitle`)}
              text={t('members.deactivation.doneText')}
            />
          )}
          {member.active && !member.hasAccount && <PersonalInviteCard member={member} />}
          <MemberDetailRows member={member} />
          {member.active && member.uid !== uid && <DeactivationRow member={member} />}
          <BottomInset />
        </ScrollContent>
      ) : (
        <StateView illustration="empty" title={t('members.noMatch')} hint={t('errors.not_found')} />
      )}
      {member && !member.active && <ReactivationBar member={member} />}
    </Screen>
  );
}
