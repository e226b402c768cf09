import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { Square } from '../layout/Box';
import { useColors } from '../theme/theme-context';

/** The mark of a radio button or a checkbox; its row or card is the control. */
export function SelectionMark({ role, isSelected }: { role: 'radio' | 'checkbox'; isSelected: boolean }): ReactElement {
  const colors = useColors();
  return (
    <Square
      size={28}
      radius={role === 'radio' ? 'round' : 'badge'}
      fill={isSelected ? 'selected' : 'transparent'}
      style={{ borderWidth: 2, borderColor: isSelected ? colors.selected : colors.border }}
    >
      {isSelected && <Icon icon={Check} size={18} strokeWidth={3} color="onSelected" />}
    </Square>
  );
}
