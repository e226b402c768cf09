import { hasPrefix } from '../../morphology/affixes';
import { splitWords } from '../split-text';
import {
  followsWord,
  getPreviousWord,
  hasInflectedRootBefore,
  hasNearbyRoot,
  hasPrefixAfter,
  hasRootAfter,
  hasRootBefore,
  listWordsAfter,
  listWordsBefore,
  type WordContext,
} from '../word-context';

const FORM_OF_OLD = /^star\w/;
const FROG_ROOTS = splitWords('nasl nasiel chyti vylovi skak skoci kvak sedel ziva zive zivu zachran');
const REPAIR_ROOTS = splitWords('prask upcha zasek zadrel poruch oprav vymen');
const MOTION_ROOTS = splitWords('skocil siel sli behol');
const OUTAGE_ROOTS = splitWords('vypad vypl vypn nesl nebol nemal nemam nejde odstav odpoj pripoj pustil bez');
const STRUCTURAL_CORE_ROOTS = splitWords('betonov murov vrtal debn salov armov vytahov schodiskov');
const MIXED_NOUN_STARTS = splitWords('farieb odtien dvoch piesku cementu strku');
const OFFICE_ROOTS = splitWords('volal telefon mail poslal kontrola riadit porad vykres faktur schval pris skolen');
const POWER_ROOTS = splitWords('prud elektr benzin naft kabe kabl napaj olej svietil');
const RELATIVE_STARTS = splitWords('investor majitel stavebnik sused klient zakaznik najomnik jeho jej');
const LEADING_THREAD_SIZE = /^m ?\d/;
const LEADING_GENITIVE_ADJECTIVE = /^\w+(?:ej|ych|eho) /;

/** "v šachte sme našli žabu" */
export function isFrog(context: WordContext): boolean {
  const hasAnimalVerb = hasRootBefore(context, FROG_ROOTS, 4) || hasPrefixAfter(context, ['skak', 'vyskoc', 'kvak'], 2);
  const isInPond = hasRootBefore(context, ['jazierk'], 6) && hasPrefix(context.key, ['zaba', 'zaby']);
  return hasAnimalVerb || isInPond || hasNearbyRoot(context, ['ochranar', 'ryba', 'rybn', 'potok']);
}

/** "mix farieb", "mix sivej a bielej" */
export function isMixture(context: WordContext): boolean {
  return LEADING_GENITIVE_ADJECTIVE.test(context.textAfter) || hasPrefixAfter(context, MIXED_NOUN_STARTS, 1);
}

/** "orezali sme starú hrušku" */
export function isPearTree(context: WordContext): boolean {
  if (listWordsBefore(context, 3).some((word) => word === 'pod' || FORM_OF_OLD.test(word))) return true;
  if (hasRootBefore(context, ['vypilil', 'orezal', 'zrezal', 'koren'], 3)) return true;
  if (hasInflectedRootBefore(context, ['vytrh', 'such'], 3)) return true;
  return (
    context.textAfter.startsWith('v zahrade') || hasNearbyRoot(context, ['spil', 'vyrub', 'jablo', 'strom', 'konar'])
  );
}

/** "na pumpe praskla hadica", "vymenili sme tesnenie na pumpe" */
function isPumpRepair(context: WordContext): boolean {
  return hasRootBefore(context, REPAIR_ROOTS, 4) || hasRootAfter(context, REPAIR_ROOTS, 4);
}

/** "skočil na pumpu", "naftu máme z pumpy" */
export function isPetrolStation(context: WordContext): boolean {
  const previousWord = getPreviousWord(context);
  const isLocation = context.key === 'pumpe' && !isPumpRepair(context);
  const isDestination = previousWord === 'na' && (isLocation || hasRootBefore(context, MOTION_ROOTS, 5));
  const isOnRoute = followsWord(context, ['z', 'na']) && hasRootBefore(context, ['jazd'], 2);
  if (previousWord === 'po' || isDestination || isOnRoute) return true;

  // In "pumpa na benzín", the fuel drives the pump.
  const namesOwnFuel = ['na benzin', 'na naftu'].includes(listWordsAfter(context, 2).join(' '));
  if (namesOwnFuel || !followsWord(context, ['z', 'na'])) return false;
  return (
    hasRootBefore(context, ['tank', 'naft', 'benzin'], 5) || hasPrefixAfter(context, ['natank', 'naft', 'benzin'], 4)
  );
}

/** "rezivo z píly", unlike "rezali sme na píle" */
export function isSawmill(context: WordContext): boolean {
  if (context.key === 'pily') return followsWord(context, ['z', 'od']);
  if (!followsWord(context, ['na'])) return false;

  const isCutting = hasInflectedRootBefore(context, ['rez', 'pil'], 5) || hasRootAfter(context, ['rez'], 3);
  return context.key === 'pilu' || (context.key === 'pile' && !isCutting);
}

/** "blok B", "v druhom bloku" */
export function isBuildingBlock(context: WordContext): boolean {
  // The letter is a conjunction before a verb: "osadili blok a odišli".
  const [label = '', nextWord = ''] = listWordsAfter(context, 2);
  const isLabelled = /^[a-f]\d?$/.test(label) && !/\wli$/.test(nextWord);
  if (isLabelled && ['blok', 'bloku'].includes(context.key)) return true;

  const isLocation = listWordsBefore(context, 2).some((word) => ['v', 'na', 'pri', 'za', 'pred'].includes(word));
  return isLocation && ['bloku', 'blokom'].includes(context.key);
}

/** "dali sme to do krabice" */
export function isStorageBox(context: WordContext): boolean {
  return followsWord(context, ['do', 'v', 'z', 'pri']);
}

/** "vypadla elektrika" */
export function isElectricity(context: WordContext): boolean {
  return (
    hasRootBefore(context, OUTAGE_ROOTS, 3) || hasPrefixAfter(context, ['vypad', 'nesla', 'nebola', 'nejde', 'isla'], 2)
  );
}

/** "staré železo sme odviezli do zberu", unlike "doviezli 2 tony železa a odviezli suť" */
export function isScrapIron(context: WordContext): boolean {
  if (hasRootBefore(context, ['doviez', 'priviez', 'dodal'], 4)) return false;

  const isDiscarded = hasNearbyRoot(context, ['zber', 'srot', 'tried', 'odviez', 'odvez', 'odviz', 'odvz', 'hrdz']);
  return isDiscarded || FORM_OF_OLD.test(getPreviousWord(context));
}

/** "vyviezli sme bordel" */
export function isWaste(context: WordContext): boolean {
  const removalRoots = ['odv', 'vyv', 'vyn', 'nal'];
  const isRemoved =
    hasInflectedRootBefore(context, [...removalRoots, 'nakl'], 4) || hasPrefixAfter(context, removalRoots, 3);
  return isRemoved || context.key === 'bordelu';
}

/** "vybúrali sme umakartové jadro" */
export function isBathroomUnit(context: WordContext): boolean {
  return hasNearbyRoot(context, ['umakart', 'panelak', 'bura', 'rozobr']) || listWordsAfter(context, 2).includes('von');
}

/** "betónovali sme jadro", "výťahové jadro" */
export function isStructuralCore(context: WordContext): boolean {
  return hasRootBefore(context, STRUCTURAL_CORE_ROOTS, 2);
}

/** "betón sme prikryli dekou" */
export function isBlanket(context: WordContext): boolean {
  return ['dekou', 'dekami'].includes(context.key) && hasRootBefore(context, ['kry'], 4);
}

/** "zmes z obaľovačky", "obaľovačka nefunguje" */
export function isAsphaltPlant(context: WordContext): boolean {
  const precedesVerb = listWordsAfter(context, 2)
    .map((word) => word.replace(/^ne/, ''))
    .some(
      (word) => word === 'ma' || hasPrefix(word, ['stal', 'stoj', 'mal', 'isl', 'sl', 'fung', 'posl', 'dod', 'vyr']),
    );
  return followsWord(context, ['z', 'v', 'na', 'do']) || (context.key === 'obalovacka' && precedesVerb);
}

/** "volali z centrály", "bol som na centrále", unlike "prúd sme brali z centrály" */
export function isHeadOffice(context: WordContext): boolean {
  if (!followsWord(context, ['z', 'na', 'do', 'v']) || hasNearbyRoot(context, POWER_ROOTS)) return false;
  const isVisit =
    context.key === 'centrale' && hasRootBefore(context, ['som', 'sme'], 2) && hasRootBefore(context, ['bol'], 3);
  return isVisit || hasRootBefore(context, OFFICE_ROOTS, 4) || hasRootAfter(context, OFFICE_ROOTS, 3);
}

/** "matka investora", "investor prišiel s matkou", unlike "prišla matka M12" */
export function isMother(context: WordContext): boolean {
  const isSingular = ['matka', 'matke', 'matkou'].includes(context.key);
  if (!isSingular || LEADING_THREAD_SIZE.test(context.textAfter)) return false;
  const hasRelative =
    hasPrefix(getPreviousWord(context), RELATIVE_STARTS) || hasPrefixAfter(context, RELATIVE_STARTS, 1);
  return hasRelative || hasRootBefore(context, ['prisla', 'prisiel', 'volala'], 2);
}
