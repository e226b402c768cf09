export const CASES = ['nom', 'gen', 'dat', 'acc', 'loc', 'ins'] as const;

export type GrammaticalCase = (typeof CASES)[number];

/** `animate` is the masculine gender of persons. */
export type Gender = 'masculine' | 'animate' | 'feminine' | 'neuter';

/** One cell of a declension table. */
export type Slot = `${GrammaticalCase}.${'sg' | 'pl'}`;

export interface Agreement {
  gender: Gender;
  slot: Slot;
}

/** The agreement of a verb that has no subject: "pršalo", "pracovalo sa". */
export const IMPERSONAL_AGREEMENT: Agreement = { gender: 'neuter', slot: 'nom.sg' };

const SLOTS_BY_CASE: Record<GrammaticalCase, { singular: Slot; plural: Slot }> = {
  nom: { singular: 'nom.sg', plural: 'nom.pl' },
  gen: { singular: 'gen.sg', plural: 'gen.pl' },
  dat: { singular: 'dat.sg', plural: 'dat.pl' },
  acc: { singular: 'acc.sg', plural: 'acc.pl' },
  loc: { singular: 'loc.sg', plural: 'loc.pl' },
  ins: { singular: 'ins.sg', plural: 'ins.pl' },
};

export function createSlot(grammaticalCase: GrammaticalCase, isPlural: boolean): Slot {
  const { singular, plural } = SLOTS_BY_CASE[grammaticalCase];
  return isPlural ? plural : singular;
}

export const SLOTS = [false, true].flatMap((isPlural) =>
  CASES.map((grammaticalCase) => createSlot(grammaticalCase, isPlural)),
);

/** Creates a declension table from the form of each slot. */
export function createForms(createForm: (slot: Slot) => string): Record<Slot, string> {
  return {
    'nom.sg': createForm('nom.sg'),
    'gen.sg': createForm('gen.sg'),
    'dat.sg': createForm('dat.sg'),
    'acc.sg': createForm('acc.sg'),
    'loc.sg': createForm('loc.sg'),
    'ins.sg': createForm('ins.sg'),
    'nom.pl': createForm('nom.pl'),
    'gen.pl': createForm('gen.pl'),
    'dat.pl': createForm('dat.pl'),
    'acc.pl': createForm('acc.pl'),
    'loc.pl': createForm('loc.pl'),
    'ins.pl': createForm('ins.pl'),
  };
}

const CASE_BY_SLOT: Record<Slot, GrammaticalCase> = {
  'nom.sg': 'nom',
  'nom.pl': 'nom',
  'gen.sg': 'gen',
  'gen.pl': 'gen',
  'dat.sg': 'dat',
  'dat.pl': 'dat',
  'acc.sg': 'acc',
  'acc.pl': 'acc',
  'loc.sg': 'loc',
  'loc.pl': 'loc',
  'ins.sg': 'ins',
  'ins.pl': 'ins',
};

export function getCase(slot: Slot): GrammaticalCase {
  return CASE_BY_SLOT[slot];
}

/** Returns whether one of `slots` is in one of `cases`. */
export function hasCase(slots: Slot[] | undefined, ...cases: GrammaticalCase[]): boolean {
  return slots?.some((slot) => cases.includes(getCase(slot))) ?? false;
}

export function isGrammaticalCase(name: string): name is GrammaticalCase {
  return name in SLOTS_BY_CASE;
}

export function isPluralSlot(slot: Slot): boolean {
  return slot.endsWith('pl');
}

export function isDirectCase(grammaticalCase: GrammaticalCase): boolean {
  return grammaticalCase === 'nom' || grammaticalCase === 'acc';
}

/** Returns the slot of a noun after the numeral `count`: 1 vrece, 3 vrecia, 8 vriec, 1,5 vreca. */
export function getCountedSlot(count: number, grammaticalCase: GrammaticalCase): Slot {
  if (!Number.isInteger(count)) return 'gen.sg';
  if (isDirectCase(grammaticalCase) && (count === 0 || count > 4)) return 'gen.pl';
  return createSlot(grammaticalCase, count !== 1);
}
