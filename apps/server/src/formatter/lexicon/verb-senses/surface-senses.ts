import { ABSENT, PLASTERED, type VerbSense, WALL } from './sense-cues';

export const SURFACE_SENSES: VerbSense[] = [
  ['vytiahnuť vyhnať', { object: WALL }, 'vymurovať'],
  ['dotiahnuť', { object: WALL, instrument: ABSENT }, 'domurovať'],
  ['nahodiť natiahnuť', { object: PLASTERED, instrument: ABSENT }, 'omietnuť'],
  ['nahadzovať naťahovať', { object: PLASTERED, instrument: ABSENT }, 'omietať'],
  ['ťahať', { object: WALL, instrument: ABSENT }, 'murovať'],
  ['natiahnuť zatiahnuť nahodiť ohádzať', { instrument: /omietka/ }, 'omietnuť'],
  ['natiahnuť zatiahnuť pretiahnuť', { instrument: /lepidlo|stierka/ }, 'prestierkovať'],
  ['zatiahnuť pretiahnuť', { instrument: /tmel|silikón|sadra/ }, 'vyplniť'],
  ['pretiahnuť', { instrument: /fólia|parozábrana|mriežka|textília/ }, 'prekryť'],
  ['prejsť prebehnúť preletieť ubiť utiahnuť', { instrument: /^machine:.*(?:vibr|valec)/ }, 'zhutniť'],
  ['prejsť prebehnúť preletieť', { instrument: /brús/ }, 'prebrúsiť'],
  ['prejsť prebehnúť preletieť', { instrument: /hladi/ }, 'vyhladiť'],
  ['prejsť prebehnúť preletieť', { instrument: /náter|farba|lak|lazúra|valček/ }, 'pretrieť'],
  ['prejsť prebehnúť preletieť', { instrument: /vysávač|čistič|metla|špongia/ }, 'vyčistiť'],
];
