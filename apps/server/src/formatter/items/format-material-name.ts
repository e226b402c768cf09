import { capitalizeText, MAX_ITEM_NAME_LENGTH } from '@logbook/domain';
import { PRODUCT_ADJECTIVES } from '../lexicon/adjectives';
import { hasCategory, type NounPhrase } from '../phrases/noun-phrase';
import { formatApposition, formatNominal } from '../rewriting/format-nominal';
import { findSize } from '../rewriting/format-size';

/** Formats the stock name of a material: its standard term with the spoken kind, grade and size. */
export function formatMaterialName(phrase: NounPhrase): string {
  const term = phrase.head?.noun?.standard;
  const modifiers = phrase.modifiers.filter(
    ({ role, adjective }) => role === 'code' || PRODUCT_ADJECTIVES.has(adjective?.[0] ?? ''),
  );
  const isCoordinated = phrase.modifiers.some(({ role }) => role === 'coordinator');
  const nominal = formatNominal(isCoordinated ? [] : modifiers, phrase.head, term, 'nom.sg');

  const gradeDetails = hasCategory(phrase.attribute, 'parameter') ? (phrase.attribute?.details ?? []) : [];
  const sizes = phrase.modifiers.filter(({ role }) => role === 'size');
  const details = [...sizes, ...phrase.details, ...gradeDetails].map(
    (token) => findSize(token, term)?.value ?? formatApposition(token),
  );
  const name = capitalizeText([nominal, ...details].filter(Boolean).join(' '));
  return name.slice(0, MAX_ITEM_NAME_LENGTH).replace(/[\p{Cs}\s]$/u, '');
}
