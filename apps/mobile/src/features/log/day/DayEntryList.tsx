import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialSyncGate } from '../../../data/InitialSyncGate';
import { useSyncState } from '../../../data/runtime-context';
import { usePullToRefresh } from '../../../data/use-pull-to-refresh';
import { StateMessage } from '../../../ui/feedback/StateView';
import { Column } from '../../../ui/layout/Box';
import { ScrollList } from '../../../ui/layout/ScrollList';
import { Separator } from '../../../ui/layout/Separator';
import { useBottomPadding } from '../../../ui/layout/use-bottom-padding';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { SignatureBand } from '../signing/SignatureBand';
import { type DayItem, listDayItems } from './day-items';
import { DayFooter } from './DayFooter';
import { DayHeader, type DayViewProps } from './DayHeader';
import { DayItemView } from './DayItemView';
import { DaySummaryView } from './DaySummaryView';
import { EntryListSkeleton } from './EntryListSkeleton';

function renderItem({ item }: { item: DayItem }): ReactElement {
  return <DayItemView item={item} />;
}

/** `leading`, the day's summary and signatures, then its entries, its photos and the member's drafts, newest first. */
export function DayEntryList({ leading, ...props }: DayViewProps & { leading: ReactNode }): ReactElement {
  const { project, dayLog } = props;
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const paddingBottom = useBottomPadding();
  // Before the first sync completes, the summary would state that nobody worked.
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const isLargeText = useIsLargeText();
  const isProjectClosed = project.status === 'closed';
  const items = listDayItems(dayLog);
  // An empty summary would push the empty state out of view.
  const isSummaryHidden = isLargeText && items.length === 0 && dayLog.summary.crew.length === 0;
  // The day's name would push the retry button of a failed first sync out of view.
  const isDayHeaderHidden = isLargeText && !hasSynced && items.length === 0;

  const header = (
    <>
      {leading}
      <Column gap="sm" paddingX="gutter" paddingY="md">
        <DayHeader {...props} />
        {hasSynced && !isSummaryHidden && <DaySummaryView content={dayLog} isProjectClosed={isProjectClosed} />}
      </Column>
      {dayLog.signatures.length > 0 ? <SignatureBand signatures={dayLog.signatures} /> : <Separator />}
    </>
  );

  return (
    <ScrollList
      key={dayLog.day}
      {...refresh}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={{ paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={isDayHeaderHidden ? <>{leading}</> : header}
      ListEmptyComponent={
        <InitialSyncGate subject="log" skeleton={<EntryListSkeleton />} isErrorCompact>
          <StateMessage
            illustration="empty"
            isCompact
            title={t(isProjectClosed ? 'log.emptyClosedTitle' : 'log.emptyTitle')}
            hint={t(isProjectClosed ? 'log.emptyClosedHint' : 'log.emptyHint')}
          />
        </InitialSyncGate>
      }
      ListFooterComponent={<DayFooter {...props} />}
    />
  );
}
