import type { Project } from '@logbook/domain';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/feedback/IconTile';
import { OPTION_LEADING_SIZE, OptionSheet } from '../../ui/sheets/OptionSheet';
import { createProjectOption } from './project-option';

interface ProjectFilterSheetProps {
  projects: Project[];
  /** `undefined` stands for all projects. */
  value: string | undefined;
  onSelect: (projectId: string | undefined) => void;
  onClose: () => void;
  title?: string;
  /** A related row above the projects. */
  firstRow?: ReactNode;
}

const ALL_PROJECTS_VALUE = 'all';

/** Chooses one project or all of them. */
export function ProjectFilterSheet({
  projects,
  value,
  onSelect,
  title,
  ...sheetProps
}: ProjectFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    {
      value: ALL_PROJECTS_VALUE,
      title: t('attendance.allProjects'),
      leading: <IconTile icon={Layers} size={OPTION_LEADING_SIZE} />,
    },
    ...projects.map(createProjectOption),
  ];

  return (
    <OptionSheet
      {...sheetProps}
      title={title ?? t('projects.choose')}
      options={options}
      value={value ?? ALL_PROJECTS_VALUE}
      onSelect={(selectedValue) => onSelect(selectedValue === ALL_PROJECTS_VALUE ? undefined : selectedValue)}
    />
  );
}
