import { attachPostposedAdjectives } from './clauses/attach-postposed-adjectives';
import { attachSurplusGenitives } from './clauses/attach-surplus-genitives';
import { type ClassifiedClause, classifyClauses } from './clauses/classify-clauses';
import { mergeQuantities } from './clauses/merge-quantities';
import { parseClauses } from './clauses/parse-clauses';
import { resolveRelativePronouns } from './clauses/resolve-relative-pronouns';
import { splitSegments } from './clauses/split-segments';
import { applyCorrections } from './phrases/apply-corrections';
import { attachAttributes } from './phrases/attach-attributes';
import type { Constituent } from './phrases/noun-phrase';
import { parseNounPhrases } from './phrases/parse-noun-phrases';
import { rebindQuantities } from './phrases/rebind-quantities';
import { parseClockTimes } from './words/parse-clock-times';
import { parseNumbers } from './words/parse-numbers';
import { replaceIdioms } from './words/replace-idioms';
import { resolveFunctionWords } from './words/resolve-function-words';
import { tagWords } from './words/tag-words';
import type { Token } from './words/token';
import { tokenize } from './words/tokenize';

export function parseWords(transcript: string): Token[] {
  const tokens = parseNumbers(replaceIdioms(tokenize(transcript)));
  return resolveFunctionWords(tagWords(parseClockTimes(tokens), transcript));
}

export function parsePhrases(transcript: string): Constituent[] {
  return attachAttributes(rebindQuantities(applyCorrections(parseNounPhrases(parseWords(transcript)))));
}

export function parseTranscript(transcript: string): ClassifiedClause[] {
  const segments = splitSegments(parsePhrases(transcript))
    .map(attachPostposedAdjectives)
    .map(mergeQuantities)
    .map(attachSurplusGenitives);
  return classifyClauses(parseClauses(resolveRelativePronouns(segments)));
}
