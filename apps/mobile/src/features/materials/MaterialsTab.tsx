import type { StockItem } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialSyncGate } from '../../data/InitialSyncGate';
import { usePullToRefresh } from '../../data/use-pull-to-refresh';
import type { ProjectTabProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { StateView } from '../../ui/feedback/StateView';
import { Separator } from '../../ui/layout/Separator';
import { useBottomPadding } from '../../ui/layout/use-bottom-padding';
import { MaterialActionBar } from './MaterialActionBar';
import { usePendingStockKeys, useStock } from './stock-queries';
import { StockHeader } from './StockHeader';
import { StockItemRow } from './StockItemRow';
import { StockSkeleton } from './StockSkeleton';

const SKELETON = (
  <>
    <StockHeader />
    <StockSkeleton />
  </>
);

function StockList({ projectId, stock }: { projectId: string; stock: StockItem[] }): ReactElement {
  const navigation = useNavigation();
  const refresh = usePullToRefresh();
  const paddingBottom = useBottomPadding();
  const { data: pendingKeys = [] } = usePendingStockKeys(projectId);
  const negativeItems = stock.filter((item) => item.remainingQty < 0);
  const otherItems = stock.filter((item) => item.remainingQty >= 0);

  return (
    <FlashList
      {...refresh}
      data={[...negativeItems, ...otherItems]}
      renderItem={({ item }) => (
        <>
          <StockItemRow
            item={item}
            isPending={pendingKeys.includes(item.key)}
            onPress={() => navigation.navigate('Material', { projectId, stockKey: item.key })}
          />
          <Separator />
        </>
      )}
      keyExtractor={(item) => item.key}
      contentContainerStyle={{ paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={StockHeader}
    />
  );
}

export function MaterialsTab({ project }: ProjectTabProps<'Materials'>): ReactElement {
  const { t } = useTranslation();
  const stockQuery = useStock(project.id);
  const emptyState = (
    <InitialSyncGate subject="materials" skeleton={SKELETON} isErrorCompact>
      <StateView
        illustration="empty"
        isCompact
        title={t('materials.emptyTitle')}
        hint={t(`materials.emptyHints.${project.status}`)}
      />
    </InitialSyncGate>
  );

  return (
    <>
      <QueryView query={stockQuery} skeleton={SKELETON} isErrorCompact>
        {(stock) => (stock.length > 0 ? <StockList projectId={project.id} stock={stock} /> : emptyState)}
      </QueryView>
      <MaterialActionBar project={project} />
    </>
  );
}
