import type { Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { CloseProjectSheet } from '../../features/projects/lifecycle/CloseProjectSheet';
import { DeleteProjectSheet } from '../../features/projects/lifecycle/DeleteProjectSheet';
import { reopenProject } from '../../features/projects/lifecycle/lifecycle-actions';
import { ShareIcon } from '../../ui/platform-icons';
import { MenuButton, type MenuItem } from '../../ui/sheets/MenuButton';

export function ProjectMenu({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [sheetName, setSheetName] = useState<'close' | 'delete' | null>(null);
  const submitReopening = useAction(() => reopenProject(runtime, project.id));
  const closeSheet = (): void => setSheetName(null);
  const params = { projectId: project.id };

  const itemsByStatus: Record<Project['status'], MenuItem[]> = {
    active: [
      { icon: Pencil, label: t('projects.edit'), onPress: () => navigation.navigate('EditProject', params) },
      { icon: Lock, label: t('projects.close'), onPress: () => setSheetName('close') },
    ],
    closed: [{ icon: LockOpen, label: t('projects.reopen'), onPress: submitReopening.mutate }],
  };
  const items: MenuItem[] = [
    { icon: Search, label: t('log.search'), onPress: () => navigation.navigate('LogSearch', params) },
    { icon: ShareIcon, label: t('reports.title'), onPress: () => navigation.navigate('Export', params) },
    { icon: FileText, label: t('projectDetails.title'), onPress: () => navigation.navigate('ProjectDetails', params) },
    ...itemsByStatus[project.status],
    { icon: Trash, label: t('projects.delete'), color: 'danger', onPress: () => setSheetName('delete') },
  ];

  return (
    <>
      <MenuButton title={project.name} items={items} />
      {sheetName === 'close' && <CloseProjectSheet projectId={project.id} onClose={closeSheet} />}
      {sheetName === 'delete' && <DeleteProjectSheet project={project} onClose={closeSheet} />}
    </>
  );
}
