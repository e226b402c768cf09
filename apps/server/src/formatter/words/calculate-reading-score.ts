import { isPerfective } from '../dictionary/is-perfective';
import { normalizeWord } from '../dictionary/normalize-word';
import type { Reading, Role, Verb } from '../dictionary/reading';
import { hasClass } from '../dictionary/verb-predicates';
import { isPastForm, isPluralForm } from '../morphology/conjugate-verb';
import { type GrammaticalCase, hasCase } from '../morphology/grammar';
import { hasKey, hasRole } from '../phrases/constituent';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import type { Token } from './token';

const PRENOMINAL_ROLES: Role[] = ['preposition', 'adjective', 'number'];

/** Only the order of the scores matters. */
const SCORE = {
  verbAfterPreposition: -2,
  unlikely: -1,
  disagreeingNoun: -0.5,
  neutral: 0,
  likely: 1,
  fixedPhrase: 1.5,
  insidePhrase: 2,
  agreeingAdjective: 2.5,
  certain: 3,
};

function calculateVerbScore(verb: Verb, previous: Token | undefined, next: Reading | undefined): number {
  const { form, verbClass } = verb;
  if (previous?.role === 'preposition') return SCORE.verbAfterPreposition;
  if (form === 'present.1sg' || (verbClass === 'weather' && isPluralForm(form))) return SCORE.unlikely;

  // Without diacritics, "mali" is far more often the verb than the adjective "malí", and "má byt" is "má byť".
  const neighbourRoles = [previous?.role, next?.role];
  if (form === 'past.plural' && (neighbourRoles.includes('auxiliary') || verbClass === 'have')) return SCORE.certain;
  if (form === 'infinitive' && hasClass(previous?.verb, 'have', 'modal')) return SCORE.likely;
  if (verb.spokenInfinitive === 'stať' && hasKey(previous, 'nic', 'sa', 'to')) return SCORE.fixedPhrase;

  const isFrequent = verbClass === 'go' || (verbClass === 'have' && !isPastForm(form));
  const isRemainder = verbClass === 'remain' && neighbourRoles.includes('clitic');
  return isFrequent || isRemainder ? SCORE.likely : SCORE.neutral;
}

/** Without diacritics, "tu" that opens a clause is the object "tú", because the adverb is mostly unstressed. */
function calculateDemonstrativeScore(next: Reading | undefined): number {
  const precedesPlan = next?.verb?.form === 'present.1pl' && isPerfective(next.verb);
  return next?.role === 'auxiliary' || precedesPlan ? SCORE.likely : SCORE.neutral;
}

function calculateAdjectiveScore(
  reading: Reading,
  previous: Token | undefined,
  nextReadings: readonly Reading[],
): number {
  const modifier = { ...reading, key: normalizeWord(reading.text) };
  if (nextReadings.some((next) => listAgreeingSlots([modifier], next).length > 0)) return SCORE.agreeingAdjective;
  if (reading.text === 'tú') return calculateDemonstrativeScore(nextReadings[0]);

  const precedesNominal = nextReadings.some(({ role }) => role === 'noun' || role === 'adjective');
  const isInsidePhrase = precedesNominal && hasRole(previous, ...PRENOMINAL_ROLES);
  return isInsidePhrase || hasClass(previous?.verb, 'be') ? SCORE.likely : SCORE.neutral;
}

/** Returns the cases that a noun can have after `previous`. */
function listExpectedCases(previous: Token | undefined): GrammaticalCase[] {
  if (previous?.cases) return previous.cases;
  if (previous?.noun?.unit) return ['gen'];
  return previous?.noun || hasRole(previous, ...PRENOMINAL_ROLES)
    ? ['nom', 'acc', 'ins', 'gen']
    : ['nom', 'acc', 'ins'];
}

function calculateNounScore(reading: Reading, previous: Token | undefined): number {
  // A person is never what a unit measures: "18 vriec | technik" has no genitive of "technika".
  if (previous?.noun?.unit && reading.noun?.category === 'person') return SCORE.certain;
  if (previous?.adjective && listAgreeingSlots([previous], reading).length === 0) return SCORE.disagreeingNoun;
  if (!hasCase(reading.slots, ...listExpectedCases(previous))) return SCORE.unlikely;
  return hasRole(previous, ...PRENOMINAL_ROLES) ? SCORE.insidePhrase : SCORE.neutral;
}

/** Scores how well `reading` fits between the tagged `previous` token and the readings of the next word. */
export function calculateReadingScore(
  reading: Reading,
  previous: Token | undefined,
  nextReadings: readonly Reading[],
): number {
  if (reading.verb) return calculateVerbScore(reading.verb, previous, nextReadings[0]);
  if (reading.adjective) return calculateAdjectiveScore(reading, previous, nextReadings);
  if (reading.slots) return calculateNounScore(reading, previous);

  // A correction follows a quantity or a pause, so "počkať" is the verb in "máme týždeň počkať".
  if (reading.role === 'correction' && !hasRole(previous, 'number', 'comma') && !previous?.noun?.unit) {
    return SCORE.unlikely;
  }
  return previous?.role === 'number' ? SCORE.insidePhrase : SCORE.neutral;
}
