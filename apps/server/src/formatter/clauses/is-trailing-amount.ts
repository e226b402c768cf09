import { type Constituent, hasRole } from '../phrases/constituent';
import { hasCategory, hasOption, isNounPhrase } from '../phrases/noun-phrase';
import { isBareQuantity } from '../phrases/quantity-predicates';

/** Returns whether `part` is an amount that completes no verb: "natreli lazúrou dve plechovky". */
export function isTrailingAmount(part: Constituent, previous: Constituent | undefined): boolean {
  if (!isNounPhrase(part) || !part.count || part.preposition) return false;
  if (hasRole(previous, 'comma')) return true;
  if (!hasCategory(previous, 'product', 'compound', 'unknown')) return false;
  return part.head ? hasOption(part, 'piece') && !part.attribute : isBareQuantity(part) && part.unit !== undefined;
}
