import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { COLORS_BY_SCHEME } from '../../ui/theme/colors';

/** Paper is white in both themes. */
const PAPER_COLORS = COLORS_BY_SCHEME.light;

/** A drawing of a page beside what the report will hold. */
export function ReportPreview({ title, lines }: { title: string; lines: string[] }): ReactElement {
  return (
    <Row accessible aria-live="polite" gap="md" paddingY="gutter">
      <Svg width={64} height={86} viewBox="0 0 64 86">
        <Rect
          transform="translate(0.5 0.5)"
          width={63}
          height={85}
          rx={4}
          fill={PAPER_COLORS.surface}
          stroke={PAPER_COLORS.separator}
        />
        <Path d="M8 8h10v10H8zM34 11h22v4H34z" fill={PAPER_COLORS.text} />
        <Path d="M8 22h48v3H8z" fill={PAPER_COLORS.accent} />
        <Path
          d="M8 33h48M8 39h38M8 45h48M8 51h28M8 63h48M8 69h42M8 75h22"
          stroke={PAPER_COLORS.border}
          strokeWidth={2}
        />
      </Svg>
      <Column isFlexible>
        <Text variant="label">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="detail" color="textSecondary">
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}
