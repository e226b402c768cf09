import { MAX_RADIUS_M, MIN_RADIUS_M } from '@logbook/domain';

/** Round values at roughly equal distances on the logarithmic scale. */
const RADIUS_STEPS_M = [MIN_RADIUS_M, 60, 75, 100, 125, 150, 200, 250, 300, 400, 500, 600, 800, MAX_RADIUS_M];

/** Returns the slider position of `radiusM`, from 0 to 1. */
export function getRadiusFraction(radiusM: number): number {
  return Math.log(radiusM / MIN_RADIUS_M) / Math.log(MAX_RADIUS_M / MIN_RADIUS_M);
}

export function getNearestRadiusM(fraction: number): number {
  const getGap = (radiusM: number): number => Math.abs(getRadiusFraction(radiusM) - fraction);
  return RADIUS_STEPS_M.reduce((nearestM, stepM) => (getGap(stepM) < getGap(nearestM) ? stepM : nearestM));
}

export function getLargerRadiusM(radiusM: number): number {
  return RADIUS_STEPS_M.find((stepM) => stepM > radiusM) ?? MAX_RADIUS_M;
}

export function getSmallerRadiusM(radiusM: number): number {
  return RADIUS_STEPS_M.findLast((stepM) => stepM < radiusM) ?? MIN_RADIUS_M;
}
