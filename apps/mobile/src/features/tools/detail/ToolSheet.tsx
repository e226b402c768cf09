import type { Tool } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { MOVE_ICONS } from '../tool-icons';
import { useToolMover } from '../use-tool-mover';
import { ExtendRentalSheet } from './ExtendRentalSheet';

export type ToolSheetName = 'extendRental' | 'lost' | 'archive';

/** The sheet of a manager's action that needs input or a confirmation. */
export function ToolSheet({
  name,
  tool,
  onClose,
}: {
  name: ToolSheetName;
  tool: Tool;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { submitMove } = useToolMover(tool);
  if (name === 'extendRental') return <ExtendRentalSheet tool={tool} onClose={onClose} />;

  const textKey = name === 'archive' && tool.rented ? 'returnToLessor' : name;
  return (
    <ConfirmSheet
      icon={MOVE_ICONS[name]}
      title={t(`tools.confirmations.${textKey}.title`)}
      text={t(`tools.confirmations.${textKey}.text`)}
      confirmLabel={t(`tools.actions.${textKey}`)}
      cancelLabel={t('common.cancel')}
      onConfirm={() => submitMove({ kind: name })}
      onClose={onClose}
    />
  );
}
