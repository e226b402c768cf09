import type { Tool } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordView } from '../../data/MissingRecordView';
import { PendingLabel } from '../../data/PendingLabel';
import { SyncBanner } from '../../data/SyncBanner';
import { usePullToRefresh } from '../../data/use-pull-to-refresh';
import type { Local } from '../../database/record-queries';
import type { ScreenProps } from '../../navigation/routes';
import type { OutboxEntry } from '../../sync/outbox';
import { IconTile } from '../../ui/feedback/IconTile';
import { QueryView } from '../../ui/feedback/QueryView';
import { DetailHeader } from '../../ui/layout/DetailHeader';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { useHasRole } from '../members/current-member';
import { HolderCard } from './detail/HolderCard';
import { RentalNotice } from './detail/RentalNotice';
import { ToolActionBar } from './detail/ToolActionBar';
import { ToolHistory } from './detail/ToolHistory';
import { ToolMenu } from './detail/ToolMenu';
import { ToolSheet, type ToolSheetName } from './detail/ToolSheet';
import { getToolIcon } from './tool-icons';
import { isToolConflict, useTool, useToolMoves } from './tool-queries';
import { ToolConflictNotice } from './ToolConflictNotice';
import { useRentalLabel } from './use-rental-label';

function ToolHeader({ tool }: { tool: Local<Tool> }): ReactElement {
  const { t } = useTranslation();
  // A wrapping line would split the serial number at a hyphen.
  const separator = useIsLargeText() ? '\n' : ' · ';
  const ownership = t(tool.rented ? 'tools.sections.rented' : 'tools.sections.owned');

  return (
    <DetailHeader
      leading={<IconTile icon={getToolIcon(tool.name)} size={64} />}
      title={tool.name}
      subtitle={
        tool.serial === null ? ownership : ownership + separator + t('tools.serialValue', { serial: tool.serial })
      }
    >
      {tool.isPending && <PendingLabel />}
    </DetailHeader>
  );
}

export function ToolScreen({ route }: ScreenProps<'Tool'>): ReactElement {
  const { t } = useTranslation();
  const { toolId } = route.params;
  const isManager = useHasRole('manager');
  const refresh = usePullToRefresh();
  const findRentalLabel = useRentalLabel();
  const toolQuery = useTool(toolId);
  const latestMove = useToolMoves(toolId, 1).data?.[0];
  const [sheetName, setSheetName] = useState<ToolSheetName | null>(null);

  function isCreation({ name, input }: OutboxEntry): boolean {
    return name === 'createTool' && input.id === toolId;
  }

  function isExplainedOnScreen(entry: OutboxEntry): boolean {
    return toolQuery.data ? isToolConflict(entry) && entry.input.toolId === toolId : isCreation(entry);
  }

  function renderTool(tool: Local<Tool> | null): ReactElement {
    if (!tool) return <MissingRecordView feature="tools" isCreation={isCreation} />;

    const rentalNotice = <RentalNotice tool={tool} onOpenSheet={setSheetName} />;
    const isRentalUrgent = findRentalLabel(tool)?.tone !== undefined;

    return (
      <>
        <ScrollContent refresh={refresh}>
          <ToolHeader tool={tool} />
          <ToolConflictNotice toolId={toolId} />
          {isRentalUrgent && rentalNotice}
          <HolderCard tool={tool} latestMove={latestMove} />
          {!isRentalUrgent && rentalNotice}
          <SectionHeader title={t('tools.history')} />
          <ToolHistory toolId={toolId} />
        </ScrollContent>
        <ToolActionBar tool={tool} />
        {sheetName && <ToolSheet name={sheetName} tool={tool} onClose={() => setSheetName(null)} />}
      </>
    );
  }

  return (
    <Screen>
      <NavigationBar
        title={t('tools.tool')}
        trailing={isManager && toolQuery.data && <ToolMenu tool={toolQuery.data} onOpenSheet={setSheetName} />}
      />
      <SyncBanner isEntryExcluded={isExplainedOnScreen} />
      <QueryView query={toolQuery}>{renderTool}</QueryView>
    </Screen>
  );
}
