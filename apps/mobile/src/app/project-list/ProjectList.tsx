import type { Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../data/use-pull-to-refresh';
import type { Local } from '../../database/record-queries';
import { useRunningShifts } from '../../features/attendance/shift-queries';
import { useHasRole } from '../../features/members/current-member';
import { StateMessage } from '../../ui/feedback/StateView';
import { ToastAnchor } from '../../ui/feedback/ToastAnchor';
import { Button } from '../../ui/input/Button';
import { ActionBar } from '../../ui/layout/ActionBar';
import { Column } from '../../ui/layout/Box';
import { ScrollList } from '../../ui/layout/ScrollList';
import { Separator } from '../../ui/layout/Separator';
import { FLOATING_SHADOW, SPACING } from '../../ui/theme/metrics';
import { useIsCompactHeight, useIsLargeText } from '../../ui/theme/theme-context';
import { listMatchingProjects, type ProjectFilter } from './project-filter';
import { ProjectFilters } from './ProjectFilters';
import { PROJECT_THUMBNAIL_SIZE, ProjectRow } from './ProjectRow';

function RowSeparator(): ReactElement {
  const thumbnailWidth = useIsLargeText() ? 0 : PROJECT_THUMBNAIL_SIZE + SPACING.md;
  return (
    <Column fill="surface">
      <Separator inset={SPACING.gutter + thumbnailWidth} />
    </Column>
  );
}

/** Floats over the list, or is docked where it would cover much of it. */
function NewProjectButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const button = <Button label={t('projects.new')} icon={Plus} onPress={() => navigation.navigate('NewProject')} />;
  if (useIsCompactHeight()) return <ActionBar>{button}</ActionBar>;

  return (
    <Column align="flex-end" paddingX="gutter" style={styles.floatingBar}>
      <ToastAnchor />
      <Column radius="button" style={styles.floatingButton}>
        {button}
      </Column>
    </Column>
  );
}

interface ProjectListProps {
  projects: Local<Project>[];
  filter: ProjectFilter;
  onFilterChange: (filter: ProjectFilter) => void;
}

/** The filters and the matching projects. In a compact window the filters scroll with the list. */
export function ProjectList({ projects, filter, onFilterChange }: ProjectListProps): ReactElement {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const isManager = useHasRole('manager');
  const refresh = usePullToRefresh();
  const runningShifts = useRunningShifts();
  const filters = <ProjectFilters projects={projects} filter={filter} onChange={onFilterChange} />;
  const matchingProjects = listMatchingProjects(projects, filter);
  const emptyCause = filter.query.trim() === '' ? filter.status : 'search';

  return (
    <>
      {!isCompactHeight && filters}
      <ScrollList
        {...refresh}
        data={matchingProjects}
        renderItem={({ item }) => (
          <ProjectRow
            project={item}
            onSiteCount={runningShifts.filter((shift) => shift.projectId === item.id).length}
          />
        )}
        keyExtractor={(project) => project.id}
        contentContainerStyle={!isCompactHeight && styles.list}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={isCompactHeight ? filters : null}
        ListFooterComponent={matchingProjects.length > 0 ? <Separator /> : null}
        ListEmptyComponent={
          <StateMessage
            illustration="empty"
            isCompact
            title={t(`projects.noMatch.${emptyCause}.title`)}
            hint={t(`projects.noMatch.${emptyCause}.hint`)}
          />
        }
      />
      {isManager && <NewProjectButton />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: 92 },
  floatingBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: SPACING.gutter,
    paddingTop: SPACING.sm,
    pointerEvents: 'box-none',
  },
  floatingButton: { boxShadow: FLOATING_SHADOW },
});
