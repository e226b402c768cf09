import type { ReactElement } from 'react';
import { Skeleton } from '../../../ui/feedback/Skeleton';
import { Column } from '../../../ui/layout/Box';
import { SPACING } from '../../../ui/theme/metrics';
import { AVATAR_SIZE } from './MessageRow';

const AVATAR_INSET = AVATAR_SIZE + SPACING.sm;
const BUBBLE_STYLES = [
  { width: '58%', height: 56, marginLeft: AVATAR_INSET, alignSelf: 'flex-start' },
  { width: '64%', height: 48, alignSelf: 'flex-end' },
  { width: '72%', height: 80, marginLeft: AVATAR_INSET, alignSelf: 'flex-start' },
  { width: '46%', height: 48, alignSelf: 'flex-end' },
] as const;

export function MessageListSkeleton(): ReactElement {
  return (
    <Column isFlexible justify="flex-end" style={{ overflow: 'hidden' }}>
      <Skeleton>
        <Column gap="sm" padding="gutter">
          {BUBBLE_STYLES.map((style) => (
            <Column key={style.width} fill="surfaceMuted" radius="button" style={style} />
          ))}
        </Column>
      </Skeleton>
    </Column>
  );
}
