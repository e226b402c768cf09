import type { DayStatus } from '@logbook/domain';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Icon } from '../../../ui/Icon';
import { Square } from '../../../ui/layout/Box';

const DAY_MARK_SIZE = 14;

/** A lock for a signed day, a dot for an unsigned one, and a warning sign for a missing one. */
export function DayMark({ status, isSelected }: { status: DayStatus; isSelected?: boolean }): ReactElement {
  const selectedColor = isSelected ? 'onSelected' : undefined;
  return (
    <Square size={DAY_MARK_SIZE}>
      {status === 'signed' && <Icon icon={Lock} size={13} strokeWidth={2.5} color={selectedColor ?? 'success'} />}
      {status === 'unsigned' && <Square size={6} radius="round" fill={selectedColor ?? 'text'} />}
      {status === 'missing' && (
        <Icon icon={TriangleAlert} size={14} strokeWidth={2.5} color={selectedColor ?? 'warning'} />
      )}
    </Square>
  );
}
