import { conjugateVerb, type VerbForm } from '../morphology/conjugate-verb';
import type { Reading, VerbClass } from './reading';

/** Returns a reading for each finite form and the infinitive of a verb that is written as `standardInfinitive`. */
export function listVerbReadings(
  spokenInfinitive: string,
  standardInfinitive: string,
  verbClass: VerbClass,
): Reading[] {
  const conjugation = conjugateVerb(standardInfinitive);
  const spokenConjugation = spokenInfinitive === standardInfinitive ? conjugation : conjugateVerb(spokenInfinitive);
  return (Object.entries(spokenConjugation) as [VerbForm, string][])
    .filter(([form]) => form !== 'participle')
    .map(([form, text]) => ({
      role: 'verb',
      text,
      verb: { verbClass, conjugation, spokenInfinitive, form, isNegated: false },
    }));
}

/** The present tense of "byť". The conjugation of "byť" itself holds the future tense in those forms. */
export const PRESENT_COPULA = { ...conjugateVerb('byť'), 'present.3sg': 'je', 'present.3pl': 'sú' };

const NECESSITY = { ...PRESENT_COPULA, infinitive: 'treba', 'present.3sg': 'treba' };

export const DEFECTIVE_VERB_READINGS = (
  [
    ['be', PRESENT_COPULA, 'present.3sg'],
    ['be', PRESENT_COPULA, 'present.3pl'],
    ['plan', NECESSITY, 'present.3sg'],
  ] as const
).map(([verbClass, conjugation, form]): Reading => ({
  role: 'verb',
  text: conjugation[form],
  verb: { verbClass, conjugation, spokenInfinitive: conjugation.infinitive, form, isNegated: false },
}));
