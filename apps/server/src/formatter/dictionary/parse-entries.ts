import { splitLines, splitList, splitWords } from '../lexicon/split-text';
import type { WordOptions } from '../morphology/decline-noun';

/** One lexicon word with its context, written as `modifiers head(options) [tail]`. */
export interface Expression {
  modifiers: string[];
  head: string;
  /** Words after the head that never inflect. */
  tail: string;
  options: WordOptions;
}

/** One lexicon entry, written as `standard = synonym, synonym < slang, slang`. */
export interface Entry {
  standard: Expression;
  /** Formal alternatives, which stay in the text. */
  synonyms: Expression[];
  /** Words that `standard` replaces in the text. */
  slang: Expression[];
}

/** Captures the words, the options in parentheses and the tail in brackets. */
const EXPRESSION_PATTERN = /^([^([]+)(?:\((.*)\))?\s*(?:\[(.*)\])?$/;
const MULTILINE_OPTIONS = /\([^)\n]*\n[^)]*\)/g;

function parseExpression(text: string): Expression {
  const [, words = '', optionList = '', tail = ''] = EXPRESSION_PATTERN.exec(text) ?? [];
  const modifiers = splitWords(words);
  const head = modifiers.pop();
  if (!head) throw new Error(`lexicon expression "${text}" does not match "modifiers head(options) [tail]"`);

  const options: WordOptions = {};
  for (const option of splitWords(optionList)) {
    const [name = '', value = ''] = option.split('=');
    options[name] = value;
  }
  return { modifiers, head, tail, options };
}

export function parseEntries(text: string): Entry[] {
  const lines = splitLines(text.replace(MULTILINE_OPTIONS, (options) => options.replaceAll('\n', ' ')));
  return lines.map((line) => {
    const [formalPart = '', slangList = ''] = line.split(' < ');
    const [standard = '', synonymList = ''] = formalPart.split(' = ');
    return {
      standard: parseExpression(standard),
      synonyms: splitList(synonymList, /,/).map(parseExpression),
      slang: splitList(slangList, /,/).map(parseExpression),
    };
  });
}

/** Returns the standard expression of `entry`, its synonyms, then its slang. */
export function listExpressions({ standard, synonyms, slang }: Entry): Expression[] {
  return [standard, ...synonyms, ...slang];
}
