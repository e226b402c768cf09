import type { MaterialUnit } from '@logbook/domain';
import { listReadings } from '../dictionary/dictionary';
import { isMaterial } from '../dictionary/noun-predicates';
import { BULK_UNITS, LINEAR_PRODUCTS } from '../lexicon/units';
import { hasRoot } from '../morphology/affixes';
import { getCountedSlot, hasCase } from '../morphology/grammar';
import { hasKey, hasRole } from '../phrases/constituent';
import { createNumberToken, findAddedFraction, matchNumber } from './match-number';
import { sliceAfter, sliceBefore } from './nearby-words';
import { MULTIPLICATION_KEYS, type Multiplier } from './parse-multiplier';
import { hasReading } from './possible-readings';
import type { TokenMatch } from './replace-matches';
import type { Token } from './token';

/** How many words can separate a material from its quantity: "kábel CYKY 3 x 2,5, 2 x 50 m". */
const MAX_MATERIAL_DISTANCE = 6;
/** After its material, a higher first number is a diameter or a width: "rúry, 110 x 2 m". */
const MAX_TRAILING_MULTIPLIER = 10;

function isLinearProduct(token: Token | undefined): boolean {
  return hasReading(token, ({ noun }) => LINEAR_PRODUCTS.includes(noun?.standard.head ?? ''));
}

/** Returns the stock unit that `token` names, when it has the form that follows `count`: "5 paliet". */
function findCountedUnit(token: Token | undefined, count: number): MaterialUnit | undefined {
  const countedSlots = [getCountedSlot(count, 'nom'), getCountedSlot(count, 'acc')];
  const reading = listReadings(token?.key ?? '').find(
    ({ noun, slots }) => noun?.unit && slots?.some((slot) => countedSlots.includes(slot)),
  );
  return reading?.noun?.unit;
}

/** Returns the material in the genitive with which `words` start, after any adjectives: "medeného kábla". */
function findLeadingGenitive(words: Token[]): Token | undefined {
  const head = words.find((word) => !hasReading(word, ({ role }) => role === 'adjective'));
  return hasReading(head, ({ noun, slots }) => isMaterial(noun) && hasCase(slots, 'gen')) ? head : undefined;
}

/** Returns whether a quantity in `unit` can follow `previous`. Metres or pieces after a product's name are its size. */
function canFollowMaterial(previous: Token | undefined, unit: MaterialUnit): boolean {
  const isSeparated = hasRole(previous, 'comma') || hasReading(previous, ({ role }) => role === 'verb');
  return isSeparated || (unit !== 'm' && unit !== 'ks');
}

/** Returns the noun that `multiplier`, at `index`, measures in `unit`. `wordsAfter` follow the unit. */
function findMeasuredNoun(
  tokens: Token[],
  index: number,
  multiplier: Multiplier,
  unit: MaterialUnit,
  wordsAfter: Token[],
): Token | undefined {
  const [previous, next] = [tokens[index - 1], wordsAfter[0]];
  const genitive = findLeadingGenitive(wordsAfter);
  // The genitive opens the next clause in "dosky 2 x 4 m | kábla zostalo málo".
  if (genitive) return hasReading(previous, ({ noun }) => noun?.category === 'product') ? undefined : genitive;

  const endsPhrase = !next || hasRole(next, 'comma', 'terminator') || hasKey(next, 'a');
  if (!endsPhrase || !canFollowMaterial(previous, unit)) return undefined;

  // After its material, "dvakrát" counts layers: "položili sme fóliu dvakrát 3 rolky".
  const countsLayers = hasRoot(tokens[index + multiplier.length - 1]?.key, ['krat']);
  if (countsLayers || multiplier.value > MAX_TRAILING_MULTIPLIER) return undefined;
  return sliceBefore(tokens, index, MAX_MATERIAL_DISTANCE).findLast((word) =>
    hasReading(word, ({ role }) => role === 'noun'),
  );
}

/**
 * Joins `multiplier`, at `index`, and the number after it when they state a quantity: "3 x 50 m kábla" or "tehly
 * 2 x 5 paliet", unlike the sizes in "dosky 2 x 4 m" and "kábel 3 x 2,5".
 */
export function matchMultipliedQuantity(
  tokens: Token[],
  index: number,
  multiplier: Multiplier,
): TokenMatch | undefined {
  const { value, length, attachedTokens } = multiplier;
  const signIndex = index + length - 1;
  const words = [...attachedTokens, ...sliceAfter(tokens, signIndex, MAX_MATERIAL_DISTANCE)];
  const count = matchNumber(words, 0);
  const continuesSize = hasKey(tokens[index - 1], ...MULTIPLICATION_KEYS);
  if (!count || continuesSize) return undefined;

  const [unitWord, ...wordsAfter] = words.slice(count.length);
  const unit = findCountedUnit(unitWord, count.value);
  if (!unit || findAddedFraction(wordsAfter, 0)) return undefined;

  const noun = findMeasuredNoun(tokens, index, multiplier, unit, wordsAfter);
  const measuresNoun = unit === 'm' ? isLinearProduct(noun) : noun !== undefined;
  if (!measuresNoun && !BULK_UNITS.includes(unit)) return undefined;

  const number = createNumberToken(count.value);
  return {
    tokens: [
      { ...number, text: `${value} x ${number.text}`, multiplier: value },
      ...attachedTokens.slice(count.length),
    ],
    length: length + Math.max(count.length - attachedTokens.length, 0),
  };
}
