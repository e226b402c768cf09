import { type DetectedMaterial, MAX_ITEM_COUNT } from '@logbook/domain';
import { hasOption } from '../phrases/noun-phrase';
import { formatMaterialName } from './format-material-name';
import { isSameMaterial, type Mention } from './mention';

/** Removes a mention without a quantity when its material is also listed earlier, or later with a quantity. */
function removeDuplicates(mentions: Mention[]): Mention[] {
  return mentions.filter((mention, index) => {
    const supersedesMention = (other: Mention, otherIndex: number): boolean =>
      (other.quantity !== undefined || otherIndex < index) &&
      other.direction === mention.direction &&
      isSameMaterial(mention.phrase, other.phrase);
    return mention.quantity !== undefined || !mentions.some(supersedesMention);
  });
}

/** A hose or soil is a tool or a part of the site unless it has a quantity. */
function isIncidental({ phrase, quantity, direction }: Mention): boolean {
  return hasOption(phrase, 'incidental') && !quantity && direction === 'used';
}

/** Returns the materials that were used or delivered, in spoken order. */
export function extractMaterials(mentions: Mention[]): DetectedMaterial[] {
  return removeDuplicates(mentions)
    .filter((mention) => !isIncidental(mention))
    .flatMap(({ phrase, quantity, direction }) =>
      direction
        ? [{ name: formatMaterialName(phrase), qty: quantity?.qty ?? null, unit: quantity?.unit ?? null, direction }]
        : [],
    )
    .slice(0, MAX_ITEM_COUNT);
}
