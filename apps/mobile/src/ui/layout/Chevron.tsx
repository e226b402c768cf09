import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import type { ColorName } from '../theme/colors';
import { useIsLargeText } from '../theme/theme-context';

/** Marks a row that opens another screen. */
export function Chevron({ color = 'textSecondary' }: { color?: ColorName }): ReactElement {
  return <Icon icon={ChevronRight} size={useIsLargeText() ? 26 : 20} color={color} />;
}
