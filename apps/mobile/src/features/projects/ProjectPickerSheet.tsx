import { formatShortSiteAddress, type Project } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../ui/sheets/OptionSheet';
import { ProjectThumbnail } from './ProjectThumbnail';

interface ProjectPickerSheetProps {
  projects: Project[];
  value: string | undefined;
  onSelect: (projectId: string) => void;
  onClose: () => void;
}

export function ProjectPickerSheet({ projects, ...sheetProps }: ProjectPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = projects.map((project) => ({
    value: project.id,
    title: project.name,
    subtitle: formatShortSiteAddress(project),
    leading: <ProjectThumbnail projectId={project.id} size={44} />,
  }));
  return <OptionSheet title={t('projects.choose')} options={options} {...sheetProps} />;
}
