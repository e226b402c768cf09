import { hasPrefix, hasRoot, hasSuffix } from '../../morphology/affixes';
import { splitWords } from '../split-text';
import {
  followsWord,
  getLineAfter,
  getLineBefore,
  getNearbyText,
  getPreviousWord,
  hasInflectedRootBefore,
  hasNearbyRoot,
  hasRootAfter,
  hasRootBefore,
  listWordsAfter,
  type WordContext,
} from '../word-context';

const BAG_ROOTS = ['vrec', 'vriec'];
const GROUT_UNIT_ROOTS = [...BAG_ROOTS, 'kil', 'kg', 'vedr'];
const BOX_MOUNTING_ROOTS = splitWords('osad sadroval sadrovat vrt sek zapoj zapaj');
const WIRING_ROOTS = splitWords('kabe kabl cyky elektr svork zasuv vypinac sadroval sadrovat draz slic chranick');
/** These end like a genitive plural. */
const WEEKDAYS = splitWords('pondelok utorok stvrtok piatok');
/** The ends of the words after which "dosky" is a genitive singular. "z" also ends "betonáž" and "výstuž". */
const GENITIVE_GOVERNOR_ENDS = splitWords('z do okolo kraj debnenie');

/** Returns whether a unit with one of `unitRoots` stands directly before the word, or in the `tokenCount` after it. */
function isMeasuredIn(context: WordContext, unitRoots: string[], tokenCount: number): boolean {
  const nextKeys = splitWords(getLineAfter(context)).slice(0, tokenCount);
  return hasRootBefore(context, unitRoots, 1) || nextKeys.some((key) => hasPrefix(key, unitRoots));
}

/** "osadili sme krabice" */
export function isMountedBox(context: WordContext): boolean {
  const previousKeys = splitWords(getLineBefore(context)).slice(-3);
  return previousKeys.some((key) => hasRoot(key, BOX_MOUNTING_ROOTS));
}

/** "ťahali sme kábel do krabíc" */
export function isWiredBox(context: WordContext): boolean {
  return hasNearbyRoot(context, WIRING_ROOTS);
}

/** "krabica dlhých skrutiek" */
export function isPackage(context: WordContext): boolean {
  const [first = '', second = ''] = listWordsAfter(context, 2);
  const content = /\wych$/.test(first) ? second : first;
  const isGenitivePlural = /\w(?:ov|iek|ok|ic)$/.test(content);
  return isGenitivePlural && !WEEKDAYS.includes(content);
}

/** "vymenili sme čerpadlo" */
export function isCirculationPump(context: WordContext): boolean {
  return hasRootBefore(context, ['osad', 'montov', 'vymen', 'zapoj'], 4);
}

/** "doviezli dosky", unlike the singular in "betonáž dosky" */
export function isBoard(context: WordContext): boolean {
  if (context.key === 'dosky') return !hasSuffix(getPreviousWord(context), GENITIVE_GOVERNOR_ENDS);
  return ['dosiek', 'doskami', 'doskach'].includes(context.key);
}

/** "druhá ruka farby" */
export function isCoat(context: WordContext): boolean {
  return hasRootBefore(context, ['prv', 'druh', 'treti', 'posledn', 'dve', 'tri', 'jedn'], 1);
}

/** "tri vrecia flexy" */
export function isMeasuredInBags(context: WordContext): boolean {
  return isMeasuredIn(context, BAG_ROOTS, 4);
}

/** "fugy išlo päť kíl" */
export function isGrout(context: WordContext): boolean {
  return isMeasuredIn(context, GROUT_UNIT_ROOTS, 6);
}

/** "laborant odobral kocky" */
export function isTestCube(context: WordContext): boolean {
  return (
    hasNearbyRoot(context, ['labor', 'labak', 'vzork', 'skusk', 'skusob']) ||
    hasInflectedRootBefore(context, ['odobr'], 2)
  );
}

/** "prvý rad sme dali na zakladačku" */
export function isBeddingMortar(context: WordContext): boolean {
  return /\brad/.test(getNearbyText(context)) || hasNearbyRoot(context, ['tehl', 'tvarnic', 'murov', ...BAG_ROOTS]);
}

/** "natavili sme pásy", unlike "vyliali sme pásy a dali izoláciu" */
export function isAsphaltSheet(context: WordContext): boolean {
  if (hasRootBefore(context, ['lial', 'betonoval', 'kopal'], 2)) return false;
  return /ipa\b/.test(getNearbyText(context)) || hasNearbyRoot(context, ['natav', 'izol', 'horak', 'roliek', 'rolk']);
}

/** "zvárali sme vodu", "vodu sme natlakovali" */
export function isWaterPiping(context: WordContext): boolean {
  if (context.key !== 'vodu') return false;

  const verbDistance = followsWord(context, ['sme']) ? 2 : 1;
  return (
    hasInflectedRootBefore(context, ['zvar', 'rozvied', 'tlakov', 'lisov'], verbDistance) ||
    hasRootAfter(context, ['zvar', 'rozvied', 'tlakoval', 'lisoval'], 5)
  );
}
