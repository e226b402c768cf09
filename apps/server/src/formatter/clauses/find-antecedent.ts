import type { Verb } from '../dictionary/reading';
import { needsObject } from '../dictionary/verb-predicates';
import { PERSON_OBJECT_VERBS } from '../lexicon/verb-valency';
import { type Gender, isPluralSlot } from '../morphology/grammar';
import { type Constituent, hasKey, hasRole, type NounPhrase } from '../phrases/constituent';
import { isArgument, isNounPhrase, isPerson, isTimeExpression } from '../phrases/noun-phrase';
import { removeQuantity } from '../phrases/transform-noun-phrase';
import { getAgreement } from './agreement';
import { type Clause, isFiniteVerb, type Segment } from './clause';
import { isTrailingAmount } from './is-trailing-amount';
import { findRelativeReferent } from './resolve-relative-pronouns';

export const PLURAL_PRONOUNS = ['ich', 'tie', 'ktore'];

const FEMININE_PRONOUNS = ['ju', 'tu', 'ktoru'];

export function isObjectPronoun(part: Constituent): boolean {
  return part.role !== 'adverb' && hasKey(part, 'ho', 'ten', 'ktory', ...FEMININE_PRONOUNS, ...PLURAL_PRONOUNS);
}

/** A singular `pronoun` has the same form for the masculine and the neuter. */
function hasGender(pronoun: Constituent, gender: Gender): boolean {
  return hasKey(pronoun, ...FEMININE_PRONOUNS) === (gender === 'feminine');
}

export function canBeAntecedent(phrase: NounPhrase, pronoun: Constituent): boolean {
  const { gender, slot } = getAgreement(removeQuantity(phrase), 'spoken');
  if (hasKey(pronoun, ...PLURAL_PRONOUNS)) {
    return slot === 'nom.pl' || phrase.count !== undefined || (gender === 'neuter' && pronoun.key === 'ktore');
  }
  const isSingular = slot === 'nom.sg' || !phrase.slots.every(isPluralSlot);
  const unitGender = phrase.count?.value === 1 ? phrase.unit?.noun?.spoken.gender : undefined;
  return (isSingular && hasGender(pronoun, gender)) || (unitGender !== undefined && hasGender(pronoun, unitGender));
}

/** Returns the nearest phrase that agrees with `pronoun`, preferring an object, then a subject. */
export function findAntecedent(pronoun: Constituent, verb: Verb, previousClauses: Clause[]): NounPhrase | undefined {
  const referent = pronoun.role === 'subordinator' ? findRelativeReferent(previousClauses.at(-1)) : undefined;
  if (referent && canBeAntecedent(referent, pronoun)) return referent;

  const candidates = previousClauses
    .toReversed()
    .flatMap(({ objects, antecedent, subject, parts }) => [
      ...objects,
      antecedent,
      subject,
      ...parts.filter((part) => isArgument(part, 'nom')),
      ...parts,
    ])
    .filter(isNounPhrase)
    .flatMap((phrase) => (phrase.attribute ? [phrase, phrase.attribute] : [phrase]))
    .filter(
      (phrase) =>
        (phrase.head !== undefined || isPerson(phrase)) &&
        !isTimeExpression(phrase) &&
        canBeAntecedent(phrase, pronoun),
    );
  const takesPerson = PERSON_OBJECT_VERBS.includes(verb.conjugation.infinitive);
  return candidates.find((phrase) => isPerson(phrase) === takesPerson) ?? candidates[0];
}

/** Returns whether `part`, at `index`, shows that its clause has an object or a clitic of its own. */
function completesClause(part: Constituent, index: number, parts: Constituent[]): boolean {
  if (isArgument(part, 'nom', 'acc')) return !isTrailingAmount(part, parts[index - 1]);
  if (part.role === 'adjective') return isFiniteVerb(parts[index + 1]);
  return hasRole(part, 'pronoun', 'auxiliary', 'clitic');
}

/** Returns whether a coordinated verb shares the object of the one before: "nádrž sme osadili a obsypali". */
export function omitsObject({ parts }: Segment, verb: Verb, previous: Clause): boolean {
  const commaIndex = parts.findIndex((part) => part.role === 'comma');
  const partsBeforeComma = commaIndex < 0 ? parts : parts.slice(0, commaIndex);
  return needsObject(verb) && !partsBeforeComma.some(completesClause) && previous.finiteVerb?.verb.form === verb.form;
}
