import type {
  Absence,
  Account,
  CodePurpose,
  Company,
  DaySignature,
  Instant,
  LogEntry,
  LogMaterial,
  LogRevision,
  MaterialMove,
  Member,
  Message,
  PhotoFields,
  Project,
  ProjectDetails,
  PushRegistration,
  RecordType,
  Shape,
  Shift,
  Task,
  SignatureStrokes,
  Tool,
  ToolMove,
  ShiftCorrection,
} from '@logbook/domain';
import type { Generated, GeneratedAlways, JSONColumnType, Kysely } from 'kysely';

interface CompanyColumn {
  companyId: string;
}

interface AttemptColumns {
  attemptCount: number;
  expiresAt: Instant;
}

interface MemberTable extends Omit<Member, 'hourlyRate' | 'inviteCode' | 'active' | 'hasAccount'> {
  accountId: string | null;
  hourlyRate: number | null;
  /** A redeemed code stays, so that its account can repeat the request. */
  inviteCode: string | null;
  lastSyncedAt: Instant | null;
  active: Generated<boolean>;
}

interface ChangeTable {
  scopeId: string;
  sequence: number;
  /** Random, so that it differs from the change that has the same `sequence` after a backup is restored. */
  id: Generated<string>;
  recordType: RecordType;
  recordId: string;
  subjectUid: string | null;
}

interface ShiftTable extends Omit<Shift, 'corrections'>, CompanyColumn {
  corrections: JSONColumnType<ShiftCorrection[]>;
  inReceivedAt: Instant;
  outReceivedAt: Instant | null;
  /** Ascends in the order in which the server received the check-ins. */
  receiptIndex: GeneratedAlways<number>;
}

interface LogEntryRevisionTable extends CompanyColumn {
  id: string;
  logEntryId: string;
  createdBy: string;
  content: LogRevision;
  recordedAt: Instant;
  receivedAt: Instant;
  receiptIndex: GeneratedAlways<number>;
}

interface DaySignatureTable extends Omit<DaySignature, 'strokes'>, CompanyColumn {
  strokes: JSONColumnType<SignatureStrokes>;
  receivedAt: Instant;
}

interface PhotoTable extends Omit<PhotoFields, 'shapes'>, CompanyColumn {
  shapes: JSONColumnType<Shape[]>;
  deletedAt: Instant | null;
}

/** `CamelCasePlugin` maps these names to the snake_case names of the migrations. */
export interface Tables {
  accounts: Account & { passwordHash: string; createdAt: Instant };
  sessions: { tokenHash: string; accountId: string; createdAt: Instant };
  verificationCodes: AttemptColumns & { email: string; purpose: CodePurpose; codeHash: string };
  rateLimits: AttemptColumns & { keyHash: string };
  addresses: { address: string; town: string; district: string; lat: number; lng: number };
  companies: Required<Company> & { closedAt: Instant | null };
  members: MemberTable;
  changeCounters: CompanyColumn & { lastSequence: Generated<number> };
  changes: ChangeTable;
  idempotencyKeys: CompanyColumn & { key: string };
  projects: Omit<Project, 'memberUids'> & { deletedAt: Instant | null };
  projectMembers: CompanyColumn & { projectId: string; uid: string; removedAt: Instant | null };
  shifts: ShiftTable;
  absences: Absence & CompanyColumn;
  logEntries: Omit<LogEntry, 'materials' | 'earlierRevisions'> &
    CompanyColumn & { materials: JSONColumnType<LogMaterial[]> };
  logEntryRevisions: LogEntryRevisionTable;
  daySignatures: DaySignatureTable;
  projectDetails: ProjectDetails & CompanyColumn;
  photos: PhotoTable;
  photoFiles: CompanyColumn & { id: string; projectId: string; uid: string; contentType: string };
  tasks: Task & CompanyColumn;
  messages: Omit<Message, 'photoUrl'> & CompanyColumn;
  pushTokens: PushRegistration & { sessionTokenHash: string };
  materialMoves: MaterialMove & CompanyColumn;
  tools: Tool;
  toolMoves: ToolMove & CompanyColumn;
}

/** The connection pool, or one transaction. */
export type Database = Kysely<Tables>;
