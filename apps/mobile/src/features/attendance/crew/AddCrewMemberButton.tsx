import type { Project } from '@logbook/domain';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { NewMemberSheet } from '../../members/NewMemberSheet';
import { updateProject } from '../../projects/project-actions';

/** Creates a member and lists them in `project`, so that its next crew check-in preselects them. */
export function AddCrewMemberButton({
  project,
  onAdded,
}: {
  project: Project;
  onAdded: (uid: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addToProject = useAction(async (uid: string) => {
    onAdded(uid);
    await updateProject(runtime, project, { ...project, memberUids: [...project.memberUids, uid] });
  });

  return (
    <>
      <Button
        label={t('members.add')}
        icon={UserRoundPlus}
        variant="neutral"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NewMemberSheet onCreated={addToProject.mutate} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
