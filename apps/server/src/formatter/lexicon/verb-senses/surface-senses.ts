import { hasTargetAdhesive } from './adverbial-cues';
import { ABSENT, WALL } from './argument-cues';
import type { ArgumentCue, VerbSense } from './verb-sense';

const PLASTERED: ArgumentCue = { categories: ['general'], prefixes: ['stena', 'strop', 'fasáda', 'sokel', 'ostenie'] };
const PLASTER: ArgumentCue = { roots: ['omietka'] };
const SKIM_COAT: ArgumentCue = { roots: ['lepidlo', 'stierka'] };
const JOINT_FILLER: ArgumentCue = { roots: ['tmel', 'silikón', 'sadra'] };
const MEMBRANE: ArgumentCue = { roots: ['fólia', 'parozábrana', 'mriežka', 'textília'] };
const COMPACTOR: ArgumentCue = { categories: ['machine'], roots: ['vibr', 'valec'] };
const ABRASIVE: ArgumentCue = { roots: ['brús'] };
const TROWEL: ArgumentCue = { roots: ['hladi'] };
const PAINT: ArgumentCue = { roots: ['náter', 'farba', 'lak', 'lazúra', 'valček'] };
const CLEANING_TOOL: ArgumentCue = { roots: ['vysávač', 'čistič', 'metla', 'špongia'] };

export const SURFACE_SENSES: VerbSense[] = [
  ['vytiahnuť vyhnať', { object: WALL, instrument: ABSENT }, 'vymurovať'],
  ['dotiahnuť', { object: WALL, instrument: ABSENT }, 'domurovať'],
  ['natiahnuť', { object: PLASTERED, adverbials: hasTargetAdhesive }, 'prestierkovať'],
  ['nahodiť natiahnuť', { object: PLASTERED, instrument: ABSENT }, 'omietnuť'],
  ['nahadzovať naťahovať', { object: PLASTERED, instrument: ABSENT }, 'omietať'],
  ['ťahať', { object: WALL, instrument: ABSENT }, 'murovať'],
  ['natiahnuť zatiahnuť nahodiť ohádzať', { instrument: PLASTER }, 'omietnuť'],
  ['natiahnuť zatiahnuť pretiahnuť', { instrument: SKIM_COAT }, 'prestierkovať'],
  ['zatiahnuť pretiahnuť', { instrument: JOINT_FILLER }, 'vyplniť'],
  ['pretiahnuť', { instrument: MEMBRANE }, 'prekryť'],
  ['prejsť prebehnúť preletieť ubiť utiahnuť', { instrument: COMPACTOR }, 'zhutniť'],
  ['prejsť prebehnúť preletieť', { instrument: ABRASIVE }, 'prebrúsiť'],
  ['prejsť prebehnúť preletieť', { instrument: TROWEL }, 'vyhladiť'],
  ['prejsť prebehnúť preletieť', { instrument: PAINT }, 'pretrieť'],
  ['prejsť prebehnúť preletieť', { instrument: CLEANING_TOOL }, 'vyčistiť'],
];
