import 'vitest';

declare module 'vitest' {
  export interface ProvidedContext {
    /** A migrated temporary database, shared by the test files of one Vitest project. */
    databaseUrl: string;
  }
}
