/** A long vowel or a diphthong with only consonants after it: "trám", "biel". */
const LONG_LAST_SYLLABLE = /(?:[áéíóúýôĺŕ]|i[aeu])[^aäeiouyáéíóúýô]*$/;
/** An "r" or "l" between consonants is a short syllable of its own: "ná-vrh". */
const SYLLABIC_CONSONANT_AT_END = /[^aäeiouyáéíóúýô][rl][^aäeiouyáéíóúýô]+$/;
/** The long vowel that opens an ending or follows its "n": "-ých", "-núť". */
const LONG_ENDING_VOWEL = /(?<=^n?)(?:i[aeu]|[áéíúý])/;
const SHORT_VOWELS: Record<string, string> = { á: 'a', é: 'e', í: 'i', ú: 'u', ý: 'y', ia: 'a', ie: 'e', iu: 'u' };

export function hasLongLastSyllable(stem: string): boolean {
  return LONG_LAST_SYLLABLE.test(stem) && !SYLLABIC_CONSONANT_AT_END.test(stem);
}

/** Appends `ending`; ď, ť, ň and ľ lose their caron before e and i. */
export function appendEnding(stem: string, ending: string): string {
  if (!/[ďťňľ]/.test(stem.slice(-1)) || !/^[eií]/.test(ending)) return stem + ending;
  return stem.slice(0, -1) + stem.slice(-1).normalize('NFD').charAt(0) + ending;
}

/** Appends `ending` under the rhythmic law, which shortens it after a long syllable. */
export function appendRhythmicEnding(stem: string, ending: string): string {
  if (!LONG_ENDING_VOWEL.test(ending) || !hasLongLastSyllable(stem)) return appendEnding(stem, ending);
  const shortEnding = ending.replace(LONG_ENDING_VOWEL, (vowel) => SHORT_VOWELS[vowel] ?? vowel);
  return appendEnding(stem, shortEnding);
}
