import { capitalizeText, MAX_ITEM_NAME_LENGTH } from '@logbook/domain';
import type { NounPhrase } from '../phrases/constituent';
import { hasCategory } from '../phrases/noun-phrase';
import { formatApposition, formatNominal } from '../rewriting/format-nominal';
import { findSize } from '../rewriting/format-size';
import { isKindAdjective } from '../words/token-predicates';

/** Formats the stock name of a material: its standard term with the spoken kind, grade and size. */
export function formatMaterialName(phrase: NounPhrase): string {
  const modifiers = phrase.modifiers.filter((modifier) => modifier.role === 'code' || isKindAdjective(modifier));
  // A synonym with an adjective is more exact than the standard term: "šamotová vložka" is no "stropná vložka".
  const { written, standard } = phrase.head?.noun ?? {};
  const hasOwnKind = modifiers.length + (written?.modifiers.length ?? 0) > 0;
  const term = hasOwnKind && standard?.modifiers.length ? written : standard;
  const isCoordinated = phrase.modifiers.some(({ role }) => role === 'coordinator');
  const nominal = formatNominal(isCoordinated ? [] : modifiers, phrase.head, term, 'nom.sg');

  const gradeDetails = hasCategory(phrase.attribute, 'parameter') ? (phrase.attribute?.details ?? []) : [];
  const sizes = phrase.modifiers.filter(({ role }) => role === 'size');
  const details = [...sizes, ...phrase.details, ...gradeDetails].map(
    (token) => findSize(token, term)?.value ?? formatApposition(token),
  );
  const name = capitalizeText([nominal, ...details].filter(Boolean).join(' '));
  // The cut can leave a space or half of a surrogate pair.
  return name.slice(0, MAX_ITEM_NAME_LENGTH).replace(/[\p{Cs}\s]$/u, '');
}
