import { matchesQuery, type Member, type Tool } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { usePullToRefresh } from '../../../data/use-pull-to-refresh';
import type { Local } from '../../../database/record-queries';
import { StateMessage } from '../../../ui/feedback/StateView';
import { Button } from '../../../ui/input/Button';
import { Column } from '../../../ui/layout/Box';
import { ScrollList } from '../../../ui/layout/ScrollList';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { Separator } from '../../../ui/layout/Separator';
import { SPACING } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { useMembers } from '../../members/member-queries';
import { useProjects } from '../../projects/project-queries';
import { HandoverSheet } from '../HandoverSheet';
import { MOVE_ICONS } from '../tool-icons';
import { useMemberTools } from '../tool-queries';
import { getDisplayStatus } from '../tool-status';
import { ToolConflictNotice } from '../ToolConflictNotice';
import { useRentalLabel } from '../use-rental-label';
import { listSectionItems, type ToolListItem } from './tool-sections';
import { type ToolFilter, ToolFilters } from './ToolFilters';
import { TOOL_TILE_SIZE, ToolRow } from './ToolRow';

interface ToolListProps {
  tools: Local<Tool>[];
  query: string;
  filter: ToolFilter;
  onFilterChange: (filter: ToolFilter) => void;
}

function ItemSeparator({
  leadingItem,
  trailingItem,
}: Record<'leadingItem' | 'trailingItem', ToolListItem>): ReactElement {
  const textInset = useIsLargeText() ? SPACING.gutter : SPACING.gutter + TOOL_TILE_SIZE + SPACING.md;
  const isBetweenTools = typeof leadingItem !== 'string' && typeof trailingItem !== 'string';
  return (
    <Column fill="surface">
      <Separator inset={isBetweenTools ? textInset : 0} />
    </Column>
  );
}

export function ToolList({ tools, query, filter, onFilterChange }: ToolListProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const refresh = usePullToRefresh();
  const findRentalLabel = useRentalLabel();
  const { data: ownTools = [] } = useMemberTools(useRuntime().uid);
  const memberByUid = new Map<string | null, Member>(useMembers().data?.map((member) => [member.uid, member]));
  const projectNameById = new Map<string | null, string>(useProjects().data?.map(({ id, name }) => [id, name]));
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const [handoverTool, setHandoverTool] = useState<Tool | null>(null);
  const hasQuery = query.trim() !== '';

  function isMatch(tool: Tool): boolean {
    if (!hasQuery) return isArchiveOpen || !tool.archived;
    const statusText = memberByUid.get(tool.holderUid)?.displayName ?? t(`tools.statuses.${getDisplayStatus(tool)}`);
    return matchesQuery(query, [tool.name, tool.serial, statusText, projectNameById.get(tool.projectId) ?? null]);
  }

  function renderItem({ item }: { item: ToolListItem }): ReactElement {
    if (typeof item === 'string') {
      return (
        <Column paddingX="gutter" paddingY="sm">
          <SectionHeader title={t(`tools.sections.${item}`)} />
        </Column>
      );
    }
    return (
      <ToolRow
        tool={item}
        holder={memberByUid.get(item.holderUid)}
        projectName={projectNameById.get(item.projectId)}
        rental={findRentalLabel(item)}
        onHandover={() => setHandoverTool(item)}
      />
    );
  }

  const matches = tools.filter(isMatch);
  const toolsByFilter = {
    all: matches,
    mine: ownTools.filter(isMatch),
    inStore: matches.filter((tool) => getDisplayStatus(tool) === 'in_store'),
  };
  const conflictNotice = <ToolConflictNotice isInList />;
  const emptyCause = hasQuery ? 'search' : filter;
  const hasArchiveButton = filter === 'all' && !hasQuery && tools.some((tool) => tool.archived);

  return (
    <>
      <ToolFilters filter={filter} toolsByFilter={toolsByFilter} onChange={onFilterChange} />
      {!isLargeText && conflictNotice}
      <ScrollList
        {...refresh}
        key={filter}
        data={listSectionItems(toolsByFilter[filter])}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={isLargeText ? conflictNotice : null}
        ListEmptyComponent={
          <StateMessage
            illustration="empty"
            isCompact
            title={t(`tools.noMatch.${emptyCause}.title`)}
            hint={t(`tools.noMatch.${emptyCause}.hint`)}
          />
        }
        ListFooterComponent={
          <>
            {toolsByFilter[filter].length > 0 && <Separator />}
            <Column padding="gutter">
              {hasArchiveButton && (
                <Button
                  label={t(isArchiveOpen ? 'tools.hideArchive' : 'tools.showArchive')}
                  icon={MOVE_ICONS.archive}
                  variant="neutral"
                  size="small"
                  onPress={() => setIsArchiveOpen(!isArchiveOpen)}
                />
              )}
            </Column>
          </>
        }
      />
      {handoverTool && <HandoverSheet tool={handoverTool} onClose={() => setHandoverTool(null)} />}
    </>
  );
}
