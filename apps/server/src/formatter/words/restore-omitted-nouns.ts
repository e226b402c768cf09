import { guessNoun } from '../dictionary/guess-noun';
import { isMaterial } from '../dictionary/noun-predicates';
import { listNounReadings } from '../dictionary/noun-readings';
import type { Noun } from '../dictionary/reading';
import { COLOUR_ADJECTIVES } from '../lexicon/adjectives';
import { findOmittedCoating, findOmittedRoom } from '../lexicon/omitted-nouns';
import { hasKey, hasRole, isListSeparator } from '../phrases/constituent';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import { createWordContext, sliceBefore } from './nearby-words';
import { createToken, createWordToken, type Token } from './token';
import { getAdjectiveLemma } from './token-predicates';

/** How many words can separate an elliptical phrase from the word that explains it. */
const MAX_DISTANCE = 6;
/** A lower numeral noun more often names a flat, a house or a floor than a size. */
const MIN_PRODUCT_SIZE = 8;

function isColour(token: Token | undefined): boolean {
  return COLOUR_ADJECTIVES.includes(getAdjectiveLemma(token));
}

/** Returns the noun that the adjective at `index` stands for: "dve vedrá bielej", "v detskej". */
function findOmittedHead(tokens: Token[], index: number): Token | undefined {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token?.adjective || listAgreeingSlots([token], next).length > 0 || next?.role === 'size') return undefined;

  // In "žltej | bielej nám zostalo", the second colour opens a clause.
  const precedesModifier = hasKey(next, 'a')
    ? hasRole(tokens[index + 2], 'adjective')
    : hasRole(next, 'adjective') && !isColour(next);
  if (precedesModifier) return undefined;

  const context = createWordContext(tokens, index, MAX_DISTANCE);
  const noun = isColour(token) ? findOmittedCoating(context) : findOmittedRoom(context);
  return noun ? createWordToken(noun) : undefined;
}

/** Returns the noun of the previous item for a size that continues a list: "rúry stovky 8 m a päťdesiatky 3 m". */
function findOmittedProduct(tokens: Token[], index: number): Token | undefined {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isSize = token?.role === 'size' || (token?.role === 'code' && /^\d+x\d/.test(token.key));
  if (!isSize || (next?.noun && !next.noun.unit)) return undefined;
  if (!isListSeparator(previous) && !previous?.noun?.unit) return undefined;

  const earlierTokens = tokens.slice(Math.max(index - MAX_DISTANCE - 1, 0), index);
  return earlierTokens.findLast(
    ({ noun }, offset) => isMaterial(noun) && earlierTokens[offset + 1]?.role === token.role,
  );
}

/** Rewrites a numeral noun that follows no noun to a number or a size: "v dvojke" is "v čísle 2". */
function findNumberedNoun(tokens: Token[], index: number): Token[] | undefined {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isAttached = hasRole(previous, 'noun', 'number', 'code', 'size', 'name') || isMaterial(next?.noun);
  const reading = token?.role === 'size' && !isAttached ? guessNoun(token.text.replace(/ke$/, 'ka')) : undefined;
  if (!token || !reading?.noun || previous?.adjective) return undefined;

  const isResidence = hasKey(previous, 'z', 'zo') && tokens[index - 2]?.noun?.category === 'person';
  const isLocation = isResidence || hasKey(previous, 'v', 'vo', 'do', 'pri', 'pred', 'za');
  const followsMaterial = sliceBefore(tokens, index, MAX_DISTANCE).some(({ noun }) => noun?.category === 'product');
  const isSize = !isLocation && (followsMaterial || (token.value ?? 0) >= MIN_PRODUCT_SIZE);
  const standard = createWordToken(isSize ? 'rozmer' : 'číslo').noun;
  if (!standard) return undefined;

  const noun: Noun = { ...standard, category: 'general', spoken: reading.noun.spoken };
  const slots = listNounReadings(noun).find(({ text }) => text === token.text)?.slots;
  return [{ ...token, role: 'noun', noun, slots, value: undefined }, createToken(String(token.value), 'code')];
}

/** Returns whether the comma at `index` separates a material from its own size: "polystyrén, desiatku". */
function isCommaBeforeSize(tokens: Token[], index: number): boolean {
  const [previous, comma, size, next] = [tokens[index - 1], tokens[index], tokens[index + 1], tokens[index + 2]];
  const isSize = hasRole(size, 'size') || (size?.role === 'code' && /\d/.test(size.key));
  return hasRole(comma, 'comma') && isSize && isMaterial(previous?.noun) && !isMaterial(next?.noun);
}

/** Inserts the nouns that speech omits after an adjective and before a size. */
export function restoreOmittedNouns(spokenTokens: Token[]): Token[] {
  const tokens = spokenTokens.filter((_token, index) => !isCommaBeforeSize(spokenTokens, index));
  return tokens.flatMap((token, index) => {
    const [product, head] = [findOmittedProduct(tokens, index), findOmittedHead(tokens, index)];
    if (product) return [product, token];
    return head ? [token, head] : (findNumberedNoun(tokens, index) ?? [token]);
  });
}
