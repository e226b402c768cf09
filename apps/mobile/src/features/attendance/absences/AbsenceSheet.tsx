import { type Absence, formatDayRange } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useLanguage } from '../../../i18n/use-language';
import { useSuccessFeedback } from '../../../ui/feedback/use-feedback';
import { MessageSheet } from '../../../ui/sheets/MessageSheet';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { useMemberNameLookup } from '../../members/use-member-name-lookup';
import { deleteAbsence } from './absence-actions';
import { ICON_BY_ABSENCE_KIND } from './absence-icons';

/** Shows `absence` to a manager, who can delete it. */
export function AbsenceSheet({ absence, onClose }: { absence: Absence; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const language = useLanguage();
  const runtime = useRuntime();
  const getMemberName = useMemberNameLookup();
  const showSuccess = useSuccessFeedback();
  const lines = [
    joinDetails([getMemberName(absence.uid), formatDayRange(absence, language)]),
    absence.note,
    t('attendance.labels.in_entered', { name: getMemberName(absence.createdBy) }),
  ];

  const saveDeletion = useAction(async () => {
    await deleteAbsence(runtime, absence);
    showSuccess(t('absences.deleted'));
    onClose();
  });

  return (
    <MessageSheet
      icon={ICON_BY_ABSENCE_KIND[absence.kind]}
      tone="info"
      title={t(`absences.kinds.${absence.kind}`)}
      text={lines.filter(Boolean).join('\n')}
      buttons={[
        {
          label: t('absences.delete'),
          variant: 'danger',
          isBusy: saveDeletion.isPending,
          onPress: saveDeletion.mutate,
        },
        { label: t('common.close'), variant: 'solid', onPress: onClose },
      ]}
      onClose={onClose}
    />
  );
}
