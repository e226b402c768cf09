import type { ReactElement, ReactNode } from 'react';
import { Text } from '../Text';
import { Column, Row } from './Box';

interface ScreenHeaderProps {
  title: string;
  overline?: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** The large title of a bottom tab. */
export function ScreenHeader({ title, overline, children }: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="sm" paddingX="gutter" paddingY="sm" style={{ minHeight: 70 }}>
      <Column isFlexible>
        {overline !== undefined && (
          <Text variant="detail" weight="semiBold" color="textSecondary" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text variant="largeTitle" role="heading">
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
