import type { AdjectiveForms } from '../morphology/decline-adjective';
import type { Reading } from './reading';

/** Returns a reading for each distinct form in `spokenForms`, which are written as the forms of `adjective`. */
export function listAdjectiveReadings(spokenForms: AdjectiveForms, adjective = spokenForms): Reading[] {
  return [...new Set(spokenForms)].map((text) => ({
    role: 'adjective',
    text,
    adjective,
    spokenAdjective: spokenForms,
  }));
}
