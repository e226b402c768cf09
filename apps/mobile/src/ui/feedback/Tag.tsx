import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Row } from '../layout/Box';
import { Text } from '../Text';

export function Tag({ icon, text, value }: { icon: IconComponent; text: string; value?: string }): ReactElement {
  return (
    <Row
      fill="surfaceInset"
      radius="badge"
      paddingX="sm"
      paddingY="xs"
      style={{ minHeight: 32, maxWidth: '100%', gap: 6 }}
    >
      <Icon icon={icon} size={18} isInline color="textSecondary" />
      <Text variant="detail" weight="semiBold">
        {text}
        {value !== undefined && <Text variant="detail" weight="bold">{` ${value}`}</Text>}
      </Text>
    </Row>
  );
}
