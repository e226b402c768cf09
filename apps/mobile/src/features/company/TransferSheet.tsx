import type { Member } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../../data/ConnectionNotice';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { useToast } from '../../ui/feedback/toast-store';
import { Button } from '../../ui/input/Button';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { transferOwnership } from '../members/membership-actions';

export function TransferSheet({ successors, onClose }: { successors: Member[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useToast();
  const [selectedUids, setSelectedUids] = useState<string[]>([]);
  const [uid = ''] = selectedUids;
  const confirmTransfer = useAction(async () => {
    await transferOwnership(runtime, uid);
    showToast({ tone: 'success', text: t('company.transfer.done') });
  });

  const actions = (
    <>
      <ConnectionNotice />
      <Button
        label={t('company.transfer.title')}
        isDisabled={uid === ''}
        isBusy={confirmTransfer.isPending}
        onPress={confirmTransfer.mutate}
      />
    </>
  );

  return (
    <MemberPickerSheet
      title={t('company.transfer.question')}
      subtitle={t('company.transfer.consequence')}
      members={successors}
      selectionRole="radio"
      selectedUids={selectedUids}
      actions={actions}
      onChange={setSelectedUids}
      onClose={onClose}
    />
  );
}
