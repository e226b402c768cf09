import type { ClassifiedClause } from '../clauses/classify-clauses';
import type { VerbToken } from '../clauses/clause';
import { isHandingOver, isHoisting } from '../clauses/transport-actions';
import type { Verb } from '../dictionary/reading';
import { isSlangVerb } from '../dictionary/verb-predicates';
import { VERB_SENSES } from '../lexicon/verb-senses';
import type { Argument, ArgumentCue, SenseCue } from '../lexicon/verb-senses/verb-sense';
import { hasPrefix, hasRoot } from '../morphology/affixes';
import { conjugateVerb } from '../morphology/conjugate-verb';
import { type ClauseArguments, describeArguments, describeObject } from './describe-arguments';

function matchesArgument(argument: Argument, cue: ArgumentCue = {}): boolean {
  if (cue.categories && !cue.categories.includes(argument.category)) return false;
  if (cue.excludedCategories?.includes(argument.category)) return false;
  if (cue.roots && !hasRoot(argument.term, cue.roots)) return false;
  if (cue.prefixes && !hasPrefix(argument.term, cue.prefixes)) return false;
  return cue.isMatch?.(argument) ?? true;
}

function matchesCue({ subject, object, instrument, adverbials }: ClauseArguments, cue: SenseCue): boolean {
  return (
    matchesArgument(subject, cue.subject) &&
    matchesArgument(object, cue.object) &&
    matchesArgument(instrument, cue.instrument) &&
    (cue.adverbials?.(adverbials) ?? true)
  );
}

function findStandardVerb(verb: Verb, clause: ClassifiedClause): string | undefined {
  const { infinitive } = verb.conjugation;
  // Slang for "dať" has its literal sense when it has no object: "auto vrazilo do plota".
  const isSlangForPutting = infinitive === 'dať' && isSlangVerb(verb);
  if (isSlangForPutting && describeObject(clause).category === 'absent') return verb.spokenInfinitive;
  if (isHoisting(clause)) return 'dvíhať';
  if (isHandingOver(clause)) return 'odovzdať';
  if (['hodiť', 'zhodiť'].includes(infinitive) && clause.action === 'deliver') return 'zložiť';
  if (infinitive === 'dotiahnuť' && clause.action === 'deliver') return 'doviezť';
  if (infinitive === 'dať' && clause.action === 'handle' && !clause.infinitive) return 'uložiť';
  if (['dať', 'hodiť'].includes(infinitive) && clause.action === 'remove' && !clause.infinitive) return 'uložiť';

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
