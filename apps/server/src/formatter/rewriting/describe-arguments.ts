import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord } from '../clauses/clause';
import type { Argument, ArgumentCategory } from '../lexicon/verb-senses/verb-sense';
import { isImpersonalForm } from '../morphology/conjugate-verb';
import { type Constituent, hasRole, type NounPhrase } from '../phrases/constituent';
import { hasOption, isArgument, isNounPhrase } from '../phrases/noun-phrase';
import { isBareQuantity } from '../phrases/quantity-predicates';
import { findAdjectiveAgreement } from './get-object-agreement';

export interface ClauseArguments {
  subject: Argument;
  object: Argument;
  instrument: Argument;
  /** In the notation of `AdverbialCue`. */
  adverbials: string;
}

const VAGUE_PRONOUN_KEYS = ['to', 'nic', 'nieco', 'vsetko', 'co'];

function createArgument(category: ArgumentCategory, term = ''): Argument {
  return { category, term };
}

function describePhrase(phrase: NounPhrase | undefined): Argument {
  if (!phrase) return createArgument('absent');
  const { head, unit } = hasOption(phrase, 'portion') ? (phrase.attribute ?? phrase) : phrase;
  const category = head?.noun?.category ?? 'other';
  const isQuantity = isBareQuantity(phrase) || (category === 'unknown' && unit !== undefined);
  return createArgument(isQuantity ? 'quantity' : category, head?.noun?.standard.forms['nom.sg']);
}

function describeSubject(clause: ClassifiedClause): Argument {
  if (hasWord(clause, 'sa')) return createArgument('reflexive');
  const isImpersonal = !clause.subject && isImpersonalForm(clause.finiteVerb?.verb.form);
  return isImpersonal ? createArgument('impersonal') : describePhrase(clause.subject);
}

/** Returns whether `clause` states a possibility without naming what it applies to: "nedalo sa robiť". */
function isImpersonalModal(clause: ClassifiedClause): boolean {
  const { parts, infinitive, finiteVerb } = clause;
  if (!infinitive || finiteVerb?.verb.form !== 'past.neuter' || !hasWord(clause, 'sa')) return false;
  return !parts.some((part) => isArgument(part, 'nom', 'acc')) && !hasWord(clause, ...VAGUE_PRONOUN_KEYS);
}

export function describeObject(clause: ClassifiedClause): Argument {
  if (isImpersonalModal(clause)) return createArgument('absent');
  // The subject of a reflexive passive is the object of the action.
  const passiveSubject = hasWord(clause, 'sa') ? clause.subject : undefined;
  const object = passiveSubject ?? clause.objects[0] ?? clause.antecedent;
  if (object) return describePhrase(object);
  if (hasWord(clause, ...VAGUE_PRONOUN_KEYS)) return createArgument('pronoun');

  // An adjective stands for a product in "novú sme dali".
  const hasAdjectiveObject = clause.voice === 'firstPerson' && findAdjectiveAgreement(clause) !== undefined;
  return createArgument(hasAdjectiveObject ? 'product' : 'absent');
}

function describeAdverbial(part: Constituent): string {
  if (!isNounPhrase(part)) return hasRole(part, 'adverb', 'clitic', 'pronoun') ? `${part.key};` : '';
  if (!part.preposition) return '';
  const { category, term } = describePhrase(part);
  return `${part.preposition.key}+${part.cases[0]} ${category}:${term};`;
}

/** Describes the arguments of `clause` for a `SenseCue`. */
export function describeArguments(clause: ClassifiedClause): ClauseArguments {
  const instrument = clause.parts
    .filter(isNounPhrase)
    .find(({ cases, preposition }) => cases[0] === 'ins' && !preposition);
  return {
    subject: describeSubject(clause),
    object: describeObject(clause),
    instrument: describePhrase(instrument),
    adverbials: clause.parts.map(describeAdverbial).join(' '),
  };
}
