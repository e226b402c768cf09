import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import type { Tone } from '../theme/colors';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  /** Without a tone the notice is neutral. */
  tone?: Tone;
  icon: IconComponent;
  title?: string;
  text: string;
}

export function Notice({ tone, icon, title, text }: NoticeProps): ReactElement {
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      fill={tone ? `${tone}Muted` : 'surface'}
      radius="field"
      gap="md"
      paddingX="gutter"
      paddingY="md"
    >
      <Icon icon={icon} size={22} color={tone} />
      <Column isFlexible>
        {title !== undefined && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="detail" weight="semiBold" color={tone}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}
