import type { Day, LogEntry } from '@logbook/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePullToRefresh } from '../../../data/use-pull-to-refresh';
import type { Local } from '../../../database/record-queries';
import { StateMessage } from '../../../ui/feedback/StateView';
import { Column } from '../../../ui/layout/Box';
import { Separator } from '../../../ui/layout/Separator';
import type { LogDraft } from '../drafts/log-draft';
import type { DayLog } from '../log-queries';
import { DayHeader } from './DayHeader';
import { DaySummary } from './DaySummary';
import { DraftItem } from './DraftItem';
import { LogEntryItem } from './LogEntryItem';

interface DayEntryListProps extends DayLog {
  projectId: string;
  day: Day;
  onSelectDay: (day: Day) => void;
}

function renderItem({ item }: { item: Local<LogEntry> | LogDraft }): ReactElement {
  return item.status === 'saved' ? <LogEntryItem entry={item} /> : <DraftItem draft={item} />;
}

/** The day's summary, then its entries and the member's drafts, newest first. */
export function DayEntryList({ projectId, day, entries, drafts, onSelectDay }: DayEntryListProps): ReactElement {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const items = [...drafts, ...entries].sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));

  const header = (
    <>
      <Column gap="xs" paddingX="gutter" paddingY="md">
        <DayHeader day={day} onSelect={onSelectDay} />
        <DaySummary projectId={projectId} day={day} entries={entries} />
      </Column>
      <Separator />
    </>
  );

  return (
    <FlashList
      {...refresh}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.status}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StateMessage illustration="empty" isCompact title={t('log.emptyTitle')} hint={t('log.emptyHint')} />
      }
    />
  );
}
