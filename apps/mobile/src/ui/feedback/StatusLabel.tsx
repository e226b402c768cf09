import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Row } from '../layout/Box';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';

interface StatusLabelProps {
  icon: IconComponent;
  text: string;
  color?: ColorName;
}

/** A status as an icon and words, so that it never depends on colour alone. */
export function StatusLabel({ icon, text, color = 'textSecondary' }: StatusLabelProps): ReactElement {
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="detail" weight="semiBold" color={color}>
        {text}
      </Text>
    </Row>
  );
}
