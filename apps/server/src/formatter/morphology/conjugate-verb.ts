import { CONJUGATION_CLASSES, IRREGULAR_VERBS, VERB_PREFIXES } from '../lexicon/conjugation-classes';
import type { Agreement } from './grammar';
import { appendRhythmicEnding } from './syllables';

/** The forms that are read as a verb. The passive participle is read as an adjective. */
export const ACTIVE_FORMS = [
  'infinitive',
  'past.masculine',
  'past.feminine',
  'past.neuter',
  'past.plural',
  'present.1sg',
  'present.1pl',
  'present.3sg',
  'present.3pl',
] as const;

export type VerbForm = (typeof ACTIVE_FORMS)[number] | 'participle';

export type Conjugation = Record<VerbForm, string>;

const PARTS_BY_ROOT = new Map(IRREGULAR_VERBS.map(([root, ...parts]) => [root, parts]));
/** Up to two prefixes: "po-za". */
const PREFIX_SEQUENCE = new RegExp(`^(?:${VERB_PREFIXES.join('|')}){0,2}$`);

/** Returns the masculine past, the third persons of the present and the passive participle. */
function listPrincipalParts(infinitive: string): string[] {
  for (let prefixLength = 0; prefixLength < infinitive.length; prefixLength++) {
    const prefix = infinitive.slice(0, prefixLength);
    const parts = PARTS_BY_ROOT.get(infinitive.slice(prefixLength));
    if (parts && PREFIX_SEQUENCE.test(prefix)) return parts.map((part) => prefix + part);
  }

  const [suffix = '', ...endings] = CONJUGATION_CLASSES.find(([ending = '']) => infinitive.endsWith(ending)) ?? [];
  const stem = infinitive.slice(0, -suffix.length);
  // The third-person ending -ia is exempt from the rhythmic law ("kúpia"), and is -a after j ("napoja").
  return endings.map((ending) =>
    ending === 'ia' ? `${stem}ia`.replace(/jia$/, 'ja') : appendRhythmicEnding(stem, ending),
  );
}

/** `principalParts` are the masculine past, the third persons of the present and the passive participle. */
export function createConjugation(infinitive: string, principalParts: string[]): Conjugation {
  const [past = '', singular = '', plural = '', participle = ''] = principalParts;
  const pastStem = past === 'bol' ? past : past.replace(/ol$/, 'l').replace(/šiel$/, 'šl');
  return {
    infinitive,
    participle,
    'past.masculine': past,
    'past.feminine': `${pastStem}a`,
    'past.neuter': `${pastStem}o`,
    'past.plural': `${pastStem}i`,
    'present.1sg': `${singular}m`,
    'present.1pl': `${singular}me`,
    'present.3sg': singular,
    'present.3pl': plural,
  };
}

export function conjugateVerb(infinitive: string): Conjugation {
  return createConjugation(infinitive, listPrincipalParts(infinitive));
}

/** Prefixes "ne", which contracts with the forms of "ísť": "nešiel", "nejde". */
export function negateVerb(text: string): string {
  return `ne${text.replace(/^iš/, 'š').replace(/^id(?=[eú])/, 'jd')}`;
}

export function isPastForm(form: VerbForm): boolean {
  return form.startsWith('past');
}

export function isPluralForm(form: VerbForm): boolean {
  return form === 'past.plural' || form.endsWith('pl');
}

/** Returns whether `form` is that of a verb without a subject: "pršalo", "prší". */
export function isImpersonalForm(form: VerbForm | undefined): boolean {
  return form === 'past.neuter' || form === 'present.3sg';
}

/** Returns the third-person form for a subject. A genitive subject ("8 vriec") takes the neuter singular. */
export function getAgreeingForm({ gender, slot }: Agreement, isPast: boolean): VerbForm {
  if (slot === 'nom.pl') return isPast ? 'past.plural' : 'present.3pl';
  if (!isPast) return 'present.3sg';
  if (slot !== 'nom.sg') return 'past.neuter';
  return `past.${gender === 'animate' ? 'masculine' : gender}`;
}
