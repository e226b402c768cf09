import type { ReactElement } from 'react';
import { Animated, type GestureResponderEvent, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import { usePressMotion } from '../motion/use-press-motion';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme-context';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  /** What a screen reader announces. */
  label: string;
  fill?: ColorName;
  style?: ViewProps['style'];
}

const SELECTION_ROLES = ['radio', 'checkbox', 'switch'];

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a role, a label and the platform's press feedback, with a haptic for a selection. */
export function Touchable({
  label,
  role = 'button',
  fill,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const colors = useColors();
  const { haptics } = usePlatform();
  const { pressStyle, handlePressIn, handlePressOut } = usePressMotion();

  function handlePress(event: GestureResponderEvent): void {
    if (SELECTION_ROLES.includes(role)) haptics.playFeedback('selection');
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={[pressStyle, fill && { backgroundColor: colors[fill], overflow: 'hidden' }, style]}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
