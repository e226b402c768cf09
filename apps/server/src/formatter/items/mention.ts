import { type MaterialDirection, type MaterialUnit, MAX_QUANTITY, roundQuantity } from '@logbook/domain';
import type { NounPhrase } from '../phrases/constituent';

export interface Quantity {
  qty: number;
  unit: MaterialUnit;
}

/** A material that the transcript names. Only a mention with a `direction` becomes an item. */
export interface Mention {
  phrase: NounPhrase;
  clauseIndex: number;
  /** The constituent of the clause that gave the mention, which can be a quantity without the material. */
  source?: NounPhrase;
  /** Whether only the verb names the material: "betónovali sme". */
  isImplied?: boolean;
  quantity?: Quantity;
  direction?: MaterialDirection;
}

/** Returns the quantity of `phrase` when it is in a stock unit and in range. A bare number has `defaultUnit`. */
export function findQuantity(phrase: NounPhrase, defaultUnit: MaterialUnit = 'ks'): Quantity | undefined {
  const { value = 0, multiplier = 1 } = phrase.count ?? {};
  const qty = roundQuantity(multiplier * value);
  const unit = phrase.unit ? phrase.unit.noun?.unit : defaultUnit;
  return unit && qty > 0 && qty <= MAX_QUANTITY ? { qty, unit } : undefined;
}

/** Returns whether two phrases can name one material: "betón" and "podkladový betón", unlike two kinds of "fólia". */
export function isSameMaterial(left: NounPhrase, right: NounPhrase): boolean {
  const leftTerm = left.head?.noun?.standard;
  const rightTerm = right.head?.noun?.standard;
  if (!leftTerm || leftTerm.head !== rightTerm?.head) return false;
  const [leftName, rightName] = [leftTerm.forms['nom.sg'], rightTerm.forms['nom.sg']];
  const hasGeneralTerm = leftName === leftTerm.head || rightName === rightTerm.head;
  return leftName === rightName || hasGeneralTerm;
}
