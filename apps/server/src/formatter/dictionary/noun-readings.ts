import type { MaterialUnit } from '@logbook/domain';
import { IRREGULAR_NOUNS } from '../lexicon/irregular-nouns';
import { createAdjectiveForms, declineAdjective } from '../morphology/decline-adjective';
import { declineNoun } from '../morphology/decline-noun';
import { createSlot, getCase, type Slot, SLOTS } from '../morphology/grammar';
import { type Entry, type Expression, parseEntries } from './parse-entries';
import type { Noun, NounCategory, Reading, Term } from './reading';

const IRREGULAR_OPTIONS = new Map(
  parseEntries(IRREGULAR_NOUNS).map(({ standard }) => [standard.head, standard.options]),
);

/** Returns whether `modifier` is an adjective, unlike "kari" or "OSB". */
export function isInflectedModifier(modifier: string): boolean {
  return /(?:[ýyáaéeí]|[cš]i)$/.test(modifier);
}

function createTerm(expression: Expression, category: NounCategory): Term {
  const { head, tail } = expression;
  const options = {
    ...(category === 'person' && { person: '' }),
    ...IRREGULAR_OPTIONS.get(head),
    ...expression.options,
  };
  const { gender, forms, variants } = declineNoun(head, options);
  const modifiers = expression.modifiers.map((word) => (isInflectedModifier(word) ? createAdjectiveForms(word) : word));

  function expandForm(slot: Slot, headForm: string): [Slot, string] {
    const agreement = { gender, slot: 'plural' in options ? createSlot(getCase(slot), true) : slot };
    const words = modifiers.map((word) => (typeof word === 'string' ? word : declineAdjective(word, agreement)));
    return [slot, [...words, headForm, tail].join(' ').trimEnd()];
  }

  return {
    ...expression,
    options,
    gender,
    forms: Object.fromEntries(SLOTS.map((slot) => expandForm(slot, forms[slot]))) as Record<Slot, string>,
    variants: variants.map(([slot, form]) => expandForm(slot, form)),
  };
}

/** Returns the nouns of `entry`: the standard term, its synonyms, then its slang. */
export function createNouns(entry: Entry, category: NounCategory, unit?: MaterialUnit): Noun[] {
  const standard = createTerm(entry.standard, category);
  const formalTerms = [standard, ...entry.synonyms.map((synonym) => createTerm(synonym, category))];
  const slangTerms = entry.slang.map((slang) => createTerm(slang, category));
  return [
    ...formalTerms.map((spoken) => ({ category, spoken, written: spoken, standard, unit })),
    ...slangTerms.map((spoken) => ({ category, spoken, written: standard, standard, unit })),
  ];
}

/** Returns one reading for each distinct spelling of `noun`. */
export function listNounReadings(noun: Noun): Reading[] {
  const { forms, variants, options } = noun.spoken;
  const slots = 'plural' in options ? SLOTS.filter((slot) => slot.endsWith('pl')) : SLOTS;
  const slotsByText = new Map<string, Slot[]>();
  for (const [slot, text] of [...slots.map((slot) => [slot, forms[slot]] as const), ...variants]) {
    slotsByText.set(text, [...(slotsByText.get(text) ?? []), slot]);
  }
  return [...slotsByText].map(([text, textSlots]) => ({ role: 'noun', text, noun, slots: textSlots }));
}
