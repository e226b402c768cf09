import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { Touchable } from '../input/Touchable';
import { Row } from '../layout/Box';
import { Separator } from '../layout/Separator';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../theme/metrics';
import type { Status } from './StatusBadge';

interface BannerProps extends Status {
  /** Marks a banner that asks for a tap. The default is `true` for the `danger` tone. */
  hasChevron?: boolean;
  onPress: () => void;
}

/** A full-width status line under a screen's header. */
export function Banner({ tone, icon, text, hasChevron = tone === 'danger', onPress }: BannerProps): ReactElement {
  return (
    <Touchable label={text} aria-live="polite" fill={`${tone}Muted`} onPress={onPress}>
      <Row gap="md" paddingX="gutter" paddingY="sm" style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Icon icon={icon} size={20} color={tone} />
        <Text variant="detail" weight="semiBold" color={tone} isFlexible maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {text}
        </Text>
        {hasChevron && <Icon icon={ChevronRight} size={20} color={tone} />}
      </Row>
      <Separator />
    </Touchable>
  );
}
