import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildRequest, COMMANDS, type Endpoint, ENDPOINTS, isErrorCode } from '../src';
import { PROPERTY_OPTIONS } from './property-options';

const OPERATIONS: Endpoint[] = [...Object.values(ENDPOINTS), ...Object.values(COMMANDS)];

describe('buildRequest', () => {
  test('puts the keys that are not in the path into the body', () => {
    const request = buildRequest(COMMANDS.checkOut, { projectId: 'a/b', id: 'c', fix: null, outAt: undefined });

    expect(request).toStrictEqual({ method: 'PATCH', url: '/shifts/a%2Fb/c', body: { fix: null } });
  });

  test('omits an empty query', () => {
    expect(buildRequest(ENDPOINTS.getSyncPage, { scopeId: 'a', cursor: undefined }).url).toBe('/sync/a');
  });

  test('keeps any text inside one query value', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const { url } = buildRequest(ENDPOINTS.searchAddresses, { query: `${text}&a=#` });

        expect(url.split(/[?&=#]/).map(decodeURIComponent)).toEqual(['/addresses', 'query', `${text}&a=#`]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the contract', () => {
  test('gives each operation its own name', () => {
    expect(Object.keys({ ...ENDPOINTS, ...COMMANDS })).toHaveLength(OPERATIONS.length);
  });

  test.for(OPERATIONS)('validates every path parameter of $method $path', ({ path, inputSchema }) => {
    const parameterNames = [...path.matchAll(/:(\w+)/g)].map((match) => match[1]);

    const validatedNames = Object.keys(inputSchema.describe().keys as object);

    expect(validatedNames).toEqual(expect.arrayContaining(parameterNames));
  });
});

test('isErrorCode accepts only the codes of the API', () => {
  expect(['forbidden', 'toString', 403, null].filter(isErrorCode)).toEqual(['forbidden']);
});
