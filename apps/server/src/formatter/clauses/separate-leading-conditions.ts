import { hasKey, hasRole } from '../phrases/constituent';
import { isPerson, isTimeExpression } from '../phrases/noun-phrase';
import { FULL_STOP } from '../words/token';
import { endsSentence, hasPastVerb, isConjunction, type Segment } from './clause';

export function isCondition(segment: Segment | undefined): boolean {
  const conjunction = segment?.parts.find((part) => !hasKey(part, 'a', 'ale'));
  return hasKey(conjunction, 'ked', 'ak', 'kym', 'kedze', 'pokial', 'hoci', 'keby', 'akonahle');
}

/** A condition belongs to the neighbour in its own tense. Where both fit, a narrative puts it first and a plan last. */
function isLeadingCondition(previous: Segment, condition: Segment | undefined, next: Segment | undefined): boolean {
  if (!condition || !next || !isCondition(condition) || !hasRole(condition.parts[0], 'subordinator')) return false;
  if (endsSentence(condition) || isConjunction(next.parts[0]) || next.isResumed) return false;
  if (hasPastVerb(next) !== hasPastVerb(condition) || hasKey(condition.parts[0], 'hoci')) return false;
  // A bare verb has the subject of the clause before: "porezal sa, keď brúsil".
  const [, verb, ...dependents] = condition.parts;
  const isBareVerb = verb?.verb?.form === 'past.masculine' && dependents.length === 0;
  if (isBareVerb && previous.parts.some(isPerson)) return false;
  return hasPastVerb(previous) !== hasPastVerb(condition) || (hasPastVerb(next) && !isTimeExpression(next.parts[0]));
}

/** Ends the sentence before a condition that belongs to the clause after it: "… | kým to schlo, upratali sme". */
export function separateLeadingConditions(segments: Segment[]): Segment[] {
  return segments.map((segment, index) =>
    isLeadingCondition(segment, segments[index + 1], segments[index + 2])
      ? { ...segment, punctuation: FULL_STOP }
      : segment,
  );
}
