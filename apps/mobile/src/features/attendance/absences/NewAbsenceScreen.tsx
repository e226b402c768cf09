import {
  ABSENCE_KINDS,
  type AbsenceKind,
  findDayRangeError,
  listAbsenceDays,
  MAX_ABSENCE_DAY_COUNT,
  MAX_ABSENCE_NOTE_LENGTH,
} from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import type { ScreenProps } from '../../../navigation/routes';
import { useSuccessFeedback } from '../../../ui/feedback/use-feedback';
import { Button } from '../../../ui/input/Button';
import { ChoiceChip } from '../../../ui/input/ChoiceChip';
import { ChoiceGrid } from '../../../ui/input/ChoiceGrid';
import { DayField } from '../../../ui/input/DayField';
import { FieldError } from '../../../ui/input/FieldFrame';
import { TextField } from '../../../ui/input/TextField';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { FormBody } from '../../../ui/layout/FormBody';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { Screen } from '../../../ui/layout/Screen';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { useLeaveGuard } from '../../../ui/sheets/use-leave-guard';
import { useMemberNameLookup } from '../../members/use-member-name-lookup';
import { MembersField } from '../MembersField';
import { useMemberSelection } from '../use-member-selection';
import { createAbsences } from './absence-actions';
import { ICON_BY_ABSENCE_KIND } from './absence-icons';

function KindField({ value, onChange }: { value: AbsenceKind; onChange: (kind: AbsenceKind) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceGrid>
      {ABSENCE_KINDS.map((kind) => (
        <ChoiceChip
          key={kind}
          label={t(`absences.kinds.${kind}`)}
          icon={ICON_BY_ABSENCE_KIND[kind]}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChoiceGrid>
  );
}

export function NewAbsenceScreen({ route, navigation }: ScreenProps<'NewAbsence'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const getMemberName = useMemberNameLookup();
  const showSuccess = useSuccessFeedback();
  const { selectedUids, hasUserSelection, setSelectedUids } = useMemberSelection();
  const [kind, setKind] = useState<AbsenceKind>('leave');
  const [range, setRange] = useState({ from: route.params.day, to: route.params.day });
  const [note, setNote] = useState('');
  const [membersError, setMembersError] = useState<string>();
  const { allowLeaving, leaveSheet } = useLeaveGuard(hasUserSelection || note !== '');
  const rangeError = findDayRangeError(range, MAX_ABSENCE_DAY_COUNT);

  const saveAbsences = useAction(async () => {
    if (selectedUids.length === 0) {
      setMembersError(t('attendance.workerMissing'));
      return;
    }
    const { conflictingUids } = await createAbsences(runtime, selectedUids, {
      ...range,
      kind,
      note: note.trim() || null,
    });
    if (conflictingUids.length > 0) {
      setMembersError(t('absences.conflict', { names: conflictingUids.map(getMemberName).join(', ') }));
      return;
    }
    showSuccess(t('absences.saved'));
    allowLeaving();
    navigation.goBack();
  });

  function handleMembersChange(uids: string[]): void {
    setSelectedUids(uids);
    setMembersError(undefined);
  }

  return (
    <Screen>
      <NavigationBar title={t('absences.title')} leaveAction="close" />
      <FormBody
        actions={
          <Button
            label={t('absences.save')}
            isBusy={saveAbsences.isPending}
            isDisabled={rangeError !== undefined}
            onPress={saveAbsences.mutate}
          />
        }
      >
        <MembersField
          label={t('absences.who')}
          selectionRole="checkbox"
          selectedUids={selectedUids}
          error={membersError}
          onChange={handleMembersChange}
        />
        <SectionHeader title={t('absences.kind')} />
        <KindField value={kind} onChange={setKind} />
        <SectionHeader
          title={t('reports.period')}
          detail={
            rangeError ? undefined : t('reports.dayCount', { count: listAbsenceDays({ ...range, kind }, range).length })
          }
        />
        <ControlRow>
          <DayField
            label={t('reports.from')}
            value={range.from}
            onChange={(from) => setRange({ from, to: from > range.to ? from : range.to })}
          />
          <DayField label={t('reports.to')} value={range.to} onChange={(to) => setRange({ ...range, to })} />
        </ControlRow>
        <FieldError text={rangeError && t(`absences.rangeErrors.${rangeError}`)} />
        <TextField
          label={t('absences.note')}
          placeholder={t('common.optional')}
          value={note}
          maxLength={MAX_ABSENCE_NOTE_LENGTH}
          onChangeText={setNote}
        />
      </FormBody>
      {leaveSheet}
    </Screen>
  );
}
