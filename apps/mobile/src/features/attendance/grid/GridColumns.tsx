import { capitalizeText } from '@logbook/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../ui/layout/Box';
import { Separator } from '../../../ui/layout/Separator';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/theme-context';

interface GridColumnsProps extends Record<'member' | 'times' | 'breakTime' | 'worked', ReactNode> {
  /** A full-width line under the cells. */
  footer?: ReactNode;
  isHeader?: boolean;
}

/** The width that the columns need at a font scale of 1. */
const MIN_GRID_WIDTH = 350;

/** At a font scale of 1. */
const COLUMN_WIDTHS = { times: 56, breakTime: 68, worked: 92 };

export function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return useIsLargeText() || width < MIN_GRID_WIDTH * fontScale;
}

/** The second line of the `worked` cell, which also takes the empty space below the break. */
export function OvertimeLine({ text }: { text: string }): ReactElement {
  const isStacked = useIsStacked();
  const width = (COLUMN_WIDTHS.breakTime + COLUMN_WIDTHS.worked) * useWindowDimensions().fontScale;
  return (
    <Text variant="detail" weight="semiBold" color="info" align="right" style={!isStacked && { width }}>
      {isStacked ? capitalizeText(text) : text}
    </Text>
  );
}

/** Lays out the four cells of a row, and stacks them where they do not fit. */
export function GridColumns({ member, times, breakTime, worked, footer, isHeader }: GridColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  if (useIsStacked()) {
    return (
      <Column paddingX="gutter" paddingY="md" gap="xs">
        {member}
        <Row gap="sm" isWrapping>
          {times}
        </Row>
        {breakTime}
        {worked && (
          <Row align="baseline" isWrapping style={{ columnGap: SPACING.sm, rowGap: SPACING.xs }}>
            {worked}
          </Row>
        )}
        {footer}
      </Column>
    );
  }
  return (
    <Column paddingX="gutter" paddingY={isHeader ? 'sm' : 'md'}>
      <Row align={isHeader ? 'center' : 'flex-start'}>
        <Column isFlexible>{member}</Column>
        <Column align="flex-end" style={{ minWidth: COLUMN_WIDTHS.times * fontScale }}>
          {times}
        </Column>
        <Column align="flex-end" style={{ width: COLUMN_WIDTHS.breakTime * fontScale }}>
          {breakTime}
        </Column>
        <Column align="flex-end" style={{ width: COLUMN_WIDTHS.worked * fontScale }}>
          {worked}
        </Column>
      </Row>
      {footer}
    </Column>
  );
}

export function GridHeader(): ReactElement {
  const { t } = useTranslation();
  const renderLabel = (label: string): ReactElement => (
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
  );
  if (useIsStacked()) return <Separator />;

  return (
    <Column fill="surface" aria-hidden>
      <Separator />
      <GridColumns
        isHeader
        member={renderLabel(t('attendance.worker'))}
        times={
          <>
            {renderLabel(t('attendance.columns.in'))}
            {renderLabel(t('attendance.columns.out'))}
          </>
        }
        breakTime={renderLabel(t('attendance.break'))}
        worked={renderLabel(t('attendance.worked'))}
      />
      <Separator />
    </Column>
  );
}
