import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { SyncBanner } from '../../../data/SyncBanner';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { MonthView } from './MonthView';
import { OwnShiftActions } from './OwnShiftActions';

/** A worker's Attendance tab. */
export function OwnMonthScreen(): ReactElement {
  const { t } = useTranslation();
  const { uid } = useRuntime();
  return (
    <Screen>
      <ScreenHeader title={t('attendance.myTitle')} />
      <SyncBanner />
      <MonthView uid={uid} />
      <OwnShiftActions />
    </Screen>
  );
}
