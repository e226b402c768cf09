import { DECLENSION_CLASSES, type DeclensionClass } from '../lexicon/declension-classes';
import { createGenitivePlural } from './genitive-plural';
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

function getStem(lemma: string): string {
  const hasMobileVowel = /[aäeiouyáéíóúýôrĺŕ].*[^aeiou](?:ok|ec)$/.test(lemma) && !/(?:blok|[dzoýv]tok)$/.test(lemma);
  if (!hasMobileVowel) return lemma.replace(/(?:ie|[aeoyá]|(?<=[ie])um)$/, '');
  return lemma.slice(0, -2) + lemma.slice(-1);
}

/** Returns the forms in which a suffix departs from its declension class. */
function getSuffixForms(declensionClass: DeclensionClass, stem: string): Partial<Record<Slot, string>> {
  if (declensionClass === 'chlap') {
    const plural = stem.endsWith('teľ') ? appendEnding(stem, 'ia') : appendEnding(stem.replace(/k$/, 'c'), 'i');
    return { 'nom.pl': stem.endsWith('g') ? `${stem}ovia` : plural };
  }
  if (declensionClass === 'hrdina' && stem.endsWith('c')) return { 'nom.pl': `${stem}ovia` };
  if (declensionClass === 'dub') {
    return {
      ...(/(?:[íáč]k|ček|[nľ]ik|iak|or|er)$/.test(stem) && { 'gen.sg': `${stem}a` }),
      ...(/[kgh]$/.test(stem) && { 'loc.sg': `${stem}u` }),
      ...(/(?:el|[eé]r)$/.test(stem) && { 'loc.sg': `${stem}i` }),
    };
  }
  if (declensionClass === 'mesto' && /[ie]$/.test(stem)) return { 'loc.sg': `${stem}u`, 'gen.pl': `${stem}í` };
  if (declensionClass === 'mesto' && /[kgh]$/.test(stem)) return { 'loc.sg': `${stem}u` };
  if (declensionClass !== 'ulica') return {};
  if (stem.endsWith('i')) return { 'gen.pl': `${stem}í`, 'dat.pl': `${stem}ám`, 'loc.pl': `${stem}ách` };
  return /[ňšžľj]$/.test(stem) ? { 'gen.pl': appendEnding(stem, 'í') } : {};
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
    if (slot === 'nom.sg' || (slot === 'acc.sg' && gender === 'neuter') || 'indeclinable' in options) return lemma;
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
