import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Square } from '../layout/Box';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { Touchable } from './Touchable';
import { useDisabledStyle } from './use-disabled-style';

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
  const disabledStyle = useDisabledStyle();

  return (
    <Touchable
      label={label}
      fill={fill}
      disabled={isDisabled}
      style={[{ borderRadius: RADIUS.round }, isDisabled && fill !== 'transparent' && disabledStyle]}
      onPress={() => onPress()}
    >
      <Square size={MIN_TOUCH_SIZE}>
        <Icon icon={icon} color={isDisabled ? 'border' : color} />
      </Square>
    </Touchable>
  );
}
