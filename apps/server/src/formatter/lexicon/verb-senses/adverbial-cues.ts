import { hasRoot } from '../../morphology/affixes';
import type { AdverbialCue } from './verb-sense';

const DIRECTION_PHRASE = /(?:\bdo\+gen|\+acc) (?!time)/;
const DIRECTION_ADVERB = /\b(?:tam|dovnutra|navrch|don|nan);/;
const ENCLOSING_PREPOSITION = /\b(?:medzi|pod|nad)[+;]/;
const POSITION_ADVERB = /\b(?:dovnutra|nabok|bokom|von|spat|naspat);/;
const MIXTURE_PHRASE = /do\+gen \w+:(?:miešačka|betón|malta|poter|zmes)/;

/** "do výkopu", "navrch" */
export const hasDirection: AdverbialCue = (text) => DIRECTION_PHRASE.test(text) || DIRECTION_ADVERB.test(text);
/** "medzi krokvy", "nabok" */
export const hasEnclosure: AdverbialCue = (text) => ENCLOSING_PREPOSITION.test(text) || POSITION_ADVERB.test(text);
/** "do miešačky" */
export const hasTargetMixture: AdverbialCue = (text) => MIXTURE_PHRASE.test(text);
/** "na stenu" */
export const hasTargetSurface: AdverbialCue = (text) => text.includes('na+acc general');
/** "hore", "na strop" */
export const hasUpwardDirection: AdverbialCue = (text) => hasRoot(text, ['hore;', 'na+acc']);
/** "naspäť", "okolo domu" */
export const hasMountingPosition: AdverbialCue = (text) =>
  text.includes('spat;') || /\b(?:popri|okolo|pozdlz)\+\w+ (?!time)/.test(text);
/** "v zemi", "cez cestu" */
export const hasRoute: AdverbialCue = (text) => hasRoot(text, ['+loc', '+ins', 'cez', 'popod', 'tade', 'tam;']);
/** "po lepidlo", "do obchodu" */
export const hasErrand: AdverbialCue = (text) => hasRoot(text, ['po+acc', 'organization', 'obchod']);
/** "povedali sme mu" */
export const hasAddressee: AdverbialCue = (text) => /\b(?:mu|im|jej);/.test(text);
/** "odišla nám miešačka", unlike "miešačka odišla na druhú stavbu" */
export const lacksDirection: AdverbialCue = (text) => !hasDirection(text);
/** "do lepidla" */
export const hasTargetAdhesive: AdverbialCue = (text) => text.includes('do+gen compound:lepidlo');
/** "s projektom" */
export const hasCounterpart: AdverbialCue = (text) => /\bso?\+ins/.test(text);
/** "prebral výstuž", unlike "prebral to s dozorom" */
export const lacksCounterpart: AdverbialCue = (text) => !/\bso?\+/.test(text);
export const lacksPreposition: AdverbialCue = (text) => !text.includes('+');
