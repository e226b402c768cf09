import { VERB_CLASSES, type VerbClass } from '../dictionary/reading';
import { isPastForm } from '../morphology/conjugate-verb';
import { hasKey } from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  hasPreposition,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
  isTimeExpression,
} from '../phrases/noun-phrase';
import type { Token } from '../words/token';
import { type Clause, hasWord, isInfinitive } from './clause';
import { isSendingBack } from './rejection-actions';
import {
  isAssembling,
  isCovering,
  isDisposalSite,
  isFetching,
  isFilling,
  isLifting,
  isStoring,
  isUnloading,
} from './transport-actions';

const TAKING_VERBS = ['zobrať', 'vziať', 'vypýtať', 'vyžiadať'];

/** Returns the class of the action that a participle, a verbal noun or a noun with the `action` option names. */
function findNamedAction(word: Token | undefined): VerbClass | undefined {
  const option = word?.noun?.standard.options.action;
  return word?.sourceVerbClass ?? VERB_CLASSES.find((verbClass) => verbClass === option);
}

/** Returns the action of a clause without a full verb: "bolo dodaných", "dovoz tehál", "na sklade". */
function findNominalAction({ parts, finiteVerb }: Clause): VerbClass | undefined {
  const words = parts.flatMap((part) => {
    if (!isNounPhrase(part)) return [part];
    if (part.preposition) return findNamedAction(part.head) === 'remain' ? [part.head] : [];
    return [...(part.count ? part.qualifiers : part.modifiers), finiteVerb ? undefined : part.head];
  });
  return words.map(findNamedAction).find(Boolean);
}

/** Returns whether `clause` says how much the previous work contains: "roxoru tam je 320 kíl". */
function isBuiltInAmount(clause: Clause, previousWork: VerbClass | undefined): boolean {
  if (clause.finiteVerb?.verb.verbClass !== 'be' || !clause.subject?.count || isPerson(clause.subject)) return false;
  const followsWork = ['install', 'treat', 'process'].includes(previousWork ?? '');
  const refersToWork = clause.parts.some((part) =>
    isNounPhrase(part) ? hasKey(part.details[0], 'nom', 'nej', 'nich', 'tom') : part.key === 'tam',
  );
  const isPastTotal =
    isPastForm(clause.finiteVerb.verb.form) && isMaterialPhrase(clause.subject) && clause.parts.length === 2;
  return (
    followsWork && (refersToWork || isPastTotal) && !hasWord(clause, 'este') && findNominalAction(clause) === undefined
  );
}

/** Returns whether a past verb of another class states a consumption: "stačilo vrece", "stĺp zobral kubík". */
function isImpliedConsumption({ finiteVerb, subject, objects, parts }: Clause): boolean {
  if (!finiteVerb || !isPastForm(finiteVerb.verb.form) || parts.some(isInfinitive)) return false;
  const { spokenInfinitive } = finiteVerb.verb;
  if (spokenInfinitive === 'pribudnúť')
    return isMaterialPhrase(subject) && !parts.some((part) => isNounPhrase(part) && hasOption(part, 'action'));

  if (spokenInfinitive === 'byť') return parts.some((part) => isNounPhrase(part) && hasKey(part.head, 'spotreba'));
  if (spokenInfinitive === 'potrebovať') {
    const hasPurpose = parts.some((part) => hasPreposition(part, 'na') && !isTimeExpression(part));
    return hasPurpose && objects.some(({ count }) => count) && !hasWord({ parts }, 'este');
  }

  const isTakenByStructure = subject !== undefined && !isAgent(subject) && objects.some(({ unit }) => unit?.noun?.unit);
  return (
    spokenInfinitive === 'stačiť' ||
    (TAKING_VERBS.includes(spokenInfinitive) && isTakenByStructure && !hasOption(subject, 'event'))
  );
}

/** Returns whether a machine does the work, which gives a verb its physical sense: "bager vybral podklad". */
function isMachineWork({ subject, parts, voice }: Clause): boolean {
  const hasOtherAgent = voice !== 'thirdPerson' || hasWord({ parts }, 'sa') || parts.some(isPerson);
  const hasMachineAgent = hasCategory(subject, 'machine') && !hasOtherAgent;
  return hasMachineAgent || parts.some((part) => hasCategory(part, 'machine') && isArgument(part, 'ins'));
}

/** Returns what `clause` does to its object. `previousWork` is the action of the clause before, if it was done. */
export function findAction(clause: Clause, previousWork: VerbClass | undefined): VerbClass | undefined {
  const verbClass = clause.finiteVerb?.verb.verbClass;
  if (isBuiltInAmount(clause, previousWork) || isImpliedConsumption(clause)) return 'consume';
  if (verbClass === 'plan') return isMachineWork(clause) ? 'handle' : verbClass;
  const isState = isPerson(clause.subject) || clause.parts.some((part) => part.key?.startsWith('hotov'));
  if (verbClass === 'have' && isState && !clause.infinitive) return 'be';
  if (verbClass === 'deliver' && clause.voice === 'firstPerson' && hasWord(clause, 'sa')) return 'personal';
  if (isStoring(clause) || isLifting(clause)) return 'handle';
  if (hasWord(clause, 'niekto') || clause.subject?.head?.key.startsWith('zlodej')) return 'handle';
  if (isCovering(clause)) return 'treat';
  if (clause.parts.some(isDisposalSite) || isSendingBack(clause)) return 'remove';
  if (isUnloading(clause) || isFetching(clause)) return 'deliver';
  if (isFilling(clause) || isAssembling(clause)) return 'install';
  if (verbClass === 'go' && hasWord(clause, 'von', 'prec', 'spat', 'naspat', 'dole', 'dolu')) return 'remove';
  if (clause.infinitive && verbClass !== 'install' && verbClass !== 'consume') return clause.infinitive.verb.verbClass;
  return !verbClass || verbClass === 'be' || verbClass === 'have'
    ? (findNominalAction(clause) ?? verbClass)
    : verbClass;
}
