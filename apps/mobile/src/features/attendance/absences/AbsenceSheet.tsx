import { type Absence, formatDayRange } from '@logbook/domain';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useLanguage } from '../../../i18n/use-language';
import { useAnnouncement } from '../../../ui/feedback/use-announcement';
import { useSuccessFeedback } from '../../../ui/feedback/use-feedback';
import type { ButtonProps } from '../../../ui/input/Button';
import { MessageSheet } from '../../../ui/sheets/MessageSheet';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { useMemberNameLookup } from '../../members/use-member-name-lookup';
import { deleteAbsence } from './absence-actions';
import { ICON_BY_ABSENCE_KIND } from './absence-icons';

/** Shows `absence` to a manager, who can delete it after a confirmation. */
export function AbsenceSheet({ absence, onClose }: { absence: Absence; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const language = useLanguage();
  const runtime = useRuntime();
  const getMemberName = useMemberNameLookup();
  const showSuccess = useSuccessFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const kindText = t(`absences.kinds.${absence.kind}`);
  const lines = [
    isConfirming && kindText,
    joinDetails([getMemberName(absence.uid), formatDayRange(absence, language)]),
    absence.note,
    t('absences.recordedBy', { name: getMemberName(absence.createdBy) }),
  ];

  const saveDeletion = useAction(async () => {
    await deleteAbsence(runtime, absence);
    showSuccess(t('absences.deleted'));
    onClose();
  });

  const deleteButton: ButtonProps = {
    label: t('absences.delete'),
    variant: 'danger',
    isBusy: saveDeletion.isPending,
    onPress: isConfirming ? saveDeletion.mutate : () => setIsConfirming(true),
  };
  const closeButton: ButtonProps = {
    label: t(isConfirming ? 'common.keep' : 'common.close'),
    variant: 'solid',
    onPress: onClose,
  };
  useAnnouncement(isConfirming ? t('absences.deleteTitle') : undefined);

  return (
    <MessageSheet
      icon={isConfirming ? Trash : ICON_BY_ABSENCE_KIND[absence.kind]}
      tone={isConfirming ? 'danger' : 'info'}
      title={isConfirming ? t('absences.deleteTitle') : kindText}
      text={lines.filter(Boolean).join('\n')}
      // The buttons swap, so that a double tap keeps the absence.
      buttons={isConfirming ? [deleteButton, closeButton] : [closeButton, deleteButton]}
      onClose={onClose}
    />
  );
}
