import { formatQuantity, getStockKey, type StockMove } from '@logbook/domain';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { Notice } from '../../../ui/feedback/Notice';
import { calculateStockAfter } from '../stock-matching';
import { useStock } from '../stock-queries';

interface StockPreviewProps {
  projectId: string;
  move: StockMove;
  /** The stored move that `move` corrects. */
  replacedMove: StockMove | undefined;
}

/** Shows what will remain of a material once `move` is saved. */
export function StockPreview({ projectId, move, replacedMove }: StockPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: stock } = useStock(projectId);
  const moves = replacedMove ? [{ ...replacedMove, qty: -replacedMove.qty }, move] : [move];
  const item = stock && calculateStockAfter(stock, moves).find(({ key }) => key === getStockKey(move));
  if (!item) return null;

  const text = t('materials.willRemain', { quantity: formatQuantity(item.remainingQty, item.unit, language) });
  if (item.remainingQty >= 0) return <Notice icon={Package} text={text} />;
  return <Notice tone="warning" icon={TriangleAlert} title={text} text={t('materials.negativeWarning')} />;
}
