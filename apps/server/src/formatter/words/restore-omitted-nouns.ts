import { guessNoun } from '../dictionary/guess-reading';
import { listNounReadings } from '../dictionary/noun-readings';
import { isMaterial, type Noun } from '../dictionary/reading';
import { COLOUR_ADJECTIVES } from '../lexicon/adjectives';
import { hasKey, hasRole } from '../phrases/constituent';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import { createToken, createWordToken, type Token } from './token';

/** How many words can separate an elliptical phrase from the word that explains it. */
const MAX_DISTANCE = 6;
/** A lower numeral noun more often names a flat, a house or a floor than a size. */
const MIN_PRODUCT_SIZE = 8;

/** Returns "farby" for a colour whose quantity is in buckets or litres: "dve vedrá bielej". */
function findOmittedPaint(tokens: Token[], index: number): Token | undefined {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token?.key.endsWith('ej') || !COLOUR_ADJECTIVES.includes(token.adjective?.[0] ?? '')) return undefined;
  const hasNoun = listAgreeingSlots([token], next).length > 0 || hasRole(next, 'coordinator', 'size');
  if (hasNoun || (next?.adjective && !COLOUR_ADJECTIVES.includes(next.adjective[0] ?? ''))) return undefined;

  const nearbyTokens = tokens.slice(Math.max(index - MAX_DISTANCE, 0), index + MAX_DISTANCE);
  const hasPaintUnit = nearbyTokens.some(({ noun }) => noun?.unit === 'vedro' || noun?.unit === 'l');
  return hasPaintUnit ? createWordToken('farby') : undefined;
}

/** Returns the noun of the previous item for a size that continues a list: "rúry stovky 8 m a päťdesiatky 3 m". */
function findOmittedProduct(tokens: Token[], index: number): Token | undefined {
  if (tokens[index]?.role !== 'size' || tokens[index + 1]?.noun) return undefined;
  const previous = tokens[index - 1];
  if (!hasRole(previous, 'coordinator', 'comma') && !previous?.noun?.unit) return undefined;

  const earlierTokens = tokens.slice(Math.max(index - MAX_DISTANCE - 1, 0), index);
  return earlierTokens.findLast(({ noun }, offset) => isMaterial(noun) && earlierTokens[offset + 1]?.role === 'size');
}

/** Rewrites a numeral noun that follows no noun to a number or a size: "v dvojke" is "v čísle 2". */
function findNumberedNoun(tokens: Token[], index: number): Token[] | undefined {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isAttached = hasRole(previous, 'noun', 'number', 'code', 'size', 'name') || isMaterial(next?.noun);
  const reading = token?.role === 'size' && !isAttached ? guessNoun(token.text.replace(/ke$/, 'ka')) : undefined;
  if (!token || !reading?.noun || previous?.adjective) return undefined;

  const isLocation = hasKey(previous, 'v', 'vo', 'do', 'pri', 'pred', 'za');
  const followsMaterial = tokens
    .slice(Math.max(index - MAX_DISTANCE, 0), index)
    .some(({ noun }) => noun?.category === 'product');
  const isSize = !isLocation && (followsMaterial || (token.value ?? 0) >= MIN_PRODUCT_SIZE);
  const standard = createWordToken(isSize ? 'rozmer' : 'číslo').noun;
  if (!standard) return undefined;

  const noun: Noun = { ...standard, category: 'general', spoken: reading.noun.spoken };
  const slots = listNounReadings(noun).find(({ text }) => text === token.text)?.slots;
  return [{ ...token, role: 'noun', noun, slots, value: undefined }, createToken(String(token.value), 'code')];
}

/** Inserts the nouns that speech omits after a colour and before a size. */
export function restoreOmittedNouns(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    const [product, paint] = [findOmittedProduct(tokens, index), findOmittedPaint(tokens, index)];
    if (product) return [product, token];
    return paint ? [token, paint] : (findNumberedNoun(tokens, index) ?? [token]);
  });
}
