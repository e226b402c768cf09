import { formatTime, type Shift } from '@logbook/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeDayFormat } from '../../data/use-relative-day-format';
import { IconTile } from '../../ui/feedback/IconTile';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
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
  const [isSheetOpen, setIsSheetOpen] = useState(isInitiallyOpen);

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('attendance.forgotten.prompt')}
          subtitle={`${shift.projectName} · ${formatRelativeDay(shift.day)} ${formatTime(shift.inAt)}`}
          leading={<IconTile icon={ClockAlert} tone="danger" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <ForgottenCheckOutSheet shift={shift} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
