import { splitWords } from './split-text';

/** Transitive verbs that are complete without an object, and so never share that of the clause before. */
export const OBJECTLESS_VERBS =
  /^(?:pracovať|robiť|(?:po)?(?:uprat|zamiesť|zametať|vysávať)|čakať|počkať|volať|zavolať|zamknúť|vetrať|vyvetrať|kúriť|pomáhať|povedať|zistiť)/;

/** Verbs that have an impersonal form but never an object. */
export const INTRANSITIVE_WORK_VERBS = ['pokračovať', 'pracovať', 'pomáhať', 'telefonovať', 'rokovať'];

/** Verbs that can govern an infinitive although their class cannot. */
export const INFINITIVE_GOVERNORS = splitWords(`
  dať dávať nechať pomôcť pomáhať chodiť skočiť odbehnúť zabehnúť povoliť dovoliť zakázať rozhodnúť skúšať zostať
  zostávať stačiť poslať
`);

export const LINKING_VERBS = /^(?:byť|mať|z?ostať|z?ostávať|stáť|ležať|nechať|nájsť|vyzerať|chcieť)$/;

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
