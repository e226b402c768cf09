import type { Project } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../ui/input/SearchField';
import { SegmentedControl } from '../../ui/input/SegmentedControl';
import { Column } from '../../ui/layout/Box';
import { Separator } from '../../ui/layout/Separator';
import { SPACING } from '../../ui/theme/metrics';
import { listMatchingProjects, type ProjectFilter } from './project-filter';

interface ProjectFiltersProps {
  /** Without them, as during loading, the statuses show no counts. */
  projects?: Project[];
  filter: ProjectFilter;
  onChange: (filter: ProjectFilter) => void;
}

const STATUSES = ['active', 'closed'] as const;

export function ProjectFilters({ projects, filter, onChange }: ProjectFiltersProps): ReactElement {
  const { t } = useTranslation();
  const statusOptions = STATUSES.map((status) => {
    const name = t(`projects.statuses.${status}`);
    const label = projects ? `${name} · ${listMatchingProjects(projects, { ...filter, status }).length}` : name;
    return { value: status, label };
  });

  return (
    <>
      <Column gap="sm" paddingX="gutter" style={{ paddingTop: SPACING.sm, paddingBottom: SPACING.md }}>
        <SearchField
          label={t('projects.search')}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
        <SegmentedControl
          options={statusOptions}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
      </Column>
      <Separator />
    </>
  );
}
