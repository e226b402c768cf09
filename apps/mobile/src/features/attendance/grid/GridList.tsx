import { type Absence, formatOptionalDuration, type Instant, type Shift } from '@logbook/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialSyncGate } from '../../../data/InitialSyncGate';
import { useSyncState } from '../../../data/runtime-context';
import { usePullToRefresh } from '../../../data/use-pull-to-refresh';
import { StateMessage } from '../../../ui/feedback/StateView';
import { Column } from '../../../ui/layout/Box';
import { Separator } from '../../../ui/layout/Separator';
import { StatRow } from '../../../ui/layout/StatRow';
import { SPACING } from '../../../ui/theme/metrics';
import { useIsCompactHeight, useIsLargeText } from '../../../ui/theme/theme-context';
import { AbsenceRow } from './AbsenceRow';
import type { DayGrid, GridEntry } from './day-grid';
import { GridHeader } from './GridColumns';
import { GridSkeleton } from './GridSkeleton';
import { ShiftRow } from './ShiftRow';

interface GridListProps {
  grid: DayGrid;
  now: Instant;
  isPastDay: boolean;
  pager: ReactElement;
  /** Hidden until the first sync completes. */
  footer: ReactElement;
  onShiftPress: (shiftId: string) => void;
  onAbsencePress: (absence: Absence) => void;
}

/** At a large font size each total takes a line, so it omits the durations that are zero. */
function GridTotals({ grid }: { grid: DayGrid }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const durationStats = [
    { label: t('attendance.worked'), durationMin: grid.workedMin },
    { label: t('attendance.ofWhichOvertime'), durationMin: grid.overtimeMin },
  ]
    .filter(({ durationMin }) => durationMin > 0 || !isLargeText)
    .map(({ label, durationMin }) => ({ label, value: formatOptionalDuration(durationMin) }));
  const stats = [{ label: t('attendance.people'), value: String(grid.memberCount) }, ...durationStats];

  return <StatRow valueVariant="title" stats={stats} />;
}

export function GridList(props: GridListProps): ReactElement {
  const { grid, now, isPastDay, pager, footer, onShiftPress, onAbsencePress } = props;
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const isHeaderScrolling = useIsCompactHeight();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const entries: GridEntry<Shift | Absence>[] = [...grid.shifts, ...grid.absences];
  const header = (
    <>
      <Column paddingX="gutter" style={entries.length > 0 && { paddingBottom: SPACING.md }}>
        {pager}
        {entries.length > 0 && <GridTotals grid={grid} />}
      </Column>
      {entries.length > 0 && <GridHeader />}
    </>
  );

  return (
    <>
      {!isHeaderScrolling && header}
      <FlashList
        {...refresh}
        data={entries}
        renderItem={({ item }) => (
          <>
            {'kind' in item ? (
              <AbsenceRow absence={item} onPress={() => onAbsencePress(item)} />
            ) : (
              <ShiftRow shift={item} now={now} onPress={() => onShiftPress(item.id)} />
            )}
            {/* `ItemSeparatorComponent` loses a separator when the rows are re-sorted. */}
            <Separator />
          </>
        )}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => ('kind' in entry ? 'absence' : 'shift')}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={isHeaderScrolling ? header : null}
        ListEmptyComponent={
          <InitialSyncGate subject="attendance" skeleton={<GridSkeleton />} isErrorCompact>
            <StateMessage
              illustration="empty"
              isCompact
              title={t(isPastDay ? 'attendance.emptyPastDay' : 'attendance.emptyDay')}
              hint={t('attendance.emptyDayHint')}
            />
          </InitialSyncGate>
        }
        ListFooterComponent={hasSynced ? footer : null}
      />
    </>
  );
}
