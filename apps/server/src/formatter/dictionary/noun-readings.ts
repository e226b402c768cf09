import type { MaterialUnit } from '@logbook/domain';
import { IRREGULAR_NOUNS } from '../lexicon/irregular-nouns';
import { createAdjectiveForms, declineAdjective } from '../morphology/decline-adjective';
import { declineNoun, getInflectedSlot } from '../morphology/decline-noun';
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

function addForm(readings: Reading[], noun: Noun, slot: Slot, text: string): void {
  const reading = readings.find((candidate) => candidate.text === text);
  if (reading) reading.slots?.push(slot);
  else readings.push({ role: 'noun', text, noun, slots: [slot] });
}

/** Returns one reading for each distinct spelling of `noun`. */
export function listNounReadings(noun: Noun): Reading[] {
  const { forms, variants, options } = noun.spoken;
  const readings: Reading[] = [];

  for (const slot of 'plural' in options ? SLOTS.filter(isPluralSlot) : SLOTS)
    addForm(readings, noun, slot, forms[slot]);
  for (const [slot, text] of variants) addForm(readings, noun, slot, text);
  return readings;
}
