import { isConjunction, isInfinitive } from '../clauses/clause';
import { isTrailingAmount } from '../clauses/is-trailing-amount';
import { hasClass } from '../dictionary/verb-predicates';
import { type Constituent, hasKey, hasRole, isDimensionAdjective, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  hasPreposition,
  hasPronounComplement,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
  isPrepositional,
  isTemperature,
  isTimeExpression,
  isTitle,
} from '../phrases/noun-phrase';
import { hasCount, isBareQuantity } from '../phrases/quantity-predicates';
import type { Token } from '../words/token';
import { isDigits } from '../words/token-predicates';

interface CommaContext {
  previous: Constituent;
  next: Constituent | undefined;
  /** The last inanimate subject or object that a list can continue. */
  lastInanimate: NounPhrase | undefined;
}

/** Returns whether `phrase` continues a list after `lastInanimate`, or restates it by a quantity or a parameter. */
function isListItem(phrase: NounPhrase, previous: Constituent, lastInanimate: NounPhrase): boolean {
  if (hasKey(previous, 'ako', 'az') || isDimensionAdjective(previous) || hasOption(lastInanimate, 'action')) {
    return false;
  }
  if (isAgent(lastInanimate) && phrase.head && phrase.cases.join() === 'acc') return false;
  if (hasCategory(phrase, 'parameter') || hasOption(phrase, 'action')) return true;
  if (phrase.unit?.noun?.category === 'measure' && !phrase.head) return previous !== lastInanimate;
  if (isDigits(phrase.count)) return isBareQuantity(phrase) || isMaterialPhrase(phrase) || phrase.unit !== undefined;
  if (previous !== lastInanimate || !phrase.head || hasCategory(phrase, 'unknown')) return false;
  if (phrase.head.slots?.includes('gen.sg') && hasCategory(phrase, 'general')) return false;
  return isAgent(phrase) === isAgent(lastInanimate) && phrase.cases[0] === lastInanimate.cases[0];
}

/** Returns whether `word`, which is no noun phrase, opens a clause or an apposition after `previous`. */
function needsCommaBeforeWord(word: Token, { previous, next, lastInanimate }: CommaContext): boolean {
  // An ordinal opens a clause that omits its verb: "prvú vrstvu sme dali ráno, druhú večer".
  if (hasKey(word, 'druhy', 'druha', 'druhe', 'druhu')) return isTimeExpression(previous) && isTimeExpression(next);
  if (word.role === 'adjective') return word.key.startsWith('kazd') && previous === lastInanimate;
  if (word.key === 'nic' && hasRole(next, 'adjective')) return isNounPhrase(previous);
  if (word.role === 'subordinator') return !isInfinitive(next) && !hasClass(previous.verb, 'have');
  return word.role === 'adversative';
}

/** Returns whether `phrase`, which is no subject or object, opens a list item or a clause that omits its verb. */
function needsCommaBeforeAdverbial(phrase: NounPhrase, { previous, next, lastInanimate }: CommaContext): boolean {
  // "20 vriec, z toho 5 mokrých"
  if (hasPreposition(phrase, 'z') && hasKey(phrase.details[0], 'toho')) return hasCount(previous);
  if (previous !== lastInanimate) return false;
  // "na zásuvky 120 m kábla, na svetlá 80"
  if (isPrepositional(phrase) && isBareQuantity(next) && !isPrepositional(next)) return isDigits(lastInanimate.count);
  // "geotextília, na ňu štrk"
  return hasPronounComplement(phrase) && isArgument(next, 'nom', 'acc');
}

function needsCommaBeforePhrase(phrase: NounPhrase, context: CommaContext): boolean {
  const { previous, next, lastInanimate } = context;
  if (isTrailingAmount(phrase, previous) || (isTemperature(previous) && isTemperature(next))) return true;
  if (isTemperature(phrase) || hasPronounComplement(previous)) return false;
  if (!isArgument(phrase, 'nom', 'acc')) return needsCommaBeforeAdverbial(phrase, context);

  const arePersons = [previous, phrase].every((part) => hasCategory(part, 'person') && isAgent(part));
  if (arePersons) return !isTitle(previous) && !isTitle(phrase);
  if (hasCategory(phrase, 'parameter') && isMaterialPhrase(previous)) return true;
  return lastInanimate !== undefined && isListItem(phrase, previous, lastInanimate);
}

/** Returns whether writing puts a comma before `part` inside a clause. */
export function needsComma(part: Constituent, context: CommaContext): boolean {
  const { previous } = context;
  if (hasRole(previous, 'comma', 'symbol', 'particle', 'preposition') || isConjunction(previous)) return false;
  return isNounPhrase(part) ? needsCommaBeforePhrase(part, context) : needsCommaBeforeWord(part, context);
}
