import { calculateDistanceM, type Coordinates } from '@logbook/domain';

/** Returns the candidate nearest to `position`, or `undefined` when none is within `maxDistanceM`. */
export function findNearest<Candidate extends Coordinates>(
  candidates: readonly Candidate[],
  position: Coordinates,
  maxDistanceM: number,
): Candidate | undefined {
  let nearestCandidate: Candidate | undefined;
  let nearestDistanceM = maxDistanceM;
  for (const candidate of candidates) {
    const distanceM = calculateDistanceM(candidate, position);
    if (distanceM <= nearestDistanceM) {
      nearestCandidate = candidate;
      nearestDistanceM = distanceM;
    }
  }
  return nearestCandidate;
}
