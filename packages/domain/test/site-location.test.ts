import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateDistanceM, formatSiteAddress, isOnSite } from '../src';
import { PROPERTY_OPTIONS } from './property-options';
import { createFix, PROJECT } from './test-project';

const positionArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.for([
  { distanceM: 50, accuracyM: 0, expected: true },
  { distanceM: 229, accuracyM: 30, expected: true },
  { distanceM: 231, accuracyM: 30, expected: false },
  { distanceM: 299, accuracyM: 5000, expected: true },
  { distanceM: 301, accuracyM: 5000, expected: false },
])('isOnSite is $expected at $distanceM m with accuracy $accuracyM m', ({ distanceM, accuracyM, expected }) => {
  expect(isOnSite(PROJECT, createFix(distanceM, accuracyM))).toBe(expected);
});

test('one degree of longitude at 60° N measures 55.6 km', () => {
  expect(calculateDistanceM({ lat: 60, lng: 17 }, { lat: 60, lng: 18 })).toBeCloseTo(55_597, 0);
});

test('the distance of any two positions is the same in both directions', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (from, to) => {
      expect(calculateDistanceM(from, to)).toBeCloseTo(calculateDistanceM(to, from), 3);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a site without an address is named by its coordinates', () => {
  expect(formatSiteAddress({ ...PROJECT, address: '' })).toBe('48.37740, 17.58720');
});
