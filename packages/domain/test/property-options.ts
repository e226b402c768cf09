/** A fixed seed makes every run of the property tests check the same cases. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };
