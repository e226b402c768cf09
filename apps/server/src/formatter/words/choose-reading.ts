import { listReadings } from '../dictionary/dictionary';
import type { Reading } from '../dictionary/reading';
import { HOMONYMS, type HomonymSense } from '../lexicon/homonyms';
import { hasNearbyRoot, type WordContext } from '../lexicon/word-context';
import { calculateReadingScore } from './calculate-reading-score';
import { createWordContext } from './nearby-words';
import type { Token } from './token';

const CONTEXT_WORD_COUNT = 12;

function matchesSense({ nearbyRoots, hasCue }: HomonymSense, context: WordContext): boolean {
  if (nearbyRoots) return hasNearbyRoot(context, nearbyRoots);
  return hasCue?.(context) ?? true;
}

function findHomonymSense(candidates: readonly Reading[], tokens: Token[], index: number): Reading | undefined {
  const senses = candidates.map(({ noun }) => HOMONYMS.get(noun?.spoken.forms['nom.sg'] ?? '')).find(Boolean);
  if (!senses) return undefined;

  const context = createWordContext(tokens, index, CONTEXT_WORD_COUNT);
  const term = senses.find((sense) => matchesSense(sense, context))?.term;
  return candidates.find(({ noun }) => noun?.standard.forms['nom.sg'] === term);
}

/** Chooses among the `candidates` for the word at `index`. A tie goes to the first in lexicon order. */
export function chooseReading(candidates: readonly Reading[], tokens: Token[], index: number): Reading | undefined {
  if (candidates.length <= 1) return candidates[0];

  const nextReadings = listReadings(tokens[index + 1]?.key ?? '');
  const scores = candidates.map((candidate) => calculateReadingScore(candidate, tokens[index - 1], nextReadings));
  const reading = findHomonymSense(candidates, tokens, index) ?? candidates[scores.indexOf(Math.max(...scores))];
  if (!reading?.noun) return reading;

  // Without diacritics, several spellings of one noun fit: "okna" and "okná".
  const slots = candidates.flatMap((candidate) => (candidate.noun === reading.noun ? (candidate.slots ?? []) : []));
  return { ...reading, slots };
}
