import type { Project, Shift } from '@logbook/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/input/Button';
import { Column, Row } from '../../ui/layout/Box';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { SwitchSiteTile } from './SwitchSiteTile';
import type { CheckInFlow } from './use-check-in';
import { useCheckOut } from './use-check-out';

export interface CheckOutActionsProps {
  shift: Shift;
  activeProjects: Project[];
  checkInFlow: CheckInFlow;
}

const STYLE_BY_PLACEMENT = {
  panel: { variant: 'panelInverse', size: 'large', switchFill: 'panelMuted', switchColor: 'onPanel' },
  actionBar: { variant: 'solid', size: 'regular', switchFill: 'surfaceMuted', switchColor: 'text' },
} as const;

/** The check-out button, beside the site switch when the member has another project. */
export function CheckOutActions({
  shift,
  activeProjects,
  checkInFlow: { startSiteSwitch, isLocating },
  placement,
}: CheckOutActionsProps & { placement: keyof typeof STYLE_BY_PLACEMENT }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const checkOut = useCheckOut();
  const { switchFill, switchColor, variant, size } = STYLE_BY_PLACEMENT[placement];
  const isBusy = checkOut.isPending || isLocating;
  const busyLabel = t(isLocating ? 'common.locating' : 'attendance.checkingOut');
  const canSwitchSite = !isBusy && activeProjects.some((project) => project.id !== shift.projectId);

  return (
    <Row gap="sm" align="stretch">
      <Column isFlexible>
        <Button
          variant={variant}
          size={isLargeText ? 'regular' : size}
          label={isBusy ? busyLabel : t('attendance.checkOut')}
          icon={LogOut}
          isBusy={isBusy}
          onPress={checkOut.mutate}
        />
      </Column>
      {canSwitchSite && <SwitchSiteTile fill={switchFill} color={switchColor} onPress={() => startSiteSwitch(shift)} />}
    </Row>
  );
}
