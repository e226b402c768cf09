import { conjugateVerb, type Conjugation, createConjugation } from '../morphology/conjugate-verb';
import { listAffixedForms } from './affix-rules';
import { normalizeWord } from './normalize-word';
import { listSpellingEntries, type SpellingEntry } from './spelling-dictionary';

function isListed(word: string): boolean {
  return listSpellingEntries(normalizeWord(word)).some(({ lemma }) => lemma === word);
}

/** Returns the conjugation of the verb `entry`. Its affix rules give the present stem, which is often irregular. */
export function getAttestedConjugation(entry: SpellingEntry): Conjugation {
  const regular = conjugateVerb(entry.lemma);
  const forms = listAffixedForms(entry);
  const singular = forms
    .find((form) => /[eaáií]š$/.test(form) && forms.includes(form.replace(/š$/, 'me')))
    ?.slice(0, -1);
  if (!singular || forms.includes(regular['present.3sg'])) return regular;

  const plural = forms.find((form) => /(?:[úu]|ia)$/.test(form) && form !== singular) ?? regular['present.3pl'];
  return createConjugation(entry.lemma, [regular['past.masculine'], singular, plural, regular.participle]);
}

/** Returns a conjugation for the irregular past form `word` when the dictionary lists its other genders too. */
export function findPastConjugation(word: string): Conjugation | undefined {
  const stem = /^(.+[^aeiouyáéíóúý])(?:ol|l[aoi])$/.exec(word)?.[1];
  if (!stem || !isListed(`${stem}ol`) || !isListed(`${stem}li`)) return undefined;
  return { ...conjugateVerb(`${stem}núť`), participle: '' };
}
