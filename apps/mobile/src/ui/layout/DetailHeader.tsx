import type { ReactElement, ReactNode } from 'react';
import { applyDisplaySpacing } from '../../i18n/slovak-spacing';
import { getLongestWordLength } from '../longest-word';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE } from '../theme/metrics';
import { SPACING } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';
import { Column, Row } from './Box';

interface DetailHeaderProps {
  /** An avatar or an icon, which gives its width to the text at a large font size. */
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Further lines under `title`. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** The number of characters that fill two lines of `largeTitle` beside `leading`. */
const MAX_LARGE_TITLE_LENGTH = 28;
/** The number of characters that fill three lines of `title` beside `leading`. */
export const MAX_TITLE_VARIANT_LENGTH = 54;
/** A longer word would be split in `largeTitle`, and in any variant at its full font scale. */
const MAX_WORD_LENGTH = 14;

function getTitleVariant(title: string, hasLongWord: boolean): 'largeTitle' | 'title' | 'headline' {
  if (title.length <= MAX_LARGE_TITLE_LENGTH && !hasLongWord) return 'largeTitle';
  return title.length <= MAX_TITLE_VARIANT_LENGTH ? 'title' : 'headline';
}

/** Names the entity that a screen shows. A long name gets smaller type and is never truncated. */
export function DetailHeader({ leading, title, subtitle, children, trailing }: DetailHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasLongWord = getLongestWordLength(title) > MAX_WORD_LENGTH;
  const titleVariant = getTitleVariant(title, hasLongWord);

  return (
    <Row gap="gutter" paddingY="sm" align={titleVariant === 'largeTitle' ? 'center' : 'flex-start'}>
      {!isLargeText && leading}
      <Column isFlexible>
        <Text variant={titleVariant} {...(hasLongWord && { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE })} role="heading">
          {applyDisplaySpacing(title)}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing && (
        <Column paddingY="sm" style={{ marginHorizontal: -SPACING.md }}>
          {trailing}
        </Column>
      )}
    </Row>
  );
}
