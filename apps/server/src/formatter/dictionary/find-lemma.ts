/** An inflectional ending and the ending of the lemma that it implies. */
export type LemmaRule = [ending: RegExp, replacement: string];

/** Applies the first of `rules` whose ending `word` has. */
export function findLemma(word: string, rules: LemmaRule[]): string | undefined {
  const rule = rules.find(([ending]) => ending.test(word));
  return rule && word.replace(...rule);
}
