import { formatShortSiteAddress, formatTime, type Project, type Shift } from '@logbook/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/input/Button';
import { Column } from '../../ui/layout/Box';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { Separator } from '../../ui/layout/Separator';
import { BottomSheet } from '../../ui/sheets/BottomSheet';
import { MAX_QUOTED_NAME_LENGTH, shortenName } from '../../ui/shorten-name';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { ProjectThumbnail } from '../projects/ProjectThumbnail';

interface SwitchSiteSheetProps {
  runningShift: Shift;
  projects: Project[];
  onSelect: (project: Project) => void;
  onClose: () => void;
}

/** Offers the check-out of `runningShift` and a check-in on another of `projects` as one step. */
export function SwitchSiteSheet({ runningShift, projects, onSelect, onClose }: SwitchSiteSheetProps): ReactElement {
  const { t } = useTranslation();
  const otherProjects = projects.filter((project) => project.id !== runningShift.projectId);
  const [target, setTarget] = useState(otherProjects[0]);
  const isLargeText = useIsLargeText();
  const explanation = (
    <Column paddingX="gutter" paddingY={isLargeText ? 'md' : 'xs'}>
      <Text color="textSecondary">
        {t('attendance.switchSiteText', {
          project: shortenName(runningShift.projectName, MAX_QUOTED_NAME_LENGTH),
          time: formatTime(runningShift.inAt),
        })}
      </Text>
    </Column>
  );

  return (
    <BottomSheet
      title={t('attendance.switchSite')}
      isList
      actions={
        target && (
          <Button label={t('attendance.switchSiteConfirm')} icon={ArrowLeftRight} onPress={() => onSelect(target)} />
        )
      }
      onClose={onClose}
    >
      {!isLargeText && explanation}
      <ListGroup leadingWidth={44}>
        {otherProjects.map((project) => (
          <ListRow
            key={project.id}
            title={project.name}
            subtitle={formatShortSiteAddress(project)}
            isSubtitlePreview
            leading={<ProjectThumbnail projectId={project.id} size={44} />}
            selection={{ role: 'radio', isSelected: project.id === target?.id }}
            onPress={() => setTarget(project)}
          />
        ))}
      </ListGroup>
      {isLargeText && <Separator />}
      {isLargeText && explanation}
    </BottomSheet>
  );
}
