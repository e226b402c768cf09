import type { Term, Verb } from '../dictionary/reading';
import { getAgreeingForm, isPastForm } from '../morphology/conjugate-verb';
import { type Agreement, createSlot, getCountedSlot, isPluralSlot } from '../morphology/grammar';
import { isArgument, type NounPhrase, selectCase } from '../phrases/noun-phrase';

/** Returns whether the head of `phrase` is plural as `term`, which can differ from the spoken word: "ipa", "pásy". */
export function isPluralTerm(phrase: NounPhrase, term: Term): boolean {
  const spoken = phrase.head?.noun?.spoken;
  const isSpokenPlural = phrase.slots.slice(0, 1).some(isPluralSlot);
  if (!spoken || spoken === term) return isSpokenPlural;
  if ('plural' in term.options || 'collective' in spoken.options) return true;
  return isSpokenPlural && !('mass' in term.options);
}

/** Returns the gender and number with which a predicate agrees when `phrase` is its subject. */
export function getAgreement(phrase: NounPhrase, variant: 'spoken' | 'written'): Agreement {
  const term = (phrase.unit ?? phrase.head)?.noun?.[variant];
  const gender = term?.gender ?? (phrase.details[0]?.key.endsWith('a') ? 'feminine' : 'masculine');
  if (!phrase.count) return { gender, slot: createSlot('nom', term !== undefined && isPluralTerm(phrase, term)) };

  const countsPersons = /^\D+[ai]$/.test(phrase.count.text) && phrase.count.role === 'number';
  return { gender, slot: countsPersons ? 'nom.pl' : getCountedSlot(phrase.count.value ?? 0, 'nom') };
}

export function canBeSubject(phrase: NounPhrase, verb: Verb): boolean {
  if (!isArgument(phrase, 'nom')) return false;
  if (!phrase.head && !phrase.count)
    return phrase.details[0]?.role === 'name' && /masculine|feminine|3sg/.test(verb.form);
  return getAgreeingForm(getAgreement(selectCase(phrase, 'nom'), 'spoken'), isPastForm(verb.form)) === verb.form;
}
