import { VERB_CLASSES, type VerbClass } from '../dictionary/reading';
import { hasClass, isSpokenAs, isWorkClass } from '../dictionary/verb-predicates';
import { hasPrefix } from '../morphology/affixes';
import { isPastForm } from '../morphology/conjugate-verb';
import { type Constituent, hasKey } from '../phrases/constituent';
import {
  hasCategory,
  hasHead,
  hasOption,
  hasPreposition,
  isAgent,
  isMachineInstrument,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { findStockUnit, hasCount } from '../phrases/quantity-predicates';
import type { Token } from '../words/token';
import { type Clause, hasPastVerb, hasWord, isInfinitive } from './clause';
import { isSendingBack } from './rejection-actions';
import {
  isAssembling,
  isCovering,
  isDispatching,
  isDisposalSite,
  isFetching,
  isFilling,
  isHandingOver,
  isHoisting,
  isLifting,
  isStoring,
  isSupplying,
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

/** Returns whether `part` points to the structure of the clause before: "tam", "v ňom". */
function refersToWork(part: Constituent): boolean {
  return isNounPhrase(part) ? hasKey(part.details[0], 'nom', 'nej', 'nich', 'tom') : part.key === 'tam';
}

/** Returns whether `clause` says how much the previous work contains: "roxoru tam je 320 kíl". */
function isBuiltInAmount(clause: Clause, previousWork: VerbClass | undefined): boolean {
  const { finiteVerb, subject, parts } = clause;
  const statesAmount = hasClass(finiteVerb?.verb, 'be') && hasCount(subject) && !isPerson(subject);
  if (!statesAmount || !isWorkClass(previousWork)) return false;
  if (hasWord(clause, 'este') || findNominalAction(clause)) return false;

  const isPastTotal = hasPastVerb(clause) && isMaterialPhrase(subject) && parts.length === 2;
  return isPastTotal || parts.some(refersToWork);
}

/** Returns whether a past verb of another class states a consumption: "stačilo vrece", "stĺp zobral kubík". */
function isImpliedConsumption({ finiteVerb, subject, objects, parts }: Clause): boolean {
  if (!finiteVerb || !isPastForm(finiteVerb.verb.form) || parts.some(isInfinitive)) return false;

  switch (finiteVerb.verb.spokenInfinitive) {
    case 'stačiť':
      return true;
    case 'pribudnúť':
      return isMaterialPhrase(subject) && !parts.some((part) => isNounPhrase(part) && hasOption(part, 'action'));
    case 'byť':
      return parts.some((part) => hasHead(part, 'spotreba'));
    case 'potrebovať': {
      const hasPurpose = parts.some((part) => hasPreposition(part, 'na') && !isTimeExpression(part));
      return hasPurpose && objects.some(hasCount) && !hasWord({ parts }, 'este');
    }
    default: {
      const isStructure = subject !== undefined && !isAgent(subject) && !hasOption(subject, 'event');
      return isSpokenAs(finiteVerb.verb, TAKING_VERBS) && isStructure && objects.some(findStockUnit);
    }
  }
}

/** Returns whether a machine does the work, which gives a verb its physical sense: "bager vybral podklad". */
function isMachineWork({ subject, parts, voice }: Clause): boolean {
  const hasOtherAgent = voice !== 'thirdPerson' || hasWord({ parts }, 'sa') || parts.some(isPerson);
  const hasMachineAgent = hasCategory(subject, 'machine') && !hasOtherAgent;
  return hasMachineAgent || parts.some(isMachineInstrument);
}

/** Returns what `clause` does to its object. `previousWork` is the action of the clause before, if it was done. */
export function findAction(clause: Clause, previousWork: VerbClass | undefined): VerbClass | undefined {
  const verbClass = clause.finiteVerb?.verb.verbClass;
  if (isBuiltInAmount(clause, previousWork) || isImpliedConsumption(clause)) return 'consume';
  if (verbClass === 'plan') return isMachineWork(clause) ? 'handle' : verbClass;
  const isState = isPerson(clause.subject) || clause.parts.some((part) => part.key?.startsWith('hotov'));
  if (verbClass === 'have' && isState && !clause.infinitive) return 'be';
  if (verbClass === 'deliver' && clause.voice === 'firstPerson' && hasWord(clause, 'sa')) return 'personal';
  if (isSupplying(clause)) return 'deliver';
  if (isStoring(clause) || isLifting(clause) || isHoisting(clause)) return 'handle';
  if (isHandingOver(clause)) return hasWord(clause, 'nam') ? 'deliver' : 'handle';
  const isTheft = hasWord(clause, 'niekto') || hasPrefix(clause.subject?.head?.key, ['zlodej']);
  if (isTheft) return 'handle';
  if (isCovering(clause)) return 'treat';
  if (clause.parts.some(isDisposalSite) || isSendingBack(clause) || isDispatching(clause)) return 'remove';
  if (isUnloading(clause) || isFetching(clause)) return 'deliver';
  if (isFilling(clause) || isAssembling(clause)) return 'install';
  if (verbClass === 'go' && hasWord(clause, 'von', 'prec', 'spat', 'naspat', 'dole', 'dolu')) return 'remove';
  if (clause.infinitive && verbClass !== 'install' && verbClass !== 'consume') return clause.infinitive.verb.verbClass;
  const hasFullVerb = verbClass !== undefined && verbClass !== 'be' && verbClass !== 'have';
  return hasFullVerb ? verbClass : (findNominalAction(clause) ?? verbClass);
}
