import { type Absence, formatOptionalDuration, type Instant, type Shift } from '@logbook/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialSyncGate } from '../../../data/InitialSyncGate';
import { usePullToRefresh } from '../../../data/use-pull-to-refresh';
import { StateMessage } from '../../../ui/feedback/StateView';
import { Column } from '../../../ui/layout/Box';
import { Separator } from '../../../ui/layout/Separator';
import { StatRow } from '../../../ui/layout/StatRow';
import { SPACING } from '../../../ui/theme/metrics';
import { AbsenceRow } from './AbsenceRow';
import type { DayGrid, GridEntry } from './day-grid';
import { GridHeader } from './GridColumns';
import { ShiftRow } from './ShiftRow';

interface GridListProps {
  grid: DayGrid;
  now: Instant;
  pager: ReactElement;
  footer: ReactElement;
  onShiftPress: (shiftId: string) => void;
  onAbsencePress: (absence: Absence) => void;
}

export function GridList({ grid, now, pager, footer, onShiftPress, onAbsencePress }: GridListProps): ReactElement {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const entries: GridEntry<Shift | Absence>[] = [...grid.shifts, ...grid.absences];
  const stats = [
    { label: t('attendance.people'), value: String(grid.memberCount) },
    { label: t('attendance.worked'), value: formatOptionalDuration(grid.workedMin) },
    { label: t('attendance.ofWhichOvertime'), value: formatOptionalDuration(grid.overtimeMin) },
  ];

  return (
    <FlashList
      {...refresh}
      data={entries}
      renderItem={({ item }) =>
        'kind' in item ? (
          <AbsenceRow absence={item} onPress={() => onAbsencePress(item)} />
        ) : (
          <ShiftRow shift={item} now={now} onPress={() => onShiftPress(item.id)} />
        )
      }
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => ('kind' in entry ? 'absence' : 'shift')}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <>
          <Column paddingX="gutter" style={{ paddingBottom: SPACING.md }}>
            {pager}
            {entries.length > 0 && <StatRow valueVariant="title" stats={stats} />}
          </Column>
          {entries.length > 0 && <GridHeader />}
        </>
      }
      ListEmptyComponent={
        <InitialSyncGate isErrorCompact>
          <StateMessage
            illustration="empty"
            isCompact
            title={t('attendance.emptyDay')}
            hint={t('attendance.emptyDayHint')}
          />
        </InitialSyncGate>
      }
      ListFooterComponent={footer}
    />
  );
}
