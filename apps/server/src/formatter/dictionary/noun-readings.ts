import type { MaterialUnit } from '@logbook/domain';
import { IRREGULAR_NOUNS } from '../lexicon/irregular-nouns';
import { createAdjectiveForms, declineAdjective } from '../morphology/decline-adjective';
import { declineNoun, getInflectedSlot, type WordOptions } from '../morphology/decline-noun';
import { createForms, isPluralSlot, type Slot, SLOTS } from '../morphology/grammar';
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
  const term = { modifiers: expression.modifiers, head, tail, options, gender, forms, variants };
  if (expression.modifiers.length === 0 && tail === '') return term;

  const modifiers = expression.modifiers.map((word) => (isInflectedModifier(word) ? createAdjectiveForms(word) : word));

  function expandForm(slot: Slot, headForm: string): string {
    const agreement = { gender, slot: getInflectedSlot(slot, options) };
    const words = modifiers.map((word) => (typeof word === 'string' ? word : declineAdjective(word, agreement)));
    return [...words, headForm, tail].join(' ').trimEnd();
  }

  return {
    ...term,
    forms: createForms((slot) => expandForm(slot, forms[slot])),
    variants: variants.map(([slot, form]) => [slot, expandForm(slot, form)]),
  };
}

/** The nouns of one entry share its standard term, so that they can be compared by identity. */
const TERMS_BY_EXPRESSION = new WeakMap<Expression, Term>();

function getTerm(expression: Expression, category: NounCategory): Term {
  const term = TERMS_BY_EXPRESSION.get(expression) ?? createTerm(expression, category);
  TERMS_BY_EXPRESSION.set(expression, term);
  return term;
}

/** Returns the noun for `expression`, which is the standard term, a synonym or a slang word of `entry`. */
export function createNoun(expression: Expression, entry: Entry, category: NounCategory, unit?: MaterialUnit): Noun {
  const [spoken, standard] = [getTerm(expression, category), getTerm(entry.standard, category)];
  return { category, spoken, written: entry.slang.includes(expression) ? standard : spoken, standard, unit };
}

/** Returns a noun for the lemma `head`, which the lexicon lacks. */
export function createUnlistedNoun(head: string, options: WordOptions, category: NounCategory): Noun {
  const term = createTerm({ modifiers: [], head, tail: '', options }, category);
  return { category, spoken: term, written: term, standard: term, unit: undefined };
}

function addForm(readings: Reading[], noun: Noun, slot: Slot, text: string): void {
  const reading = readings.find((candidate) => candidate.text === text);
  if (reading) reading.slots?.push(slot);
  else readings.push({ role: 'noun', text, noun, slots: [slot] });
}

/** Returns one reading for each distinct spelling of `noun`. */
export function listNounReadings(noun: Noun): Reading[] {
  const { forms, variants, options } = noun.spoken;
  const readings: Reading[] = [];

  for (const slot of 'plural' in options ? SLOTS.filter(isPluralSlot) : SLOTS) {
    addForm(readings, noun, slot, forms[slot]);
  }
  for (const [slot, text] of variants) addForm(readings, noun, slot, text);
  return readings;
}
