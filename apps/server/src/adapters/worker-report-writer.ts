import { ApiError, type ErrorCode } from '@logbook/domain';
import { Piscina } from 'piscina';
import { KeyedQueue } from '../database/keyed-queue';
import type { ReportWriter, TypedReportJob } from '../features/reports/report-writer';
import type { ErrorReporter } from './error-reporter';

export interface ReportTask {
  job: TypedReportJob;
  databaseUrl: string;
  mediaDirectory: string;
}

/** An `ApiError` is returned as data, because an error loses its class and `code` between threads. */
export type ReportTaskResult =
  | { reportName: string; reportedErrors: Parameters<ErrorReporter['reportError']>[] }
  | { errorCode: ErrorCode; message: string };

interface WorkerReportWriterOptions extends Omit<ReportTask, 'job'> {
  /** The bundle of `report-worker.ts`. */
  workerPath: string;
  errorReporter: ErrorReporter;
}

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;
/** V8 collects garbage sooner in a smaller heap. With its defaults, a long workbook peaks over 100 MB higher. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1024 };

/** Writes reports on worker threads, so that they delay no other request. A company uses one thread at a time. */
export function createWorkerReportWriter(
  options: WorkerReportWriterOptions,
): ReportWriter & { close(): Promise<void> } {
  const { workerPath, errorReporter, databaseUrl, mediaDirectory } = options;
  const companyQueue = new KeyedQueue();
  const threadPool = new Piscina<ReportTask, ReportTaskResult>({
    filename: workerPath,
    name: 'runReportTask',
    // One thread stays running, because starting it takes about a second.
    minThreads: 1,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: HEAP_LIMITS,
  });
  // A thread that fails outside a task would otherwise end the process.
  threadPool.on('error', (error: unknown) => errorReporter.reportError(error, { operation: 'runReportThread' }));

  async function runOnThread(job: TypedReportJob, signal: AbortSignal): Promise<ReportTaskResult> {
    try {
      return await threadPool.run({ job, databaseUrl, mediaDirectory }, { signal });
    } catch (error) {
      throw signal.aborted ? new ApiError('invalid_input', 'the client closed the connection') : error;
    }
  }

  return {
    async writeReport(job, signal) {
      const result = await companyQueue.runTask(job.companyId, () => runOnThread(job, signal));
      if ('errorCode' in result) throw new ApiError(result.errorCode, result.message);
      for (const [error, tags] of result.reportedErrors) errorReporter.reportError(error, tags);
      return result.reportName;
    },
    close: () => threadPool.destroy(),
  };
}
