const NESTING_DEPTH = 2000;
/** It holds a NUL, so that it stays malformed when a URL flattens it to a string. */
const DEEP_ARRAY: unknown = JSON.parse(`${'['.repeat(NESTING_DEPTH)}"\\u0000"${']'.repeat(NESTING_DEPTH)}`);
const PATH_TRAVERSALS = ['../../../secret', '..\\..\\secret', '%2e%2e%2fsecret'];
const MALFORMED_FOR_EVERY_TYPE = ['\0', 'a\0b', DEEP_ARRAY];

export interface FieldValues {
  /** Values that the API must refuse. */
  malformed: unknown[];
  /** Values that the API may accept or refuse. */
  extreme: unknown[];
}

const VALUES_BY_TYPE = {
  id: {
    malformed: [...PATH_TRAVERSALS, 'not-a-uuid', 'f'.repeat(500), "' or 1=1 --", 7],
    extreme: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', null],
  },
  day: {
    malformed: [...PATH_TRAVERSALS, '2027-02-30', '2027-13-01', '0000-00-00', '99999-01-01', '8. 1. 2027', 1e308],
    extreme: ['1900-01-01', '2199-12-31', '2024-02-29', null],
  },
  instant: {
    malformed: ['2027-02-30T07:00Z', '2027-01-08T24:60Z', '2027-01-08T07:00', '+275760-09-13T00:00Z', 1e308],
    extreme: ['1900-01-01T00:00+19:59', '2199-12-31T23:59:59.999999999-19:59', '2026-10-25T00:30Z', null],
  },
  number: {
    malformed: [1e308, -1e308, 2 ** 53, 'NaN', 'Infinity', '1e999'],
    extreme: [0, -1, 0.0001, 5e-324, 90, 2 ** 15, 6_371_000, 2 ** 31, Number.MAX_SAFE_INTEGER, null],
  },
  text: {
    malformed: [],
    extreme: [
      ...PATH_TRAVERSALS,
      '',
      ' ',
      '\u200b',
      '\u0301',
      '🧱'.repeat(30),
      '\\u0000',
      '"\'<&%_\\\r\n',
      '\u0001\uffff',
      null,
    ],
  },
  other: {
    malformed: [1e308, 'text'],
    extreme: [[], {}, [null], [[]], true, null],
  },
} satisfies Record<string, FieldValues>;

function getFieldType(validValue: unknown): keyof typeof VALUES_BY_TYPE {
  if (typeof validValue === 'number') return 'number';
  if (validValue === null) return 'text';
  if (typeof validValue !== 'string') return 'other';
  if (/^[0-9a-f-]{36}$/.test(validValue)) return 'id';
  if (/^\d{4}-\d\d-\d\dT/.test(validValue)) return 'instant';
  return /^\d{4}-\d\d-\d\d$/.test(validValue) ? 'day' : 'text';
}

/** Returns the values to try in a field that accepts `validValue`. */
export function getFieldValues(validValue: unknown): FieldValues {
  const { malformed, extreme } = VALUES_BY_TYPE[getFieldType(validValue)];
  return { malformed: [...MALFORMED_FOR_EVERY_TYPE, ...malformed], extreme };
}
