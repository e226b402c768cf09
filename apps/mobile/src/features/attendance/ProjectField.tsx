import type { Project } from '@logbook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../ui/input/PickerField';
import { ProjectPickerSheet } from '../projects/ProjectPickerSheet';

interface ProjectFieldProps {
  projects: Project[];
  value: Project | undefined;
  error?: string;
  onChange: (projectId: string) => void;
}

export function ProjectField({ projects, value, error, onChange }: ProjectFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('projects.project')}
        valueText={value?.name ?? t('common.choose')}
        icon={ChevronDown}
        isOpen={isOpen}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProjectPickerSheet
          projects={projects}
          value={value?.id}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
