import { NOUN_ENTRIES, VERB_ENTRIES } from '../../src/formatter/dictionary/lexicon-entries';
import { createNouns } from '../../src/formatter/dictionary/noun-readings';
import { splitWords } from '../../src/formatter/dictionary/parse-entries';
import type { Term } from '../../src/formatter/dictionary/reading';
import { ADJECTIVES } from '../../src/formatter/lexicon/adjectives';
import { conjugateVerb } from '../../src/formatter/morphology/conjugate-verb';
import { createAdjectiveForms } from '../../src/formatter/morphology/decline-adjective';

interface Paradigm {
  lemma: string;
  forms: string[];
}

function listTermParadigms({ forms }: Term): Paradigm[] {
  const wordsBySlot = Object.values(forms).map(splitWords);
  return splitWords(forms['nom.sg']).map((lemma, index) => ({
    lemma,
    forms: wordsBySlot.map((words) => words[index] ?? ''),
  }));
}

/** Lists the generated forms of every standard word, except participles, which the spelling dictionary mostly lacks. */
export function listParadigms(): Paradigm[] {
  const terms = new Set(NOUN_ENTRIES.flatMap((entry) => createNouns(entry, entry.section).map((noun) => noun.written)));
  return [
    ...[...terms].flatMap(listTermParadigms),
    ...splitWords(ADJECTIVES).map((lemma) => ({ lemma, forms: [...createAdjectiveForms(lemma)] })),
    ...VERB_ENTRIES.map(({ standard: { head } }) => {
      const { participle, ...forms } = conjugateVerb(head);
      return { lemma: head, forms: Object.values(forms) };
    }),
  ];
}
