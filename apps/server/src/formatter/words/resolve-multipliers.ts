import { normalizeWord } from '../dictionary/normalize-word';
import { isCountableProduct } from '../dictionary/noun-predicates';
import type { VerbClass } from '../dictionary/reading';
import { declineAdjective } from '../morphology/decline-adjective';
import { getCountedSlot } from '../morphology/grammar';
import { hasRole } from '../phrases/constituent';
import { createNumberToken } from './match-number';
import { sliceAfter, sliceBefore } from './nearby-words';
import { replaceMatches, type TokenMatch } from './replace-matches';
import { createToken, createWordToken, type Token } from './token';

const MULTIPLIER = /^(\d+)(?:x|-?krat)$/;
const CONTEXT_WORD_COUNT = 8;
/** After a verb of these classes, a multiplier counts repetitions: "natreli sme 2x okno". */
const REPEATABLE_CLASSES: VerbClass[] = ['treat', 'process', 'handle', 'personal'];

/** Returns whether `token` names one piece or one package: "okno", "dvere", "paletu". */
function isSingleItem({ noun, slots = [] }: Token): boolean {
  if (!noun || !(isCountableProduct(noun) || noun.category === 'unit')) return false;
  return 'plural' in noun.spoken.options
    ? slots.includes('nom.pl')
    : slots.includes('nom.sg') || slots.includes('acc.sg');
}

function isPluralProduct({ noun, slots = [] }: Token): boolean {
  return noun !== undefined && isCountableProduct(noun) && (slots.includes('nom.pl') || slots.includes('gen.pl'));
}

function isModifier(token: Token): boolean {
  return hasRole(token, 'adjective', 'code', 'size') && !MULTIPLIER.test(token.key);
}

function replaceText(token: Token, text: string): Token {
  return { ...token, text, key: normalizeWord(text) };
}

/** Matches a count before its noun, and declines the noun for it: "5x plastové okno" gives "5 plastových okien". */
function matchLeadingCount(count: number, nextTokens: Token[], isInstalled: boolean): TokenMatch | undefined {
  const headIndex = nextTokens.findIndex((token) => !isModifier(token));
  const head = nextTokens[headIndex];
  // "osadili sme 4x okná" counts windows, whereas "doviezli 2x okná" counts deliveries.
  if (!head?.noun || !(isSingleItem(head) || (isInstalled && isPluralProduct(head)))) return undefined;

  const { gender, forms } = head.noun.spoken;
  const slot = getCountedSlot(count, 'acc');
  const modifiers = nextTokens
    .slice(0, headIndex)
    .map((token) =>
      token.spokenAdjective ? replaceText(token, declineAdjective(token.spokenAdjective, { gender, slot })) : token,
    );
  const countedHead = { ...replaceText(head, forms[slot]), slots: [getCountedSlot(count, 'nom'), slot] };
  const words = count === 1 ? nextTokens.slice(0, headIndex + 1) : [...modifiers, countedHead];
  return { tokens: [createNumberToken(count), ...words], length: 1 + words.length };
}

/** Returns whether `precedingTokens` end with a product that has no count yet: "okno 60x60". */
function endsWithUncountedProduct(precedingTokens: Token[]): boolean {
  const words = precedingTokens.filter((token) => !isModifier(token));
  const [governor, head] = [words.at(-2), words.at(-1)];
  if (head?.noun?.category !== 'product' || !(isSingleItem(head) || isPluralProduct(head))) return false;
  return !hasRole(governor, 'number', 'preposition') && !governor?.noun?.unit && !MULTIPLIER.test(governor?.key ?? '');
}

/** Returns the class of the last verb of the sentence before the multiplier, or else of the first one after it. */
function findVerbClass(precedingTokens: Token[], nextTokens: Token[]): VerbClass | undefined {
  const endsSearch = (token: Token): boolean => hasRole(token, 'verb', 'terminator');
  return (precedingTokens.findLast(endsSearch)?.verb ?? nextTokens.find(endsSearch)?.verb)?.verbClass;
}

function matchPieceCount(tokens: Token[], index: number, count: number): TokenMatch | undefined {
  const precedingTokens = sliceBefore(tokens, index, CONTEXT_WORD_COUNT);
  const nextTokens = sliceAfter(tokens, index, CONTEXT_WORD_COUNT);
  const verbClass = findVerbClass(precedingTokens, nextTokens);
  if (verbClass && REPEATABLE_CLASSES.includes(verbClass)) return undefined;

  return tokens[index]?.key.endsWith('x') && endsWithUncountedProduct(precedingTokens)
    ? { tokens: [createNumberToken(count), createWordToken('ks')], length: 1 }
    : matchLeadingCount(count, nextTokens, verbClass === 'install');
}

/** Turns a multiplier into a number where it counts pieces ("4x okno", "okno 4x"), and otherwise into an adverb. */
export function resolveMultipliers(tokens: Token[]): Token[] {
  return replaceMatches(tokens, (index) => {
    const digits = MULTIPLIER.exec(tokens[index]?.key ?? '')?.[1];
    if (!digits) return undefined;
    return (
      matchPieceCount(tokens, index, Number(digits)) ?? { tokens: [createToken(`${digits}-krát`, 'adverb')], length: 1 }
    );
  });
}
