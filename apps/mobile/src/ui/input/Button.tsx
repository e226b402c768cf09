import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconComponent } from '../Icon';
import { Row } from '../layout/Box';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../theme/metrics';
import { useColors, useIsLargeText } from '../theme/theme-context';
import type { TextVariant } from '../theme/typography';
import { Touchable } from './Touchable';
import { useDisabledStyle } from './use-disabled-style';

const VARIANTS = {
  primary: { fill: 'accent', color: 'onAccent' },
  neutral: { fill: 'surfaceMuted', color: 'text' },
  onNotice: { fill: 'surface', color: 'text' },
  solid: { fill: 'selected', color: 'onSelected' },
  danger: { fill: 'surfaceMuted', color: 'danger' },
  panel: { fill: 'panelMuted', color: 'onPanel' },
  panelInverse: { fill: 'onPanel', color: 'onAccent' },
} satisfies Record<string, { fill: ColorName; color: ColorName }>;

const SIZES = {
  small: { minHeight: 48, iconSize: 20, textVariant: 'label' },
  regular: { minHeight: 60, iconSize: 24, textVariant: 'headline' },
  large: { minHeight: 72, iconSize: 26, textVariant: 'title' },
  huge: { minHeight: 104, iconSize: 34, textVariant: 'transcript' },
} satisfies Record<string, { minHeight: number; iconSize: number; textVariant: TextVariant }>;

/** Only a label that quotes a long name reaches it. Unlimited, such a label would push its sheet off the display. */
const MAX_LINE_COUNT = 3;

export interface ButtonProps {
  label: string;
  /** A shorter text to show at a large font size. A screen reader still announces `label`. */
  largeTextLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  /** Keeps `icon` at a large font size, which otherwise omits it. */
  isIconRequired?: boolean;
  /** Shows a spinner and ignores presses. Pass a verb as `label` meanwhile. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  largeTextLabel = label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isIconRequired = false,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { minHeight, iconSize } = SIZES[size];
  // Beside the spinner, a larger label would wrap. Only a huge button has room for that.
  const { textVariant } = SIZES[isBusy && isLargeText && size !== 'huge' ? 'small' : size];
  const disabledStyle = useDisabledStyle(variant === 'panel' ? 'panelMuted' : undefined);
  const disabledColor = variant === 'panel' ? 'onPanelSecondary' : 'textSecondary';
  const color = isDisabled ? disabledColor : VARIANTS[variant].color;
  const enabledWeight = variant === 'primary' || variant === 'panelInverse' ? 'bold' : 'semiBold';

  return (
    <Touchable
      label={label}
      fill={VARIANTS[variant].fill}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[{ borderRadius: size === 'small' ? RADIUS.field : RADIUS.button }, isDisabled && disabledStyle]}
      onPress={() => onPress()}
    >
      <Row gap="sm" justify="center" paddingY="sm" style={{ minHeight, paddingHorizontal: 14 }}>
        {isBusy ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          icon && (isIconRequired || !isLargeText) && <Icon icon={icon} size={iconSize} color={color} />
        )}
        <Text
          variant={textVariant}
          weight={isDisabled ? 'medium' : enabledWeight}
          color={color}
          align="center"
          numberOfLines={MAX_LINE_COUNT}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {isLargeText ? largeTextLabel : label}
        </Text>
      </Row>
    </Touchable>
  );
}
