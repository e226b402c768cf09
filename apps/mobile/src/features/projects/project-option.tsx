import { formatShortSiteAddress, type Project } from '@logbook/domain';
import { OPTION_LEADING_SIZE, type SheetOption } from '../../ui/sheets/OptionSheet';
import { ProjectThumbnail } from './ProjectThumbnail';

export function createProjectOption(project: Project): SheetOption<string> {
  return {
    value: project.id,
    title: project.name,
    subtitle: formatShortSiteAddress(project),
    isSubtitlePreview: true,
    leading: <ProjectThumbnail projectId={project.id} size={OPTION_LEADING_SIZE} />,
  };
}
