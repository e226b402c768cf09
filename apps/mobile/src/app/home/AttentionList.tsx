import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ICON_TILE_SIZE, IconTile } from '../../ui/feedback/IconTile';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { selectPreviewItems } from './attention/select-preview-items';
import { useCrewAttention } from './attention/use-crew-attention';
import { useDraftAttention } from './attention/use-draft-attention';
import { useMemberAttention } from './attention/use-member-attention';
import { useMissingLogAttention } from './attention/use-missing-log-attention';
import { useRentalAttention } from './attention/use-rental-attention';
import { useShiftAttention } from './attention/use-shift-attention';
import { useStockAttention } from './attention/use-stock-attention';

export function AttentionList(): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = [
    ...useCrewAttention(),
    ...useDraftAttention(),
    ...useMemberAttention(),
    ...useShiftAttention(),
    ...useMissingLogAttention(),
    ...useRentalAttention(),
    ...useStockAttention(),
  ];
  if (items.length === 0) return null;

  const previewItems = selectPreviewItems(items);

  return (
    <>
      <SectionHeader title={t('home.needsAttention')} count={items.length} />
      <ListGroup leadingWidth={ICON_TILE_SIZE}>
        {(isExpanded ? items : previewItems).map(({ key, icon, tone, ...rowProps }) => (
          <ListRow key={key} {...rowProps} leading={<IconTile icon={icon} tone={tone} />} />
        ))}
        {previewItems.length < items.length && (
          <ListRow
            title={isExpanded ? t('home.showFewer') : t('home.showMore', { count: items.length - previewItems.length })}
            leading={<IconTile icon={isExpanded ? ChevronUp : ChevronDown} />}
            hasChevron={false}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </>
  );
}
