import { normalizeWord } from '../dictionary/normalize-word';
import { isSlangNoun } from '../dictionary/noun-predicates';
import type { Reading } from '../dictionary/reading';
import { declineAdjective } from '../morphology/decline-adjective';
import {
  type Agreement,
  getCase,
  getCountedSlot,
  type GrammaticalCase,
  hasCase,
  isDirectCase,
  type Slot,
} from '../morphology/grammar';
import type { Token } from '../words/token';
import { isDigits, isPersonCount } from '../words/token-predicates';
import type { NounPhrase } from './constituent';

const CASES_WITHOUT_PREPOSITION: GrammaticalCase[] = ['nom', 'acc', 'ins', 'gen', 'dat'];

export function isAgreeing(modifier: Token, agreement: Agreement): boolean {
  const forms = modifier.spokenAdjective;
  return !forms || normalizeWord(declineAdjective(forms, agreement)) === modifier.key;
}

/** Returns the slots of the noun `head` with which all `modifiers` agree. */
export function listAgreeingSlots(modifiers: Token[], head: Reading | undefined): Slot[] {
  const gender = head?.noun?.spoken.gender;
  if (!gender || !head.slots) return [];
  return head.slots.filter((slot) => modifiers.every((modifier) => isAgreeing(modifier, { gender, slot })));
}

/** Returns the cases in which `count` can count a noun that has one of `slots`. */
export function listCountedCases(count: Token, slots: Slot[], cases = CASES_WITHOUT_PREPOSITION): GrammaticalCase[] {
  if (isPersonCount(count)) return slots.length === 0 || slots.includes('nom.pl') ? ['nom'] : [];

  const { value } = count;
  // Speakers vary after a fraction or a compound numeral: "dva a pol kubíky", "dvadsaťdva vrecia".
  const isAnyDirectForm =
    value === undefined || !Number.isInteger(value) || (value > 20 && [1, 2, 3, 4].includes(value % 10));
  const hasVariantForm = isAnyDirectForm && (hasCase(slots, 'gen') || slots.includes('nom.pl'));
  return cases.filter(
    (grammaticalCase) =>
      slots.includes(getCountedSlot(value ?? 0, grammaticalCase)) || (hasVariantForm && isDirectCase(grammaticalCase)),
  );
}

function listDefaultCases(allowedCases: GrammaticalCase[]): GrammaticalCase[] {
  return allowedCases.some(isDirectCase) ? allowedCases.filter(isDirectCase) : allowedCases;
}

/** Sets the cases and slots that the preposition, the count and the modifiers of `phrase` allow. */
export function resolveCases(phrase: NounPhrase): NounPhrase {
  const { preposition, count, unit, modifiers, head } = phrase;
  const allowedCases = preposition?.cases ?? CASES_WITHOUT_PREPOSITION;
  const headSlots = listAgreeingSlots(modifiers, head);
  if (count) {
    const countedCases = listCountedCases(count, unit?.slots ?? headSlots, allowedCases);
    const isDirect = isDigits(count) && countedCases.includes('acc');
    const cases = isDirect ? countedCases.filter((grammaticalCase) => grammaticalCase !== 'gen') : countedCases;
    const genitiveSlots = headSlots.filter((slot) => getCase(slot) === 'gen');
    return {
      ...phrase,
      cases: cases.length > 0 ? cases : listDefaultCases(allowedCases),
      slots: unit && genitiveSlots.length > 0 ? genitiveSlots : headSlots,
    };
  }
  const isDativeName = !preposition && phrase.details[0]?.role === 'name' && phrase.details[0].key.endsWith('ovi');
  if (!head) return { ...phrase, cases: isDativeName ? ['dat'] : allowedCases.slice(0, 1) };

  const slots = allowedCases.flatMap((grammaticalCase) =>
    headSlots.filter((slot) => getCase(slot) === grammaticalCase),
  );
  // A dialect ending fits no slot, and a preposition with one case then decides.
  if (slots.length === 0 && allowedCases.length === 1 && isSlangNoun(head.noun)) {
    return { ...phrase, slots: headSlots, cases: allowedCases };
  }
  return { ...phrase, slots, cases: [...new Set(slots.map(getCase))] };
}
