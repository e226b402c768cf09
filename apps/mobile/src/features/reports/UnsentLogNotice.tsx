import { logCommands, photoCommands } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type UnsentItem, useUnsentItems } from '../../data/use-unsent-items';
import { Notice } from '../../ui/feedback/Notice';
import { Touchable } from '../../ui/input/Touchable';

const LOG_CONTENT_COMMANDS = { ...logCommands, ...photoCommands };

function isLogContent(item: UnsentItem, projectId: string): boolean {
  if (item.type === 'upload') return item.upload.url.includes(projectId);
  const { name, input } = item.entry;
  return name in LOG_CONTENT_COMMANDS && 'projectId' in input && input.projectId === projectId;
}

/** Warns that the server, which builds the report, lacks a part of the project's log. It opens the Sync screen. */
export function UnsentLogNotice({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useUnsentItems().data?.filter((item) => isLogContent(item, projectId)) ?? [];
  if (items.length === 0) return null;

  const hasFailed = items.some((item) => item.hasFailed);
  const text = t(hasFailed ? 'reports.rejectedWarning' : 'reports.unsentWarning');
  return (
    <Touchable label={text} onPress={() => navigation.navigate('Sync')}>
      <Notice tone={hasFailed ? 'danger' : 'warning'} icon={hasFailed ? CircleAlert : Clock} text={text} />
    </Touchable>
  );
}
