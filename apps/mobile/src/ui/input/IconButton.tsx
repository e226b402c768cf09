import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Square } from '../layout/Box';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  fill?: ColorName;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  fill = 'transparent',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      fill={fill}
      disabled={isDisabled}
      style={{ borderRadius: RADIUS.round }}
      onPress={() => onPress()}
    >
      <Square size={MIN_TOUCH_SIZE}>
        <Icon icon={icon} color={isDisabled ? 'border' : color} />
      </Square>
    </Touchable>
  );
}
