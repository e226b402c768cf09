import { formatDay, listMaterialMoves } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useLocalSnapshot } from '../../data/use-local-snapshot';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { Button } from '../../ui/input/Button';
import { FormBody } from '../../ui/layout/FormBody';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { useLeaveGuard } from '../../ui/sheets/use-leave-guard';
import { Text } from '../../ui/Text';
import { formatEntryAddress } from './day/entry-context';
import { createEntryForm, getEntryChanges } from './editor/entry-form';
import { EntryFields } from './editor/EntryFields';
import { useEntrySubmit } from './editor/use-entry-submit';
import { updateLogEntry } from './entry/entry-actions';
import { MissingEntryView } from './entry/MissingEntryView';
import { type EntryDetail, findEntryDetail } from './log-queries';

function EntryEditor({ entry, photos }: EntryDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [initialForm] = useState(() => createEntryForm(entry, photos));
  const [form, setForm] = useState(initialForm);
  const { allowLeaving, leaveSheet } = useLeaveGuard(form !== initialForm);
  const { showsErrors, submitForm } = useEntrySubmit(form, t('entry.saved'), async () => {
    await updateLogEntry(runtime, entry.id, getEntryChanges(initialForm, form));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <>
      <FormBody
        actions={
          <Button label={t('entry.save')} icon={Check} isBusy={submitForm.isPending} onPress={submitForm.mutate} />
        }
      >
        <Text variant="detail" color="textSecondary">
          {t('entry.editHint')}
        </Text>
        <EntryFields
          entry={entry}
          form={form}
          savedMoves={listMaterialMoves(entry)}
          rawTranscript={entry.rawTranscript}
          addressText={formatEntryAddress(entry, t) ?? t('weather.unavailable')}
          showsErrors={showsErrors}
          onChange={(changes) => setForm((currentForm) => ({ ...currentForm, ...changes }))}
        />
      </FormBody>
      {leaveSheet}
    </>
  );
}

export function EditLogEntryScreen({ route }: ScreenProps<'EditLogEntry'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const detailQuery = useLocalSnapshot((database) => findEntryDetail(database, route.params.entryId));
  const day = detailQuery.data?.entry.day;
  return (
    <Screen>
      <NavigationBar
        title={t('entry.editTitle')}
        subtitle={day && formatDay(day, 'weekdayDayMonth', language)}
        leaveAction="close"
      />
      <QueryView query={detailQuery}>
        {(detail) => (detail ? <EntryEditor {...detail} /> : <MissingEntryView />)}
      </QueryView>
    </Screen>
  );
}
