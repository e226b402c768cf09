import { type DayRange, formatDayRange, type ReportFormat, type ReportType } from '@logbook/domain';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import { useLanguage } from '../../i18n/use-language';
import { Notice } from '../../ui/feedback/Notice';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { COLORS_BY_SCHEME } from '../../ui/theme/colors';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { useCurrentMember } from '../members/current-member';

interface ReportPreviewProps {
  type: ReportType;
  format: ReportFormat;
  range: DayRange;
  summary: string;
}

/** Paper is white in both themes. */
const PAPER_COLORS = COLORS_BY_SCHEME.light;
/** Lines of text, or a table. */
const CONTENT_PATHS = {
  pdf: { d: 'M8 33h48M8 39h38M8 45h48M8 51h28M8 63h48M8 69h42M8 75h22', strokeWidth: 2 },
  xlsx: { d: 'M8.5 31.5h47v45h-47zM8 40.5h48M8 49.5h48M8 58.5h48M8 67.5h48M27.5 31v45M41.5 31v45', strokeWidth: 1 },
};

export function EmptyReportNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="warning" icon={FileX} title={t('errors.nothing_to_export')} text={t('reports.emptyHint')} />;
}

function PageDrawing({ format }: { format: ReportFormat }): ReactElement {
  return (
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
      <Path {...CONTENT_PATHS[format]} fill="none" stroke={PAPER_COLORS.border} />
    </Svg>
  );
}

/** A drawing of a page beside what the report will hold. */
export function ReportPreview({ type, format, range, summary }: ReportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { company } = useCurrentMember();
  const title = `${t(`reports.types.${type}.title`)}\n${formatDayRange(range, useLanguage())}`;
  const lines = [summary, t(company.logoUrl === null ? 'reports.withoutLogo' : 'reports.withLogo')];

  return (
    <Row accessible aria-live="polite" gap="md" paddingY="gutter">
      {!isLargeText && <PageDrawing format={format} />}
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
