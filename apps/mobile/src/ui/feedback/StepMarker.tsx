import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { Square } from '../layout/Box';
import { Text } from '../Text';

export const STEP_MARKER_SIZE = 30;

export function StepNumber({ number, isCurrent }: { number: number; isCurrent?: boolean }): ReactElement {
  return (
    <Square size={STEP_MARKER_SIZE} radius="badge" fill={isCurrent ? 'selected' : 'surfaceMuted'}>
      <Text variant="control" weight="bold" color={isCurrent ? 'onSelected' : 'text'} maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </Square>
  );
}

export function DoneMark(): ReactElement {
  return (
    <Square size={STEP_MARKER_SIZE} radius="badge" fill="success">
      <Icon icon={Check} size={20} strokeWidth={3} color="onSelected" />
    </Square>
  );
}
