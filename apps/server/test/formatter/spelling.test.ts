import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import dictionary from 'dictionary-sk';
import type * as Hunspell from 'hunspell-asm';
import { expect, test } from 'vitest';
import { splitWords } from '../../src/formatter/lexicon/split-text';
import { listParadigms } from './list-paradigms';

// The package's ES module build needs a bundler, so its CommonJS build is loaded.
const { loadModule } = createRequire(import.meta.url)('hunspell-asm') as typeof Hunspell;
const factory = await loadModule();
const hunspell = factory.create(factory.mountBuffer(dictionary.aff), factory.mountBuffer(dictionary.dic));

/** Lemmas of which the dictionary lacks some or all forms, mostly technical terms and brands. */
const dictionaryGaps = splitWords(readFileSync(new URL('dictionary-gaps.txt', import.meta.url), 'utf8'));

const rejectedParadigms = listParadigms()
  .map(({ lemma, forms }) => ({ lemma, forms: forms.filter((form) => !hunspell.spell(form)) }))
  .filter(({ forms }) => forms.length > 0);

test('generates only forms that the Slovak dictionary accepts', () => {
  expect(rejectedParadigms.filter(({ lemma }) => !dictionaryGaps.includes(lemma))).toEqual([]);
});

test('exempts no lemma whose forms the dictionary accepts', () => {
  const rejectedLemmas = new Set(rejectedParadigms.map(({ lemma }) => lemma));

  expect(dictionaryGaps.filter((lemma) => !rejectedLemmas.has(lemma))).toEqual([]);
});
