import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { SyncBanner } from '../../../data/SyncBanner';
import type { ScreenProps } from '../../../navigation/routes';
import { Column } from '../../../ui/layout/Box';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { Screen } from '../../../ui/layout/Screen';
import { useBottomPadding } from '../../../ui/layout/use-bottom-padding';
import { useMember } from '../../members/member-queries';
import { MonthView } from './MonthView';
import { OwnShiftActions } from './OwnShiftActions';

/** A manager's view of any member's month, their own included. */
export function MemberMonthScreen({ route }: ScreenProps<'MemberMonth'>): ReactElement {
  const { t } = useTranslation();
  const { uid, day } = route.params;
  const member = useMember(uid);
  const isOwnMonth = useRuntime().uid === uid;
  const bottomPadding = useBottomPadding();

  return (
    <Screen>
      <NavigationBar title={isOwnMonth ? t('attendance.myTitle') : member?.displayName} />
      <SyncBanner />
      <MonthView uid={uid} initialDay={day} />
      {isOwnMonth ? <OwnShiftActions /> : <Column style={{ height: bottomPadding }} />}
    </Screen>
  );
}
