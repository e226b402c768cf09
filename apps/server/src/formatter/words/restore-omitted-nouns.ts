import { listReadings } from '../dictionary/dictionary';
import { isMaterial } from '../dictionary/reading';
import { COLOUR_ADJECTIVES } from '../lexicon/adjectives';
import { hasRole } from '../phrases/noun-phrase';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import { createToken, type Token } from './token';

/** How many words can separate an elliptical phrase from the word that explains it. */
const MAX_DISTANCE = 6;

/** Returns "farby" for a colour whose quantity is in buckets or litres: "dve vedrá bielej". */
function findOmittedPaint(tokens: Token[], index: number): Token | undefined {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token?.key.endsWith('ej') || !COLOUR_ADJECTIVES.includes(token.adjective?.[0] ?? '')) return undefined;
  const hasNoun = listAgreeingSlots([token], next).length > 0 || hasRole(next, 'coordinator', 'size');
  if (hasNoun || (next?.adjective && !COLOUR_ADJECTIVES.includes(next.adjective[0] ?? ''))) return undefined;

  const nearbyTokens = tokens.slice(Math.max(index - MAX_DISTANCE, 0), index + MAX_DISTANCE);
  const hasPaintUnit = nearbyTokens.some(({ noun }) => noun?.unit === 'vedro' || noun?.unit === 'l');
  return hasPaintUnit ? { ...createToken('farby'), ...listReadings('farby')[0] } : undefined;
}

/** Returns the noun of the previous item for a size that continues a list: "rúry stovky 8 m a päťdesiatky 3 m". */
function findOmittedProduct(tokens: Token[], index: number): Token | undefined {
  if (tokens[index]?.role !== 'size' || tokens[index + 1]?.noun) return undefined;
  const previous = tokens[index - 1];
  if (!hasRole(previous, 'coordinator', 'comma') && !previous?.noun?.unit) return undefined;

  const earlierTokens = tokens.slice(Math.max(index - MAX_DISTANCE - 1, 0), index);
  return earlierTokens.findLast(({ noun }, offset) => isMaterial(noun) && earlierTokens[offset + 1]?.role === 'size');
}

/** Inserts the nouns that speech omits after a colour and before a size. */
export function restoreOmittedNouns(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) =>
    [findOmittedProduct(tokens, index), token, findOmittedPaint(tokens, index)].filter((word) => word !== undefined),
  );
}
