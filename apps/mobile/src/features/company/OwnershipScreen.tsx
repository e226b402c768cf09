import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../../data/ConnectionNotice';
import { useRuntime } from '../../data/runtime-context';
import type { ScreenProps } from '../../navigation/routes';
import { ICON_TILE_SIZE, IconTile } from '../../ui/feedback/IconTile';
import { BottomInset } from '../../ui/layout/BottomInset';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScreenIntro } from '../../ui/layout/ScreenIntro';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { useMembers } from '../members/member-queries';
import { TransferSheet } from './TransferSheet';

/** The two ways for an owner to leave: handing the company over, or closing it. */
export function OwnershipScreen({ navigation, route }: ScreenProps<'Ownership'>): ReactElement {
  const { t } = useTranslation();
  const { uid } = useRuntime();
  const { data: members = [] } = useMembers();
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  const successors = members.filter((member) => member.active && member.hasAccount && member.uid !== uid);
  const hasSuccessor = successors.length > 0;

  return (
    <Screen>
      <NavigationBar />
      <ScrollContent>
        <ScreenIntro title={t('company.ownership.title')}>
          {t(route.params.isDeletingAccount ? 'company.ownership.deletionIntro' : 'company.ownership.intro')}
        </ScreenIntro>
        <ListGroup leadingWidth={ICON_TILE_SIZE}>
          <ListRow
            title={t('company.transfer.title')}
            titleColor={hasSuccessor ? undefined : 'textSecondary'}
            subtitle={t(hasSuccessor ? 'company.transfer.hint' : 'company.transfer.noSuccessor')}
            leading={<IconTile icon={ArrowRightLeft} />}
            onPress={hasSuccessor ? () => setIsTransferOpen(true) : undefined}
          />
          <ListRow
            title={t('company.closing.title')}
            subtitle={t('company.closing.hint')}
            leading={<IconTile icon={Lock} tone="danger" />}
            onPress={() => navigation.navigate('CloseCompany')}
          />
        </ListGroup>
        <ConnectionNotice />
        <BottomInset />
      </ScrollContent>
      {isTransferOpen && <TransferSheet successors={successors} onClose={() => setIsTransferOpen(false)} />}
    </Screen>
  );
}
