import { describe, expect } from 'vitest';
import { NetworkError } from '../../apps/mobile/src/api/network-error';
import { shareReport } from '../../apps/mobile/src/features/reports/share-report';
import { TODAY } from '../../apps/server/test/support/test-inputs';
import { createTestLogEntry } from '../../apps/server/test/support/test-records';
import { respondAsCaptivePortal } from './support/interceptors';
import { getProject, writeLogEntries } from './support/phone-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

async function shareTodaysReport(
  phone: TestPhone,
  projectId: string,
  signal = new AbortController().signal,
): Promise<void> {
  const project = await getProject(phone, projectId);
  await shareReport(phone.runtime, { type: 'log', format: 'pdf', project, range: { from: TODAY, to: TODAY } }, signal);
}

describe('a report', () => {
  test('is shared as a PDF with an ASCII name', async ({ openPhone, manager, projectId }) => {
    await createTestLogEntry(manager, projectId);
    const phone = await openPhone(manager);

    await shareTodaysReport(phone, projectId);

    const [file] = phone.services.shareSheet.sharedFiles;
    expect(file?.filePath).toBe('reports/Stavebny-dennik_bytovy-dom-lipova_2027-01-08.pdf');
    expect(new TextDecoder().decode(file?.bytes.slice(0, 5))).toBe('%PDF-');
  });

  test('includes an entry that was still waiting in the outbox', async ({ openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    phone.proxy.interceptRequests('createLogEntry', respondAsCaptivePortal);
    await writeLogEntries(phone, projectId, ['Prebehla betonáž.']);
    await phone.runSync();
    phone.proxy.clearInterceptors();

    await shareTodaysReport(phone, projectId);

    expect(phone.services.shareSheet.sharedFiles).toHaveLength(1);
  });

  test("is not replaced by a captive portal's page", async ({ openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    phone.proxy.interceptRequests('*', respondAsCaptivePortal);

    await expect(shareTodaysReport(phone, projectId)).rejects.toThrow(NetworkError);

    expect(await phone.services.files.listFilePaths()).toEqual([]);
  });

  test('fails with nothing_to_export for an empty range', async ({ openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);

    await expect(shareTodaysReport(phone, projectId)).rejects.toMatchObject({ code: 'nothing_to_export' });
  });

  test('is not shared when it was cancelled before its download began', async ({ openPhone, manager, projectId }) => {
    await createTestLogEntry(manager, projectId);
    const phone = await openPhone(manager);

    await Promise.allSettled([shareTodaysReport(phone, projectId, AbortSignal.abort())]);

    expect(phone.services.shareSheet.sharedFiles).toHaveLength(0);
  });
});
