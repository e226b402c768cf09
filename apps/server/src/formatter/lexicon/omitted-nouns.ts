import { hasPrefix, hasRoot } from '../morphology/affixes';
import { followsWord, getLineAfter, getLineBefore, type WordContext } from './word-context';

const GROUTING_ROOTS = ['skarova', 'sparova'];
const PAINTING_ROOTS = ['trel', 'tieral', 'maloval', 'striekal', 'valcekoval'];
const PAINT_UNIT_ROOTS = ['vedr', 'vedier', 'kybl', 'kybel', 'litr', 'liter'];
const COAT_ROOTS = ['ruku', 'ruky', 'vrstv'];

/** Returns the noun that speech omits after a colour: "natreli sme to bielou", "dve vedrá bielej". */
export function findOmittedCoating(context: WordContext): string | undefined {
  const [lineBefore, lineAfter] = [getLineBefore(context), getLineAfter(context)];
  const isInstrumental = context.key.endsWith('ou');
  if (isInstrumental && hasRoot(lineBefore, GROUTING_ROOTS)) return 'škárovacou hmotou';
  if (isInstrumental && hasRoot(lineBefore, PAINTING_ROOTS)) return 'farbou';

  const isGenitive = context.key.endsWith('ej');
  const isMeasured = hasRoot(lineBefore, [...PAINT_UNIT_ROOTS, ...COAT_ROOTS]) || hasRoot(lineAfter, PAINT_UNIT_ROOTS);
  return isGenitive && isMeasured ? 'farby' : undefined;
}

/** Returns the noun that speech omits after the adjective of a room: "v detskej", "do technickej". */
export function findOmittedRoom(context: WordContext): string | undefined {
  if (context.key.startsWith('technickej') && followsWord(context, ['v', 'do', 'z'])) return 'miestnosti';
  if (!hasPrefix(context.key, ['detskej', 'hostovskej'])) return undefined;
  if (followsWord(context, ['v'])) return 'izbe';
  return followsWord(context, ['do', 'z']) ? 'izby' : undefined;
}
