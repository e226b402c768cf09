import { normalizeWord } from '../dictionary/normalize-word';
import { FILLERS } from '../lexicon/fillers';
import { IDIOMS } from '../lexicon/idioms';
import { splitLines, splitWords } from '../lexicon/split-text';
import { isLiteralNoun } from './is-literal-noun';
import { replaceMatches } from './replace-matches';
import type { Token } from './token';
import { tokenizeTranscript } from './tokenize-transcript';

interface Idiom {
  /** The accepted spellings at each position. */
  pattern: Set<string>[];
  tokens: Token[];
}

function parseIdiom(line: string): Idiom {
  const [source = '', replacement = ''] = line.split(' > ');
  const pattern = splitWords(source).map((words) => new Set([...words.split('|'), ...normalizeWord(words).split('|')]));
  return { pattern, tokens: tokenizeTranscript(replacement) };
}

function indexIdioms(): Map<string, Idiom[]> {
  const idioms = splitLines(`${IDIOMS};${FILLERS}`).map(parseIdiom);
  const idiomsByWord = new Map<string, Idiom[]>();
  for (const idiom of idioms.sort((left, right) => right.pattern.length - left.pattern.length)) {
    for (const word of idiom.pattern[0] ?? []) idiomsByWord.set(word, [...(idiomsByWord.get(word) ?? []), idiom]);
  }
  return idiomsByWord;
}

const IDIOMS_BY_FIRST_WORD = indexIdioms();

function findIdiom(words: string[], index: number): Idiom | undefined {
  return IDIOMS_BY_FIRST_WORD.get(words[index] ?? '')?.find(({ pattern }) =>
    pattern.every((spellings, offset) => spellings.has(words[index + offset] ?? '')),
  );
}

/** Removes fillers and swearing, and replaces uninflected slang, fixed phrases and spoken punctuation. */
export function replaceIdioms(tokens: Token[]): Token[] {
  const words = tokens.map((token) => token.text.toLowerCase());
  let pauseIndex: number | undefined;
  return replaceMatches(tokens, (index) => {
    const interjection = words[index] === ',' ? findIdiom(words, index + 1) : undefined;
    if (interjection?.tokens.length === 0 && words[index + 1 + interjection.pattern.length] === ',') {
      pauseIndex = index + interjection.pattern.length + 2;
      return { tokens: [], length: pauseIndex - index };
    }
    const idiom = isLiteralNoun(tokens, index) ? undefined : findIdiom(words, index);
    const token = tokens[index];
    if (!idiom) {
      return token && index === pauseIndex ? { tokens: [{ ...token, followsPause: true }], length: 1 } : undefined;
    }
    if (idiom.tokens.length === 0) pauseIndex = index + idiom.pattern.length;
    return { tokens: idiom.tokens, length: idiom.pattern.length };
  });
}
