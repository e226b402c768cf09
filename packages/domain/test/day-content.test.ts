import { expect, test } from 'vitest';
import {
  calculateDaySummary,
  countCrewByTrade,
  createDaySignature,
  createLogEntry,
  type CrewMember,
  type DaySignature,
  findEntryLockError,
  getContentToSign,
  getDayStatus,
  isSignatureDrawn,
  type LogEntry,
  resolveDayContent,
  reviseLogEntry,
  type SignatureStrokes,
  type Weather,
} from '../src';
import { PROJECT } from './test-project';

const DAY_KEY = { projectId: PROJECT.id, day: '2027-01-08' };
const CONTENT = { formalText: 'Prvý text.', materials: [], machines: [], weather: null };
const ENTRY = createLogEntry(
  {
    ...DAY_KEY,
    ...CONTENT,
    id: 'entry-1',
    revisionId: 'original',
    rawTranscript: '',
    fix: null,
    createdAt: '2027-01-08T11:42:00.000Z',
  },
  { authorUid: 'member-1', project: PROJECT, town: null },
);
const EDITED_ENTRY = reviseLogEntry(ENTRY, {
  revisionId: 'edit',
  editedAt: '2027-01-08T13:00:00.000Z',
  editedBy: 'member-2',
  edit: { ...CONTENT, formalText: 'Opravený text.' },
});

function createSignature(revisionIds: string[], overrides: Partial<DaySignature> = {}): DaySignature {
  const signature = createDaySignature(
    {
      ...DAY_KEY,
      id: 'signature-1',
      revisionIds,
      photoIds: [],
      strokes: [],
      supervisorName: null,
      summary: calculateDaySummary([], [], []),
    },
    {
      member: { uid: 'member-1', displayName: 'Peter Hudák' },
      signedAt: '2027-01-08T15:00:00.000Z',
      receiptIndex: 0,
      refusedItemCount: 0,
    },
  );
  return { ...signature, ...overrides };
}

function resolveEntries(entries: LogEntry[], signatures: DaySignature[]) {
  return resolveDayContent({ entries, signatures, photos: [], shifts: [], members: [] });
}

test.for([
  { name: 'no signature', signatures: [], shownIds: ['edit'], addendumIds: [] },
  { name: 'a signature of the edit', signatures: [createSignature(['edit'])], shownIds: ['edit'], addendumIds: [] },
  {
    name: 'a signature of the original',
    signatures: [createSignature(['original'])],
    shownIds: ['original'],
    addendumIds: ['edit'],
  },
  {
    name: 'a signature of another entry',
    signatures: [createSignature(['other'])],
    shownIds: [],
    addendumIds: ['edit'],
  },
])('an edited entry with $name has the addenda $addendumIds', ({ signatures, shownIds, addendumIds }) => {
  const { entries, addenda } = resolveEntries([EDITED_ENTRY], signatures);

  expect(entries.map((entry) => entry.revisionId)).toEqual(shownIds);
  expect(addenda.entries.map((entry) => entry.revisionId)).toEqual(addendumIds);
});

test('the signature received first determines the content, regardless of the clocks of the phones', () => {
  const lateSignature = createSignature(['edit'], { receiptIndex: 1, signedAt: '2027-01-08T14:00:00.000Z' });

  const { entries } = resolveEntries([EDITED_ENTRY], [lateSignature, createSignature(['original'])]);

  expect(entries).toMatchObject([{ formalText: 'Prvý text.', editedAt: null }]);
});

test('weather that the server added to an entry signed offline is an addendum', () => {
  const weather: Weather = { tempC: -2, precipMm: 0, windKmh: 5, code: 3, source: 'provider' };

  const content = resolveEntries([{ ...ENTRY, weather }], [createSignature(['original'])]);

  expect(content).toMatchObject({ summary: { weatherReadings: [] }, addenda: { weatherReadings: [weather] } });
});

test('a countersignature covers the signed content and the addenda', () => {
  const content = resolveEntries([EDITED_ENTRY], [createSignature(['original'])]);

  expect(getContentToSign(content).revisionIds).toEqual(['original', 'edit']);
});

test('an entry is locked when an earlier revision is signed', () => {
  expect(findEntryLockError(EDITED_ENTRY, [createSignature(['original'])])).toBe('day_signed');
});

test.for([
  { name: 'a signed day', day: '2027-01-07', entryCount: 1, isSigned: true, hasShifts: true, expected: 'signed' },
  { name: 'a day with an entry', day: '2027-01-07', entryCount: 1, hasShifts: false, expected: 'unsigned' },
  { name: 'a past day with only shifts', day: '2027-01-07', entryCount: 0, hasShifts: true, expected: 'missing' },
  { name: 'a day without activity', day: '2027-01-07', entryCount: 0, hasShifts: false, expected: 'empty' },
  { name: 'today with only shifts', day: '2027-01-08', entryCount: 0, hasShifts: true, expected: 'empty' },
])('the status of $name is $expected', ({ day, entryCount, isSigned = false, hasShifts, expected }) => {
  expect(getDayStatus({ day, entryCount, isSigned, hasShifts }, '2027-01-08')).toBe(expected);
});

test('the headcount groups trades regardless of case and diacritics', () => {
  const crew = [null, 'Tesár', 'Murár', 'murar'].map((trade): CrewMember => ({
    uid: '',
    displayName: '',
    role: 'worker',
    trade,
    workedMin: 0,
    exclusionReason: null,
  }));

  expect(countCrewByTrade(crew)).toEqual([
    { trade: 'Murár', memberCount: 2 },
    { trade: 'Tesár', memberCount: 1 },
    { trade: null, memberCount: 1 },
  ]);
});

// prettier-ignore
test.for<{ name: string; strokes: SignatureStrokes; expected: boolean }>([
  { name: 'an empty pad', strokes: [], expected: false },
  { name: 'a dot', strokes: [[[100, 100]]], expected: false },
  { name: 'a line', strokes: [[[100, 100], [400, 120]]], expected: true },
])('isSignatureDrawn is $expected for $name', ({ strokes, expected }) => {
  expect(isSignatureDrawn(strokes)).toBe(expected);
});
