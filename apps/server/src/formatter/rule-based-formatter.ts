import type { LogFormatter } from '../adapters/log-formatter';
import { formatTranscript } from './format-transcript';

const WARM_UP_TRANSCRIPT = 'no ráno o ôsmej doviezli tri palety tehál lebo nám došli minuli sme ich dve bager kopal';

/** Formats one dictation at once, so that compiling the rules delays the start-up instead of the first request. */
export function createRuleBasedFormatter(): LogFormatter {
  formatTranscript(WARM_UP_TRANSCRIPT);
  return { formatTranscript: (transcript) => Promise.resolve(transcript).then(formatTranscript) };
}
