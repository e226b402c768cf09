import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Row } from '../layout/Box';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { useIsLargeText } from '../theme/theme-context';

interface StatusLabelProps {
  icon: IconComponent;
  text: string;
  color?: ColorName;
}

/** A status as an icon and words, so that it never depends on colour alone. */
export function StatusLabel({ icon, text, color = 'textSecondary' }: StatusLabelProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Row gap={isLargeText ? 'sm' : 'xs'} style={{ flexShrink: 1 }}>
      <Icon icon={icon} size={isLargeText ? 24 : 16} color={color} />
      <Text variant="detail" weight="semiBold" color={color}>
        {text}
      </Text>
    </Row>
  );
}
