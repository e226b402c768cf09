import type { Day } from '../time/day';
import type { Instant } from '../time/local-time';
import type { DaySummary } from './day-summary';
import type { LogEntry } from './log-entry';
import { hasRevision } from './log-revision';
import type { SignatureStrokes } from './signature-strokes';

/** What the signer saw. */
export interface SignedContent {
  revisionIds: string[];
  photoIds: string[];
  summary: DaySummary;
}

export interface DaySignatureInput extends SignedContent {
  id: string;
  projectId: string;
  day: Day;
  strokes: SignatureStrokes;
  /** Set when the supervisor countersigns on the caller's phone. */
  supervisorName: string | null;
}

export interface DaySignature extends Omit<DaySignatureInput, 'supervisorName'> {
  signerRole: 'manager' | 'supervisor';
  signerName: string;
  /** The member whose phone recorded the signature. */
  createdBy: string;
  signedAt: Instant;
  /** The number of signatures of the same day that the server received earlier. */
  receiptIndex: number;
  /** Counts the revisions and photos that the signer saw and the server had refused. Their ids are not stored. */
  refusedItemCount: number;
}

type SignatureOrigin = Pick<DaySignature, 'signedAt' | 'receiptIndex' | 'refusedItemCount'> & {
  member: { uid: string; displayName: string };
};

export function createDaySignature(
  { supervisorName, ...content }: DaySignatureInput,
  { member, ...origin }: SignatureOrigin,
): DaySignature {
  const signerRole = supervisorName === null ? 'manager' : 'supervisor';
  return { ...content, ...origin, signerRole, signerName: supervisorName ?? member.displayName, createdBy: member.uid };
}

export function isRevisionSigned({ revisionId }: LogEntry, signature: DaySignature): boolean {
  return signature.revisionIds.includes(revisionId);
}

/** Returns why `entry` can be neither edited nor deleted. `signatures` are those of its day. */
export function findEntryLockError(
  entry: LogEntry,
  signatures: DaySignature[],
): 'visitor_entry_locked' | 'day_signed' | undefined {
  if (entry.visitor) return 'visitor_entry_locked';
  const isSigned = signatures.some(({ revisionIds }) => revisionIds.some((id) => hasRevision(entry, id)));
  return isSigned ? 'day_signed' : undefined;
}
