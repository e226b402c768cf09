import type { Project, Shift } from '@logbook/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/use-now';
import type { Local } from '../../database/record-queries';
import { CheckInButton } from '../../features/attendance/CheckInButton';
import { CurrentProjectRow } from '../../features/attendance/CurrentProjectRow';
import { FinishedDayLabel } from '../../features/attendance/FinishedDayLabel';
import { OpenShiftSummary } from '../../features/attendance/OpenShiftSummary';
import { ShiftProjectRow } from '../../features/attendance/ShiftProjectRow';
import { SwitchSiteTile } from '../../features/attendance/SwitchSiteTile';
import type { CheckInFlow } from '../../features/attendance/use-check-in';
import { useCheckOut } from '../../features/attendance/use-check-out';
import type { WorkStatus } from '../../features/attendance/work-status';
import { RecordButton } from '../../features/log/recording/RecordButton';
import { useIsSoleTrader } from '../../features/members/member-queries';
import { Button } from '../../ui/input/Button';
import { Column, Row } from '../../ui/layout/Box';
import { ControlRow } from '../../ui/layout/ControlRow';
import { Panel } from '../../ui/layout/Panel';
import { CrossFade } from '../../ui/motion/CrossFade';
import { useIsLargeText, useIsNarrow } from '../../ui/theme/theme-context';
import { CompactTimer } from './CompactTimer';

interface ManagerPanelProps extends Pick<WorkStatus, 'activeProjects'> {
  openShift: Local<Shift> | undefined;
  project: Project;
  checkInFlow: CheckInFlow;
}

const CONTROL_HEIGHT = 60;

function SwitchSiteButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  if (isLargeText) return isDisabled ? null : <SwitchSiteTile fill="panelMuted" color="onPanel" onPress={onPress} />;
  return (
    <Button
      label={t('attendance.otherSite')}
      icon={ArrowLeftRight}
      variant="panel"
      size="small"
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}

/**
 * Dictation beside the manager's own shift. A sole trader's Home has no team sections, and room for the full timer.
 * At a large font size, `RunningShiftCard` shows the running shift instead.
 */
export function ManagerPanel({ project, activeProjects, openShift, checkInFlow }: ManagerPanelProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const checkOut = useCheckOut();
  const isSoleTrader = useIsSoleTrader();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const isCompact = openShift !== undefined && !isSoleTrader && !isLargeText;
  const shiftKey = openShift?.id ?? 'idle';
  const isBusy = checkOut.isPending || checkInFlow.isLocating;
  const switchButton = openShift && activeProjects.some(({ id }) => id !== openShift.projectId) && (
    <SwitchSiteButton isDisabled={isBusy} onPress={() => checkInFlow.startSiteSwitch(openShift)} />
  );

  return (
    <Panel>
      {(!openShift || !isLargeText) && (
        <CrossFade contentKey={shiftKey}>
          {!openShift && <CurrentProjectRow project={project} activeProjects={activeProjects} />}
          {!openShift && <FinishedDayLabel />}
          {openShift && isSoleTrader && <OpenShiftSummary shift={openShift} trailing={switchButton} />}
          {isCompact && <ShiftProjectRow shift={openShift} trailing={switchButton} />}
        </CrossFade>
      )}
      <ControlRow weights={isCompact ? [1, 0, 0] : [0, 3, 2]}>
        {isCompact && <CompactTimer shift={openShift} minHeight={CONTROL_HEIGHT} />}
        <CrossFade contentKey={shiftKey} isDoubleTapIgnored>
          {openShift ? (
            <Row gap="sm" align="stretch">
              <Column style={{ flexGrow: 1, flexShrink: 1 }}>
                <Button
                  label={t(isCompact ? 'attendance.checkOutShort' : 'attendance.checkOut')}
                  icon={isCompact ? undefined : LogOut}
                  variant="panel"
                  isBusy={isBusy}
                  onPress={checkOut.mutate}
                />
              </Column>
              {isLargeText && switchButton}
            </Row>
          ) : (
            <CheckInButton project={project} checkInFlow={checkInFlow} variant="panel" />
          )}
        </CrossFade>
        <RecordButton
          target={{ projectId: project.id, day: today }}
          label={t('dictation.dictate')}
          minHeight={CONTROL_HEIGHT}
          hasIcon={!(isCompact && isNarrow)}
        />
      </ControlRow>
    </Panel>
  );
}
