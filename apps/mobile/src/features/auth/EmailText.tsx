import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/metrics';

/** Inserts a zero-width space, so that an `email` wider than its line wraps before the `@`. */
export function EmailText({ email }: { email: string }): ReactElement {
  return (
    <Text weight="semiBold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {email.replace('@', '\u200b@')}
    </Text>
  );
}
