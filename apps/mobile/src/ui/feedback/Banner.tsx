import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { Touchable } from '../input/Touchable';
import { Row } from '../layout/Box';
import { Chevron } from '../layout/Chevron';
import { Separator } from '../layout/Separator';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';
import type { Status } from './StatusBadge';

interface BannerProps extends Status {
  /** Marks a banner that asks for a tap. The default is `true` for the `danger` tone. */
  hasChevron?: boolean;
  /** Rounds a banner that is inside the gutters. */
  isInset?: boolean;
  onPress: () => void;
}

/** A status line that opens its details. By default it spans the screen, under the header. */
export function Banner({
  tone,
  icon,
  text,
  hasChevron = tone === 'danger',
  isInset = false,
  onPress,
}: BannerProps): ReactElement {
  const hasIcon = !(useIsLargeText() && isInset);

  return (
    <Touchable
      label={text}
      aria-live="polite"
      fill={`${tone}Muted`}
      style={isInset && { borderRadius: RADIUS.field }}
      onPress={onPress}
    >
      <Row gap="md" paddingX="gutter" paddingY="sm" style={{ minHeight: MIN_TOUCH_SIZE }}>
        {hasIcon && <Icon icon={icon} size={20} color={tone} />}
        <Text variant="detail" weight="semiBold" color={tone} isFlexible maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {text}
        </Text>
        {hasChevron && <Chevron color={tone} />}
      </Row>
      {!isInset && <Separator />}
    </Touchable>
  );
}
