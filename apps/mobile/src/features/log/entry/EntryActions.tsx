import type { LogEntry } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { deleteLogEntry } from './entry-actions';

export function EntryActions({ entry }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const deleteEntry = useAction(() => deleteLogEntry(runtime, entry.id));

  return (
    <ActionBar isUnderLongContent>
      <ControlRow weights={[0, 1]}>
        <Button label={t('entry.delete')} variant="danger" onPress={() => setIsConfirmOpen(true)} />
        <Button
          label={t('entry.edit')}
          icon={Pencil}
          onPress={() => navigation.navigate('EditLogEntry', { entryId: entry.id })}
        />
      </ControlRow>
      {isConfirmOpen && (
        <ConfirmSheet
          title={t('entry.deleteTitle')}
          text={t(entry.materials.length > 0 ? 'entry.deleteTextWithMaterials' : 'entry.deleteText')}
          confirmLabel={t('entry.deleteConfirm')}
          onConfirm={deleteEntry.mutate}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </ActionBar>
  );
}
