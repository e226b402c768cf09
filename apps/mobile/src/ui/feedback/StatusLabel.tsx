import { type ReactElement, use } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { MaxFontScaleContext, useIsLargeText } from '../theme/theme-context';
import { TYPOGRAPHY } from '../theme/typography';
import { useFontScale } from '../theme/use-scaled-font';

interface StatusLabelProps {
  icon: IconComponent;
  text: string;
  color?: ColorName;
}

/** A status as an icon and words, so that it never depends on colour alone. The icon is beside the first line. */
export function StatusLabel({ icon, text, color = 'textSecondary' }: StatusLabelProps): ReactElement {
  const isLargeText = useIsLargeText();
  const fontScale = useFontScale(use(MaxFontScaleContext));

  return (
    <Row align="flex-start" gap={isLargeText ? 'sm' : 'xs'} style={{ flexShrink: 1 }}>
      <Column justify="center" style={{ height: TYPOGRAPHY.detail.lineHeight * fontScale }}>
        <Icon icon={icon} size={16} isInline color={color} />
      </Column>
      <Text variant="detail" weight="semiBold" color={color}>
        {text}
      </Text>
    </Row>
  );
}
