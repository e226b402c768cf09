import { UNCOUNTABLE_PRODUCTS } from '../lexicon/units';
import type { Noun, NounCategory } from './reading';

export function hasNounCategory(noun: Noun | undefined, ...categories: NounCategory[]): boolean {
  return noun !== undefined && categories.includes(noun.category);
}

/** Returns whether the formal text replaces `noun` by its standard term. */
export function isSlangNoun(noun: Noun | undefined): boolean {
  return noun?.written !== noun?.spoken;
}

export function isIndeclinable(noun: Noun | undefined): boolean {
  return noun !== undefined && 'indeclinable' in noun.spoken.options;
}

/** Returns whether `noun` counts its genitive in pieces: "tabuľa plechu". */
export function isPieceNoun(noun: Noun | undefined): boolean {
  return noun?.category === 'part' && 'piece' in noun.spoken.options;
}

export function isMaterial(noun: Noun | undefined): boolean {
  return noun?.category === 'product' || noun?.category === 'compound';
}

export function isCountableProduct({ category, standard }: Noun): boolean {
  return category === 'product' && !UNCOUNTABLE_PRODUCTS.includes(standard.head);
}
