import { LANGUAGES } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Power from 'lucide-react-native/icons/power';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ICON_TILE_SIZE, IconTile } from '../../ui/feedback/IconTile';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { ShareIcon } from '../../ui/platform-icons';
import { SignOutSheet } from '../auth/SignOutSheet';
import { CompanyLogo } from '../company/CompanyLogo';
import { useCurrentMember, useHasRole } from '../members/current-member';
import { PreferenceRow } from './PreferenceRow';
import { usePreferences } from './preferences';
import { ProfileHeader } from './ProfileHeader';
import { useSyncSummary } from './use-sync-summary';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, company } = useCurrentMember();
  const isManager = useHasRole('manager');
  const syncSummary = useSyncSummary();
  const { preferences, updatePreferences } = usePreferences();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen>
      <ScrollContent>
        <ProfileHeader />
        <ListGroup leadingWidth={ICON_TILE_SIZE}>
          <ListRow
            title={company.name}
            subtitle={t(`members.roles.${member.role}`)}
            leading={<CompanyLogo size={ICON_TILE_SIZE} />}
          />
          {isManager && (
            <ListRow
              title={t('reports.title')}
              subtitle={t('reports.description')}
              leading={<IconTile icon={ShareIcon} />}
              onPress={() => navigation.navigate('Export')}
            />
          )}
          <ListRow
            title={t('sync.title')}
            subtitle={syncSummary.text}
            subtitleColor={syncSummary.tone}
            leading={<IconTile icon={syncSummary.icon} tone={syncSummary.tone} />}
            onPress={() => navigation.navigate('Sync')}
          />
        </ListGroup>
        <SectionHeader title={t('profile.app')} />
        <ListGroup leadingWidth={24}>
          <PreferenceRow
            icon={SunMoon}
            title={t('profile.appearance')}
            options={['system', 'light', 'dark']}
            value={preferences.colorScheme}
            formatOption={(option) => t(`profile.options.${option}`)}
            saveValue={(colorScheme) => updatePreferences({ colorScheme })}
          />
          <PreferenceRow
            icon={Languages}
            title={t('profile.language')}
            options={['system', ...LANGUAGES]}
            value={preferences.language}
            formatOption={(option) => t(`profile.options.${option}`)}
            saveValue={(language) => updatePreferences({ language })}
          />
        </ListGroup>
        <ListGroup leadingWidth={24}>
          <ListRow
            title={t('auth.signOut')}
            titleColor="danger"
            leading={<Icon icon={Power} color="danger" />}
            hasChevron={false}
            onPress={() => setIsSignOutOpen(true)}
          />
        </ListGroup>
      </ScrollContent>
      {isSignOutOpen && <SignOutSheet unsentCount={syncSummary.unsentCount} onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
