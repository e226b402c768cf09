import { expect, test } from 'vitest';
import { createLogEntry, getSkyCondition, getWeatherInstant, listMaterialMoves, type LogEntryInput } from '../src';
import { createFix, PROJECT } from './test-project';

const INPUT: LogEntryInput = {
  id: 'entry-1',
  revisionId: 'revision-1',
  projectId: PROJECT.id,
  day: '2027-01-08',
  rawTranscript: '',
  formalText: 'Prebehla betonáž.',
  materials: [
    { id: 'move-1', name: 'Betón', qty: 3, unit: 'm³', direction: 'used' },
    { id: 'move-2', name: 'Piesok', qty: null, unit: null, direction: 'in' },
  ],
  machines: [],
  weather: null,
  fix: null,
  createdAt: '2027-01-08T11:42:00.000Z',
};
const CONTEXT = { authorUid: 'member-1', project: PROJECT, town: 'Zavar' };

test.for([
  { name: 'on site', fix: createFix(50), address: 'Lipová 14, 917 01 Trnava', isOffSite: false },
  { name: 'without a fix', fix: null, address: 'Lipová 14, 917 01 Trnava', isOffSite: false },
  { name: 'off site', fix: createFix(2000), address: 'Zavar', isOffSite: true },
])('an entry written $name has the address $address', ({ fix, address, isOffSite }) => {
  expect(createLogEntry({ ...INPUT, fix }, CONTEXT)).toMatchObject({ address, isOffSite });
});

test('an entry has no address when its project has none', () => {
  expect(createLogEntry(INPUT, { ...CONTEXT, project: { ...PROJECT, address: '' } }).address).toBeNull();
});

test('only a material with a quantity moves stock', () => {
  const moves = listMaterialMoves(createLogEntry(INPUT, CONTEXT));

  expect(moves).toMatchObject([{ id: 'move-1', qty: 3, direction: 'used', source: 'log', logEntryId: 'entry-1' }]);
});

test.for([
  {
    name: 'the recording time on the same day',
    createdAt: '2027-01-08T22:59:00.000Z',
    expected: '2027-01-08T22:59:00.000Z',
  },
  {
    name: 'noon when written on a later day',
    createdAt: '2027-01-08T23:00:00.000Z',
    expected: '2027-01-08T11:00:00.000Z',
  },
])('the weather of an entry is for $name', ({ createdAt, expected }) => {
  expect(getWeatherInstant({ day: '2027-01-08', createdAt })).toBe(expected);
});

test.for([
  { condition: 'clear', codes: [0, 1] },
  { condition: 'partlyCloudy', codes: [2] },
  { condition: 'overcast', codes: [3] },
  { condition: 'fog', codes: [45, 48] },
  { condition: 'rain', codes: [51, 61, 67, 80, 82] },
  { condition: 'snow', codes: [71, 77, 85, 86] },
  { condition: 'thunderstorm', codes: [95, 99] },
])('the WMO codes $codes mean $condition', ({ condition, codes }) => {
  expect(new Set(codes.map(getSkyCondition))).toEqual(new Set([condition]));
});
