import { NOUN_ENTRIES, VERB_ENTRIES } from '../../src/formatter/dictionary/lexicon-entries';
import { createNoun } from '../../src/formatter/dictionary/noun-readings';
import { listExpressions } from '../../src/formatter/dictionary/parse-entries';
import type { Noun, Term } from '../../src/formatter/dictionary/reading';
import { ADJECTIVES } from '../../src/formatter/lexicon/adjectives';
import { splitWords } from '../../src/formatter/lexicon/split-text';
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

export function listLexiconNouns(): Noun[] {
  return NOUN_ENTRIES.flatMap((entry) =>
    listExpressions(entry).map((expression) => createNoun(expression, entry, entry.section)),
  );
}

/** Lists the generated forms of every standard word, except participles, which the spelling dictionary mostly lacks. */
export function listParadigms(): Paradigm[] {
  const terms = new Set(listLexiconNouns().map((noun) => noun.written));
  return [
    ...[...terms].flatMap(listTermParadigms),
    ...splitWords(ADJECTIVES).map((lemma) => ({ lemma, forms: [...createAdjectiveForms(lemma)] })),
    ...VERB_ENTRIES.map(({ standard: { head } }) => {
      const { participle, ...forms } = conjugateVerb(head);
      return { lemma: head, forms: Object.values(forms) };
    }),
  ];
}
