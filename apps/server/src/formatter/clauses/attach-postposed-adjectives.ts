import { PRODUCT_ADJECTIVES } from '../lexicon/adjectives';
import { getCase } from '../morphology/grammar';
import { type Constituent, isBareQuantity, isNounPhrase, type NounPhrase } from '../phrases/noun-phrase';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import type { Token } from '../words/token';
import type { Segment } from './clause';

/** After these verbs, an adjective can be the predicate: "máme strop hotový". */
const LINKING_VERBS = /^(?:byť|mať|z?ostať|z?ostávať|stáť|ležať|nechať|nájsť|vyzerať|chcieť)$/;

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

/** Returns whether `adjective` names a kind, unlike a state or an amount: "medený", not "mokrý" or "celý". */
function isKindAdjective({ adjective: [lemma = ''] = [] }: Token): boolean {
  return PRODUCT_ADJECTIVES.has(lemma) || /(?:(?<!hot)ový|[sc]k[ýy]|[ai]c[íi]|čn[ýy])$/.test(lemma);
}

/** Moves an adjective that was spoken after its noun into the noun's phrase: "rúrku medenú". */
export function attachPostposedAdjectives(segment: Segment): Segment {
  const hasLinkingVerb = segment.parts.some(({ verb }) => verb && LINKING_VERBS.test(verb.spokenInfinitive));
  if (hasLinkingVerb && !segment.parts.some(isBareQuantity)) return segment;

  const parts: Constituent[] = [];
  for (const part of segment.parts) {
    const phrase = findModifiedPhrase(parts.at(-1), part);
    if (phrase) parts.pop();
    parts.push(phrase ?? part);
  }
  return { ...segment, parts };
}
