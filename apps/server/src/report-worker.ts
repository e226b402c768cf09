import { ApiError } from '@logbook/domain';
import { createDiskFileStorage } from './adapters/disk-file-storage';
import type { ErrorReporter } from './adapters/error-reporter';
import type { ReportTask, ReportTaskResult } from './adapters/worker-report-writer';
import { connectDatabase } from './database/connection';
import { writeReport } from './features/reports/write-report';

/** The entry point of the threads that `createWorkerReportWriter` starts. */
export async function runReportTask({ job, databaseUrl, mediaDirectory }: ReportTask): Promise<ReportTaskResult> {
  const reportedErrors: Parameters<ErrorReporter['reportError']>[] = [];
  const errorReporter: ErrorReporter = { reportError: (error, tags) => reportedErrors.push([error, tags]) };
  const fileStorage = createDiskFileStorage(mediaDirectory);
  const database = await connectDatabase(databaseUrl, 1);
  try {
    return { reportName: await writeReport({ database, fileStorage, errorReporter }, job), reportedErrors };
  } catch (error) {
    if (error instanceof ApiError) return { errorCode: error.code, message: error.message };
    throw error;
  } finally {
    await database.destroy();
  }
}
