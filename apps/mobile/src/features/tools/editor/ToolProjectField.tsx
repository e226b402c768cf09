import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../ui/feedback/IconTile';
import { PickerField } from '../../../ui/input/PickerField';
import { OPTION_LEADING_SIZE, OptionSheet } from '../../../ui/sheets/OptionSheet';
import { createProjectOption } from '../../projects/project-option';
import { useProjects } from '../../projects/project-queries';

interface ToolProjectFieldProps {
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

const NO_PROJECT = 'none';

export function ToolProjectField({ projectId, onChange }: ToolProjectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: projects = [] } = useProjects();
  const [isOpen, setIsOpen] = useState(false);
  const projectOptions = projects.filter(({ status }) => status === 'active').map(createProjectOption);
  const noProjectOption = {
    value: NO_PROJECT,
    title: t('tools.noProject'),
    leading: <IconTile icon={CircleOff} size={OPTION_LEADING_SIZE} />,
  };

  return (
    <>
      <PickerField
        label={t('projects.project')}
        valueText={projects.find(({ id }) => id === projectId)?.name ?? t('tools.noProject')}
        icon={ChevronDown}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('projects.choose')}
          options={[noProjectOption, ...projectOptions]}
          value={projectId ?? NO_PROJECT}
          onSelect={(value) => onChange(value === NO_PROJECT ? null : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
