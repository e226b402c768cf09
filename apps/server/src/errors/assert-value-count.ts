import { ApiError } from '@logbook/domain';

/** Above the largest valid input, which is a photo with 150 strokes of 500 points. */
const MAX_VALUE_COUNT = 250_000;

/**
 * Throws `payload_too_large` when `input` holds more than `MAX_VALUE_COUNT` values at all depths. Joi validates the
 * items of an array before its length, which would take many seconds for the largest array that fits in a batch.
 */
export function assertValueCount(input: object): void {
  const pendingValues: unknown[] = [input];
  let valueCount = 0;
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value !== 'object' || value === null) continue;

    const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
    valueCount += children.length;
    if (valueCount > MAX_VALUE_COUNT) {
      throw new ApiError('payload_too_large', `"input" holds more than ${MAX_VALUE_COUNT} values`);
    }
    for (const child of children) pendingValues.push(child);
  }
}
