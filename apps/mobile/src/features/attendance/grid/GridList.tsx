import { type Absence, formatOptionalDuration, type Instant, type Shift } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialSyncGate } from '../../../data/InitialSyncGate';
import { useSyncState } from '../../../data/runtime-context';
import { usePullToRefresh } from '../../../data/use-pull-to-refresh';
import { StateMessage } from '../../../ui/feedback/StateView';
import { Column } from '../../../ui/layout/Box';
import { ScrollList } from '../../../ui/layout/ScrollList';
import { Separator } from '../../../ui/layout/Separator';
import { StatRow, useValuesLength } from '../../../ui/layout/StatRow';
import type { MenuItem } from '../../../ui/sheets/MenuButton';
import { SPACING } from '../../../ui/theme/metrics';
import { useIsCompactHeight, useIsLargeText, useIsNarrow } from '../../../ui/theme/theme-context';
import { AbsenceRow } from './AbsenceRow';
import type { DayGrid, GridEntry } from './day-grid';
import { DockedEntryButtons, InlineEntryButtons } from './EntryButtons';
import { GridHeader } from './GridColumns';
import { GridSkeleton } from './GridSkeleton';
import { ShiftRow } from './ShiftRow';

interface GridListProps {
  grid: DayGrid;
  now: Instant;
  isPastDay: boolean;
  pager: ReactElement;
  /** Hidden until the first sync completes. */
  entryActions: MenuItem[];
  /** The docked buttons. Without them, an empty day docks `entryActions`. */
  crewActions: ReactElement | null;
  onShiftPress: (shiftId: string) => void;
  onAbsencePress: (absence: Absence) => void;
}

/** The number of characters of three totals that fit in the title size on a narrow display. */
const MAX_NARROW_TOTALS_LENGTH = 21;

/** At a large font size each total takes a line, so it omits the durations that are zero. */
function GridTotals({ grid }: { grid: DayGrid }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const durationStats = [
    { label: t('attendance.worked'), durationMin: grid.workedMin },
    { label: t('attendance.ofWhichOvertime'), durationMin: grid.overtimeMin },
  ]
    .filter(({ durationMin }) => durationMin > 0 || !isLargeText)
    .map(({ label, durationMin }) => ({ label, value: formatOptionalDuration(durationMin) }));
  const stats = [{ label: t('attendance.people'), value: String(grid.memberCount) }, ...durationStats];

  const totalsLength = useValuesLength(stats);
  const valueVariant = isNarrow && totalsLength > MAX_NARROW_TOTALS_LENGTH ? 'headline' : 'title';

  return <StatRow valueVariant={valueVariant} stats={stats} hasLongValues={isLargeText} />;
}

export function GridList(props: GridListProps): ReactElement {
  const { grid, now, isPastDay, pager, entryActions, crewActions, onShiftPress, onAbsencePress } = props;
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const isHeaderScrolling = useIsCompactHeight();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const entries: GridEntry<Shift | Absence>[] = [...grid.shifts, ...grid.absences];
  const areActionsDocked = entries.length === 0 && crewActions === null;
  const header = (
    <>
      <Column gap="md" paddingX="gutter" style={{ paddingTop: SPACING.sm, paddingBottom: SPACING.md }}>
        {pager}
        {entries.length > 0 && <GridTotals grid={grid} />}
      </Column>
      {entries.length > 0 && <GridHeader />}
    </>
  );

  return (
    <>
      {!isHeaderScrolling && header}
      <ScrollList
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
        contentContainerStyle={{ flexGrow: 1 }}
        ListHeaderComponent={isHeaderScrolling ? header : null}
        ListEmptyComponent={
          <InitialSyncGate subject="attendance" skeleton={<GridSkeleton />} isErrorCompact>
            <Column justify="center" style={{ flexGrow: 1 }}>
              <StateMessage
                illustration="empty"
                isCompact
                title={t(isPastDay ? 'attendance.emptyPastDay' : 'attendance.emptyDay')}
                hint={t('attendance.emptyDayHint')}
              />
            </Column>
          </InitialSyncGate>
        }
        ListFooterComponent={hasSynced && !areActionsDocked ? <InlineEntryButtons actions={entryActions} /> : null}
      />
      {hasSynced && areActionsDocked && <DockedEntryButtons actions={entryActions} />}
      {crewActions}
    </>
  );
}
