import { describe, expect, vi } from 'vitest';
import { formatTranscript } from '../../src/features/log/format-transcript';
import { test } from '../support/server-test';

describe('POST /formatter', () => {
  test('returns the result of the formatter', async ({ server, manager }) => {
    const response = await manager.formatTranscript({ transcript: 'liali sme betón' });

    expect(server.logFormatter.transcripts).toEqual(['liali sme betón']);
    expect(response.body).toEqual(server.logFormatter.result);
  });

  test('answers formatter_failed and reports the uid when the formatter throws', async ({ server, manager }) => {
    server.logFormatter.isFailing = true;

    const response = await manager.formatTranscript({ transcript: 'liali sme betón' });

    expect(response).toMatchObject({ status: 502, body: { code: 'formatter_failed' } });
    expect(server.errorReporter.reports).toMatchObject([{ operation: 'POST /formatter', uid: manager.uid }]);
  });

  test('answers formatter_failed to a malformed result', async ({ server, manager }) => {
    server.logFormatter.result.formalText = '';

    const response = await manager.formatTranscript({ transcript: 'liali sme betón' });

    expect(response).toMatchObject({ status: 502, body: { code: 'formatter_failed' } });
  });

  test('fails after 30 s without a result', async ({ onTestFinished }) => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());

    const result = formatTranscript({ formatTranscript: () => new Promise(() => undefined) }, 'liali sme betón');
    vi.advanceTimersByTime(30_000);

    await expect(result).rejects.toMatchObject({ code: 'formatter_failed' });
  });
});
