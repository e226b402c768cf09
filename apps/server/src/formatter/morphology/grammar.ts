const CASES = ['nom', 'gen', 'dat', 'acc', 'loc', 'ins'] as const;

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

const SLOTS_BY_CASE: Record<GrammaticalCase, [singular: Slot, plural: Slot]> = {
  nom: ['nom.sg', 'nom.pl'],
  gen: ['gen.sg', 'gen.pl'],
  dat: ['dat.sg', 'dat.pl'],
  acc: ['acc.sg', 'acc.pl'],
  loc: ['loc.sg', 'loc.pl'],
  ins: ['ins.sg', 'ins.pl'],
};

export function createSlot(grammaticalCase: GrammaticalCase, isPlural: boolean): Slot {
  return SLOTS_BY_CASE[grammaticalCase][isPlural ? 1 : 0];
}

export const SLOTS = [false, true].flatMap((isPlural) =>
  CASES.map((grammaticalCase) => createSlot(grammaticalCase, isPlural)),
);

/** Creates a declension table from the form of each slot. */
export function createForms(createForm: (slot: Slot) => string): Record<Slot, string> {
  const forms: Partial<Record<Slot, string>> = {};
  for (const slot of SLOTS) forms[slot] = createForm(slot);
  return forms as Record<Slot, string>;
}

export function getCase(slot: Slot): GrammaticalCase {
  return slot.slice(0, 3) as GrammaticalCase;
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
