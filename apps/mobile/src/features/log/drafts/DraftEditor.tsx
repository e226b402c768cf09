import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useErrorToast } from '../../../data/use-action';
import { Notice } from '../../../ui/feedback/Notice';
import { Button } from '../../../ui/input/Button';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { FormBody } from '../../../ui/layout/FormBody';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ReopenProjectButton } from '../../projects/lifecycle/ReopenProjectButton';
import { useProject } from '../../projects/project-queries';
import type { EntryForm } from '../editor/entry-form';
import { EntryFields } from '../editor/EntryFields';
import { useEntrySubmit } from '../editor/use-entry-submit';
import { useIsDaySigned } from '../log-queries';
import { DiscardDraftButton } from './DiscardDraftButton';
import { confirmDraft, updateDraftForm } from './draft-actions';
import { DraftProjectRow } from './DraftProjectRow';
import { getRawTranscript, isFullyTranscribed, type LogDraft } from './log-draft';
import { PlaybackButton } from './PlaybackButton';
import { TranscribeButton } from './TranscribeButton';
import { useDraftAddress } from './use-draft-address';

/** Every change is stored at once, so leaving the screen or losing the app keeps the edits. */
export function DraftEditor({ draft }: { draft: LogDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isDaySigned = useIsDaySigned(draft);
  const isProjectClosed = useProject(draft.projectId).data?.status === 'closed';
  const showErrorToast = useErrorToast();
  const addressText = useDraftAddress(draft);
  const [editedFields, setEditedFields] = useState<Partial<EntryForm>>({});
  const [editedProjectId, setEditedProjectId] = useState(draft.projectId);
  const form = { ...draft.form, ...editedFields };
  const rawTranscript = getRawTranscript(draft);

  // `moveDraft` stored the edited materials under the new project's names, so the edited copy is outdated.
  if (editedProjectId !== draft.projectId) {
    setEditedProjectId(draft.projectId);
    setEditedFields(({ materials, ...fields }) => fields);
  }

  /** Must not read `form`: the photo picker calls the instance from the render in which it was opened. */
  function changeForm(changes: Partial<EntryForm>): void {
    setEditedFields((fields) => ({ ...fields, ...changes }));
    updateDraftForm(runtime, draft.id, changes).catch(showErrorToast);
  }

  const { showsErrors, submitForm } = useEntrySubmit(form, t('log.saved'), async () => {
    await confirmDraft(runtime, draft.id, form);
    if (navigation.isFocused()) navigation.goBack();
  });

  const projectRow = <DraftProjectRow draft={{ ...draft, form }} />;
  const actions = (
    <ControlRow weights={[0, 1]}>
      <DiscardDraftButton draftId={draft.id} />
      <Button
        label={t('log.confirm')}
        icon={Check}
        isDisabled={isProjectClosed}
        isBusy={submitForm.isPending}
        onPress={submitForm.mutate}
      />
    </ControlRow>
  );

  return (
    <FormBody actions={actions}>
      {isProjectClosed && (
        <Notice tone="warning" icon={Lock} text={t('log.closedProjectHint')}>
          <ReopenProjectButton projectId={draft.projectId} variant="onNotice" />
        </Notice>
      )}
      {isProjectClosed && <ListGroup>{projectRow}</ListGroup>}
      {isDaySigned && <Notice tone="info" icon={Lock} text={t('signing.addendumHint')} />}
      {(rawTranscript === '' || !isFullyTranscribed(draft)) && <PlaybackButton draft={draft} />}
      <TranscribeButton draft={draft} />
      <EntryFields
        entry={draft}
        form={form}
        rawTranscript={rawTranscript}
        projectRow={isProjectClosed ? undefined : projectRow}
        addressText={addressText}
        showsErrors={showsErrors}
        onChange={changeForm}
      />
    </FormBody>
  );
}
