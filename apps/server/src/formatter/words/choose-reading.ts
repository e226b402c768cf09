import { listReadings } from '../dictionary/dictionary';
import { isPerfective } from '../dictionary/is-perfective';
import { normalizeWord } from '../dictionary/normalize-word';
import type { Reading, Role, Verb } from '../dictionary/reading';
import { HOMONYMS, type HomonymSense } from '../lexicon/homonyms';
import { hasNearbyRoot, type WordContext } from '../lexicon/word-context';
import { isPastForm, isPluralForm } from '../morphology/conjugate-verb';
import { getCase } from '../morphology/grammar';
import { hasKey, hasRole } from '../phrases/constituent';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import { createWordContext } from './nearby-words';
import type { Token } from './token';

const CONTEXT_WORD_COUNT = 12;
const PRENOMINAL_ROLES: Role[] = ['preposition', 'adjective', 'number'];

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

function calculateVerbScore(verb: Verb, previous: Token | undefined, next: Reading | undefined): number {
  const { form, verbClass } = verb;
  if (previous?.role === 'preposition') return -2;
  if (form === 'present.1sg' || (verbClass === 'weather' && isPluralForm(form))) return -1;

  // Without diacritics, "mali" is far more often the verb than the adjective "malí", and "má byt" is "má byť".
  const neighbourRoles = [previous?.role, next?.role];
  if (form === 'past.plural' && (neighbourRoles.includes('auxiliary') || verbClass === 'have')) return 3;
  if (form === 'infinitive' && ['have', 'modal'].includes(previous?.verb?.verbClass ?? '')) return 1;
  if (verb.spokenInfinitive === 'stať' && hasKey(previous, 'nic', 'sa', 'to')) return 1.5;

  const isFrequent = verbClass === 'go' || (verbClass === 'have' && !isPastForm(form));
  return Number(isFrequent || (verbClass === 'remain' && neighbourRoles.includes('clitic')));
}

function calculateAdjectiveScore(
  reading: Reading,
  previous: Token | undefined,
  nextReadings: readonly Reading[],
): number {
  const modifier = { ...reading, key: normalizeWord(reading.text) };
  if (nextReadings.some((next) => listAgreeingSlots([modifier], next).length > 0)) return 2.5;

  // Without diacritics, "tu" that opens a clause is the object "tú", because the adverb is mostly unstressed.
  const [next] = nextReadings;
  if (reading.text === 'tú')
    return Number(next?.role === 'auxiliary' || (next?.verb?.form === 'present.1pl' && isPerfective(next.verb)));

  const precedesNominal = nextReadings.some(({ role }) => role === 'noun' || role === 'adjective');
  return Number((precedesNominal && hasRole(previous, ...PRENOMINAL_ROLES)) || previous?.verb?.verbClass === 'be');
}

/** Scores how well `reading` fits between the tagged `previous` token and the readings of the next word. */
function calculateScore(reading: Reading, previous: Token | undefined, nextReadings: readonly Reading[]): number {
  if (reading.verb) return calculateVerbScore(reading.verb, previous, nextReadings[0]);

  const isInsidePhrase = hasRole(previous, ...PRENOMINAL_ROLES);
  if (reading.adjective) return calculateAdjectiveScore(reading, previous, nextReadings);
  // A correction follows a quantity or a pause, so "počkať" is the verb in "máme týždeň počkať".
  if (reading.role === 'correction' && !hasRole(previous, 'number', 'comma') && !previous?.noun?.unit) return -1;
  if (!reading.slots) return previous?.role === 'number' ? 2 : 0;

  // A person is never what a unit measures: "18 vriec | technik" has no genitive of "technika".
  if (previous?.noun?.unit && reading.noun?.category === 'person') return 3;

  if (previous?.adjective && listAgreeingSlots([previous], reading).length === 0) return -0.5;
  const freeCases = previous?.noun || isInsidePhrase ? ['nom', 'acc', 'ins', 'gen'] : ['nom', 'acc', 'ins'];
  const expectedCases = previous?.cases ?? (previous?.noun?.unit ? ['gen'] : freeCases);
  if (!reading.slots.some((slot) => expectedCases.includes(getCase(slot)))) return -1;
  return isInsidePhrase ? 2 : 0;
}

/** Chooses among the `candidates` for the word at `index`. A tie goes to the first in lexicon order. */
export function chooseReading(candidates: readonly Reading[], tokens: Token[], index: number): Reading | undefined {
  if (candidates.length <= 1) return candidates[0];

  const nextReadings = listReadings(tokens[index + 1]?.key ?? '');
  const scores = candidates.map((candidate) => calculateScore(candidate, tokens[index - 1], nextReadings));
  const reading = findHomonymSense(candidates, tokens, index) ?? candidates[scores.indexOf(Math.max(...scores))];
  if (!reading?.noun) return reading;

  // Without diacritics, several spellings of one noun fit: "okna" and "okná".
  const slots = candidates.flatMap((candidate) => (candidate.noun === reading.noun ? (candidate.slots ?? []) : []));
  return { ...reading, slots };
}
