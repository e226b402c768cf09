import type { Tool, ToolMoveKind } from '@logbook/domain';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/feedback/Notice';
import { Button } from '../../../ui/input/Button';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { HandoverSheet } from '../HandoverSheet';
import { MOVE_ICONS } from '../tool-icons';
import { useToolMover } from '../use-tool-mover';

/** The first kind that applies is the primary button. */
const BUTTON_KINDS = ['return', 'take', 'handover', 'found', 'restore'] as const;

export function ToolActionBar({ tool }: { tool: Tool }): ReactElement {
  const { t } = useTranslation();
  const { canMove, submitMove } = useToolMover(tool);
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);
  const [primaryKind, ...secondaryKinds] = BUTTON_KINDS.filter(canMove);

  function renderButton(kind: ToolMoveKind): ReactElement {
    return (
      <Button
        key={kind}
        label={t(`tools.actions.${kind}`)}
        icon={MOVE_ICONS[kind]}
        variant={kind === primaryKind ? 'primary' : 'neutral'}
        onPress={() => (kind === 'handover' ? setIsHandoverOpen(true) : submitMove({ kind }))}
      />
    );
  }

  return (
    <>
      <ActionBar isUnderLongContent>
        {secondaryKinds.length > 0 && <ControlRow>{secondaryKinds.map(renderButton)}</ControlRow>}
        {primaryKind ? (
          renderButton(primaryKind)
        ) : (
          <Notice icon={Lock} text={t(tool.status === 'issued' ? 'tools.askHolder' : 'tools.askManager')} />
        )}
      </ActionBar>
      {isHandoverOpen && <HandoverSheet tool={tool} onClose={() => setIsHandoverOpen(false)} />}
    </>
  );
}
