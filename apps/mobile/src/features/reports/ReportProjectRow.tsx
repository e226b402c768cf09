import { formatShortSiteAddress, type Project } from '@logbook/domain';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/feedback/IconTile';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { ProjectFilterSheet } from '../projects/ProjectFilterSheet';
import { ProjectPickerSheet } from '../projects/ProjectPickerSheet';
import { ProjectThumbnail } from '../projects/ProjectThumbnail';

interface ReportProjectRowProps {
  projects: Project[];
  /** `undefined` stands for the whole company. */
  value: Project | undefined;
  isProjectRequired: boolean;
  onChange: (projectId: string | undefined) => void;
}

export function ReportProjectRow({
  projects,
  value,
  isProjectRequired,
  onChange,
}: ReportProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const PickerSheet = isProjectRequired ? ProjectPickerSheet : ProjectFilterSheet;

  return (
    <>
      <ListGroup>
        <ListRow
          title={value?.name ?? t('attendance.allProjects')}
          subtitle={value ? formatShortSiteAddress(value) : t('reports.wholeCompany')}
          isSubtitlePreview
          leading={value ? <ProjectThumbnail projectId={value.id} size={44} /> : <IconTile icon={Layers} size={44} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <PickerSheet projects={projects} value={value?.id} onSelect={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
