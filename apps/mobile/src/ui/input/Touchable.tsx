import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  StyleSheet,
  type ViewProps,
} from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme-context';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  fill?: ColorName;
  style?: ViewProps['style'];
}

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

  function handlePress(event: GestureResponderEvent): void {
    if (role === 'radio' || role === 'switch') haptics.playFeedback('selection');
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        fill && { backgroundColor: colors[fill], overflow: 'hidden' },
        style,
        pressed && styles.pressed,
      ]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.98 }], opacity: Platform.OS === 'android' ? 1 : 0.8 },
});
