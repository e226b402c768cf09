/** Returns `text` in lower case without diacritics. Unlike `normalizeText`, it keeps spaces and is fast for ASCII. */
export function normalizeWord(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!/[^ -~]/.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}
