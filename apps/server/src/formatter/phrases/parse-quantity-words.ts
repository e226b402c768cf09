import { isMaterial } from '../dictionary/noun-predicates';
import { createToken, type Token } from '../words/token';
import { isResultAdjective } from '../words/token-predicates';
import { hasRole, type NounPhrase, opensPredicate } from './constituent';
import { takeModifiers, takeWhile } from './take-modifiers';

/** A part of a noun phrase, and the index of the token after it. */
export interface Parsed<Result> {
  result: Result;
  end: number;
}

export type QuantityWords = Pick<NounPhrase, 'qualifiers' | 'count' | 'unitModifiers' | 'unit'>;

const IMPLICIT_COUNT: Token = { ...createToken('1', 'number'), key: '', value: 1 };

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

export function parseQuantityWords(tokens: Token[], start: number): Parsed<QuantityWords> {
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
