import type { Clause, Segment } from '../clauses/clause';
import { type Constituent, hasKey, hasRole, isClitic, type NounPhrase } from '../phrases/constituent';
import { isArgument, isNounPhrase, isPrepositional, isTimeExpression } from '../phrases/noun-phrase';
import { isBareQuantity } from '../phrases/quantity-predicates';
import { createToken } from '../words/token';
import { isCopula, type Predicate } from './predicate';

export const REFLEXIVE = createToken('sa', 'clitic');

function opensArgument(part: Constituent, previous: Constituent | undefined): boolean {
  return isArgument(part, 'nom', 'acc') && !hasRole(previous, 'coordinator', 'comma', 'particle');
}

/** Returns the index after the first constituent of a clause, where Slovak puts its clitics. */
function findSecondPosition(parts: Constituent[], verb: Constituent): number {
  const first = parts.findIndex((part) => !hasRole(part, 'coordinator', 'adversative', 'preposition'));
  const verbIndex = parts.indexOf(verb);
  if (hasRole(parts[first], 'subordinator')) {
    return parts.findIndex((part, index) => index > first && !hasRole(part, 'subordinator'));
  }
  if (first === verbIndex || hasRole(parts[first], 'timeAdverb', 'pronoun', 'noun')) return first + 1;
  // The first constituent includes the prepositional phrases after it, but not a later subject or object.
  const end = parts.findIndex(
    (part, index) => index === verbIndex || (index > first && opensArgument(part, parts[index - 1])),
  );
  return parts.slice(0, end).findLastIndex((part, index) => index === first || isNounPhrase(part)) + 1;
}

/** Inserts `subject` before the verb, or first when the verb opens the clause. */
function insertSubject(parts: Constituent[], verb: Constituent, subject: string): Constituent[] {
  const auxiliaryIndex = parts.findIndex((part) => part.role === 'auxiliary');
  const verbIndex = parts.indexOf(verb);
  const followsAdverbial = isPrepositional(parts[verbIndex - 1]) || isTimeExpression(parts[verbIndex - 1]);
  if (isCopula(verb) && auxiliaryIndex < 0 && followsAdverbial) {
    return parts.toSpliced(verbIndex + 1, 0, createToken(subject, 'noun'));
  }

  const afterClitics = parts.findIndex((part, index) => index > auxiliaryIndex && !hasRole(part, 'clitic', 'pronoun'));
  const index = auxiliaryIndex >= 0 && auxiliaryIndex < verbIndex ? afterClitics : verbIndex;
  // An unstressed pronoun follows the new subject: "pracovník ho poslal".
  const pronouns =
    index === verbIndex
      ? parts.slice(index).filter((part) => hasKey(part, 'ho', 'ju', 'jej', 'ich', 'to', 'toho', 'tomu', 'tam'))
      : [];
  const otherParts = parts.slice(index).filter((part) => !pronouns.includes(part));

  return [...parts.slice(0, index), createToken(subject, 'noun'), ...pronouns, ...otherParts];
}

/** Removes the auxiliary, and moves the clitics, with a new "sa" if needed, to the second position. */
function placeClitics({ parts, isResumed }: Segment, verb: Constituent, isReflexive: boolean): Constituent[] {
  const spokenIndex = parts.findIndex(isClitic);
  const spokenClitics = parts.filter((part) => part.role === 'clitic' && !(isReflexive && hasKey(part, 'sa', 'si')));
  const clitics = isReflexive
    ? spokenClitics.toSpliced(hasKey(spokenClitics[0], 'by') ? 1 : 0, 0, REFLEXIVE)
    : spokenClitics;
  const otherParts = parts.filter((part) => !isClitic(part));
  const keepsPosition =
    spokenIndex >= (isResumed ? 0 : 1) &&
    spokenIndex < parts.indexOf(verb) &&
    !hasRole(parts[spokenIndex - 1], 'coordinator', 'adversative');
  return otherParts.toSpliced(keepsPosition ? spokenIndex : findSecondPosition(otherParts, verb), 0, ...clitics);
}

/** Returns whether a subject or an object is only a number or a quantifier: "štrnásť", "dosť". */
function isBareCount({ count, unit, head, cases }: NounPhrase): boolean {
  return count !== undefined && !unit && !head && cases.length > 0;
}

/** Returns whether `part` is a pronoun that the passive makes redundant: "minuli sme ho 5 kg". */
function isRedundantPronoun(part: Constituent, { parts, subject }: Clause): boolean {
  if (hasKey(part, 'to', 'mu', 'im')) return subject?.count !== undefined;
  if (hasKey(part, 'jej', 'tej')) return parts.some(isBareQuantity);
  const hasBareCount = parts.some((phrase) => isNounPhrase(phrase) && isBareCount(phrase));
  return hasKey(part, 'ho', 'ju') || (hasKey(part, 'ich', 'tych', 'toho') && !hasBareCount);
}

function replaceConstituent(part: Constituent, clause: Clause, predicate: Predicate): Constituent[] {
  const { promotesObjects, demotesSubject, isReflexive, includesInfinitive, includedKeys = [] } = predicate;
  if (isNounPhrase(part)) {
    if (demotesSubject && part === clause.subject) {
      return [{ ...part, preposition: createToken('na', 'preposition'), cases: ['acc'] }];
    }
    return [promotesObjects && clause.objects.includes(part) ? { ...part, cases: ['nom'] } : part];
  }

  const isIncluded = hasKey(part, ...includedKeys) || (includesInfinitive === true && part === clause.infinitive);
  const isPassive = promotesObjects === true || isReflexive === true;
  return isIncluded || (isPassive && isRedundantPronoun(part, clause)) ? [] : [part];
}

/** Returns the constituents of `clause` with `predicate` in place of its verb. */
export function applyPredicate(clause: Clause, predicate: Predicate): Constituent[] {
  const verb = createToken(predicate.text, 'verb');
  const parts = clause.parts.flatMap((part) =>
    part === clause.finiteVerb ? [verb] : replaceConstituent(part, clause, predicate),
  );
  const partsWithSubject = predicate.subject ? insertSubject(parts, verb, predicate.subject) : parts;
  const changesClitics =
    clause.voice !== 'thirdPerson' ||
    predicate.isReflexive === true ||
    isClitic(parts.find((part) => !hasRole(part, 'coordinator')));
  if (!changesClitics) return partsWithSubject;
  return placeClitics({ ...clause, parts: partsWithSubject }, verb, predicate.isReflexive ?? false);
}
