import { formatDuration, type Shift, splitDuration } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useElapsedMin } from '../../features/attendance/use-elapsed-min';
import { Touchable } from '../../ui/input/Touchable';
import { Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

function CompactTimerPart({ value, unit }: { value: number; unit: string }): ReactElement {
  return (
    <Row align="baseline" style={{ gap: 2 }}>
      <Text variant="title" color="onPanel" style={{ fontSize: 21 }}>
        {value}
      </Text>
      <Text variant="caption" color="onPanelSecondary">
        {unit}
      </Text>
    </Row>
  );
}

/** The running time of a manager's own shift. It opens their month. */
export function CompactTimer({ shift, minHeight }: { shift: Shift; minHeight: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const elapsedMin = useElapsedMin(shift);
  const { hours, minutes } = splitDuration(elapsedMin);

  return (
    <Touchable
      label={`${t('attendance.myShift')}, ${formatDuration(elapsedMin)}`}
      style={{
        minHeight,
        justifyContent: 'center',
        paddingLeft: SPACING.md,
        paddingVertical: SPACING.xs,
      }}
      onPress={() => navigation.navigate('MemberMonth', { uid: shift.uid })}
    >
      <Text variant="caption" color="onPanelSecondary">
        {t('attendance.myShift')}
      </Text>
      <Row align="baseline" isWrapping style={{ columnGap: SPACING.xs }}>
        <CompactTimerPart value={hours} unit="h" />
        <CompactTimerPart value={minutes} unit="min" />
      </Row>
    </Touchable>
  );
}
