import { DECLENSION_CLASSES, type DeclensionClass } from '../lexicon/declension-classes';
import { createGenitivePlural } from './genitive-plural';
import { getSuffixForms } from './get-suffix-forms';
import { createForms, createSlot, type Gender, getCase, type Slot, SLOTS } from './grammar';
import { appendEnding, appendRhythmicEnding } from './syllables';

/** The options in a lexicon word's parentheses. A flag has an empty value. */
export type WordOptions = Partial<Record<string, string>>;

export interface Declension {
  gender: Gender;
  forms: Record<Slot, string>;
  /** Other endings that speakers use. They are recognised and never generated. */
  variants: [Slot, string][];
}

const CLASS_BY_ENDING: [RegExp, DeclensionClass][] = [
  [/ie$/, 'vysvedčenie'],
  [/(?:o|[ie]um)$/, 'mesto'],
  [/e$/, 'srdce'],
  [/[cčšžjňľďťi]a$/, 'ulica'],
  [/a$/, 'žena'],
  [/sť$/, 'kosť'],
  [/(?:áž|áreň|ť|ď)$/, 'dlaň'],
  [/(?:[cčšžjňľ]|ár|ier)$/, 'stroj'],
];

function getDeclensionClass(lemma: string, options: WordOptions): DeclensionClass {
  const explicitClass = Object.keys(options).find((name): name is DeclensionClass => name in DECLENSION_CLASSES);
  if (explicitClass) return explicitClass;
  if ('person' in options && !lemma.endsWith('ka')) return lemma.endsWith('a') ? 'hrdina' : 'chlap';
  return CLASS_BY_ENDING.find(([ending]) => ending.test(lemma))?.[1] ?? 'dub';
}

/** The suffix "-ok" or "-ec" after another syllable: "pies-ok", "val-ec". */
const MOBILE_VOWEL_SUFFIX = /[aäeiouyáéíóúýôrĺŕ].*[^aeiou](?:ok|ec)$/;
/** Roots that only look like that suffix: "odtok", "odtoku". */
const STABLE_VOWEL_ROOT = /(?:blok|[dzoýv]tok)$/;
const NOMINATIVE_ENDING = /(?:ie|[aeoyá]|(?<=[ie])um)$/;

function getStem(lemma: string): string {
  const hasMobileVowel = MOBILE_VOWEL_SUFFIX.test(lemma) && !STABLE_VOWEL_ROOT.test(lemma);
  return hasMobileVowel ? lemma.replace(/[oe]([kc])$/, '$1') : lemma.replace(NOMINATIVE_ENDING, '');
}

/** Returns whether the instrumental plural ends in -ami instead of -mi: "zvyškami", "trámami". */
function needsLinkingVowel(lemma: string, stem: string): boolean {
  return stem.length < lemma.length || /(?:m|st)$/.test(stem);
}

function listVariants(gender: Gender, stem: string): [Slot, string][] {
  if (gender === 'masculine') {
    return [
      ['gen.sg', `${stem}a`],
      ['gen.sg', `${stem}u`],
      ['loc.sg', appendEnding(stem, 'e')],
      ['ins.pl', `${stem}ami`],
    ];
  }
  if (gender === 'animate' || !/[^aeiouáíú]k$/.test(stem)) return [];
  return ['iek', 'ok', 'ek'].map((ending) => ['gen.pl', appendEnding(stem.slice(0, -1), ending)]);
}

/** Returns `slot`, or its plural for a noun that has no singular. */
export function getInflectedSlot(slot: Slot, options: WordOptions): Slot {
  return 'plural' in options ? createSlot(getCase(slot), true) : slot;
}

/** Declines `lemma` by the class that `options` names or that its ending implies. */
export function declineNoun(lemma: string, options: WordOptions = {}): Declension {
  const declensionClass = getDeclensionClass(lemma, options);
  const { gender, endings } = DECLENSION_CLASSES[declensionClass];
  const stem = options.stem ?? getStem(lemma);
  const explicitForms: WordOptions = { ...getSuffixForms(declensionClass, stem), ...options };

  function createForm(slot: Slot): string {
    const explicitForm = explicitForms[slot === 'acc.pl' && gender !== 'animate' ? 'nom.pl' : slot];
    if (explicitForm) return explicitForm;
    const isLemmaSlot = slot === 'nom.sg' || (slot === 'acc.sg' && gender === 'neuter');
    if (isLemmaSlot || 'indeclinable' in options) return lemma;
    const ending = endings[SLOTS.indexOf(slot)] ?? '';
    if (ending === 'mi' && needsLinkingVowel(lemma, stem)) return `${stem}ami`;
    if (slot === 'gen.pl') return ending === '' ? createGenitivePlural(stem) : appendEnding(stem, ending);
    // The rhythmic law does not apply to this class: "státia".
    if (declensionClass === 'vysvedčenie') return stem + ending;
    return ending === '' ? lemma : appendRhythmicEnding(stem, ending);
  }

  const forms = createForms((slot) => createForm(getInflectedSlot(slot, options)));
  return { gender, forms, variants: 'indeclinable' in options ? [] : listVariants(gender, stem) };
}
