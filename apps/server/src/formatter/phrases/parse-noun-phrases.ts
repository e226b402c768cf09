import { isMaterial } from '../dictionary/reading';
import { getCase, isPluralSlot } from '../morphology/grammar';
import { createToken, isResultAdjective, type Token } from '../words/token';
import { type Constituent, hasRole, type NounPhrase, opensPredicate } from './constituent';
import { countDetails, isCounting } from './count-details';
import { isPredicateAdjective } from './is-predicate-adjective';
import { isNounPhrase } from './noun-phrase';
import { listAgreeingSlots, resolveCases } from './resolve-cases';

interface Parsed<Result> {
  result: Result;
  end: number;
}

type Quantity = Pick<NounPhrase, 'qualifiers' | 'count' | 'unitModifiers' | 'unit'>;

const MAX_MODIFIER_COUNT = 6;
const IMPLICIT_COUNT: Token = { ...createToken('1', 'number'), key: '', value: 1 };

function takeWhile(tokens: Token[], start: number, isIncluded: (token: Token, index: number) => boolean): Token[] {
  const candidates = tokens.slice(start, start + MAX_MODIFIER_COUNT);
  const length = candidates.findIndex((token, offset) => !isIncluded(token, start + offset));
  return length < 0 ? candidates : candidates.slice(0, length);
}

function takeModifiers(tokens: Token[], start: number): Token[] {
  return takeWhile(tokens, start, (token, index) => {
    if (token.role === 'code' || token.role === 'size') return hasRole(tokens[index + 1], 'noun', 'adjective');
    if (token.role !== 'coordinator') return token.role === 'adjective';
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    return index > start && next?.role === 'adjective' && previous?.key.at(-1) === next.key.at(-1);
  });
}

function isUnitSymbol({ noun }: Token): boolean {
  return noun !== undefined && 'indeclinable' in noun.spoken.options;
}

/** Returns whether a unit without a number means one: "paletu tehál", "lepidla išlo vrece". */
function isImplicitQuantity(tokens: Token[], unitIndex: number): boolean {
  const unit = tokens[unitIndex];
  // Digits that form no number still state the count: "3x50 m".
  if (!unit?.noun?.unit || (isUnitSymbol(unit) && /^\d/.test(tokens[unitIndex - 1]?.key ?? ''))) return false;
  if (tokens[unitIndex - 1]?.adjective?.[0] === 'jeden' || /^(?:kubik|kilo|tonu|liter)$/.test(unit.key)) return true;
  if (!unit.slots?.some((slot) => slot === 'nom.sg' || slot === 'acc.sg' || slot === 'ins.sg')) return false;

  const next = tokens[unitIndex + 1 + takeModifiers(tokens, unitIndex + 1).length];
  if (next?.slots?.some((slot) => slot.startsWith('gen')))
    return unit.noun.unit !== 'ks' || next.noun?.category === 'product';
  const precedingTokens = tokens.slice(Math.max(unitIndex - 4, 0), unitIndex);
  const followsMaterial = precedingTokens.some(
    ({ noun, verb }) => isMaterial(noun) || verb?.verbClass === 'consume' || verb?.verbClass === 'go',
  );

  return followsMaterial && !hasRole(tokens[unitIndex - 1], 'preposition', 'clockTime');
}

function parseQuantity(tokens: Token[], start: number): Parsed<Quantity> {
  const qualifiers = takeWhile(tokens, start, (token, index) => {
    const precedesNumber =
      tokens[index + 1]?.role === 'number' && !(isResultAdjective(token) && opensPredicate(tokens[index + 2]));
    return (
      token.role === 'approximator' || (token.role === 'adjective' && precedesNumber && /(?:e|ch)$/.test(token.key))
    );
  });
  const countIndex = start + qualifiers.length;
  const spokenCount = hasRole(tokens[countIndex], 'number', 'quantifier') ? tokens[countIndex] : undefined;
  const countEnd = countIndex + (spokenCount ? 1 : 0);
  const unitModifiers = takeModifiers(tokens, countEnd);
  const unitIndex = countEnd + unitModifiers.length;
  const unit = tokens[unitIndex];
  const count = spokenCount ?? (isImplicitQuantity(tokens, unitIndex) ? IMPLICIT_COUNT : undefined);

  if (!count) return { result: { qualifiers: [], unitModifiers: [] }, end: start };
  if (unit?.noun?.category === 'unit' || unit?.noun?.category === 'measure') {
    return { result: { qualifiers, count, unitModifiers, unit }, end: unitIndex + 1 };
  }
  return { result: { qualifiers, count, unitModifiers: [] }, end: countEnd };
}

function parseHead(tokens: Token[], start: number, quantity: Quantity): Parsed<Pick<NounPhrase, 'modifiers' | 'head'>> {
  const modifiers = takeModifiers(tokens, start);
  const head = tokens[start + modifiers.length];
  const slots = listAgreeingSlots(modifiers, head);
  const fitsQuantity = quantity.unit
    ? slots.some((slot) => slot.startsWith('gen')) && !['time', 'person'].includes(head?.noun?.category ?? '')
    : !quantity.count || isCounting(tokens, start - 1);
  // In "na dvadsiateho | drôtu zostalo", the noun agrees with the adjective in a case that the preposition excludes.
  const governedCases = modifiers.length > 0 ? tokens[start - 1]?.cases : undefined;
  const fitsPreposition = !governedCases || slots.some((slot) => governedCases.includes(getCase(slot)));
  if (slots.length === 0 || !fitsQuantity || !fitsPreposition) return { result: { modifiers: [] }, end: start };
  return { result: { modifiers, head }, end: start + modifiers.length + 1 };
}

/** Returns whether two adjectives have the same ending: "do každého druhého". */
function isAdjectivePair(first: Token | undefined, second: Token | undefined): boolean {
  return first?.role === 'adjective' && second?.role === 'adjective' && first.key.slice(-2) === second.key.slice(-2);
}

function parseNounPhrase(tokens: Token[], start: number): Parsed<NounPhrase> | undefined {
  const preposition = tokens[start]?.role === 'preposition' ? tokens[start] : undefined;
  const quantity = parseQuantity(tokens, start + (preposition ? 1 : 0));
  const { result: nominal, end: headEnd } = parseHead(tokens, quantity.end, quantity.result);
  const hasCount = quantity.result.count !== undefined;
  let end = headEnd + countDetails(tokens, headEnd, nominal.head, hasCount);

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
  if (preposition?.key !== 'medzi' || preposition.text === '' || conjunction?.key !== 'a' || phrase.preposition)
    return phrase;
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
