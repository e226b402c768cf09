import { type Constituent, hasRole, isArgument, isNounPhrase } from '../phrases/noun-phrase';
import { isConjunction, isFiniteVerb, type Segment } from './clause';
import { findClauseStart } from './find-clause-start';

function splitSentences(parts: Constituent[]): Segment[] {
  const sentences: Segment[] = [];
  let sentenceParts: Constituent[] = [];
  for (const part of parts) {
    if (part.role === 'terminator') {
      sentences.push({ parts: sentenceParts, punctuation: part });
      sentenceParts = [];
    } else if (
      part.role !== 'comma' ||
      (sentenceParts.length > 0 && !hasRole(sentenceParts.at(-1), 'comma') && !isConjunction(sentenceParts.at(-1)))
    ) {
      // The other commas are what removed fillers left.
      sentenceParts.push(part);
    }
  }
  return [...sentences, { parts: sentenceParts }];
}

/** Returns the length of a verbless heading before the first clause: "fasáda východná strana | ráno sme …". */
function findHeadingLength(parts: Constituent[], verbIndex: number): number {
  const cliticIndex = parts
    .slice(0, verbIndex + 2)
    .findIndex((part) => hasRole(part, 'auxiliary', 'clitic') || part.key === 'tu');
  const hostIndex = cliticIndex - 1;
  if (hostIndex !== verbIndex && !hasRole(parts[hostIndex], 'timeAdverb')) return 0;

  const heading = parts.slice(0, hostIndex);
  const hasTopic = heading.some((part) =>
    hostIndex === verbIndex && parts[cliticIndex]?.key !== 'tu' ? isNounPhrase(part) : isArgument(part, 'nom'),
  );
  return hasTopic ? heading.findLastIndex((part) => !isConjunction(part)) + 1 : 0;
}

function listClauseStarts(parts: Constituent[]): number[] {
  const verbs = parts.flatMap((part, index) => (isFiniteVerb(part) ? [{ verb: part, index }] : []));
  const starts = [0];
  for (const [position, { verb, index }] of verbs.entries()) {
    const gapStart = (verbs[position - 1]?.index ?? -1) + 1;
    const gap = {
      before: parts.slice(starts.at(-1), gapStart),
      parts: parts.slice(gapStart, index),
      verb,
      after: parts.slice(index + 1, verbs[position + 1]?.index),
    };
    starts.push(position === 0 ? findHeadingLength(parts, index) : gapStart + findClauseStart(gap));
  }
  return starts;
}

function splitSentence({ parts, punctuation }: Segment): Segment[] {
  const starts = listClauseStarts(parts);
  return starts.map((start, position) => {
    const segmentParts = parts.slice(start, starts[position + 1]);
    const last = segmentParts.at(-1);
    const comma = last?.role === 'comma' ? last : undefined;
    return {
      parts: comma ? segmentParts.slice(0, -1) : segmentParts,
      punctuation: position === starts.length - 1 ? punctuation : comma,
    };
  });
}

/** Splits `parts`, with or without punctuation, into segments of at most one finite verb. */
export function splitSegments(parts: Constituent[]): Segment[] {
  return splitSentences(parts)
    .flatMap(splitSentence)
    .filter((segment) => !segment.parts.every(isConjunction));
}
