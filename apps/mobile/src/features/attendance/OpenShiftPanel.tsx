import type { Shift } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../data/runtime-context';
import type { Local } from '../../database/record-queries';
import { StatusBadge } from '../../ui/feedback/StatusBadge';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { Button } from '../../ui/input/Button';
import { Touchable } from '../../ui/input/Touchable';
import { Column, Row } from '../../ui/layout/Box';
import { Panel } from '../../ui/layout/Panel';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/metrics';
import { ColorSchemeContext } from '../../ui/theme/theme-context';
import { getPositionStatus } from './position-status';
import { ShiftTimer } from './ShiftTimer';
import { useCheckOut } from './use-check-out';

/** The project, position and timer of a running shift, at the top of a `Panel`. */
export function OpenShiftSummary({ shift }: { shift: Local<Shift> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSyncState((state) => state.status === 'online');
  const positionStatus = getPositionStatus(shift, t);

  return (
    <Column paddingX="md" style={{ paddingBottom: SPACING.sm }}>
      <Touchable
        label={`${shift.projectName}, ${positionStatus.text}`}
        onPress={() => navigation.navigate('Project', { projectId: shift.projectId })}
      >
        <ColorSchemeContext value="dark">
          <Row gap="sm" style={{ minHeight: MIN_TOUCH_SIZE }}>
            <Column isFlexible>
              <Text variant="headline" color="onPanel" numberOfLines={1}>
                {shift.projectName}
              </Text>
              {shift.isPending && !isOnline && <StatusLabel color="info" icon={Clock} text={t('sync.pending')} />}
            </Column>
            <StatusBadge {...positionStatus} />
          </Row>
        </ColorSchemeContext>
      </Touchable>
      <ShiftTimer shift={shift} />
    </Column>
  );
}

export function OpenShiftPanel({ shift }: { shift: Local<Shift> }): ReactElement {
  const { t } = useTranslation();
  const checkOut = useCheckOut();

  return (
    <Panel>
      <OpenShiftSummary shift={shift} />
      <Button
        label={t(checkOut.isPending ? 'attendance.checkingOut' : 'attendance.checkOut')}
        icon={LogOut}
        variant="panelInverse"
        size="large"
        isBusy={checkOut.isPending}
        onPress={checkOut.mutate}
      />
    </Panel>
  );
}
