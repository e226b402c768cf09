import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  /** Without a tone the notice is neutral. */
  tone?: Tone;
  icon: IconComponent;
  title?: string;
  text: string;
  /** Small `onNotice` buttons under the text. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, text, children }: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'danger' ? [title, text].filter(Boolean).join('\n') : undefined);
  return (
    <Column fill={tone ? `${tone}Muted` : 'surface'} radius={children || title !== undefined ? 'button' : 'field'}>
      <Row role={tone === 'danger' ? 'alert' : undefined} gap="md" paddingX="gutter" paddingY="md">
        {!isLargeText && <Icon icon={icon} size={22} color={tone} />}
        <Column isFlexible>
          {title !== undefined && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="detail" weight={title === undefined ? 'semiBold' : 'medium'} color={tone}>
            {text}
          </Text>
        </Column>
      </Row>
      {children && (
        <Column paddingX="sm" style={{ paddingBottom: SPACING.sm }}>
          {children}
        </Column>
      )}
    </Column>
  );
}
