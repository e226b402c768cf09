import type { Project } from '@logbook/domain';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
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
  // In the huge button, the full label wraps soon above the default font size.
  const locatingLabel = t(useWindowDimensions().fontScale > 1 ? 'common.locatingShort' : 'common.locating');
  return (
    <Button
      {...buttonProps}
      label={isLocating ? locatingLabel : t('attendance.checkIn')}
      icon={LogIn}
      isBusy={isLocating}
      onPress={() => startCheckIn(project)}
    />
  );
}
