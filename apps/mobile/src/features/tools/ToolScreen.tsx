import type { Tool } from '@logbook/domain';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '../../data/SyncBanner';
import { usePullToRefresh } from '../../data/use-pull-to-refresh';
import type { Local } from '../../database/record-queries';
import type { ScreenProps } from '../../navigation/routes';
import { IconTile } from '../../ui/feedback/IconTile';
import { QueryView } from '../../ui/feedback/QueryView';
import { StateView } from '../../ui/feedback/StateView';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { Button } from '../../ui/input/Button';
import { Column, Row } from '../../ui/layout/Box';
import { ControlRow } from '../../ui/layout/ControlRow';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { Text } from '../../ui/Text';
import { useHasRole } from '../members/current-member';
import { HolderCard } from './detail/HolderCard';
import { RentalNotice } from './detail/RentalNotice';
import { ToolActionBar } from './detail/ToolActionBar';
import { ToolHistory } from './detail/ToolHistory';
import { ToolMenu } from './detail/ToolMenu';
import { ToolSheet, type ToolSheetName } from './detail/ToolSheet';
import { getToolIcon } from './tool-icons';
import { useTool, useToolMoves } from './tool-queries';
import { ToolConflicts } from './ToolConflicts';
import { useRentalLabel } from './use-rental-label';

function ToolHeader({ tool }: { tool: Local<Tool> }): ReactElement {
  const { t } = useTranslation();
  const ownership = t(tool.rented ? 'tools.sections.rented' : 'tools.sections.owned');

  return (
    <Row gap="gutter" style={{ paddingBottom: 6 }}>
      <IconTile icon={getToolIcon(tool.name)} size={64} />
      <Column isFlexible>
        <Text variant="largeTitle" role="heading">
          {tool.name}
        </Text>
        <Text variant="detail" color="textSecondary">
          {tool.serial === null ? ownership : `${ownership} · ${t('tools.serialValue', { serial: tool.serial })}`}
        </Text>
        {tool.isPending && <StatusLabel icon={Clock} color="info" text={t('sync.pending')} />}
      </Column>
    </Row>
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

  function renderTool(tool: Local<Tool> | null): ReactElement {
    if (!tool) return <StateView illustration="empty" title={t('tools.missingTitle')} hint={t('errors.not_found')} />;

    return (
      <>
        <ScrollContent refresh={refresh}>
          <ToolHeader tool={tool} />
          <ToolConflicts toolId={toolId} />
          <RentalNotice tool={tool} />
          {isManager && findRentalLabel(tool)?.tone && (
            <ControlRow weights={[2, 3]}>
              <Button
                label={t('tools.extend')}
                variant="neutral"
                size="small"
                onPress={() => setSheetName('extendRental')}
              />
              <Button
                label={t('tools.actions.returnToLessor')}
                variant="neutral"
                size="small"
                onPress={() => setSheetName('archive')}
              />
            </ControlRow>
          )}
          <HolderCard tool={tool} latestMove={latestMove} />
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
        trailing={isManager && toolQuery.data && <ToolMenu tool={toolQuery.data} onOpenSheet={setSheetName} />}
      />
      <SyncBanner />
      <QueryView query={toolQuery}>{renderTool}</QueryView>
    </Screen>
  );
}
