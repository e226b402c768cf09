import { groupBy } from '@logbook/domain';
import type { AttentionItem } from './attention-item';

const PREVIEW_ITEM_COUNT = 4;

/**
 * Returns the items of the collapsed list, in their order. It takes one item of each kind before a second of any, so
 * that many items of one kind hide no other. A single extra item is kept, because the toggle would take its row.
 */
export function selectPreviewItems(items: AttentionItem[]): AttentionItem[] {
  if (items.length <= PREVIEW_ITEM_COUNT + 1) return items;

  const selectedItems = [...groupBy(items, (item) => item.kind).values()]
    .flatMap((itemsOfKind) => itemsOfKind.map((item, indexInKind) => ({ item, indexInKind })))
    .sort((left, right) => left.indexInKind - right.indexInKind)
    .slice(0, PREVIEW_ITEM_COUNT)
    .map(({ item }) => item);
  return items.filter((item) => selectedItems.includes(item));
}
