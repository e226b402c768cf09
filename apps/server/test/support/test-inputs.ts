import { randomUUID } from 'node:crypto';
import {
  type CheckInInput,
  type Day,
  getInstantAtLocalTime,
  type Instant,
  type LocationFix,
  type LogEntryInput,
  type LogMaterial,
  type ProjectInput,
} from '@logbook/domain';

/** The day of a new `FakeClock`. */
export const TODAY: Day = '2027-01-08';
export const YESTERDAY: Day = '2027-01-07';

/** 50 m north of the pin of `createProjectInput`. */
export const ON_SITE_FIX: LocationFix = { lat: 48.37785, lng: 17.5872, accuracyM: 10 };

/** 2 km north of the pin of `createProjectInput`. */
export const OFF_SITE_FIX: LocationFix = { lat: 48.395386, lng: 17.5872, accuracyM: 10 };

/** Returns the instant of a Bratislava `time` such as `7:00`. */
export function getInstant(time: string, day: Day = TODAY): Instant {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return getInstantAtLocalTime(day, hours * 60 + minutes);
}

export function createProjectInput(companyId: string, overrides: Partial<ProjectInput> = {}): ProjectInput {
  return {
    companyId,
    id: randomUUID(),
    name: 'Bytový dom Lipová',
    client: 'Rezidencia Lipová s.r.o.',
    address: 'Lipová 14, 917 01 Trnava',
    lat: 48.3774,
    lng: 17.5872,
    radiusM: 200,
    startDate: '2026-09-07',
    memberUids: [],
    ...overrides,
  };
}

export function createCheckInInput(projectId: string, overrides: Partial<CheckInInput> = {}): CheckInInput {
  return { projectId, id: randomUUID(), inAt: getInstant('7:00'), fix: ON_SITE_FIX, ...overrides };
}

export function createLogMaterial(overrides: Partial<LogMaterial> = {}): LogMaterial {
  return { id: randomUUID(), name: 'Betón', qty: 3, unit: 'm³', direction: 'used', ...overrides };
}

export function createLogEntryInput(projectId: string, overrides: Partial<LogEntryInput> = {}): LogEntryInput {
  return {
    projectId,
    id: randomUUID(),
    revisionId: randomUUID(),
    day: TODAY,
    rawTranscript: 'ráno sme liali betón',
    formalText: 'V ranných hodinách prebehla betonáž.',
    materials: [],
    machines: [],
    weather: null,
    fix: ON_SITE_FIX,
    createdAt: getInstant('12:42', overrides.day),
    ...overrides,
  };
}
