import { matchesQuery, type Member } from '@logbook/domain';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '../../data/SyncBanner';
import { usePullToRefresh } from '../../data/use-pull-to-refresh';
import type { ScreenProps } from '../../navigation/routes';
import { Notice } from '../../ui/feedback/Notice';
import { QueryView } from '../../ui/feedback/QueryView';
import { Button } from '../../ui/input/Button';
import { SearchField } from '../../ui/input/SearchField';
import { ActionBar } from '../../ui/layout/ActionBar';
import { ListGroup } from '../../ui/layout/ListGroup';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { useMembers } from './member-queries';
import { MEMBER_AVATAR_SIZE, MemberRow } from './MemberRow';
import { NewMemberSheet } from './NewMemberSheet';

function MemberGroup({ title, members }: { title: string; members: Member[] }): ReactElement | null {
  const { t } = useTranslation();
  if (members.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} detail={t('members.count', { count: members.length })} />
      <ListGroup leadingWidth={MEMBER_AVATAR_SIZE}>
        {members.map((member) => (
          <MemberRow key={member.uid} member={member} isDetailed />
        ))}
      </ListGroup>
    </>
  );
}

function MemberList({ members }: { members: Member[] }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingMembers = members.filter((member) => matchesQuery(query, [member.displayName, member.trade]));

  return (
    <ScrollContent refresh={usePullToRefresh()}>
      <SearchField label={t('members.search')} value={query} onChangeText={setQuery} />
      <MemberGroup title={t('members.active')} members={matchingMembers.filter((member) => member.active)} />
      <MemberGroup title={t('members.inactive')} members={matchingMembers.filter((member) => !member.active)} />
      {matchingMembers.length === 0 && <Notice icon={Search} text={t('members.noMatch')} />}
    </ScrollContent>
  );
}

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const [isNewMemberOpen, setIsNewMemberOpen] = useState(false);

  return (
    <Screen>
      <NavigationBar title={t('members.title')} />
      <SyncBanner />
      <QueryView query={useMembers()}>{(members) => <MemberList members={members} />}</QueryView>
      <ActionBar isUnderLongContent>
        <Button label={t('members.add')} icon={Plus} onPress={() => setIsNewMemberOpen(true)} />
      </ActionBar>
      {isNewMemberOpen && (
        <NewMemberSheet
          onCreated={(uid) => navigation.navigate('Member', { uid })}
          onClose={() => setIsNewMemberOpen(false)}
        />
      )}
    </Screen>
  );
}
