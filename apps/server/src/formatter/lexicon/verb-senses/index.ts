import { splitWords } from '../split-text';
import { GENERAL_SENSES } from './general-senses';
import { PLACING_SENSES } from './placing-senses';
import { SURFACE_SENSES } from './surface-senses';

/** Verbs whose standard equivalent depends on their arguments. The first match applies. */
export const VERB_SENSES = [...PLACING_SENSES, ...SURFACE_SENSES, ...GENERAL_SENSES].map(
  ([spokenVerbs, cue, standardVerb]) => ({ spokenVerbs: splitWords(spokenVerbs), cue, standardVerb }),
);
