import type { Project } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../ui/sheets/OptionSheet';
import { createProjectOption } from './project-option';

interface ProjectPickerSheetProps {
  projects: Project[];
  value: string | undefined;
  onSelect: (projectId: string) => void;
  onClose: () => void;
}

export function ProjectPickerSheet({ projects, ...sheetProps }: ProjectPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = projects.map(createProjectOption);
  return <OptionSheet title={t('projects.choose')} options={options} {...sheetProps} />;
}
