import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { SyncBanner } from '../../../data/SyncBanner';
import type { ScreenProps } from '../../../navigation/routes';
import { BottomInset } from '../../../ui/layout/BottomInset';
import { Column } from '../../../ui/layout/Box';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { Screen } from '../../../ui/layout/Screen';
import { SPACING } from '../../../ui/theme/metrics';
import { useMember } from '../../members/member-queries';
import { MonthView } from './MonthView';
import { OwnShiftActions } from './OwnShiftActions';

/** A manager's view of any member's month, their own included. */
export function MemberMonthScreen({ route }: ScreenProps<'MemberMonth'>): ReactElement {
  const { t } = useTranslation();
  const { uid, day } = route.params;
  const member = useMember(uid);
  const isOwnMonth = useRuntime().uid === uid;

  return (
    <Screen>
      <NavigationBar title={isOwnMonth ? t('attendance.myTitle') : member?.displayName} />
      <SyncBanner />
      <Column isFlexible style={{ paddingTop: SPACING.md }}>
        <MonthView uid={uid} initialDay={day} footer={!isOwnMonth && <BottomInset />} />
      </Column>
      {isOwnMonth && <OwnShiftActions />}
    </Screen>
  );
}
