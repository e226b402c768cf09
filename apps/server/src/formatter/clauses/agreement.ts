import { isIndeclinable } from '../dictionary/noun-predicates';
import type { Term, Verb } from '../dictionary/reading';
import { isIntransitive } from '../dictionary/verb-predicates';
import { hasSuffix } from '../morphology/affixes';
import { getAgreeingForm, isPastForm, isPluralForm, type VerbForm } from '../morphology/conjugate-verb';
import {
  type Agreement,
  createSlot,
  type Gender,
  getCountedSlot,
  IMPERSONAL_AGREEMENT,
  isPluralSlot,
} from '../morphology/grammar';
import { hasKey, type NounPhrase } from '../phrases/constituent';
import { hasCategory, isArgument, isTemperature } from '../phrases/noun-phrase';
import { removeQuantity, selectCase } from '../phrases/transform-noun-phrase';
import { isDigits, isPersonCount } from '../words/token-predicates';

const QUANTITY_VERB_FORMS: VerbForm[] = ['past.neuter', 'past.plural', 'present.3sg', 'present.3pl'];

/** Returns whether the head of `phrase` is plural as `term`, which can differ from the spoken word: "ipa", "pásy". */
export function isPluralTerm(phrase: NounPhrase, term: Term): boolean {
  const spoken = phrase.head?.noun?.spoken;
  const isSpokenPlural = phrase.slots.slice(0, 1).some(isPluralSlot);
  if (!spoken || spoken === term) return isSpokenPlural;
  if ('plural' in term.options || 'collective' in spoken.options) return true;
  return isSpokenPlural && !('mass' in term.options);
}

/** Returns the gender that the name or the numeral "one" of a phrase without a noun shows: "Jana", "jednu". */
function getHeadlessGender({ count, details: [name] }: NounPhrase): Gender {
  if (hasKey(count, 'jedno')) return 'neuter';
  return hasKey(count, 'jedna', 'jednu') || hasSuffix(name?.key, ['a']) ? 'feminine' : 'masculine';
}

/** Returns the gender and number with which a predicate agrees when `phrase` is its subject. */
export function getAgreement(phrase: NounPhrase, variant: 'spoken' | 'written'): Agreement {
  const term = (phrase.unit ?? phrase.head)?.noun?.[variant];
  const gender = term?.gender ?? getHeadlessGender(phrase);
  if (!phrase.count) return { gender, slot: createSlot('nom', term !== undefined && isPluralTerm(phrase, term)) };

  if (!term && (phrase.count.value === undefined || isTemperature(phrase))) return IMPERSONAL_AGREEMENT;
  return { gender, slot: isPersonCount(phrase.count) ? 'nom.pl' : getCountedSlot(phrase.count.value ?? 0, 'nom') };
}

export function canBeSubject(phrase: NounPhrase, verb: Verb): boolean {
  if (!isArgument(phrase, 'nom')) return false;
  if (!phrase.head && !phrase.count) return phrase.details[0]?.role === 'name' && verb.form !== 'past.neuter';
  // Speakers give an indeclinable brand any gender.
  if (isIndeclinable(phrase.head?.noun) && hasCategory(phrase, 'machine') && !phrase.count) {
    return !isPluralForm(verb.form);
  }
  // Speakers use either number with a quantity, or agree with its material: "prišiel betón, 7 kubíkov".
  if (!Number.isInteger(phrase.count?.value ?? 1) && isIntransitive(verb)) return true;
  if (isDigits(phrase.count) && phrase.count?.value !== 1 && QUANTITY_VERB_FORMS.includes(verb.form)) return true;
  if (phrase.count && phrase.slots[0]?.startsWith('nom') && canBeSubject(removeQuantity(phrase), verb)) return true;
  return getAgreeingForm(getAgreement(selectCase(phrase, 'nom'), 'spoken'), isPastForm(verb.form)) === verb.form;
}
