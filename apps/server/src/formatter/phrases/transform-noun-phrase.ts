import { createSlot, getCase, type GrammaticalCase, isPluralSlot } from '../morphology/grammar';
import type { NounPhrase } from './constituent';
import { hasCategory, hasOption } from './noun-phrase';

/** Narrows `phrase` to `grammaticalCase`. */
export function selectCase(phrase: NounPhrase, grammaticalCase: GrammaticalCase): NounPhrase {
  const slots = phrase.count ? phrase.slots : phrase.slots.filter((slot) => getCase(slot) === grammaticalCase);
  return { ...phrase, cases: [grammaticalCase], slots };
}

export function removeQuantity(phrase: NounPhrase): NounPhrase {
  return { ...phrase, qualifiers: [], count: undefined, unitModifiers: [], unit: undefined };
}

export function removeNoun(phrase: NounPhrase): NounPhrase {
  return { ...phrase, modifiers: [], head: undefined, details: [], attribute: undefined, slots: [] };
}

/** Returns the noun of `phrase` as a subject, without its preposition and its quantity. */
export function convertToSubject(phrase: NounPhrase): NounPhrase {
  const slot = createSlot('nom', phrase.slots.slice(0, 1).some(isPluralSlot));
  return { ...removeQuantity(phrase), preposition: undefined, cases: ['nom'], slots: [slot] };
}

export function mergeQuantity(material: NounPhrase, quantity: NounPhrase): NounPhrase {
  const { qualifiers, count, unitModifiers, unit, cases } = quantity;
  // "malty" is the genitive of a mass noun, and "laty" is the plural of a countable one.
  const isMass = hasCategory(material, 'compound') || hasOption(material, 'mass') || unit?.noun?.unit === 'rolka';
  const { slots } = isMass && material.cases.includes('gen') ? selectCase(material, 'gen') : material;
  return {
    ...material,
    qualifiers,
    count,
    unitModifiers,
    unit,
    cases,
    slots,
    details: [...material.details, ...quantity.details],
  };
}
