import type { LogFormatter } from '../adapters/log-formatter';
import { formatTranscript } from './format-transcript';

export function createRuleBasedFormatter(): LogFormatter {
  return { formatTranscript: (transcript) => Promise.resolve(transcript).then(formatTranscript) };
}
