import type { Clause } from '../clauses/clause';
import { type Constituent, hasKey, hasRole, isBareQuantity, isClitic, isNounPhrase } from '../phrases/noun-phrase';
import { createToken } from '../words/token';
import type { Predicate } from './predicate';

export const REFLEXIVE = createToken('sa', 'clitic');

/** Returns the index after the first constituent of a clause, where Slovak puts its clitics. */
function findSecondPosition(parts: Constituent[], verb: Constituent): number {
  const first = parts.findIndex((part) => !hasRole(part, 'coordinator', 'adversative', 'preposition'));
  const verbIndex = parts.indexOf(verb);
  if (hasRole(parts[first], 'subordinator'))
    return parts.findIndex((part, index) => index > first && !hasRole(part, 'subordinator'));
  if (first === verbIndex || hasRole(parts[first], 'timeAdverb', 'pronoun', 'noun')) return first + 1;
  return parts.slice(0, verbIndex).findLastIndex((part, index) => index === first || isNounPhrase(part)) + 1;
}

/** Inserts `subject` before the verb, or first when the verb opens the clause. */
function insertSubject(parts: Constituent[], verb: Constituent, subject: string): Constituent[] {
  const auxiliaryIndex = parts.findIndex((part) => part.role === 'auxiliary');
  const verbIndex = parts.indexOf(verb);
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
function placeClitics(parts: Constituent[], verb: Constituent, isReflexive: boolean): Constituent[] {
  const spokenIndex = parts.findIndex(isClitic);
  const spokenClitics = parts.filter((part) => part.role === 'clitic' && !(isReflexive && hasKey(part, 'sa', 'si')));
  const clitics = isReflexive
    ? spokenClitics.toSpliced(hasKey(spokenClitics[0], 'by') ? 1 : 0, 0, REFLEXIVE)
    : spokenClitics;
  const otherParts = parts.filter((part) => !isClitic(part));
  const keepsPosition =
    spokenIndex > 0 &&
    spokenIndex < parts.indexOf(verb) &&
    !hasRole(parts[spokenIndex - 1], 'coordinator', 'adversative');
  return otherParts.toSpliced(keepsPosition ? spokenIndex : findSecondPosition(otherParts, verb), 0, ...clitics);
}

/** Returns the constituents of `clause` with `predicate` in place of its verb. */
export function applyPredicate(clause: Clause, predicate: Predicate): Constituent[] {
  const verb = createToken(predicate.text, 'verb');
  const promotedObjects = new Set<Constituent>(predicate.promotesObjects ? clause.objects : []);
  const dropsPronouns = predicate.promotesObjects === true || predicate.isReflexive === true;
  const hasBareCount = clause.parts.some((part) => isNounPhrase(part) && part.count && !part.unit && !part.head);

  const parts = clause.parts.flatMap((part): Constituent[] => {
    if (part === clause.finiteVerb) return [verb];
    if (dropsPronouns && hasKey(part, 'to', 'mu', 'im') && clause.subject?.count) return [];
    if (part === clause.infinitive && predicate.includesInfinitive) return [];
    if (dropsPronouns && hasKey(part, 'jej', 'tej') && clause.parts.some(isBareQuantity)) return [];
    if (dropsPronouns && (hasKey(part, 'ho', 'ju') || (hasKey(part, 'ich', 'tych', 'toho') && !hasBareCount)))
      return [];
    return isNounPhrase(part) && promotedObjects.has(part) ? [{ ...part, cases: ['nom'] }] : [part];
  });
  const partsWithSubject = predicate.subject ? insertSubject(parts, verb, predicate.subject) : parts;
  const changesClitics =
    clause.voice !== 'thirdPerson' ||
    predicate.isReflexive === true ||
    isClitic(parts.find((part) => !hasRole(part, 'coordinator')));
  return changesClitics ? placeClitics(partsWithSubject, verb, predicate.isReflexive ?? false) : partsWithSubject;
}
