import { attachPostposedAdjectives } from './clauses/attach-postposed-adjectives';
import { attachSurplusGenitives } from './clauses/attach-surplus-genitives';
import { type ClassifiedClause, classifyClauses } from './clauses/classify-clauses';
import { mergeQuantities } from './clauses/merge-quantities';
import { parseClauses } from './clauses/parse-clauses';
import { resolveRelativePronouns } from './clauses/resolve-relative-pronouns';
import { separateLeadingConditions } from './clauses/separate-leading-conditions';
import { splitSegments } from './clauses/split-segments';
import { applyCorrections } from './phrases/apply-corrections';
import { attachAttributes } from './phrases/attach-attributes';
import type { Constituent } from './phrases/constituent';
import { parseNounPhrases } from './phrases/parse-noun-phrases';
import { rebindQuantities } from './phrases/rebind-quantities';
import { applyWordCorrections } from './words/apply-word-corrections';
import { joinQuantityWords } from './words/join-quantity-words';
import { parseClockTimes } from './words/parse-clock-times';
import { parseNumbers } from './words/parse-numbers';
import { replaceIdioms } from './words/replace-idioms';
import { replacePhrasalVerbs } from './words/replace-phrasal-verbs';
import { resolveCopulas } from './words/resolve-copulas';
import { resolveFunctionWords } from './words/resolve-function-words';
import { resolveMultipliers } from './words/resolve-multipliers';
import { restoreOmittedNouns } from './words/restore-omitted-nouns';
import { restoreOmittedVerbs } from './words/restore-omitted-verbs';
import { tagWords } from './words/tag-words';
import type { Token } from './words/token';
import { tokenizeTranscript } from './words/tokenize-transcript';

export function parseWords(transcript: string): Token[] {
  const spokenTokens = tokenizeTranscript(transcript);
  const tokens = parseNumbers(replaceIdioms(joinQuantityWords(spokenTokens)));
  const stages = [
    resolveMultipliers,
    applyWordCorrections,
    replacePhrasalVerbs,
    resolveFunctionWords,
    resolveCopulas,
    restoreOmittedNouns,
    restoreOmittedVerbs,
  ];
  return stages.reduce((words, applyStage) => applyStage(words), tagWords(parseClockTimes(tokens), spokenTokens));
}

export function groupPhrases(words: Token[]): Constituent[] {
  return attachAttributes(rebindQuantities(applyCorrections(parseNounPhrases(words))));
}

export function parsePhrases(transcript: string): Constituent[] {
  return groupPhrases(parseWords(transcript));
}

export function parseTranscript(transcript: string): ClassifiedClause[] {
  const segments = splitSegments(parsePhrases(transcript))
    .map(attachPostposedAdjectives)
    .map(mergeQuantities)
    .map(attachSurplusGenitives);
  return classifyClauses(parseClauses(separateLeadingConditions(resolveRelativePronouns(segments))));
}
