import type { Shift } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingLabel } from '../../data/PendingLabel';
import type { Local } from '../../database/record-queries';
import { StatusBadge } from '../../ui/feedback/StatusBadge';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { Touchable } from '../../ui/input/Touchable';
import { Column, Row } from '../../ui/layout/Box';
import { Chevron } from '../../ui/layout/Chevron';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/metrics';
import { ColorSchemeContext, useIsLargeText, useIsNarrow } from '../../ui/theme/theme-context';
import { getPositionStatus } from './position-status';

export interface ShiftProjectRowProps {
  shift: Local<Shift>;
  /** Replaces the position's badge; the position then moves below the name. */
  trailing?: ReactNode;
}

/** The project and position of a running shift, on the `panel` fill. It opens the project. */
export function ShiftProjectRow({ shift, trailing }: ShiftProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const positionStatus = getPositionStatus(shift, t);

  return (
    <Row gap="xs" style={{ paddingLeft: SPACING.md, paddingRight: trailing ? 0 : SPACING.md }}>
      <Touchable
        label={`${shift.projectName}, ${positionStatus.text}`}
        style={{ flex: 1 }}
        onPress={() => navigation.navigate('Project', { projectId: shift.projectId })}
      >
        <ColorSchemeContext value="dark">
          <Row
            gap="sm"
            paddingY={trailing ? 'xs' : 'sm'}
            isWrapping={isLargeText}
            style={{ minHeight: MIN_TOUCH_SIZE }}
          >
            <Column style={isLargeText ? { width: '100%' } : { flex: 1 }}>
              <Row>
                <Text
                  variant={isLargeText || isNarrow ? 'label' : 'headline'}
                  color="onPanel"
                  numberOfLines={isLargeText ? 2 : 1}
                  style={{ flexShrink: 1 }}
                >
                  {shift.projectName}
                </Text>
                <Chevron color="onPanelSecondary" />
              </Row>
              {trailing && (
                <StatusLabel icon={positionStatus.icon} text={positionStatus.text} color={positionStatus.tone} />
              )}
              {shift.isPending && <PendingLabel />}
            </Column>
            {!trailing && <StatusBadge {...positionStatus} />}
          </Row>
        </ColorSchemeContext>
      </Touchable>
      {trailing}
    </Row>
  );
}
