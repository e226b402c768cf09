import { formatTranscript } from '../../src/formatter/format-transcript';

/** Returns each material of `transcript` as "name|qty|unit|direction". */
export function listMaterials(transcript: string): string[] {
  return formatTranscript(transcript).materials.map(
    ({ name, qty, unit, direction }) => `${name}|${qty}|${unit}|${direction}`,
  );
}
