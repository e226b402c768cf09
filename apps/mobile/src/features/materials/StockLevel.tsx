import type { StockItem } from '@logbook/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/Notice';
import { Column } from '../../ui/layout/Box';

/** A bar of the remaining share, or the warning when the remainder is negative. */
export function StockLevel({ item }: { item: StockItem }): ReactElement {
  const { t } = useTranslation();
  if (item.remainingQty < 0) return <Notice tone="danger" icon={TriangleAlert} text={t('materials.negativeWarning')} />;

  return (
    <Column aria-hidden fill="surfaceMuted" radius="round">
      <Column
        fill="selected"
        radius="round"
        style={{ height: 6, width: `${(item.remainingQty / item.inQty) * 100}%` }}
      />
    </Column>
  );
}
