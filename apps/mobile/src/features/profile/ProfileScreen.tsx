import { type Language, LANGUAGES } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { ICON_TILE_SIZE, IconTile } from '../../ui/feedback/IconTile';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { ShareIcon } from '../../ui/platform-icons';
import { useDetailJoin } from '../../ui/use-detail-join';
import { AlertsRow } from '../alerts/AlertsRow';
import { CompanyLogo } from '../company/CompanyLogo';
import { useCurrentMember, useHasRole } from '../members/current-member';
import { AccountSection } from './AccountSection';
import { PermissionsRow } from './PermissionsRow';
import { PreferenceRow } from './PreferenceRow';
import { updateProfile } from './profile-actions';
import { ProfileHeader } from './ProfileHeader';
import { usePreferences } from './use-preferences';
import { useSyncSummary } from './use-sync-summary';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const navigation = useNavigation();
  const { member, company } = useCurrentMember();
  const isManager = useHasRole('manager');
  const isOwner = useHasRole('owner');
  const runtime = useRuntime();
  const syncSummary = useSyncSummary();
  const { preferences, updatePreferences } = usePreferences();

  async function saveLanguage(language: Language | 'system'): Promise<void> {
    await updatePreferences({ language });
    await updateProfile(runtime, {
      language: language === 'system' ? runtime.services.appearance.getLanguage() : language,
    });
  }

  return (
    <Screen>
      <ScrollContent>
        <ProfileHeader />
        <ListGroup leadingWidth={ICON_TILE_SIZE}>
          <ListRow
            title={company.name}
            subtitle={joinDetails([t(`members.roles.${member.role}`), isOwner && t('profile.ownerHint')])}
            leading={<CompanyLogo size={ICON_TILE_SIZE} />}
            onPress={isOwner ? () => navigation.navigate('CompanySettings') : undefined}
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
          <AlertsRow />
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
            saveValue={saveLanguage}
          />
          <PermissionsRow />
        </ListGroup>
        <AccountSection unsentCount={syncSummary.unsentCount} />
      </ScrollContent>
    </Screen>
  );
}
