import type { ErrorReporter } from '../../src/adapters/error-reporter';

export class FakeErrorReporter implements ErrorReporter {
  readonly reports: { error: unknown; operation: string; uid?: string }[] = [];

  reportError(error: unknown, tags: { operation: string; uid?: string }): void {
    this.reports.push({ error, ...tags });
  }
}
