import { hasKey, hasRole } from '../phrases/constituent';
import { sliceAfter } from './nearby-words';
import type { Token } from './token';

/** How many words can separate a torque from its unit: "moment sto dvadsať Nm". */
const MAX_UNIT_DISTANCE = 3;
const MASCULINE_ADJECTIVE = /(?:ý|ac[ií])$/;

/** Returns whether the correction word at `index` is a noun of the statement: "uťahovací moment", "bol to omyl". */
export function isLiteralNoun(tokens: Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (hasKey(token, 'omyl')) return hasKey(previous, 'to', 'bol', 'je') || !next || hasRole(next, 'terminator');
  if (!hasKey(token, 'moment')) return false;

  const precedesUnit = sliceAfter(tokens, index, MAX_UNIT_DISTANCE).some((word) => hasKey(word, 'nm', 'newtonmetrov'));
  return precedesUnit || hasKey(previous, 'na') || MASCULINE_ADJECTIVE.test(previous?.text ?? '');
}
