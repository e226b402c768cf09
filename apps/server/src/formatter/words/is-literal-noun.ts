import { splitWords } from '../lexicon/split-text';
import { hasKey, hasRole } from '../phrases/constituent';
import { sliceAfter } from './nearby-words';
import { hasReading } from './possible-readings';
import type { Token } from './token';

/** How many words can separate a torque from its unit: "moment sto dvadsať Nm". */
const MAX_UNIT_DISTANCE = 3;
const MASCULINE_ADJECTIVE = /(?:ý|ac[ií])$/;
/** The words after which "OK" can be a predicate. */
const PREDICATE_OPENING_KEYS = splitWords('je su bol bola bolo boli to vsetko');

/** "uťahovací moment", "moment 120 Nm" */
function isLiteralMoment(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const precedesUnit = sliceAfter(tokens, index, MAX_UNIT_DISTANCE).some((word) => hasKey(word, 'nm', 'newtonmetrov'));
  return precedesUnit || hasKey(previous, 'na') || MASCULINE_ADJECTIVE.test(previous?.text ?? '');
}

/** Returns whether "OK" can abbreviate "oceľová konštrukcia": "montovali sme OK haly", unlike "výstuž je OK". */
function canBeSteelStructure(previous: Token | undefined, next: Token | undefined): boolean {
  const precedesGenitive = hasReading(next, ({ slots = [] }) => slots.includes('gen.sg'));
  return precedesGenitive || !hasKey(previous, ...PREDICATE_OPENING_KEYS);
}

/** Returns whether the word at `index` is a noun of the statement, which no idiom may replace: "bol to omyl". */
export function isLiteralNoun(tokens: Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  switch (tokens[index]?.key) {
    case 'omyl':
      return hasKey(previous, 'to', 'bol', 'je') || !next || hasRole(next, 'terminator');
    case 'moment':
      return isLiteralMoment(tokens, index);
    case 'ok':
      return canBeSteelStructure(previous, next);
    case 'par':
      return hasKey(previous, 'jeden', '1') || MASCULINE_ADJECTIVE.test(previous?.text ?? '');
    default:
      return false;
  }
}
