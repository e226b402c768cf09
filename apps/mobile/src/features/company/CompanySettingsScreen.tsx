import { formatIco } from '@logbook/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingLabel } from '../../data/PendingLabel';
import { useRuntime } from '../../data/runtime-context';
import { SyncBanner } from '../../data/SyncBanner';
import { usePullToRefresh } from '../../data/use-pull-to-refresh';
import type { ScreenProps } from '../../navigation/routes';
import { BottomInset } from '../../ui/layout/BottomInset';
import { Row } from '../../ui/layout/Box';
import { IconRow } from '../../ui/layout/IconRow';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { useCurrentMember } from '../members/current-member';
import { MembersPreview } from '../members/MembersPreview';
import { renewInviteCode } from './company-actions';
import { CompanyLogo } from './CompanyLogo';
import { InviteCard } from './InviteCard';
import { WorkRulesSection } from './WorkRulesSection';

export function CompanySettingsScreen({ navigation }: ScreenProps<'CompanySettings'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { company } = useCurrentMember();
  const detailsText = company.ico ? `${t('company.ico')} ${formatIco(company.ico)}` : t('company.detailsHint');

  return (
    <Screen>
      <NavigationBar title={t('company.settings')} />
      <SyncBanner />
      <ScrollContent refresh={usePullToRefresh()}>
        <ListGroup>
          <ListRow
            title={company.name}
            subtitle={detailsText}
            leading={<CompanyLogo size={48} />}
            onPress={() => navigation.navigate('EditCompany')}
          />
          {company.isPending && (
            <Row paddingX="gutter" paddingY="sm">
              <PendingLabel />
            </Row>
          )}
        </ListGroup>
        {company.inviteCode !== undefined && (
          <InviteCard
            label={t('company.inviteCode')}
            hint={t('company.inviteHint')}
            inviteCode={company.inviteCode}
            renewCode={() => renewInviteCode(runtime)}
          />
        )}
        <MembersPreview />
        <WorkRulesSection />
        <ListGroup leadingWidth={24}>
          <IconRow
            icon={DoorOpen}
            title={t('company.ownership.title')}
            onPress={() => navigation.navigate('Ownership', { isDeletingAccount: false })}
          />
        </ListGroup>
        <BottomInset />
      </ScrollContent>
    </Screen>
  );
}
