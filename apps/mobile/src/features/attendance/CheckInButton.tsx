import type { Project } from '@logbook/domain';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/input/Button';
import type { CheckInFlow } from './use-check-in';

interface CheckInButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  project: Project;
  checkInFlow: CheckInFlow;
}

export function CheckInButton({
  project,
  checkInFlow: { startCheckIn, isLocating },
  ...buttonProps
}: CheckInButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      {...buttonProps}
      label={t(isLocating ? 'common.locating' : 'attendance.checkIn')}
      largeTextLabel={isLocating ? t('common.locatingShort') : undefined}
      icon={LogIn}
      isBusy={isLocating}
      onPress={() => startCheckIn(project)}
    />
  );
}
