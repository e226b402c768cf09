import type { ErrorReporter, FailedOperation } from '../../src/platform/error-reporter';

export class FakeErrorReporter implements ErrorReporter {
  readonly reports: { operation: FailedOperation; error: unknown; uid: string | null }[] = [];
  private uid: string | null = null;

  setUid(uid: string | null): void {
    this.uid = uid;
  }

  reportError(operation: FailedOperation, error: unknown): void {
    this.reports.push({ operation, error, uid: this.uid });
  }
}
