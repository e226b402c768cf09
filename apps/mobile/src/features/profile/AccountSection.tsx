import { isLastOwner } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Power from 'lucide-react-native/icons/power';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { IconRow } from '../../ui/layout/IconRow';
import { ListGroup } from '../../ui/layout/ListGroup';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { SignOutSheet } from '../auth/SignOutSheet';
import { useMembers } from '../members/member-queries';

export function AccountSection({ unsentCount }: { unsentCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uid } = useRuntime();
  const { data: members = [] } = useMembers();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  function startDeletion(): void {
    if (isLastOwner(members, uid)) navigation.navigate('Ownership', { isDeletingAccount: true });
    else navigation.navigate('DeleteAccount');
  }

  return (
    <>
      <ListGroup leadingWidth={24}>
        <IconRow
          icon={KeyRound}
          title={t('profile.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <IconRow
          icon={Power}
          title={t('auth.signOut')}
          titleColor="danger"
          hasChevron={false}
          onPress={() => setIsSignOutOpen(true)}
        />
      </ListGroup>
      <SectionHeader title={t('profile.data')} />
      <ListGroup leadingWidth={24}>
        <IconRow icon={BookOpen} title={t('profile.licences.title')} onPress={() => navigation.navigate('Licences')} />
        <IconRow icon={Trash} title={t('profile.deletion.title')} titleColor="danger" onPress={startDeletion} />
      </ListGroup>
      {isSignOutOpen && <SignOutSheet unsentCount={unsentCount} onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
