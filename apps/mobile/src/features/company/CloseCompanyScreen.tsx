import type { ReportType } from '@logbook/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { useToday } from '../../data/use-now';
import type { ScreenProps } from '../../navigation/routes';
import { Notice } from '../../ui/feedback/Notice';
import { useToast } from '../../ui/feedback/toast-store';
import { IconRow } from '../../ui/layout/IconRow';
import { ListGroup } from '../../ui/layout/ListGroup';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScreenIntro } from '../../ui/layout/ScreenIntro';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { ShareIcon } from '../../ui/platform-icons';
import { PasswordConfirmationForm } from '../auth/PasswordConfirmationForm';
import { useCurrentMember } from '../members/current-member';
import { getCompanyRange } from '../reports/full-ranges';
import { closeCompany } from './company-actions';

const EXPORT_TYPES: ReportType[] = ['log', 'attendance'];

export function CloseCompanyScreen({ navigation }: ScreenProps<'CloseCompany'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { name } = useCurrentMember().company;
  const showToast = useToast();
  const today = useToday();
  const openExport = useAction(async (type: ReportType) => {
    navigation.navigate('Export', { type, range: await getCompanyRange(runtime.store.database, type, today) });
  });

  async function sendPassword(password: string): Promise<void> {
    await closeCompany(runtime, password);
    showToast({ tone: 'success', text: t('company.closing.done') });
  }

  return (
    <Screen>
      <NavigationBar />
      <PasswordConfirmationForm
        submitLabel={t('company.closing.submit')}
        busyLabel={t('company.closing.busy')}
        sendPassword={sendPassword}
      >
        <ScreenIntro title={t('company.closing.title')}>{t('company.closing.intro', { name })}</ScreenIntro>
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('company.closing.exportTitle')}
          text={t('company.closing.exportText')}
        />
        <ListGroup leadingWidth={24}>
          {EXPORT_TYPES.map((type) => (
            <IconRow
              key={type}
              icon={ShareIcon}
              title={t(`company.closing.exports.${type}`)}
              subtitle={t(`company.closing.exportHints.${type}`)}
              onPress={() => openExport.mutate(type)}
            />
          ))}
        </ListGroup>
        <SectionHeader title={t('company.closing.confirmation')} />
      </PasswordConfirmationForm>
    </Screen>
  );
}
