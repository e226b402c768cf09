import type { Verb, VerbClass } from '../dictionary/reading';
import { isFutureTense } from '../dictionary/verb-predicates';
import { PRESENT_COPULA } from '../dictionary/verb-readings';
import { MODAL_ADJECTIVE_KEYS } from '../lexicon/function-words';
import { INFINITIVE_GOVERNORS } from '../lexicon/verb-valency';
import type { Constituent } from '../phrases/constituent';
import { hasWord, isFirstPerson, isInfinitive } from './clause';

const UNGOVERNED_INFINITIVE_COST = 3;
const MISSING_INFINITIVE_COST = 2.5;
const GOVERNING_CLASSES: VerbClass[] = ['modal', 'phase', 'plan', 'go', 'arrive', 'have'];

/** Returns whether the clause is incomplete without an infinitive: "budeme", "môže sa". */
function needsInfinitive(parts: Constituent[], verb: Verb): boolean {
  if (verb.verbClass === 'modal') return verb.spokenInfinitive !== 'vedieť';
  return verb.verbClass === 'be' && isFutureTense(verb) && (isFirstPerson(parts, verb) || hasWord({ parts }, 'sa'));
}

function canGovernInfinitive(parts: Constituent[], verb: Verb): boolean {
  if (verb.verbClass === 'be') {
    return verb.conjugation !== PRESENT_COPULA || hasWord({ parts }, ...MODAL_ADJECTIVE_KEYS);
  }
  return GOVERNING_CLASSES.includes(verb.verbClass) || INFINITIVE_GOVERNORS.includes(verb.conjugation.infinitive);
}

/** Returns the cost of an infinitive in `parts` that the finite `verb` cannot govern, or of one that it lacks. */
export function calculateInfinitiveCost(parts: Constituent[], verb: Verb): number {
  if (parts.some(isInfinitive)) return canGovernInfinitive(parts, verb) ? 0 : UNGOVERNED_INFINITIVE_COST;
  return needsInfinitive(parts, verb) ? MISSING_INFINITIVE_COST : 0;
}
