import type { NounCategory, VerbClass } from '../../dictionary/reading';

/** The vocabulary of one trade. `docs/formatter.md` describes the notation of the entries. */
export interface Trade {
  nouns: Partial<Record<NounCategory, string>>;
  verbs: Partial<Record<VerbClass, string>>;
}
