import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Touchable } from '../../../ui/input/Touchable';
import { useDisabledStyle } from '../../../ui/input/use-disabled-style';
import { Square } from '../../../ui/layout/Box';
import { RADIUS } from '../../../ui/theme/metrics';
import { useColors } from '../../../ui/theme/theme-context';

const VARIANTS = {
  neutral: { fill: 'surfaceMuted', color: 'text' },
  primary: { fill: 'accent', color: 'onAccent' },
  disabled: { fill: 'transparent', color: 'textSecondary' },
} as const;

interface ComposerButtonProps {
  icon: IconComponent;
  label: string;
  variant: keyof typeof VARIANTS;
  isBusy?: boolean;
  onPress: () => void;
}

export const COMPOSER_CONTROL_SIZE = 56;

export function ComposerButton({ icon, label, variant, isBusy = false, onPress }: ComposerButtonProps): ReactElement {
  const colors = useColors();
  const disabledStyle = useDisabledStyle();
  const { fill, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      fill={fill}
      aria-busy={isBusy}
      disabled={variant === 'disabled' || isBusy}
      style={[{ borderRadius: RADIUS.button }, variant === 'disabled' && disabledStyle]}
      onPress={() => onPress()}
    >
      <Square size={COMPOSER_CONTROL_SIZE}>
        {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon icon={icon} color={color} />}
      </Square>
    </Touchable>
  );
}
