import { formatShortSiteAddress, type Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/input/Button';
import { IconButton } from '../../ui/input/IconButton';
import { Touchable } from '../../ui/input/Touchable';
import { Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { ProjectPickerSheet } from '../projects/ProjectPickerSheet';
import { selectCurrentProject } from './shift-actions';

/** The project that the next check-in is for, at the top of a `Panel`. */
export function CurrentProjectRow({
  project,
  activeProjects,
}: {
  project: Project;
  activeProjects: Project[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectProject = useAction((projectId: string) => selectCurrentProject(runtime, projectId));
  const changeProps = { label: t('common.change'), onPress: () => setIsPickerOpen(true) };
  const changeButton = isLargeText ? (
    <IconButton {...changeProps} icon={ChevronDown} color="onPanel" />
  ) : (
    <Button {...changeProps} variant="panel" size="small" />
  );

  return (
    <Row gap="sm" style={{ paddingTop: 6, paddingBottom: 2, paddingLeft: SPACING.md }}>
      <Touchable
        label={project.name}
        style={{ flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
        onPress={() => navigation.navigate('Project', { projectId: project.id })}
      >
        {!isLargeText && (
          <Text variant="caption" color="onPanelSecondary">
            {t('attendance.todaysProject')}
          </Text>
        )}
        <Text variant={isLargeText ? 'headline' : 'title'} color="onPanel" numberOfLines={1}>
          {project.name}
        </Text>
        {!isLargeText && (
          <Text variant="detail" color="onPanelSecondary" numberOfLines={1}>
            {formatShortSiteAddress(project)}
          </Text>
        )}
      </Touchable>
      {activeProjects.length > 1 && changeButton}
      {isPickerOpen && (
        <ProjectPickerSheet
          projects={activeProjects}
          value={project.id}
          onSelect={selectProject.mutate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
