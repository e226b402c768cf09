import Building2 from 'lucide-react-native/icons/building-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useFailureFeedback } from '../../../ui/feedback/use-feedback';
import { IconRow } from '../../../ui/layout/IconRow';
import { usePhotosByIds } from '../../photos/photo-queries';
import { useProjects } from '../../projects/project-queries';
import { ProjectPickerSheet } from '../../projects/ProjectPickerSheet';
import { moveDraft } from './draft-actions';
import type { LogDraft } from './log-draft';

/** Names the project of `draft`, and changes it while the draft links none of that project's photos. */
export function DraftProjectRow({ draft }: { draft: LogDraft }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showFailure = useFailureFeedback();
  const { data: projects = [] } = useProjects();
  // `photoIds` keeps the id of a photo that was discarded in the annotator or deleted.
  const { data: linkedPhotos } = usePhotosByIds(draft.form.photoIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectProject = useAction((projectId: string) => moveDraft(runtime, draft, projectId));
  const options = projects.filter(({ id, status }) => status === 'active' || id === draft.projectId);
  const hasOtherProject = options.some(({ id }) => id !== draft.projectId);

  function openPicker(): void {
    if (linkedPhotos?.length === 0) setIsPickerOpen(true);
    else showFailure(t('log.unlinkPhotosFirst'));
  }

  return (
    <>
      <IconRow
        icon={Building2}
        title={t('projects.project')}
        value={projects.find(({ id }) => id === draft.projectId)?.name}
        isValueEmphasized
        onPress={hasOtherProject ? openPicker : undefined}
      />
      {isPickerOpen && (
        <ProjectPickerSheet
          projects={options}
          value={draft.projectId}
          onSelect={selectProject.mutate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
