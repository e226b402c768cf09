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
import { PROJECT } from './site';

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

test('the signature received first decides, regardless of the clocks of the phones', () => {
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
  { day: '2027-01-07', entryCount: 1, isSigned: true, hasShifts: true, expected: 'signed' },
  { day: '2027-01-07', entryCount: 1, isSigned: false, hasShifts: false, expected: 'unsigned' },
  { day: '2027-01-07', entryCount: 0, isSigned: false, hasShifts: true, expected: 'missing' },
  { day: '2027-01-07', entryCount: 0, isSigned: false, hasShifts: false, expected: 'empty' },
  { day: '2027-01-08', entryCount: 0, isSigned: false, hasShifts: true, expected: 'empty' },
])('on 8 January, $day with $entryCount entries and hasShifts $hasShifts is $expected', ({ expected, ...activity }) => {
  expect(getDayStatus(activity, '2027-01-08')).toBe(expected);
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
