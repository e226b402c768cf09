import { listReadings } from '../dictionary/dictionary';
import { guessAdjective } from '../dictionary/guess-reading';
import { isMaterial } from '../dictionary/noun-predicates';
import { LABELLED_WORD_KEYS } from '../lexicon/names';
import { getCountedSlot, hasCase } from '../morphology/grammar';
import { hasKey } from '../phrases/constituent';
import { parseCardinal } from './match-number';
import { hasReading } from './possible-readings';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

const PACKAGE_SIZE_SYMBOLS = ['kg', 'l', 'ml', 'm'];
const UNIT_ADJECTIVE = /^(?:kil|litr|metr)ov(?:e|ych)$/;

/** Returns the value of the number at `index`, unless it is a label: "byt 5". */
function findCount(tokens: Token[], index: number): number | undefined {
  const token = tokens[index];
  if (!token || hasKey(tokens[index - 1], ...LABELLED_WORD_KEYS)) return undefined;
  return token.value ?? parseCardinal(token.key);
}

/** Matches the size between a count and its packages: "750 ml" in "6 750 ml kartuší peny". */
export function matchPackageSize(tokens: Token[], index: number): TokenMatch | undefined {
  const size = tokens[index];
  if (size?.role !== 'number') return undefined;

  const [unit, container, content] = tokens.slice(index + 1, index + 4);
  const count = findCount(tokens, index - 1);
  const symbol = listReadings(unit?.key ?? '')[0]?.noun?.standard.options.symbol;
  if (!count || !symbol || !PACKAGE_SIZE_SYMBOLS.includes(symbol)) return undefined;

  const slot = getCountedSlot(count, 'acc');
  const countsPackages = hasReading(
    container,
    ({ noun, slots = [] }) => noun?.category === 'unit' && slots.includes(slot),
  );
  const namesContent = hasReading(content, ({ noun, slots }) => isMaterial(noun) && hasCase(slots, 'gen'));
  if (!countsPackages || !namesContent) return undefined;
  return { tokens: [createToken(`po ${size.text} ${symbol}`, 'code')], length: 2 };
}

function canCountAdjective(tokens: Token[], index: number, adjective: Token): boolean {
  const count = findCount(tokens, index);
  const slot = adjective.key.endsWith('ych') ? 'gen.pl' : 'nom.pl';
  return count !== undefined && getCountedSlot(count, 'nom') === slot;
}

/** Joins a size to the adjective of its unit: "25 kilové vrecia", "5 200 litrových sudov", not "20 metrových tyčí". */
export function matchSizeAdjective(tokens: Token[], index: number): TokenMatch | undefined {
  const [size, adjective] = [tokens[index], tokens[index + 1]];
  if (!size?.value || !adjective || !UNIT_ADJECTIVE.test(adjective.key)) return undefined;
  if (canCountAdjective(tokens, index, adjective) && !canCountAdjective(tokens, index - 1, adjective)) return undefined;

  const text = `${size.text}-${adjective.text}`;
  return { tokens: [{ ...createToken(text), ...guessAdjective(text) }], length: 2 };
}
