import type { IconComponent } from '../../../ui/Icon';
import type { Tone } from '../../../ui/theme/colors';

/** One row of "needs attention". `onPress` opens the screen that resolves it. */
export interface AttentionItem {
  key: string;
  kind: 'crew' | 'draft' | 'member' | 'missingLog' | 'rental' | 'shift' | 'stock';
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}
