import { formatTime, formatUnbrokenDuration } from '@logbook/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { Row } from '../../ui/layout/Box';
import { SPACING } from '../../ui/theme/metrics';
import { ColorSchemeContext } from '../../ui/theme/theme-context';
import { useFinishedDay } from './use-finished-day';

/** Today's check-out and hours, under the `CurrentProjectRow` of a `Panel`. */
export function FinishedDayLabel(): ReactElement | null {
  const { t } = useTranslation();
  const finishedDay = useFinishedDay();
  if (!finishedDay) return null;

  const text = t('attendance.finishedDay', {
    time: formatTime(finishedDay.outAt),
    duration: formatUnbrokenDuration(finishedDay.workedMin),
  });
  return (
    <ColorSchemeContext value="dark">
      <Row paddingX="md" style={{ marginTop: -SPACING.xs, paddingBottom: SPACING.xs }}>
        <StatusLabel icon={CircleCheck} color="success" text={text} />
      </Row>
    </ColorSchemeContext>
  );
}
