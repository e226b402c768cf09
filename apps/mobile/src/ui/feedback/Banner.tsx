import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { Touchable } from '../input/Touchable';
import { Row } from '../layout/Box';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../theme/metrics';
import type { Status } from './StatusBadge';

/** A full-width status line under a screen's header. */
export function Banner({ tone, icon, text, onPress }: Status & { onPress: () => void }): ReactElement {
  return (
    <Touchable label={text} aria-live="polite" fill={`${tone}Muted`} onPress={onPress}>
      <Row gap="md" paddingX="gutter" paddingY="sm" style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Icon icon={icon} size={20} color={tone} />
        <Text variant="detail" weight="semiBold" color={tone} isFlexible maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {text}
        </Text>
        {tone === 'danger' && <Icon icon={ChevronRight} size={20} color={tone} />}
      </Row>
    </Touchable>
  );
}
