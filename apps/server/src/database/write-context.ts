import type { AlertTarget, Instant, Member, RecordType } from '@logbook/domain';
import type { Database } from './tables';

/** The active member on whose behalf a request runs. */
export type Caller = Pick<Member, 'uid' | 'companyId' | 'role'>;

export interface RecordKey {
  recordType: RecordType;
  recordId: string;
}

export interface Change extends RecordKey {
  scopeId: string;
  /** A member who receives the record regardless of their role, such as the worker of a shift. */
  subjectUid?: string;
}

export interface Alert {
  target: AlertTarget;
  senderUid: string;
  /** Without it, the alert is for every member who may read the project. */
  recipientUid?: string;
  /** The task's title or the message's text. */
  text: string;
}

export interface WriteTiming {
  /** The server's time when the request arrived. */
  receivedAt: Instant;
  /** The phone's time when the user acted; `receivedAt` when the request does not state it. */
  recordedAt: Instant;
  /** The phone's clock minus the server's clock at sending time; 0 when the request does not state it. */
  clockSkewMs: number;
}

export interface WriteContext extends WriteTiming {
  /** The transaction that holds the company lock. */
  database: Database;
  /** Loaded under the company lock. */
  caller: Caller;
  /** Adds an inserted, updated or deleted record to the change feed. */
  recordChange: (change: Change) => void;
  /** Sends `alert` after the commit. A write that is rolled back sends none. */
  queueAlert: (alert: Alert) => void;
}

/** The part of a write that runs under the company lock. */
export type WriteStep = (context: WriteContext) => Promise<void>;
