import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { discardOutboxEntry } from '../../sync/outbox-actions';
import { Notice } from '../../ui/feedback/Notice';
import { Button } from '../../ui/input/Button';
import { type ToolMoveEntry, useTool, useToolConflicts } from './tool-queries';
import { useStatusText } from './use-status-text';

function ConflictNotice({ entry }: { entry: ToolMoveEntry }): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { data: tool } = useTool(entry.input.toolId);
  const statusText = useStatusText(tool);
  const discardEntry = useAction(() => discardOutboxEntry(runtime, entry));
  if (!tool) return null;

  return (
    <Notice tone="danger" icon={CircleAlert} title={t('tools.conflictTitle', { name: tool.name })} text={statusText}>
      <Button label={t('common.understood')} variant="onNotice" size="small" onPress={discardEntry.mutate} />
    </Notice>
  );
}

/** Tells the member who has a tool whose move lost to another phone's. With `toolId`, only for that tool. */
export function ToolConflicts({ toolId }: { toolId?: string }): ReactElement[] {
  const { data: entries = [] } = useToolConflicts();
  return entries
    .filter((entry) => toolId === undefined || entry.input.toolId === toolId)
    .map((entry) => <ConflictNotice key={entry.idempotencyKey} entry={entry} />);
}
