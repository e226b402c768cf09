import { formatQuantity, type Project, type StockItem } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '../../data/SyncBanner';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { StateView } from '../../ui/feedback/StateView';
import { Column } from '../../ui/layout/Box';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { ScrollList } from '../../ui/layout/ScrollList';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { Separator } from '../../ui/layout/Separator';
import { StatRow } from '../../ui/layout/StatRow';
import { useBottomPadding } from '../../ui/layout/use-bottom-padding';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { ProjectGate } from '../projects/ProjectGate';
import { MaterialActionBar } from './MaterialActionBar';
import { MaterialMoveRow } from './MaterialMoveRow';
import { useMaterialMoves, useStock } from './stock-queries';
import { StockLevel } from './StockLevel';

const PAGE_SIZE = 100;
/** The number of characters that fit half of the summary on a narrow phone. */
const MAX_COLUMN_VALUE_LENGTH = 13;
/** The number of characters that the navigation bar shows on a narrow phone. */
const MAX_TITLE_LENGTHS = { regular: 24, largeText: 17 };

function StockSummary({ item }: { item: StockItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const maxTitleLength = MAX_TITLE_LENGTHS[useIsLargeText() ? 'largeText' : 'regular'];
  const formatQty = (qty: number): string => formatQuantity(qty, item.unit, language);

  return (
    <Column gap="sm" paddingX="gutter" paddingY="sm">
      <Column fill="surface" radius="button" gap="md" padding="gutter">
        <Column accessible aria-label={`${t('materials.remaining')}: ${formatQty(item.remainingQty)}`}>
          <Text variant="caption" color="textSecondary">
            {t('materials.remaining')}
          </Text>
          <Text variant="largeTitle" color={item.remainingQty < 0 ? 'danger' : 'text'}>
            {formatQty(item.remainingQty)}
          </Text>
        </Column>
        <StockLevel item={item} />
        <StatRow
          hasLongValues={[item.inQty, item.usedQty].some((qty) => formatQty(qty).length > MAX_COLUMN_VALUE_LENGTH)}
          stats={[
            { label: t('materials.delivered'), value: formatQty(item.inQty) },
            { label: t('materials.used'), value: formatQty(item.usedQty) },
          ]}
        />
        {item.name.length > maxTitleLength && (
          <>
            <Separator />
            <Column>
              <Text variant="caption" color="textSecondary">
                {t('materials.name')}
              </Text>
              <Text>{item.name}</Text>
            </Column>
          </>
        )}
      </Column>
      <SectionHeader title={t('materials.history')} />
    </Column>
  );
}

function MoveList({ project, item }: { project: Project; item: StockItem }): ReactElement {
  const paddingBottom = useBottomPadding();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const movesQuery = useMaterialMoves(project.id, item.key, limit);

  return (
    <QueryView query={movesQuery}>
      {(moves) => (
        <ScrollList
          data={moves}
          renderItem={({ item: move }) => (
            <Column fill="surface">
              <Separator />
              <MaterialMoveRow move={move} project={project} />
            </Column>
          )}
          keyExtractor={(move) => move.id}
          contentContainerStyle={{ paddingBottom }}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<StockSummary item={item} />}
          ListFooterComponent={<Separator />}
          onEndReached={moves.length === limit ? () => setLimit(limit + PAGE_SIZE) : undefined}
        />
      )}
    </QueryView>
  );
}

export function MaterialScreen({ route }: ScreenProps<'Material'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, stockKey } = route.params;
  const stockQuery = useStock(projectId);
  const item = stockQuery.data?.find(({ key }) => key === stockKey);
  const emptyState = (
    <StateView illustration="empty" title={t('materials.noMovesTitle')} hint={t('materials.noMovesHint')} />
  );

  return (
    <ProjectGate projectId={projectId}>
      {(project) => (
        <>
          <NavigationBar title={item?.name ?? t('materials.title')} subtitle={project.name} />
          <SyncBanner />
          <QueryView query={stockQuery}>
            {() => (item ? <MoveList project={project} item={item} /> : emptyState)}
          </QueryView>
          <MaterialActionBar project={project} material={item} />
        </>
      )}
    </ProjectGate>
  );
}
