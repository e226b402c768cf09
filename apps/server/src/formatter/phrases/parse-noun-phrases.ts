import { hasNounCategory } from '../dictionary/noun-predicates';
import { hasCase, isPluralSlot } from '../morphology/grammar';
import type { Token } from '../words/token';
import { type Constituent, hasRole, type NounPhrase } from './constituent';
import { countDetails } from './count-details';
import { isCounting } from './is-counting';
import { isPredicateAdjective } from './is-predicate-adjective';
import { isNounPhrase } from './noun-phrase';
import { type Parsed, parseQuantityWords, type QuantityWords } from './parse-quantity-words';
import { listAgreeingSlots, resolveCases } from './resolve-cases';
import { takeModifiers } from './take-modifiers';

function parseHead(
  tokens: Token[],
  start: number,
  quantity: QuantityWords,
): Parsed<Pick<NounPhrase, 'modifiers' | 'head'>> {
  const modifiers = takeModifiers(tokens, start);
  const head = tokens[start + modifiers.length];
  const slots = listAgreeingSlots(modifiers, head);
  const fitsQuantity = quantity.unit
    ? hasCase(slots, 'gen') && !hasNounCategory(head?.noun, 'time', 'person')
    : !quantity.count || isCounting(tokens, start - 1);
  // In "na dvadsiateho | drôtu zostalo", the noun agrees with the adjective in a case that the preposition excludes.
  const governedCases = modifiers.length > 0 ? tokens[start - 1]?.cases : undefined;
  const fitsPreposition = !governedCases || hasCase(slots, ...governedCases);
  if (slots.length === 0 || !fitsQuantity || !fitsPreposition) return { result: { modifiers: [] }, end: start };
  return { result: { modifiers, head }, end: start + modifiers.length + 1 };
}

/** Returns whether two adjectives have the same ending: "do každého druhého". */
function isAdjectivePair(first: Token | undefined, second: Token | undefined): boolean {
  return first?.role === 'adjective' && second?.role === 'adjective' && first.key.slice(-2) === second.key.slice(-2);
}

function parseNounPhrase(tokens: Token[], start: number): Parsed<NounPhrase> | undefined {
  const preposition = tokens[start]?.role === 'preposition' ? tokens[start] : undefined;
  const quantity = parseQuantityWords(tokens, start + (preposition ? 1 : 0));
  const { result: nominal, end: headEnd } = parseHead(tokens, quantity.end, quantity.result);
  const isCounted = quantity.result.count !== undefined;
  let end = headEnd + countDetails(tokens, headEnd, nominal.head, isCounted);

  if (preposition && end === start + 1) {
    // The complement is a pronoun or a word without a noun reading: "na to", "na zajtra".
    if (!hasRole(tokens[end], 'pronoun', 'clitic', 'timeAdverb', 'adjective', 'adverb', 'unknown')) return undefined;
    end += isAdjectivePair(tokens[end], tokens[end + 1]) ? 2 : 1;
  }
  if (end === start) return undefined;

  const details = tokens.slice(headEnd, end);
  const { qualifiers, count, unitModifiers, unit } = quantity.result;
  // Every field is set for the same reason as in `createToken`.
  const phrase: NounPhrase = {
    role: 'nounPhrase',
    preposition,
    qualifiers,
    count,
    unitModifiers,
    unit,
    modifiers: nominal.modifiers,
    head: nominal.head,
    details,
    attribute: undefined,
    slots: [],
    cases: [],
  };
  return { result: resolveCases(phrase), end };
}

/** Gives the second noun of "medzi dno a steny" a silent copy of the preposition, so that it is no object. */
function sharePreposition(phrase: NounPhrase, precedingParts: Constituent[]): NounPhrase {
  const [first, conjunction] = precedingParts.slice(-2);
  const preposition = isNounPhrase(first) && !first.slots.some(isPluralSlot) ? first.preposition : undefined;
  const isSpokenBetween = preposition?.key === 'medzi' && preposition.text !== '';
  if (!isSpokenBetween || conjunction?.key !== 'a' || phrase.preposition) return phrase;
  return resolveCases({ ...phrase, preposition: { ...preposition, text: '' } });
}

/** Groups prepositions, quantities, adjectives, nouns and grades into noun phrases. Other tokens stay. */
export function parseNounPhrases(tokens: Token[]): Constituent[] {
  const parts: Constituent[] = [];
  for (let index = 0; index < tokens.length;) {
    const parsed = isPredicateAdjective(tokens[index], parts) ? undefined : parseNounPhrase(tokens, index);
    parts.push(...(parsed ? [sharePreposition(parsed.result, parts)] : tokens.slice(index, index + 1)));
    index = parsed?.end ?? index + 1;
  }
  return parts;
}
