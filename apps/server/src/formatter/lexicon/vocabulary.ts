import type { NounCategory, VerbClass } from '../dictionary/reading';

/** The words of one trade or topic. `docs/formatter.md` describes the notation of the entries. */
export interface Vocabulary {
  nouns?: Partial<Record<NounCategory, string>>;
  verbs?: Partial<Record<VerbClass, string>>;
}

/** Returns the name and the text of each of `sections`, in written order. */
export function listSections<Name extends string>(
  sections: Partial<Record<Name, string>>,
): [name: Name, text: string][] {
  const entries: [Name, string][] = [];
  for (const name in sections) entries.push([name, sections[name] ?? '']);
  return entries;
}
