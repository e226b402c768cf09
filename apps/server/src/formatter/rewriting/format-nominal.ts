import { normalizeText } from '@logbook/domain';
import type { Term } from '../dictionary/reading';
import { declineAdjective } from '../morphology/decline-adjective';
import { getInflectedSlot } from '../morphology/decline-noun';
import type { Slot } from '../morphology/grammar';
import type { Token } from '../words/token';

function formatHead(head: Token, term: Term, slot: Slot): string {
  const form = term.forms[slot];
  const isSpokenVariant = term === head.noun?.spoken && head.slots?.includes(slot) === true;
  const restoresDiacritics = head.noun?.category !== 'unknown' && normalizeText(form) === head.key;
  return isSpokenVariant && !restoresDiacritics ? head.text : form;
}

/** Formats a word after a head. A brand or an abbreviation stays, and slang for the head itself is left out. */
export function formatApposition({ noun, text }: Token): string {
  return !noun || 'indeclinable' in noun.spoken.options ? text : noun.standard.tail;
}

/** Formats `modifiers` and the noun `head`, written as `term`, in `slot`. */
export function formatNominal(modifiers: Token[], head: Token | undefined, term: Term | undefined, slot: Slot): string {
  if (!head || !term) return '';
  const headText = formatHead(head, term, slot);
  const agreement = { gender: term.gender, slot: getInflectedSlot(slot, term.options) };
  const headWords = headText.split(' ');
  const modifierWords = modifiers
    .map(({ adjective, text }) => (adjective ? declineAdjective(adjective, agreement) : text))
    // The standard term can contain a spoken modifier: "minerálna vata" becomes "minerálna vlna".
    .filter((word) => !headWords.includes(word));
  return [...modifierWords, headText].join(' ');
}
