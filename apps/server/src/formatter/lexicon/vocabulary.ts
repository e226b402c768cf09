import type { NounCategory, VerbClass } from '../dictionary/reading';

/** The words of one trade or topic. `docs/formatter.md` describes the notation of the entries. */
export interface Vocabulary {
  nouns?: Partial<Record<NounCategory, string>>;
  verbs?: Partial<Record<VerbClass, string>>;
}
