import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord, type VerbToken } from '../clauses/clause';
import type { Verb } from '../dictionary/reading';
import { isSlangVerb } from '../dictionary/verb-predicates';
import { VERB_SENSES } from '../lexicon/verb-senses';
import type { SenseCue } from '../lexicon/verb-senses/sense-cues';
import { conjugateVerb, isImpersonalForm } from '../morphology/conjugate-verb';
import { type Constituent, hasRole, type NounPhrase } from '../phrases/constituent';
import { hasOption, isArgument, isBareQuantity, isNounPhrase } from '../phrases/noun-phrase';
import { findAdjectiveAgreement } from './get-object-agreement';

type ArgumentDescription = Record<keyof SenseCue, string>;

const VAGUE_PRONOUN_KEYS = ['to', 'nic', 'nieco', 'vsetko', 'co'];

function describePhrase(phrase: NounPhrase | undefined): string {
  if (!phrase) return '';
  const { head, unit } = hasOption(phrase, 'portion') ? (phrase.attribute ?? phrase) : phrase;
  const isQuantity = isBareQuantity(phrase) || (head?.noun?.category === 'unknown' && unit !== undefined);
  return `${isQuantity ? 'quantity' : head?.noun?.category}:${head?.noun?.standard.forms['nom.sg']}`;
}

function describeSubject(clause: ClassifiedClause): string {
  if (hasWord(clause, 'sa')) return 'reflexive:';
  const isImpersonal = !clause.subject && isImpersonalForm(clause.finiteVerb?.verb.form);
  return isImpersonal ? 'impersonal:' : describePhrase(clause.subject);
}

/** Returns whether `clause` states a possibility without naming what it applies to: "nedalo sa robiť". */
function isImpersonalModal(clause: ClassifiedClause): boolean {
  const { parts, infinitive, finiteVerb } = clause;
  if (!infinitive || finiteVerb?.verb.form !== 'past.neuter' || !hasWord(clause, 'sa')) return false;
  return !parts.some((part) => isArgument(part, 'nom', 'acc')) && !hasWord(clause, ...VAGUE_PRONOUN_KEYS);
}

function describeObject(clause: ClassifiedClause): string {
  if (isImpersonalModal(clause)) return '';
  // The subject of a reflexive passive is the object of the action.
  const object = (hasWord(clause, 'sa') ? clause.subject : undefined) ?? clause.objects[0] ?? clause.antecedent;
  if (object) return describePhrase(object);
  if (hasWord(clause, ...VAGUE_PRONOUN_KEYS)) return 'pronoun:';
  return clause.voice === 'firstPerson' && findAdjectiveAgreement(clause) ? 'product:' : '';
}

function describeAdverbial(part: Constituent): string {
  if (!isNounPhrase(part)) return hasRole(part, 'adverb', 'clitic', 'pronoun') ? `${part.key};` : '';
  return part.preposition ? `${part.preposition.key}+${part.cases[0]} ${describePhrase(part)};` : '';
}

/** Describes the arguments of `clause` in the notation of `SenseCue`. */
function describeArguments(clause: ClassifiedClause): ArgumentDescription {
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

function matchesCue(description: ArgumentDescription, cue: SenseCue): boolean {
  return (Object.entries(cue) as [keyof SenseCue, RegExp][]).every(([name, pattern]) =>
    pattern.test(description[name]),
  );
}

function findStandardVerb(verb: Verb, clause: ClassifiedClause): string | undefined {
  const { infinitive } = verb.conjugation;
  // Slang for "dať" has its literal sense when it has no object: "auto vrazilo do plota".
  if (infinitive === 'dať' && isSlangVerb(verb) && describeObject(clause) === '') return verb.spokenInfinitive;
  if (['hodiť', 'zhodiť'].includes(infinitive) && clause.action === 'deliver') return 'zložiť';
  if (infinitive === 'dotiahnuť' && clause.action === 'deliver') return 'doviezť';
  if (infinitive === 'dať' && clause.action === 'handle' && !clause.infinitive) return 'uložiť';

  const senses = VERB_SENSES.filter(({ spokenVerbs }) => spokenVerbs.includes(infinitive));
  if (senses.length === 0) return undefined;
  const description = describeArguments(clause);
  return senses.find(({ cue }) => matchesCue(description, cue))?.standardVerb;
}

function chooseSense(token: VerbToken, clause: ClassifiedClause): VerbToken {
  const standardVerb = findStandardVerb(token.verb, clause);
  return standardVerb ? { ...token, verb: { ...token.verb, conjugation: conjugateVerb(standardVerb) } } : token;
}

/** Replaces vague verbs by the standard verb for their arguments: "ťahať štuk" becomes "nanášať". */
export function chooseVerbSenses(clause: ClassifiedClause): ClassifiedClause {
  // The arguments belong to the infinitive in "nedalo sa liať betón".
  const finiteVerb =
    clause.finiteVerb && !clause.infinitive ? chooseSense(clause.finiteVerb, clause) : clause.finiteVerb;
  const infinitive = clause.infinitive && chooseSense(clause.infinitive, clause);
  const parts = clause.parts.map((part) => {
    if (finiteVerb && part === clause.finiteVerb) return finiteVerb;
    return infinitive && part === clause.infinitive ? infinitive : part;
  });
  return { ...clause, parts, finiteVerb, infinitive };
}
