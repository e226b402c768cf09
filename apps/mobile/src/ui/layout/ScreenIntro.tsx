import type { ReactElement, ReactNode } from 'react';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { Column } from './Box';

/** A large title and its explanation, at the top of a scrolling body. */
export function ScreenIntro({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.gutter }}>
      <Text variant="largeTitle" role="heading">
        {title}
      </Text>
      {children !== undefined && <Text color="textSecondary">{children}</Text>}
    </Column>
  );
}
