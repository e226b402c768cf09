import type { Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareIcon } from '../../ui/platform-icons';
import { MenuButton, type MenuItem } from '../../ui/sheets/MenuButton';

export function ProjectMenu({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { projectId: project.id };
  const items: MenuItem[] = [
    { icon: ShareIcon, label: t('reports.title'), onPress: () => navigation.navigate('Export', params) },
    { icon: Pencil, label: t('projects.edit'), onPress: () => navigation.navigate('EditProject', params) },
  ];

  return <MenuButton title={project.name} items={items} />;
}
