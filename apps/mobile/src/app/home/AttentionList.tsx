import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../ui/feedback/CountBadge';
import { ICON_TILE_SIZE, IconTile } from '../../ui/feedback/IconTile';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { useDraftAttention } from './attention/use-draft-attention';
import { useRentalAttention } from './attention/use-rental-attention';
import { useShiftAttention } from './attention/use-shift-attention';
import { useStockAttention } from './attention/use-stock-attention';

export function AttentionList(): ReactElement | null {
  const { t } = useTranslation();
  const items = [...useDraftAttention(), ...useShiftAttention(), ...useRentalAttention(), ...useStockAttention()];
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('home.needsAttention')}>
        <CountBadge count={items.length} />
      </SectionHeader>
      <ListGroup leadingWidth={ICON_TILE_SIZE}>
        {items.map(({ key, icon, tone, ...rowProps }) => (
          <ListRow key={key} {...rowProps} leading={<IconTile icon={icon} tone={tone} />} />
        ))}
      </ListGroup>
    </>
  );
}
