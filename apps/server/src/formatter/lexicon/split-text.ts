export function splitList(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Splits lexicon text at semicolons and line breaks. A line that ends with a comma continues on the next one. */
export function splitLines(text: string): string[] {
  return splitList(text, /;|(?<!,)\n/);
}

export function splitRows(text: string): string[][] {
  return splitLines(text).map(splitWords);
}
