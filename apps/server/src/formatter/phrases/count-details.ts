import { normalizeWord } from '../dictionary/normalize-word';
import { isMaterial } from '../dictionary/reading';
import { NAMES_BY_KEY } from '../lexicon/names';
import { isPluralSlot } from '../morphology/grammar';
import { isDigits, isPersonCount, type Token } from '../words/token';
import { hasKey, hasRole, opensPredicate } from './noun-phrase';
import { listCountedCases } from './resolve-cases';

/** Returns whether the number at `index` counts a pronoun before it: "dali sme ich tam 45", "bolo nás 9". */
function isCountingPronoun(tokens: Token[], index: number): boolean {
  const word = tokens
    .slice(Math.max(index - 4, 0), index)
    .findLast((token) => !hasRole(token, 'adverb', 'particle', 'approximator'));
  return isDigits(tokens[index]) && hasKey(word, 'ich', 'nas');
}

/** Returns whether the number at `index` counts the noun after it. */
export function isCounting(tokens: Token[], index: number): boolean {
  const count = tokens[index];
  const counted = tokens.slice(index + 1, index + 5).find(({ role }) => role !== 'adjective' && role !== 'code');
  if (!count || !counted?.noun || !counted.slots) return false;
  if (['unit', 'measure'].includes(counted.noun.category)) return true;
  if (counted.noun.category === 'time' && !Number.isInteger(count.value)) return true;
  // Eastern speech counts with the nominative: "20 tabule".
  if ('piece' in counted.noun.spoken.options && counted.noun.category === 'part') return true;
  if (isPersonCount(count) && !['person', 'unknown'].includes(counted.noun.category)) return false;
  const restatesPronoun = counted.slots.every(isPluralSlot) && ['person', 'time'].includes(counted.noun.category);
  if (isCountingPronoun(tokens, index) && !restatesPronoun) return false;
  return listCountedCases(count, counted.slots, ['nom', 'acc', 'gen', 'dat', 'loc', 'ins']).some(
    (name) => name === 'nom' || name === 'acc' || !isDigits(count) || tokens[index - 1]?.cases?.includes(name),
  );
}

/** Returns whether `token` is a brand or a slang word that names `head` again: "kábel cyky", "sieťka perlinka". */
function isApposition(token: Token, head: Token | undefined): boolean {
  if (!head?.noun || token.noun?.category !== head.noun.category) return false;
  if (!isMaterial(token.noun) && token.noun.category !== 'machine') return false;
  if (token.key === normalizeWord(token.noun.standard.tail) || /^[A-Z]+$/.test(token.text)) return true;
  return token.noun.standard === head.noun.standard && token.noun !== head.noun;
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
  const words = tokens.slice(index + 1, index + 8).filter(({ role }) => role !== 'comma');
  const countIndex = words.findIndex(({ role, key }) => role !== 'correction' && key !== 'nie');
  return countIndex > 0 && words[countIndex]?.role === 'number' && isCounting(words, countIndex);
}

function isDetail(tokens: Token[], index: number, head: Token | undefined, hasCount: boolean): boolean {
  const token = tokens[index];
  if (!token) return false;
  if (token.role === 'name')
    return !(hasCount && NAMES_BY_KEY.has(token.key)) && isNameOfHead(token, head, tokens[index + 1]);
  if (token.role === 'clockTime') return !head;
  if (token.role !== 'number') return token.role === 'code' || token.role === 'size' || isApposition(token, head);

  const followsCode = tokens[index - 1]?.role === 'code' || / [A-Z]+$/.test(tokens[index - 1]?.text ?? '');
  if (
    isCounting(tokens, index) ||
    !isDigits(token) ||
    /^jed(?:n.|en)$/.test(token.key) ||
    head?.noun?.category === 'time'
  )
    return false;
  if (isRetractedCount(tokens, index)) return false;
  // The number is the subject of the next clause: "vynášali sme dosky | dve sa zlomili".
  if (!followsCode && (token.value ?? 0) < 10 && head?.slots?.some(isPluralSlot) && opensPredicate(tokens[index + 1]))
    return false;
  // A number after a genitive plural is its count: "zásuviek 24".
  const followsUnit = tokens[index - 1]?.noun?.category === 'unit';
  return followsCode || followsUnit || (head !== undefined && (hasCount || !head.slots?.includes('gen.pl')));
}

/** Returns how many tokens from `start` are grades, sizes or names of `head`. */
export function countDetails(tokens: Token[], start: number, head: Token | undefined, hasCount: boolean): number {
  let end = start;
  while (isDetail(tokens, end, head, hasCount)) end++;
  return end - start;
}
