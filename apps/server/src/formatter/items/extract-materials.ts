import { type DetectedMaterial, MAX_ITEM_COUNT } from '@logbook/domain';
import { hasOption } from '../phrases/noun-phrase';
import { formatMaterialName } from './format-material-name';
import type { Mention } from './mention';

/** Returns whether two mentions can be one material: "betón" and "podkladový betón", unlike two kinds of "fólia". */
function isSameMaterial(left: Mention, right: Mention): boolean {
  const [leftTerm, rightTerm] = [left.phrase.head?.noun?.standard, right.phrase.head?.noun?.standard];
  if (!leftTerm || leftTerm.head !== rightTerm?.head || left.direction !== right.direction) return false;
  const names = [leftTerm.forms['nom.sg'], rightTerm.forms['nom.sg']];
  return names[0] === names[1] || names.includes(leftTerm.head);
}

/** Removes a mention without a quantity when its material is also listed earlier, or later with a quantity. */
function removeDuplicates(mentions: Mention[]): Mention[] {
  return mentions.filter((mention, index) => {
    const supersedesMention = (other: Mention, otherIndex: number): boolean =>
      (other.quantity !== undefined || otherIndex < index) && isSameMaterial(mention, other);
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
