import type { Shift } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingLabel } from '../../data/PendingLabel';
import type { Local } from '../../database/record-queries';
import { StatusBadge } from '../../ui/feedback/StatusBadge';
import { Touchable } from '../../ui/input/Touchable';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/metrics';
import { ColorSchemeContext, useIsLargeText } from '../../ui/theme/theme-context';
import { getPositionStatus } from './position-status';
import { ShiftTimer } from './ShiftTimer';

/** The project, position and timer of a running shift, at the top of a `Panel`. */
export function OpenShiftSummary({ shift }: { shift: Local<Shift> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const positionStatus = getPositionStatus(shift, t);

  return (
    <Column paddingX="md" style={{ paddingBottom: SPACING.sm }}>
      <Touchable
        label={`${shift.projectName}, ${positionStatus.text}`}
        onPress={() => navigation.navigate('Project', { projectId: shift.projectId })}
      >
        <ColorSchemeContext value="dark">
          <Row gap="sm" isWrapping={isLargeText} style={{ minHeight: MIN_TOUCH_SIZE }}>
            <Column style={isLargeText ? { width: '100%' } : { flex: 1 }}>
              <Text variant={isLargeText ? 'label' : 'headline'} color="onPanel" numberOfLines={1}>
                {shift.projectName}
              </Text>
              {shift.isPending && <PendingLabel />}
            </Column>
            <StatusBadge {...positionStatus} />
          </Row>
        </ColorSchemeContext>
      </Touchable>
      <ShiftTimer shift={shift} />
    </Column>
  );
}
