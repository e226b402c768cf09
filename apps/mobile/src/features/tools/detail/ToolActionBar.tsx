import type { Tool, ToolMoveKind } from '@logbook/domain';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/feedback/Notice';
import { Button } from '../../../ui/input/Button';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { Column, Row } from '../../../ui/layout/Box';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { HandoverSheet } from '../HandoverSheet';
import { MOVE_ICONS } from '../tool-icons';
import { useToolMover } from '../use-tool-mover';

/** The first kind that applies is the primary button. */
const BUTTON_KINDS = ['return', 'take', 'handover', 'found', 'restore'] as const;

export function ToolActionBar({ tool }: { tool: Tool }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { canMove, submitMove } = useToolMover(tool);
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);
  const [primaryKind, ...secondaryKinds] = BUTTON_KINDS.filter(canMove);

  function renderButton(kind: ToolMoveKind): ReactElement {
    return (
      <Button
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
        {secondaryKinds.length > 0 && (
          <Row gap="sm">
            {secondaryKinds.map((kind) => (
              <Column key={kind} style={isLargeText ? { flexGrow: 1 } : { flex: 1 }}>
                {renderButton(kind)}
              </Column>
            ))}
          </Row>
        )}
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
