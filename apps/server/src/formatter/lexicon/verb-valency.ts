import { splitWords } from './split-text';

/** Transitive verbs that are complete without an object. "uprat" starts both "upratať" and "upratovať". */
export const OPTIONAL_OBJECT_VERB_STARTS = splitWords(`
  pracovať robiť uprat pouprat zamiesť pozamiesť zametať pozametať vysávať povysávať čakať počkať volať zavolať zamknúť
  vetrať vyvetrať kúriť pomáhať povedať zistiť
`);

/** Verbs that have an impersonal form but never an object. */
export const INTRANSITIVE_WORK_VERBS = ['pokračovať', 'pracovať', 'pomáhať', 'telefonovať', 'rokovať'];

/** Verbs that can govern an infinitive although their class cannot. */
export const INFINITIVE_GOVERNORS = splitWords(`
  dať dávať nechať pomôcť pomáhať chodiť skočiť odbehnúť zabehnúť povoliť dovoliť zakázať rozhodnúť skúšať zostať
  zostávať stačiť poslať
`);

/** Verbs after which an adjective can be the predicate. */
export const LINKING_VERBS = splitWords('byť mať ostať zostať ostávať zostávať stáť ležať nechať nájsť vyzerať chcieť');

/** Verbs whose form with "sa" would not be a passive: "stratil sa", "dostal sa". */
export const LEXICAL_REFLEXIVE_VERBS = ['chcieť', 'stratiť', 'dostať'];

/** Verbs that a diary writes with a passive participle, often because "ukázalo sa" or "vrátili sa" is ambiguous. */
export const PARTICIPLE_PASSIVE_VERBS = splitWords(`
  ukázať vrátiť oprieť prevziať oznámiť nahlásiť objednať doobjednať zavolať privolať poslať odovzdať upozorniť
`);

/** Verbs whose object pronoun more often refers to a person than to an inanimate noun. */
export const PERSON_OBJECT_VERBS = splitWords(`
  viezť odviezť zaviezť ošetriť poslať upozorniť poučiť pustiť zavolať pochváliť pokarhať napomenúť prepustiť preškoliť
  zaškoliť informovať poprosiť požiadať vystriedať zastúpiť
`);
