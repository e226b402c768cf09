import { hasSuffix } from '../../morphology/affixes';
import { splitWords } from '../split-text';
import {
  followsWord,
  getNearbyText,
  hasNearbyRoot,
  hasPrefixAfter,
  hasRootAfter,
  hasRootBefore,
  listWordsBefore,
  type WordContext,
} from '../word-context';

const COMPACTING_ROOTS = splitWords('hutn ubij ubil vibrov presl prebehl');
const HOISTING_VERB_STARTS = splitWords('isiel bezal vozil vyvaz vyviez dvihal pokazil');
const FAULTY_DELIVERY_ROOTS = splitWords('mesk chyba reklam');
const FORM_OF_WATER = /\bvod[auy]\b/;

/** "vodu ťahala pumpa" */
export function isSludgePump(context: WordContext): boolean {
  return (
    FORM_OF_WATER.test(getNearbyText(context)) || hasNearbyRoot(context, ['cerpa', 'zatop', 'zaplav', 'vytop', 'kalov'])
  );
}

/** "štrk sme zhutnili doskou" */
export function isPlateCompactor(context: WordContext): boolean {
  if (context.key !== 'doskou') return false;
  return hasRootBefore(context, COMPACTING_ROOTS, 6) || hasPrefixAfter(context, ['hutn', 'zhutn'], 4);
}

/** "sekali sme kladivom" */
export function isDemolitionHammer(context: WordContext): boolean {
  return hasRootBefore(context, ['bura', 'seka', 'zbija'], 6) || hasRootAfter(context, ['bura', 'seka'], 4);
}

/** "auto s rukou", "zložil to rukou" */
export function isLoaderCrane(context: WordContext): boolean {
  if (context.key !== 'rukou') return false;

  const [vehicle = '', preposition] = listWordsBefore(context, 2);
  const isVehicle = hasSuffix(vehicle, ['auto', 'autom', 'kamion', 'nakladiak', 'avia']) || /tatr\w/.test(vehicle);
  return (isVehicle && preposition === 's') || hasRootBefore(context, ['zloz', 'sklad', 'vyloz', 'vyklad'], 4);
}

/** "išli sme dodávkou", "dodávka doviezla lepidlo", unlike "meškajú s dodávkou" and "v dodávke chýbali tehly" */
export function isVan(context: WordContext): boolean {
  if (hasRootBefore(context, FAULTY_DELIVERY_ROOTS, 3) || hasRootAfter(context, FAULTY_DELIVERY_ROOTS, 3)) return false;
  if (context.key === 'dodavkou' || followsWord(context, ['v', 'do'])) return true;

  const followsVerb = listWordsBefore(context, 3).some((word) =>
    hasSuffix(word, ['viezla', 'vizla', 'startovala', 'pokazila']),
  );
  if (followsVerb) return context.key.startsWith('dodavka');
  return context.key === 'dodavka' && hasPrefixAfter(context, ['dov', 'priv', 'odv'], 2);
}

/** "tehly sme vyvážali výťahom" */
export function isHoist(context: WordContext): boolean {
  return context.key === 'vytahom' || hasPrefixAfter(context, HOISTING_VERB_STARTS, 3);
}
