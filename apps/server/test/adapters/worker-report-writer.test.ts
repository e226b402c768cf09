import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { createWorkerReportWriter } from '../../src/adapters/worker-report-writer';
import type { TypedReportJob } from '../../src/features/reports/report-writer';
import { THIS_WEEK } from '../support/download-report';
import { FakeErrorReporter } from '../support/fake-error-reporter';
import { test } from '../support/server-test';

/** Never finishes a job of the company `busy`. */
const WORKER_SOURCE = `
  export function runReportTask({ job }) {
    if (job.companyId === 'busy') return new Promise(() => {});
    return { reportName: job.companyId, reportedErrors: [[new Error('corrupt file'), { operation: 'readLogo' }]] };
  }`;

async function startWriter(temporaryDirectory: string) {
  const workerPath = path.join(temporaryDirectory, 'worker.mjs');
  await writeFile(workerPath, WORKER_SOURCE);
  const errorReporter = new FakeErrorReporter();
  const writer = createWorkerReportWriter({ workerPath, errorReporter, databaseUrl: '', mediaDirectory: '' });
  onTestFinished(() => writer.close());

  function writeReport(companyId: string, signal = new AbortController().signal) {
    const job: TypedReportJob = {
      type: 'attendance',
      companyId,
      query: THIS_WEEK,
      format: 'pdf',
      createdAt: '',
      outputPath: '',
    };
    return writer.writeReport(job, signal);
  }
  return { writeReport, errorReporter };
}

test('stops a report whose download is cancelled', async ({ temporaryDirectory }) => {
  const { writeReport } = await startWriter(temporaryDirectory);

  await expect(writeReport('busy', AbortSignal.timeout(100))).rejects.toThrow('the client closed the connection');
});

test('writes a report while another company has many in progress', async ({ temporaryDirectory }) => {
  const { writeReport } = await startWriter(temporaryDirectory);
  const download = new AbortController();
  onTestFinished(() => download.abort());
  void Promise.allSettled(Array.from({ length: 3 }, () => writeReport('busy', download.signal)));

  expect(await writeReport('other')).toBe('other');
});

test('forwards the errors that a thread reported', async ({ temporaryDirectory }) => {
  const { writeReport, errorReporter } = await startWriter(temporaryDirectory);

  await writeReport('other');

  expect(errorReporter.reports).toMatchObject([{ operation: 'readLogo' }]);
});
