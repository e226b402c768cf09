import { formatShiftTimes, type ShiftCorrection } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstantFormat } from '../../data/use-instant-format';
import { useLanguage } from '../../i18n/use-language';
import { Column } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { useDetailJoin } from '../../ui/use-detail-join';
import { useMemberNameLookup } from '../members/use-member-name-lookup';

export function CorrectionHistory({ corrections }: { corrections: ShiftCorrection[] }): ReactElement[] {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const language = useLanguage();
  const formatInstant = useInstantFormat();
  const getMemberName = useMemberNameLookup();

  return corrections.map(({ kind, byUid, at, reason, times }, index) => (
    <Column key={index} accessible fill="surfaceInset" radius="field" padding="md">
      <Text variant="control">
        {t(`corrections.kinds.${kind}`)}
        {reason !== null && `: ${reason}`}
      </Text>
      {times && (
        <Text variant="detail">
          {t('corrections.times', {
            before: formatShiftTimes(times.before, language),
            after: formatShiftTimes(times.after, language),
          })}
        </Text>
      )}
      <Text variant="detail" color="textSecondary">
        {joinDetails([getMemberName(byUid), formatInstant(at)])}
      </Text>
    </Column>
  ));
}
