import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { discardOutboxEntry } from '../../sync/outbox-actions';
import { Notice } from '../../ui/feedback/Notice';
import { Button } from '../../ui/input/Button';
import { Column } from '../../ui/layout/Box';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { shortenName } from '../../ui/shorten-name';
import { SPACING } from '../../ui/theme/metrics';
import { type ToolMoveEntry, useTool, useToolConflicts } from './tool-queries';
import { useStatusText } from './use-status-text';

function ConflictNotice({ entry }: { entry: ToolMoveEntry }): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { data: tool } = useTool(entry.input.toolId);
  const statusText = useStatusText(tool);
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const discardEntry = useAction(() => discardOutboxEntry(runtime, entry));
  if (!tool) return null;

  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={t('tools.conflictTitle', { name: shortenName(tool.name) })}
      text={statusText}
    >
      <Button label={t('tools.discardMove')} variant="onNotice" size="small" onPress={() => setIsConfirmOpen(true)} />
      {isConfirmOpen && (
        <ConfirmSheet
          title={t('tools.discardMoveTitle')}
          text={t('tools.discardMoveText', { name: shortenName(tool.name) })}
          confirmLabel={t('tools.discardMove')}
          onConfirm={discardEntry.mutate}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </Notice>
  );
}

interface ToolConflictNoticeProps {
  /** Limits the notice to this tool. */
  toolId?: string;
  /** For use with a list: adds the gutters. */
  isInList?: boolean;
}

/** Shows the first conflicting tool move, with the tool's current holder. */
export function ToolConflictNotice({ toolId, isInList = false }: ToolConflictNoticeProps): ReactElement | null {
  const entry = useToolConflicts().data?.find(({ input }) => toolId === undefined || input.toolId === toolId);
  if (!entry) return null;

  const notice = <ConflictNotice key={entry.idempotencyKey} entry={entry} />;
  if (!isInList) return notice;

  return (
    <Column paddingX="gutter" style={{ paddingBottom: SPACING.sm }}>
      {notice}
    </Column>
  );
}
