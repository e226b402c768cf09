import type { Day } from '@logbook/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePullToRefresh } from '../../../data/use-pull-to-refresh';
import { StateMessage } from '../../../ui/feedback/StateView';
import { Column } from '../../../ui/layout/Box';
import { Separator } from '../../../ui/layout/Separator';
import type { DayLog } from '../log-queries';
import { type DayItem, listDayItems } from './day-items';
import { DayHeader } from './DayHeader';
import { DayPhotosItem } from './DayPhotosItem';
import { DaySummary } from './DaySummary';
import { DraftItem } from './DraftItem';
import { LogEntryItem } from './LogEntryItem';

interface DayEntryListProps extends DayLog {
  projectId: string;
  day: Day;
  onSelectDay: (day: Day) => void;
}

function renderItem({ item }: { item: DayItem }): ReactElement {
  switch (item.type) {
    case 'entry':
      return <LogEntryItem entry={item.entry} photos={item.photos} />;
    case 'draft':
      return <DraftItem draft={item.draft} />;
    case 'photos':
      return <DayPhotosItem photos={item.photos} />;
  }
}

/** The day's summary, then its entries, its photos and the member's drafts, newest first. */
export function DayEntryList({ projectId, day, onSelectDay, ...dayLog }: DayEntryListProps): ReactElement {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const items = listDayItems(dayLog);

  const header = (
    <>
      <Column gap="xs" paddingX="gutter" paddingY="md">
        <DayHeader day={day} onSelect={onSelectDay} />
        <DaySummary projectId={projectId} day={day} entries={dayLog.entries} />
      </Column>
      <Separator />
    </>
  );

  return (
    <FlashList
      {...refresh}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StateMessage illustration="empty" isCompact title={t('log.emptyTitle')} hint={t('log.emptyHint')} />
      }
    />
  );
}
