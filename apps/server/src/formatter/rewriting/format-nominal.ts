import { capitalizeText } from '@logbook/domain';
import { normalizeWord } from '../dictionary/normalize-word';
import { isIndeclinable } from '../dictionary/noun-predicates';
import type { Term } from '../dictionary/reading';
import { splitWords } from '../lexicon/split-text';
import { hasSuffix } from '../morphology/affixes';
import { declineAdjective } from '../morphology/decline-adjective';
import { getInflectedSlot } from '../morphology/decline-noun';
import type { Agreement, Slot } from '../morphology/grammar';
import { hasRole } from '../phrases/constituent';
import type { Token } from '../words/token';

const BRAND_SUFFIXES = splitWords('x b f d m p al el il ol yl at et it yt an en in on ar er or ur st ss blok');
const MIN_BRAND_STEM_LENGTH = 3;

/** Returns whether `head` is in no dictionary and ends like a product name: "Hydrobarex", "Tesnolit". */
function isBrand(head: Token, term: Term, text: string): boolean {
  if (head.noun?.category !== 'unknown' || 'attested' in term.options) return false;
  return hasSuffix(term.head.slice(MIN_BRAND_STEM_LENGTH), BRAND_SUFFIXES) && hasSuffix(text, ['u', 'om']);
}

function formatHead(head: Token, term: Term, slot: Slot): string {
  const form = term.forms[slot];
  const isSpokenVariant = term === head.noun?.spoken && head.slots?.includes(slot) === true;
  const restoresDiacritics = head.noun?.category !== 'unknown' && normalizeWord(form) === head.key;
  const text = isSpokenVariant && !restoresDiacritics ? head.text : form;
  return isBrand(head, term, text) ? capitalizeText(text) : text;
}

/** A guessed paradigm must not respell a word whose ending stays the same. */
function formatModifier({ adjective, text, key }: Token, agreement: Agreement): string {
  if (!adjective) return text;
  const form = declineAdjective(adjective, agreement);
  return adjective.includes(text) || normalizeWord(form) !== key ? form : text;
}

/** Formats a word after a head. A brand or an abbreviation stays, and slang for the head itself is left out. */
export function formatApposition({ noun, text }: Token): string {
  return !noun || isIndeclinable(noun) ? text : noun.standard.tail;
}

/** Formats `modifiers` and the noun `head`, written as `term`, in `slot`. */
export function formatNominal(modifiers: Token[], head: Token | undefined, term: Term | undefined, slot: Slot): string {
  if (!head || !term) return '';
  const symbol = hasRole(modifiers.at(-1), 'code') ? term.options.symbol : undefined;
  const headText = symbol ?? formatHead(head, term, slot);
  const agreement = { gender: term.gender, slot: getInflectedSlot(slot, term.options) };
  const headWords = headText.split(' ');
  const modifierWords = modifiers
    .map((modifier) => formatModifier(modifier, agreement))
    // The standard term can contain a spoken modifier: "minerálna vata" becomes "minerálna vlna".
    .filter((word) => !headWords.includes(word));
  return [...modifierWords, headText].join(' ');
}
