import { formatDistance, formatTime, type Shift } from '@logbook/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { StatRow } from '../../ui/layout/StatRow';
import { MessageSheet } from '../../ui/sheets/MessageSheet';
import { useHasRole } from '../members/current-member';

export function OffSiteSheet({
  shift,
  radiusM,
  onClose,
}: {
  shift: Shift;
  radiusM: number;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isManager = useHasRole('manager');

  return (
    <MessageSheet
      icon={MapPinOff}
      tone="warning"
      title={t('attendance.offSiteTitle')}
      text={t(isManager ? 'attendance.offSiteManagerText' : 'attendance.offSiteText')}
      buttons={[{ label: t('common.understood'), onPress: onClose }]}
      onClose={onClose}
    >
      <StatRow
        isInset
        valueVariant="title"
        stats={[
          { label: t('attendance.checkInLabel'), value: formatTime(shift.inAt) },
          {
            label: t('attendance.distance'),
            value: formatDistance(shift.inDistanceM ?? 0, language),
            color: 'warning',
          },
          { label: t('projects.radius'), value: formatDistance(radiusM, language) },
        ]}
      />
    </MessageSheet>
  );
}
