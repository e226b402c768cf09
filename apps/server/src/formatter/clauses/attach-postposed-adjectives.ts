import { isLinkingVerb } from '../dictionary/verb-predicates';
import { getCase } from '../morphology/grammar';
import type { Constituent, NounPhrase } from '../phrases/constituent';
import { isNounPhrase } from '../phrases/noun-phrase';
import { isBareQuantity } from '../phrases/quantity-predicates';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import { isKindAdjective } from '../words/token-predicates';
import type { Segment } from './clause';

function findModifiedPhrase(phrase: Constituent | undefined, adjective: Constituent): NounPhrase | undefined {
  if (!isNounPhrase(phrase) || adjective.role !== 'adjective' || adjective.sourceVerbClass) return undefined;
  if (phrase.attribute) {
    const attribute = findModifiedPhrase(phrase.attribute, adjective);
    return attribute && { ...phrase, attribute };
  }
  const agreeingSlots = listAgreeingSlots([adjective], phrase.head);
  const slots = phrase.slots.filter((slot) => agreeingSlots.includes(slot));
  if (slots.length === 0 || !isKindAdjective(adjective)) return undefined;
  const cases = phrase.count ? phrase.cases : [...new Set(slots.map(getCase))];
  return { ...phrase, modifiers: [...phrase.modifiers, adjective], slots, cases };
}

/** Moves an adjective that was spoken after its noun into the noun's phrase: "rúrku medenú". */
export function attachPostposedAdjectives(segment: Segment): Segment {
  const hasLinkingVerb = segment.parts.some(({ verb }) => isLinkingVerb(verb));
  if (hasLinkingVerb && !segment.parts.some(isBareQuantity)) return segment;

  const parts: Constituent[] = [];
  for (const part of segment.parts) {
    const phrase = findModifiedPhrase(parts.at(-1), part);
    if (phrase) parts.pop();
    parts.push(phrase ?? part);
  }
  return { ...segment, parts };
}
