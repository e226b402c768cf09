import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { Row } from '../layout/Box';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';
import type { ButtonProps } from './Button';
import { Touchable } from './Touchable';

interface TextButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'icon'> {
  color?: ColorName;
  /** Raise it where `label` is also a row's title. */
  maxFontScale?: number;
}

/** A button without a fill. Its touch target extends beyond the line of text that it occupies. */
export function TextButton({
  label,
  onPress,
  icon,
  color,
  maxFontScale = MAX_BAR_FONT_SCALE,
}: TextButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={label}
      style={{ marginVertical: -SPACING.md, marginHorizontal: -SPACING.sm }}
      onPress={() => onPress()}
    >
      <Row gap={isLargeText ? 'sm' : 'xs'} paddingX="sm" style={{ minHeight: MIN_TOUCH_SIZE }}>
        {icon && <Icon icon={icon} size={20} isInline color={color} />}
        <Text variant="label" maxFontSizeMultiplier={maxFontScale} color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
