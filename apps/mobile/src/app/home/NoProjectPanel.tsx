import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../data/runtime-context';
import { useProjects } from '../../features/projects/project-queries';
import { StateIllustration } from '../../ui/illustrations/StateIllustration';
import { Button } from '../../ui/input/Button';
import { Column } from '../../ui/layout/Box';
import { Panel } from '../../ui/layout/Panel';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsCompactHeight, useIsLargeText } from '../../ui/theme/theme-context';

/** Invites a manager to create a project. */
export function NoProjectPanel(): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const isCompactHeight = useIsCompactHeight();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const { data: projects } = useProjects();
  if (!hasSynced || !projects) return null;

  const isFirstProject = projects.length === 0;
  return (
    <Panel>
      <Column align="center" gap="xs" paddingX="md" paddingY="sm">
        {isFirstProject && !isCompactHeight && <StateIllustration name="empty" width={196} outlineColor="onPanel" />}
        <Text
          variant={isLargeText ? 'headline' : 'title'}
          role="heading"
          color="onPanel"
          align="center"
          style={!isLargeText && { marginTop: SPACING.sm }}
        >
          {t(isFirstProject ? 'projects.emptyTitle' : 'home.noActiveProject')}
        </Text>
        {!isLargeText && (
          <Text variant="detail" color="onPanelSecondary" align="center">
            {t(isFirstProject ? 'home.noProjectHint' : 'home.noActiveProjectHint')}
          </Text>
        )}
      </Column>
      <Button
        label={t(isFirstProject ? 'projects.createFirst' : 'projects.new')}
        icon={Plus}
        onPress={() => navigation.navigate('NewProject')}
      />
    </Panel>
  );
}
