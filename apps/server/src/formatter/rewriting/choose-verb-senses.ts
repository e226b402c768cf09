import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord, type VerbToken } from '../clauses/clause';
import { VERB_SENSES } from '../lexicon/verb-senses';
import { conjugateVerb } from '../morphology/conjugate-verb';
import {
  hasCategory,
  hasKey,
  hasOption,
  isBareQuantity,
  isNounPhrase,
  isPrepositional,
  type NounPhrase,
} from '../phrases/noun-phrase';
import { findAdjectiveAgreement } from './get-object-agreement';

const TARGET_KEYS = ['medzi', 'pod', 'nad', 'dovnutra', 'nabok', 'bokom', 'von', 'spat', 'naspat'];

function describePhrase(role: string, phrase: NounPhrase): string {
  const { head, unit } = hasOption(phrase, 'portion') ? (phrase.attribute ?? phrase) : phrase;
  const isQuantity = isBareQuantity(phrase) || (head?.noun?.category === 'unknown' && unit !== undefined);
  return `${role}:${isQuantity ? 'quantity' : head?.noun?.category}:${head?.noun?.standard.forms['nom.sg']}`;
}

/** Describes the arguments of `clause` in the notation of the cues in `VERB_SENSES`. */
function describeArguments(clause: ClassifiedClause): string {
  const isWeather =
    ['past.neuter', 'present.3sg'].includes(clause.finiteVerb?.verb.form ?? '') &&
    !clause.subject &&
    !hasWord(clause, 'sa');
  if (isWeather && clause.objects.length === 0) return 'weather';

  const object = clause.objects[0] ?? clause.antecedent;
  const hasTarget =
    clause.action === 'handle' ||
    clause.parts.some((part) => hasKey(isNounPhrase(part) ? part.preposition : part, ...TARGET_KEYS));
  const instruments = clause.parts.filter(isNounPhrase).filter(({ cases }) => cases[0] === 'ins');
  return [
    ...(clause.subject ? [describePhrase(hasWord(clause, 'sa') ? 'object' : 'subject', clause.subject)] : []),
    ...(object ? [describePhrase('object', object)] : []),
    ...(!object && findAdjectiveAgreement(clause) && clause.voice === 'firstPerson' ? ['object:product:'] : []),
    ...instruments.map((phrase) => describePhrase('instrument', phrase)),
    ...(hasWord(clause, 'to', 'nic', 'vsetko', 'co') ? ['object:pronoun'] : []),

    ...(clause.parts.some(
      (part) => hasKey(part, 'tam') || (isPrepositional(part) && hasCategory(part, 'general', 'part')),
    )
      ? ['location']
      : []),
    ...(hasTarget ? ['target'] : []),
  ].join(' ');
}

function chooseSense(token: VerbToken, clause: ClassifiedClause): VerbToken {
  const senses = VERB_SENSES.filter(([spokenVerbs]) => spokenVerbs.includes(token.verb.conjugation.infinitive));
  const description = senses.length > 0 ? describeArguments(clause) : '';
  const standardVerb = senses.find(([, cue]) => cue.test(description))?.[2];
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
