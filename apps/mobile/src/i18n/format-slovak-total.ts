/** Matches the numbers whose name starts with s or š: štyri, šesť, sedem, sto, and their compounds. */
const SIBILANT_NUMBER_PATTERN = /^([467]|1[467]|[467]\d|[1467]\d\d)(\d{3})*(?!\d)/;

/** Prefixes `total` with the Slovak "of", which is `zo` before a sibilant: `z 3`, but `zo 4`. */
export function formatSlovakTotal(total: number | string): string {
  const preposition = SIBILANT_NUMBER_PATTERN.test(String(total)) ? 'zo' : 'z';
  return `${preposition}\u00a0${total}`;
}
