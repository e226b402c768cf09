import { hasClass } from '../dictionary/verb-predicates';
import { splitWords } from '../lexicon/split-text';
import {
  type Constituent,
  findFirstToken,
  hasKey,
  hasRole,
  isDimensionAdjective,
  isWeakPronoun,
} from '../phrases/constituent';
import { isAgent, isNounPhrase, isPerson, isTitle } from '../phrases/noun-phrase';
import { hasCount, isBareNumber } from '../phrases/quantity-predicates';
import type { Token } from '../words/token';
import { isResultAdjective } from '../words/token-predicates';
import { isConjunction, isInfinitive } from './clause';

/** Words that lean on the next one. */
const PROCLITIC_KEYS = splitWords('ako nastastie zial udajne az aj ani len iba');

/** After a number, these adjectives open the next clause: "osadili sme dve | tretie chýba". */
const CONTRASTING_ADJECTIVE_KEYS = splitWords(`
  druhe tretie stvrte piate dalsie zvysne ostatne posledne dalsich zvysnych hotovych
`);

/** Returns whether `part` is a number that counts `adjective`: "dva nové", "päť nových". */
function countsAdjective(part: Constituent | undefined, { key }: Token): boolean {
  if (!isNounPhrase(part) || !isBareNumber(part) || CONTRASTING_ADJECTIVE_KEYS.includes(key)) return false;
  const isLowCount = (part.count?.value ?? 0) <= 4;
  return key.endsWith('ch') || (isLowCount && key.endsWith('e'));
}

/** Returns whether `adjective` completes `part`: "nič vážne", "máme hotové", "úplne mokrý", "dva nové". */
function governsAdjective(part: Constituent | undefined, adjective: Token): boolean {
  if (part?.verb) return part.verb.verbClass === 'have' && isResultAdjective(adjective);
  if (hasKey(part, 'nic', 'nieco')) return adjective.key.endsWith('e');
  return hasKey(part, 'uplne', 'velmi', 'prilis') || countsAdjective(part, adjective);
}

/** Returns whether no clause can end between `last` and `first`. */
export function isInseparable(last: Constituent | undefined, first: Constituent | undefined): boolean {
  if (isConjunction(last) || hasRole(last, 'preposition') || hasKey(last, ...PROCLITIC_KEYS)) return true;
  if (hasRole(first, 'comma') || isWeakPronoun(first)) return true;
  if (first?.role === 'adjective') return governsAdjective(last, first);

  const isModalPhrase = hasClass(last?.verb, 'modal') && isInfinitive(first);
  const isNegatedCopula = hasKey(last, 'nie') && hasClass(first?.verb, 'be');
  const isTitleOfPerson = isTitle(first) && isPerson(last) && isAgent(last) && !hasCount(last);
  const isDimension = isDimensionAdjective(last) && hasRole(findFirstToken(first), 'number');
  return isModalPhrase || isNegatedCopula || isTitleOfPerson || isDimension;
}
