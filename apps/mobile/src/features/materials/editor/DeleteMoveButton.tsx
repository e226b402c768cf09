import type { MaterialMove } from '@logbook/domain';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useLanguage } from '../../../i18n/use-language';
import { IconButton } from '../../../ui/input/IconButton';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { formatMoveQuantity } from '../format-move-quantity';
import { deleteMaterialMove } from '../material-actions';

export function DeleteMoveButton({ move, onDeleted }: { move: MaterialMove; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const runtime = useRuntime();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const deleteMove = useAction(() => deleteMaterialMove(runtime, move).then(onDeleted));

  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={t(`materials.deleteMove.${move.direction}`)}
        onPress={() => setIsConfirmOpen(true)}
      />
      {isConfirmOpen && (
        <ConfirmSheet
          title={t(`materials.deleteMoveTitle.${move.direction}`)}
          text={t('materials.deleteMoveText', { name: move.name, quantity: formatMoveQuantity(move, language) })}
          confirmLabel={t(`materials.deleteMove.${move.direction}`)}
          onConfirm={deleteMove.mutate}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </>
  );
}
