import { UNCOUNTABLE_PRODUCTS } from '../lexicon/units';
import type { Noun } from './reading';

export function isMaterial(noun: Noun | undefined): boolean {
  return noun?.category === 'product' || noun?.category === 'compound';
}

export function isCountableProduct({ category, standard }: Noun): boolean {
  return category === 'product' && !UNCOUNTABLE_PRODUCTS.includes(standard.head);
}
