import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { applyDisplaySpacing } from '../../i18n/slovak-spacing';
import { getLongestWordLength } from '../longest-word';
import { Text } from '../Text';
import { MAX_FONT_SCALE, SPACING } from '../theme/metrics';
import { MaxFontScaleContext, useIsLargeText } from '../theme/theme-context';
import { TYPOGRAPHY } from '../theme/typography';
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
/** A longer word would be split in `largeTitle` beside `leading`. */
const MAX_WORD_LENGTH = 14;
/** The average width of a bold character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.52;

function getTitleVariant(title: string, longestWordLength: number): 'largeTitle' | 'title' | 'headline' {
  if (title.length <= MAX_LARGE_TITLE_LENGTH && longestWordLength <= MAX_WORD_LENGTH) return 'largeTitle';
  return title.length <= MAX_TITLE_VARIANT_LENGTH ? 'title' : 'headline';
}

/** Names the entity that a screen shows. A long name gets smaller type and is never truncated. */
export function DetailHeader({ leading, title, subtitle, children, trailing }: DetailHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const longestWordLength = getLongestWordLength(title);
  const titleVariant = getTitleVariant(title, longestWordLength);
  const longestWordWidth = longestWordLength * TYPOGRAPHY[titleVariant].fontSize * CHARACTER_WIDTH_RATIO;
  const fittingFontScale = (width - 2 * SPACING.gutter) / longestWordWidth;

  return (
    <Row gap="gutter" paddingY="sm" align={titleVariant === 'largeTitle' ? 'center' : 'flex-start'}>
      {!isLargeText && leading}
      <Column isFlexible>
        <MaxFontScaleContext value={Math.min(Math.max(fittingFontScale, 1), MAX_FONT_SCALE)}>
          <Text variant={titleVariant} role="heading">
            {applyDisplaySpacing(title)}
          </Text>
        </MaxFontScaleContext>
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
