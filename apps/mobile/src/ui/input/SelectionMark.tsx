import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { Square } from '../layout/Box';
import { EnterTransition } from '../motion/EnterTransition';
import { useColors } from '../theme/theme-context';

interface SelectionMarkProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

const MARK_SIZE = 28;

/** The mark of a radio button or a checkbox; its row or card is the control. */
export function SelectionMark({ role, isSelected }: SelectionMarkProps): ReactElement {
  const colors = useColors();
  const radius = role === 'radio' ? 'round' : 'badge';
  if (!isSelected)
    return <Square size={MARK_SIZE} radius={radius} style={{ borderWidth: 2, borderColor: colors.border }} />;

  return (
    <EnterTransition kind="quickFade">
      <Square size={MARK_SIZE} radius={radius} fill="selected">
        <Icon icon={Check} size={18} strokeWidth={3} color="onSelected" />
      </Square>
    </EnterTransition>
  );
}
