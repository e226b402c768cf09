import { hasNounCategory, isIndeclinable, isMaterial } from '../dictionary/noun-predicates';
import { hasClass } from '../dictionary/verb-predicates';
import { hasSuffix } from '../morphology/affixes';
import { hasCase } from '../morphology/grammar';
import { sliceBefore } from '../words/nearby-words';
import { createToken, type Token } from '../words/token';
import { isFormOf, isResultAdjective } from '../words/token-predicates';
import { hasRole, type NounPhrase, opensPredicate } from './constituent';
import { takeModifiers, takeWhile } from './take-modifiers';

/** A part of a noun phrase, and the index of the token after it. */
export interface Parsed<Result> {
  result: Result;
  end: number;
}

export type QuantityWords = Pick<NounPhrase, 'qualifiers' | 'count' | 'unitModifiers' | 'unit'>;

/** The count of a unit without a number. It was not spoken, so its key is empty. */
export const IMPLICIT_COUNT: Token = { ...createToken('1', 'number'), key: '', value: 1 };

/** How many words can separate a unit from its material or from the verb that uses it up. */
const MAX_MATERIAL_DISTANCE = 4;
/** Units that are never the name of an object, unlike "meter" or "paleta". */
const UNAMBIGUOUS_UNIT_KEYS = ['kubik', 'kilo', 'tonu', 'liter'];

/** Returns whether a unit without a number means one: "paletu tehál", "lepidla išlo vrece". */
function isImplicitQuantity(tokens: Token[], unitIndex: number): boolean {
  const [previous, unit] = [tokens[unitIndex - 1], tokens[unitIndex]];
  if (!unit?.noun?.unit) return false;
  // Digits that form no number still state the count: "3x50 m".
  if (isIndeclinable(unit.noun) && /^\d/.test(previous?.key ?? '')) return false;
  if (isFormOf(previous, 'jeden') || UNAMBIGUOUS_UNIT_KEYS.includes(unit.key)) return true;
  if (!unit.slots?.some((slot) => slot === 'nom.sg' || slot === 'acc.sg' || slot === 'ins.sg')) return false;

  const next = tokens[unitIndex + 1 + takeModifiers(tokens, unitIndex + 1).length];
  if (hasCase(next?.slots, 'gen')) return unit.noun.unit !== 'ks' || next?.noun?.category === 'product';

  const followsMaterial = sliceBefore(tokens, unitIndex, MAX_MATERIAL_DISTANCE).some(
    ({ noun, verb }) => isMaterial(noun) || hasClass(verb, 'consume', 'go'),
  );
  return followsMaterial && !hasRole(previous, 'preposition', 'clockTime');
}

/** Returns whether `token`, at `index`, qualifies a number after it: "približne 5", "ďalších 5". */
function isQualifier(token: Token, tokens: Token[], index: number): boolean {
  if (token.role !== 'adjective') return token.role === 'approximator';
  if (tokens[index + 1]?.role !== 'number' || !hasSuffix(token.key, ['e', 'ch'])) return false;

  // The number opens a clause in "okná sú osadené | dve chýbajú".
  const endsClause = isResultAdjective(token) && opensPredicate(tokens[index + 2]);
  return !endsClause;
}

export function parseQuantityWords(tokens: Token[], start: number): Parsed<QuantityWords> {
  const qualifiers = takeWhile(tokens, start, (token, index) => isQualifier(token, tokens, index));
  const countIndex = start + qualifiers.length;
  const spokenCount = hasRole(tokens[countIndex], 'number', 'quantifier') ? tokens[countIndex] : undefined;
  const countEnd = countIndex + (spokenCount ? 1 : 0);
  const unitModifiers = takeModifiers(tokens, countEnd);
  const unitIndex = countEnd + unitModifiers.length;
  const unit = tokens[unitIndex];
  const count = spokenCount ?? (isImplicitQuantity(tokens, unitIndex) ? IMPLICIT_COUNT : undefined);

  if (!count) return { result: { qualifiers: [], unitModifiers: [] }, end: start };
  if (hasNounCategory(unit?.noun, 'unit', 'measure')) {
    return { result: { qualifiers, count, unitModifiers, unit }, end: unitIndex + 1 };
  }
  return { result: { qualifiers, count, unitModifiers: [] }, end: countEnd };
}
