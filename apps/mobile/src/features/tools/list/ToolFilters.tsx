import type { Tool } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../ui/input/SegmentedControl';
import { Column } from '../../../ui/layout/Box';
import { SPACING } from '../../../ui/theme/metrics';
import { MaxFontScaleContext } from '../../../ui/theme/theme-context';

const FILTERS = ['all', 'mine', 'inStore'] as const;
/** Fits the three labels on a narrow phone. */
const MAX_LABEL_FONT_SCALE = 1.3;

export type ToolFilter = (typeof FILTERS)[number];

interface ToolFiltersProps {
  filter: ToolFilter;
  /** Without it, while the tools load, the labels have no counts. */
  toolsByFilter?: Record<ToolFilter, Tool[]>;
  onChange: (filter: ToolFilter) => void;
}

export function ToolFilters({ filter, toolsByFilter, onChange }: ToolFiltersProps): ReactElement {
  const { t } = useTranslation();
  const options = FILTERS.map((value) => {
    const name = t(`tools.filters.${value}`);
    return { value, label: toolsByFilter ? `${name} · ${toolsByFilter[value].length}` : name };
  });

  return (
    <Column paddingX="gutter" style={{ paddingBottom: SPACING.sm }}>
      <MaxFontScaleContext value={MAX_LABEL_FONT_SCALE}>
        <SegmentedControl options={options} value={filter} onChange={onChange} />
      </MaxFontScaleContext>
    </Column>
  );
}
