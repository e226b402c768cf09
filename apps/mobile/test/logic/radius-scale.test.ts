import { expect, test } from 'vitest';
import {
  getLargerRadiusM,
  getNearestRadiusM,
  getRadiusFraction,
  getSmallerRadiusM,
} from '../../src/features/projects/editor/radius-scale';

test('maps the radius limits to the ends of the slider', () => {
  expect([getRadiusFraction(50), getRadiusFraction(1000)]).toEqual([0, 1]);
});

test.for([
  { fraction: -0.2, radiusM: 50 },
  { fraction: 0.46, radiusM: 200 },
  { fraction: 1.3, radiusM: 1000 },
])('snaps the slider position $fraction to $radiusM m', ({ fraction, radiusM }) => {
  expect(getNearestRadiusM(fraction)).toBe(radiusM);
});

test.for([
  { radiusM: 50, smallerM: 50, largerM: 60 },
  { radiusM: 200, smallerM: 150, largerM: 250 },
  { radiusM: 220, smallerM: 200, largerM: 250 },
  { radiusM: 1000, smallerM: 800, largerM: 1000 },
])('steps from $radiusM m to $smallerM m or $largerM m', ({ radiusM, smallerM, largerM }) => {
  expect([getSmallerRadiusM(radiusM), getLargerRadiusM(radiusM)]).toEqual([smallerM, largerM]);
});
