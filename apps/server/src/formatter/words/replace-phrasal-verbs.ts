import { isFiniteVerb } from '../clauses/clause';
import { normalizeWord } from '../dictionary/normalize-word';
import type { Verb } from '../dictionary/reading';
import { PHRASAL_VERBS } from '../lexicon/phrasal-verbs';
import { splitLines, splitWords } from '../lexicon/split-text';
import { hasCase } from '../morphology/grammar';
import { hasKey, hasRole, isClitic } from '../phrases/constituent';
import { joinKeys } from './nearby-words';
import { tagWords } from './tag-words';
import { createToken, createWordToken, type Token } from './token';
import { tokenizeTranscript } from './tokenize-transcript';

interface PhrasalVerb {
  spokenInfinitives: string[];
  /** The normalized "sa" or "si" that belongs to the verb. */
  reflexiveKey?: string;
  /** The accepted keys of the words that complete the verb, at each position. */
  complementKeys: string[][];
  standardInfinitive: string;
  standardComplement: string;
}

/** How many words can separate a verb from its complement or its reflexive. */
const MAX_DISTANCE = 5;

function parsePhrasalVerb(line: string): PhrasalVerb {
  const [spokenPart = '', standardPart = ''] = line.split(' > ');
  const [verbs = '', ...words] = splitWords(spokenPart);
  const [standardInfinitive = '', ...standardWords] = splitWords(standardPart);
  const reflexiveKey = words.find((word) => word === 'sa' || word === 'si');
  return {
    spokenInfinitives: verbs.split('|'),
    reflexiveKey,
    complementKeys: words.filter((word) => word !== reflexiveKey).map((word) => normalizeWord(word).split('|')),
    standardInfinitive,
    standardComplement: standardWords.join(' '),
  };
}

const PHRASAL_VERB_ENTRIES = splitLines(PHRASAL_VERBS).map(parsePhrasalVerb);

function endsClause(token: Token | undefined): boolean {
  return !token || isFiniteVerb(token) || hasRole(token, 'comma', 'terminator', 'coordinator', 'adversative');
}

/** Returns the indexes around `verbIndex` that can belong to the same clause. */
function listNearbyIndexes(tokens: Token[], verbIndex: number): number[] {
  return [1, -1].flatMap((step) => {
    const indexes = Array.from({ length: MAX_DISTANCE }, (_value, offset) => verbIndex + step * (offset + 1));
    // An auxiliary belongs to the verb only directly after it.
    const end = indexes.findIndex(
      (index) => endsClause(tokens[index]) || (index > verbIndex + 1 && hasRole(tokens[index], 'auxiliary')),
    );
    return end < 0 ? indexes : indexes.slice(0, end);
  });
}

/** Returns whether the words from `start` to `end` have their literal sense beside the verb at `verbIndex`. */
function isLiteral(tokens: Token[], verbIndex: number, start: number, end: number): boolean {
  // An adverb opens a clause in "dole sme dali izoláciu".
  const isAdverb = hasRole(tokens[start], 'adverb', 'subordinator');
  if (isAdverb) return start < verbIndex || isClitic(tokens[end]);

  // The verb has another complement in "zabalili to do fólie", "prišiel sa pozrieť na strop" and "na to prídu pozrieť".
  const [next, afterNext] = tokens.slice(Math.max(end, verbIndex + 1));
  const isDirection = hasKey(next, 'do', 'na') && afterNext?.noun?.category !== 'time' && !hasKey(afterNext, 'dnes');
  const isInstrument = hasCase(next?.slots, 'ins');
  const followsComplement = /\bna to\b/.test(joinKeys(tokens, Math.min(verbIndex, start) - 2, start));
  return isDirection || isInstrument || followsComplement || hasKey(next, 'ako', 'ci', 'co');
}

/** Returns the indexes of the words that form `entry` with the verb at `verbIndex`. */
function findWordIndexes(tokens: Token[], verbIndex: number, entry: PhrasalVerb): number[] | undefined {
  const { complementKeys, reflexiveKey } = entry;
  const nearbyIndexes = listNearbyIndexes(tokens, verbIndex);
  const start = nearbyIndexes.find(
    (index) =>
      !hasRole(tokens[index - 1], 'preposition') &&
      complementKeys.every((keys, offset) => hasKey(tokens[index + offset], ...keys)),
  );
  if (start === undefined || isLiteral(tokens, verbIndex, start, start + complementKeys.length)) return undefined;

  const complementIndexes = complementKeys.map((_keys, offset) => start + offset);
  if (!reflexiveKey) return complementIndexes;
  const reflexiveIndex = nearbyIndexes.find((index) => hasKey(tokens[index], reflexiveKey));
  return reflexiveIndex === undefined ? undefined : [...complementIndexes, reflexiveIndex];
}

function createStandardTokens(
  verb: Verb,
  { standardInfinitive, standardComplement }: PhrasalVerb,
): [Token, ...Token[]] {
  const standard = createWordToken(standardInfinitive).verb;
  if (!standard) throw new Error(`the lexicon lacks the standard verb "${standardInfinitive}"`);

  const words = tokenizeTranscript(standardComplement);
  const token = createToken(standard.conjugation[verb.form], 'verb');
  return [{ ...token, verb: { ...standard, form: verb.form, isNegated: verb.isNegated } }, ...tagWords(words, words)];
}

/** Replaces a colloquial verb and the words that complete it by a standard verb: "šalung dáme zajtra dole". */
export function replacePhrasalVerbs(tokens: Token[]): Token[] {
  const replacementsByIndex = new Map<number, Token[]>();
  for (const [verbIndex, token] of tokens.entries()) {
    const { verb } = token;
    if (!verb) continue;

    for (const entry of PHRASAL_VERB_ENTRIES) {
      const isCandidate =
        entry.spokenInfinitives.includes(verb.spokenInfinitive) && !replacementsByIndex.has(verbIndex);
      const wordIndexes = isCandidate ? findWordIndexes(tokens, verbIndex, entry) : undefined;
      if (!wordIndexes) continue;
      const [standardVerb, ...complement] = createStandardTokens(verb, entry);
      for (const index of wordIndexes) replacementsByIndex.set(index, []);
      replacementsByIndex.set(verbIndex, [standardVerb]);
      // The complement follows the verb and its clitics.
      replacementsByIndex.get(Math.max(verbIndex, ...wordIndexes))?.push(...complement);
    }
  }

  return tokens.flatMap((token, index) => replacementsByIndex.get(index) ?? [token]);
}
