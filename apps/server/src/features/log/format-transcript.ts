import { ApiError, type FormattedLog, formattedLogSchema, FORMATTER_TIMEOUT_MS, parseInput } from '@logbook/domain';
import { awaitWithTimeout } from '../../adapters/await-with-timeout';
import type { LogFormatter } from '../../adapters/log-formatter';

/** Throws `formatter_failed` when `logFormatter` throws, times out or returns a malformed result. */
export async function formatTranscript(logFormatter: LogFormatter, transcript: string): Promise<FormattedLog> {
  try {
    const result = await awaitWithTimeout(logFormatter.formatTranscript(transcript), FORMATTER_TIMEOUT_MS);
    return parseInput(formattedLogSchema, result);
  } catch (cause) {
    throw new ApiError('formatter_failed', 'the formatter returned no valid result', { cause });
  }
}
