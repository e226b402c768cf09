import { type Constituent, hasKey, hasRole, isClitic, isListSeparator } from '../phrases/constituent';
import { isConjunction, isFiniteVerb, isRelativePronoun, type Segment } from './clause';
import { listClauseStarts } from './list-clause-starts';

function splitSentences(parts: Constituent[]): Segment[] {
  const sentences: Segment[] = [];
  let sentenceParts: Constituent[] = [];
  for (const part of parts) {
    const previous = sentenceParts.at(-1);
    const isLeftByFiller = part.role === 'comma' && (!previous || isListSeparator(previous));
    if (part.role === 'terminator') {
      sentences.push({ parts: sentenceParts, punctuation: part });
      sentenceParts = [];
    } else if (!isLeftByFiller) {
      sentenceParts.push(part);
    }
  }
  return [...sentences, { parts: sentenceParts }];
}

/** A main clause that a relative clause interrupts resumes at its clitic: "tehly, čo prišli ráno, | sme vyniesli". */
function resumeInterruptedClause(parts: Constituent[], starts: number[]): number[] {
  const verbIndex = parts.findIndex(isFiniteVerb);
  const relativeStart = parts.slice(0, verbIndex).findIndex(isRelativePronoun);
  const [, , mainStart, ...laterStarts] = starts;
  if (relativeStart <= 0 || mainStart === undefined) return starts;
  const resumeIndex = parts.findIndex((part, index) => index > verbIndex && (isClitic(part) || isFiniteVerb(part)));
  return isClitic(parts[resumeIndex]) ? [0, relativeStart, resumeIndex, ...laterStarts] : starts;
}

/** Separates the opening phrase of each resumed clause from the clause before: "… | na obed, keď to zavädlo, sme …". */
function separateHosts(parts: Constituent[], starts: number[]): number[] {
  return starts.flatMap((start, clauseIndex) => {
    const isEmbedded = hasRole(parts[start], 'subordinator') && isClitic(parts[starts[clauseIndex + 1] ?? start]);
    const hostIndex = start - 1;
    if (!isEmbedded || hostIndex < 0 || hasRole(parts[hostIndex], 'comma')) return [start];
    return parts.slice(starts[clauseIndex - 1], hostIndex).some(isFiniteVerb) ? [hostIndex, start] : [start];
  });
}

/** Returns whether clause `clauseIndex` has its subject before a relative clause: "bager, čo tu stojí, | tečie". */
function isDelayedPredicate(parts: Constituent[], starts: number[], clauseIndex: number): boolean {
  const [subjectStart = 0, relativeStart = 0, start = 0] =
    clauseIndex < 2 ? [] : starts.slice(clauseIndex - 2, clauseIndex + 1);
  if (
    !isRelativePronoun(parts[relativeStart]) ||
    !isFiniteVerb(parts[start]) ||
    hasRole(parts[start + 1], 'auxiliary')
  ) {
    return false;
  }
  const earlierParts = parts.slice(subjectStart, relativeStart - 1);
  return !earlierParts.slice(earlierParts.findLastIndex((part) => part.role === 'comma') + 1).some(isFiniteVerb);
}

function splitSentence({ parts, punctuation }: Segment): Segment[] {
  const starts = separateHosts(parts, resumeInterruptedClause(parts, listClauseStarts(parts)));
  return starts.map((start, clauseIndex) => {
    const end = starts[clauseIndex + 1] ?? parts.length;
    const last = end > start ? parts[end - 1] : undefined;
    const comma = last?.role === 'comma' ? last : undefined;
    const precedesPlainAnd =
      hasKey(parts[end], 'a') && !isConjunction(parts[end + 1]) && !hasRole(parts[start], 'subordinator');
    const innerPunctuation = precedesPlainAnd ? undefined : comma;
    return {
      parts: parts.slice(start, comma ? end - 1 : end),
      punctuation: clauseIndex === starts.length - 1 ? punctuation : innerPunctuation,
      isResumed: start > 0 && (isClitic(parts[start]) || isDelayedPredicate(parts, starts, clauseIndex)),
    };
  });
}

/** Splits `parts`, with or without punctuation, into segments of at most one finite verb. */
export function splitSegments(parts: Constituent[]): Segment[] {
  return splitSentences(parts)
    .flatMap(splitSentence)
    .filter((segment) => !segment.parts.every(isConjunction));
}
