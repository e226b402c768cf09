import { formatTime, type Shift } from '@logbook/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeDayFormat } from '../../data/use-relative-day-format';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout/Box';
import { ListRow } from '../../ui/layout/ListRow';
import { shortenName } from '../../ui/shorten-name';
import { useDetailJoin } from '../../ui/use-detail-join';
import { ForgottenCheckOutSheet } from './ForgottenCheckOutSheet';

/** A row that stays until the member states when they left. */
export function ForgottenCheckOutPrompt({
  shift,
  isInitiallyOpen = false,
}: {
  shift: Shift;
  isInitiallyOpen?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDay = useRelativeDayFormat();
  const joinDetails = useDetailJoin();
  const [isSheetOpen, setIsSheetOpen] = useState(isInitiallyOpen);
  const startText = t('attendance.sinceDayAndTime', {
    day: formatRelativeDay(shift.day),
    time: formatTime(shift.inAt),
  });

  return (
    <>
      <Column fill="dangerMuted" radius="button" style={{ overflow: 'hidden' }}>
        <ListRow
          title={t('attendance.forgotten.prompt')}
          titleColor="danger"
          subtitle={joinDetails([shortenName(shift.projectName), startText])}
          leading={<Icon icon={ClockAlert} color="danger" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      {isSheetOpen && <ForgottenCheckOutSheet shift={shift} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
