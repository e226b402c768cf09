import { parseQuantity } from '@logbook/domain';
import type { Role } from '../dictionary/reading';
import { ABBREVIATIONS } from '../lexicon/function-words';
import { createToken, type Token } from './token';

/** A symbol that continues a token: "DT-čka", "C25/30", "3x2,5", "firma.sk". */
const INNER_SYMBOL = String.raw`[-/+@_]|(?<=\d)[.,:×](?=\d)|\.(?=(?:sk|cz|com|eu)\b)`;

/** The first alternative that matches gives the token. */
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?:${ABBREVIATIONS.join('|')})\.`, // Ing.
    String.raw`\d{1,2}\. ?\d{1,2}\.(?!\d\d?\b)(?: ?\d{4})?`, // 15. 3. 2027
    String.raw`\d{1,2}\.(?= ?(?:\p{Ll}|[NP]P))`, // The ordinal of "15. marca" and "2. NP"
    String.raw`\d+(?:[.,]\d+)?(?=(?:m[23²³]?|bm|cm|mm|ml|kg|ks|t|l)(?![\p{L}\p{N}]))`, // The number of "25kg"
    String.raw`[\p{L}\p{N}]+(?:(?:${INNER_SYMBOL})[\p{L}\p{N}]+)*`, // A word, a number or a code
    String.raw`°C|[.!?]+|\S|\n`, // Punctuation and other symbols
  ].join('|'),
  'gu',
);

/** Control characters, unpaired surrogates and all spaces, except the line break. */
const UNPRINTABLE_CHARACTER = /(?!\n)[\p{Cc}\p{Cf}\p{Cs}\p{Z}]/gu;

const ROLE_PATTERNS: [RegExp, Role][] = [
  [/^(?:[.!?]+|\n)$/, 'terminator'],
  [/^[,;:]$/, 'comma'],
  [/^\d{1,2}:[0-5]\d$/, 'clockTime'],
  [/^m[23]$/, 'unknown'],
  [/\d|\.$/, 'code'],
  [/^[^\p{L}]$/u, 'symbol'],
];

function classifyText(text: string): Token {
  const role = ROLE_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
  const value = role === 'code' && /\d$/.test(text) ? parseQuantity(text) : null;
  return value === null ? createToken(text, role) : { ...createToken(text, 'number'), value };
}

/** Splits `transcript` into words, numbers, codes and punctuation. */
export function tokenizeTranscript(transcript: string): Token[] {
  const printableText = transcript.normalize('NFC').replace(UNPRINTABLE_CHARACTER, ' ');
  const isUpperCase = !/\p{Ll}/u.test(printableText) && /\p{Lu}{5}/u.test(printableText);
  const text = isUpperCase ? printableText.toLowerCase() : printableText;

  let previousRole: Role | undefined;
  return [...text.matchAll(TOKEN_PATTERN)].map((match) => {
    const token = classifyText(match[0]);
    const isBesideSymbol = token.role === 'symbol' || previousRole === 'symbol';
    previousRole = token.role;
    return isBesideSymbol && /\S/.test(text.charAt(match.index - 1)) ? { ...token, isAttached: true } : token;
  });
}
