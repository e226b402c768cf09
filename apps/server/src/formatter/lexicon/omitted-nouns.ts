/**
 * The nouns that speech omits after an adjective. A cue is matched against the nearby words without diacritics, in which
 * `@` marks the adjective. A colour is written as `COLOUR-` and its ending. The first match applies.
 */
export const OMITTED_NOUNS: [cue: RegExp, noun: string][] = [
  [/s[kp]arova.* @COLOUR-ou/, 'škárovacou hmotou'],
  [/(?:trel|tieral|maloval|striekal|valcekoval).* @COLOUR-ou/, 'farbou'],
  [/(?:ved(?:r|ier)|kybe?l|lite?r|ruk[uy]|vrstv).* @COLOUR-ej|@COLOUR-ej .*(?:ved(?:r|ier)|kybe?l|lite?r)/, 'farby'],
  [/\bv @(?:detskej|hostovskej)/, 'izbe'],
  [/\b(?:do|z) @(?:detskej|hostovskej)/, 'izby'],
  [/\b(?:v|do|z) @technickej/, 'miestnosti'],
];
