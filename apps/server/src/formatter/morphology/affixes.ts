export function hasPrefix(word: string | undefined, prefixes: readonly string[]): boolean {
  return word !== undefined && prefixes.some((prefix) => word.startsWith(prefix));
}

export function hasSuffix(word: string | undefined, suffixes: readonly string[]): boolean {
  return word !== undefined && suffixes.some((suffix) => word.endsWith(suffix));
}

/** Returns whether one of `roots` occurs anywhere in `text`: "hutn" in "zhutnili". */
export function hasRoot(text: string | undefined, roots: readonly string[]): boolean {
  return text !== undefined && roots.some((root) => text.includes(root));
}

/** Returns `word` without the longest of `suffixes` that leaves at least `minStemLength` letters. */
export function findStem(word: string, suffixes: readonly string[], minStemLength = 0): string | undefined {
  const stemLengths = suffixes
    .filter((suffix) => word.endsWith(suffix))
    .map((suffix) => word.length - suffix.length)
    .filter((stemLength) => stemLength >= minStemLength);
  return stemLengths.length > 0 ? word.slice(0, Math.min(...stemLengths)) : undefined;
}
