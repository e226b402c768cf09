import { normalizeWord } from '../dictionary/normalize-word';
import { isMaterial } from '../dictionary/noun-predicates';
import { NAMES_BY_KEY, NUMBERED_NOUN_STARTS } from '../lexicon/names';
import { hasPrefix } from '../morphology/affixes';
import { isPluralSlot } from '../morphology/grammar';
import { sliceAfter } from '../words/nearby-words';
import type { Token } from '../words/token';
import { isDigits } from '../words/token-predicates';
import { hasKey, isClitic, opensPredicate } from './constituent';
import { isCounting } from './is-counting';

/** How many tokens after a number are searched for its correction. */
const MAX_CORRECTION_LENGTH = 7;

/** Returns whether `token` is a brand or a slang word that names `head` again: "kábel cyky", "sieťka perlinka". */
function isApposition(token: Token, head: Token | undefined): boolean {
  if (!head?.noun || token.noun?.category !== head.noun.category) return false;
  if (!isMaterial(token.noun) && token.noun.category !== 'machine') return false;
  if (token.key === normalizeWord(token.noun.standard.tail) || /^[A-Z]+$/.test(token.text)) return true;

  const agreesWithHead = token.slots?.some((slot) => head.slots?.includes(slot)) ?? false;
  return agreesWithHead && token.noun.standard === head.noun.standard && token.noun !== head.noun;
}

/** A first name, or a name before a verb or a clitic, is the subject of its own clause unless `head` is a person. */
function isNameOfHead(name: Token, head: Token | undefined, next: Token | undefined): boolean {
  const category = head?.noun?.category;
  if (!head || category === 'person' || head.key === 'firma') return true;
  const isSubject = NAMES_BY_KEY.has(name.key) || next?.verb !== undefined || next?.key === 'si';
  return category !== 'time' && !isSubject;
}

/** Returns whether a quantity replaces the number at `index`: "dve, počkaj, tri vedrá". */
function isRetractedCount(tokens: Token[], index: number): boolean {
  const words = sliceAfter(tokens, index, MAX_CORRECTION_LENGTH).filter(({ role }) => role !== 'comma');
  const countIndex = words.findIndex(({ role, key }) => role !== 'correction' && key !== 'nie');
  return countIndex > 0 && words[countIndex]?.role === 'number' && isCounting(words, countIndex);
}

/** Returns whether the number at `index` is a quantity of its own or of a later noun. */
function isQuantity(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const isSpokenOne = hasKey(token, 'jeden', 'jedna', 'jedno', 'jednu');
  return !isDigits(token) || isSpokenOne || isCounting(tokens, index) || isRetractedCount(tokens, index);
}

/** Returns whether the number at `index` is a grade or a label of `head`: "CW 75", "byt 7". */
function isNumericDetail(tokens: Token[], index: number, head: Token | undefined, isCounted: boolean): boolean {
  if (head?.noun?.category === 'time' || isQuantity(tokens, index)) return false;

  const previous = tokens[index - 1];
  const followsStreet = previous?.role === 'name' && hasKey(tokens[index - 2], 'na');
  const followsAcronym = previous?.role === 'code' || / [A-Z]+$/.test(previous?.text ?? '');
  if (followsStreet || followsAcronym) return true;

  // A low number is the subject of the next clause: "vynášali sme dosky | dve sa zlomili".
  const isLow = (tokens[index]?.value ?? 0) < 10;
  const isUnnumbered = head?.noun?.category === 'general' && !hasPrefix(head.key, NUMBERED_NOUN_STARTS);
  const isPartOfHead = head?.slots?.some(isPluralSlot) === true && opensPredicate(tokens[index + 1]);
  if (isLow && (isUnnumbered || isPartOfHead)) return false;
  if (previous?.noun?.category === 'unit') return true;

  // A number after a genitive plural is its count: "zásuviek 24".
  return head !== undefined && (isCounted || !head.slots?.includes('gen.pl'));
}

function isDetail(tokens: Token[], index: number, head: Token | undefined, isCounted: boolean): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token) return false;

  switch (token.role) {
    case 'code':
      return true;
    case 'clockTime':
      return !head;
    case 'name':
      return !(isCounted && NAMES_BY_KEY.has(token.key)) && isNameOfHead(token, head, next);
    case 'size':
      // The size can be the object of the next clause: "minuli sme 5 vriec | desiatku sme nestihli".
      return !(isCounted && isClitic(next));
    case 'number':
      return isNumericDetail(tokens, index, head, isCounted);
    default:
      return isApposition(token, head);
  }
}

/** Returns how many tokens from `start` are grades, sizes or names of `head`. */
export function countDetails(tokens: Token[], start: number, head: Token | undefined, isCounted: boolean): number {
  let end = start;
  while (isDetail(tokens, end, head, isCounted)) end++;
  return end - start;
}
