import { ACTIVE_FORMS, conjugateVerb, type Conjugation, negateVerb, type VerbForm } from '../morphology/conjugate-verb';
import type { Reading, Verb, VerbClass } from './reading';

function listFormReadings(spokenConjugation: Conjugation, verb: Omit<Verb, 'form'>): Reading[] {
  const { verbClass, conjugation, spokenInfinitive, isNegated, isUnlisted } = verb;
  return ACTIVE_FORMS.map((form) => ({
    role: 'verb',
    text: spokenConjugation[form],
    // A spread with an added field would be slower, for the reason given at `createToken`.
    verb: { verbClass, conjugation, spokenInfinitive, form, isNegated, isUnlisted },
  }));
}

/** Returns a reading for each finite form and the infinitive of a verb that is written as `standardInfinitive`. */
export function listVerbReadings(
  spokenInfinitive: string,
  standardInfinitive: string,
  verbClass: VerbClass,
): Reading[] {
  const conjugation = conjugateVerb(standardInfinitive);
  const spokenConjugation = spokenInfinitive === standardInfinitive ? conjugation : conjugateVerb(spokenInfinitive);
  return listFormReadings(spokenConjugation, {
    verbClass,
    conjugation,
    spokenInfinitive,
    isNegated: false,
    isUnlisted: false,
  });
}

/** Returns the negation of a verb reading, and nothing for any other reading. */
export function listNegatedReadings({ text, verb }: Reading): Reading[] {
  return verb ? [{ role: 'verb', text: negateVerb(text), verb: { ...verb, isNegated: true } }] : [];
}

/** A verb in "-ieť" is mostly intransitive ("hrdzavieť"), and one with "od-" or "de-" removes ("demontovať"). */
function guessVerbClass(infinitive: string): VerbClass {
  if (/[^r]ieť$/.test(infinitive)) return 'personal';
  return /^(?:od|de)/.test(infinitive) ? 'remove' : 'process';
}

export function listUnlistedVerbReadings(conjugation: Conjugation): Reading[] {
  const { infinitive } = conjugation;
  return listFormReadings(conjugation, {
    verbClass: guessVerbClass(infinitive),
    conjugation,
    spokenInfinitive: infinitive,
    isNegated: false,
    isUnlisted: true,
  });
}

/** The present tense of "byť". The conjugation of "byť" itself holds the future tense in those forms. */
export const PRESENT_COPULA = {
  ...conjugateVerb('byť'),
  'present.1sg': 'som',
  'present.1pl': 'sme',
  'present.3sg': 'je',
  'present.3pl': 'sú',
};

export function createPresentCopula(form: VerbForm): Verb {
  return { verbClass: 'be', conjugation: PRESENT_COPULA, spokenInfinitive: 'byť', form, isNegated: false };
}

export const PRESENT_COPULA_READINGS = (['present.3sg', 'present.3pl'] as const).map((form): Reading => ({
  role: 'verb',
  text: PRESENT_COPULA[form],
  verb: createPresentCopula(form),
}));
