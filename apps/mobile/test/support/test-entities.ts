import { randomUUID } from 'node:crypto';
import {
  type Company,
  createLogEntry,
  createOpenShift,
  DEFAULT_WORK_RULES,
  type LogEntry,
  type MaterialMove,
  type Member,
  type Project,
  type Session,
  type Shift,
  type Weather,
} from '@logbook/domain';
import { DEMO_SITE } from '../../dev/fakes/fake-location-service';

/** Friday 8 January 2027, 10:00 in Bratislava. */
export const NOW = '2027-01-08T09:00:00.000Z';
export const TODAY = '2027-01-08';

export const COMPANY_ID = '00000000-0000-4000-8000-000000000001';
export const PROJECT_ID = '00000000-0000-4000-8000-000000000002';

/** The signed-in member. */
export const MEMBERSHIP = { companyId: COMPANY_ID, uid: '00000000-0000-4000-8000-000000000003' };

export const SESSION: Session = {
  token: 'test-token',
  account: { accountId: randomUUID(), email: 'peter@example.com', displayName: 'Peter Hudák', language: 'en' },
  membership: MEMBERSHIP,
};

export const AUTHENTICATION = { token: SESSION.token, onUnauthenticated: () => undefined };

export const WEATHER: Weather = { tempC: 4, precipMm: 0, windKmh: 12, code: 2, source: 'provider' };

const SITE_FIX = { ...DEMO_SITE, accuracyM: 8 };

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: COMPANY_ID,
    name: 'Stavby Kováč',
    ico: null,
    address: null,
    logoUrl: null,
    createdAt: NOW,
    ...DEFAULT_WORK_RULES,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    uid: randomUUID(),
    companyId: COMPANY_ID,
    displayName: 'Jozef Baláž',
    role: 'worker',
    trade: null,
    active: true,
    hasAccount: true,
    ...overrides,
  };
}

export function buildCurrentMember(role: Member['role']): Member {
  return buildMember({ uid: MEMBERSHIP.uid, displayName: SESSION.account.displayName, role });
}

/** The default is the project to which the other builders refer; a second project needs its own `id`. */
export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: PROJECT_ID,
    companyId: COMPANY_ID,
    name: 'Bytový dom Lipová',
    client: null,
    address: 'Lipová 14, Trnava',
    ...DEMO_SITE,
    radiusM: 200,
    startDate: '2026-09-07',
    status: 'active',
    closedAt: null,
    memberUids: [MEMBERSHIP.uid],
    ...overrides,
  };
}

/** The default is the signed-in member's open shift, since 7:00 today. */
export function buildShift(overrides: Partial<Shift> = {}): Shift {
  const inAt = overrides.inAt ?? '2027-01-08T06:00:00.000Z';
  const input = { id: randomUUID(), projectId: PROJECT_ID, inAt, fix: SITE_FIX };
  const shift = createOpenShift(input, { uid: MEMBERSHIP.uid, project: buildProject(), rules: DEFAULT_WORK_RULES });
  return { ...shift, ...overrides };
}

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  const input = {
    id: randomUUID(),
    revisionId: randomUUID(),
    projectId: PROJECT_ID,
    day: TODAY,
    rawTranscript: 'liali sme betón',
    formalText: 'Prebehla betonáž.',
    materials: [],
    machines: [],
    weather: WEATHER,
    fix: SITE_FIX,
    createdAt: NOW,
  };
  return { ...createLogEntry(input, { authorUid: MEMBERSHIP.uid, project: buildProject(), town: null }), ...overrides };
}

/** The default is a delivery of 10 m³ of concrete. */
export function buildMaterialMove(overrides: Partial<MaterialMove> = {}): MaterialMove {
  return {
    id: randomUUID(),
    projectId: PROJECT_ID,
    name: 'Betón',
    unit: 'm³',
    qty: 10,
    direction: 'in',
    source: 'manual',
    logEntryId: null,
    createdBy: MEMBERSHIP.uid,
    day: TODAY,
    at: NOW,
    ...overrides,
  };
}
