/**
 * Patterns for the arguments of a clause, all of which must match. An argument is written as `category:term`, and an
 * absent one is empty. The adverbials are adverbs and `preposition+case category:term`, each followed by a semicolon.
 */
export type SenseCue = Partial<Record<'subject' | 'object' | 'instrument' | 'adverbials', RegExp>>;

export type VerbSense = [spokenVerbs: string, cue: SenseCue, standardVerb: string];

export const ABSENT = /^$/;
export const PRESENT = /./;
export const DIRECTION = /\bdo\+gen (?!time)|\+acc (?!time)|\b(?:tam|dovnutra|navrch|don|nan);/;
export const ENCLOSURE = /\b(?:medzi|pod|nad|dovnutra|nabok|bokom|von|spat|naspat)[+;]/;

export const COATING =
  /^compound:.*(?:omietk|malta|stierk|lepidlo|náter|nástrek|postrek|hmota|farba|tmel|izolácia|silikón|lak|mostík|lazúra)|^part:vrstva/;
export const POURED = /^compound:.*(?:betón|asfaltová zmes|poter)(?!ov)/;
export const LOOSE =
  /^compound:.*(?:piesok|štrk|zemina|ornica|kamenivo|drvina|makadam|recyklát|keramzit|kôra|substrát)/;
export const SHEET =
  /^product:.*(?:fólia|textília|dlažba|rohož|asfaltový pás|krytina|škridla|podlaha|koberec|parketa|šindeľ)/;
export const EMBEDDED =
  /^product:.*(?:kábel|vodič|uzemňovací pás|rúr|potrubie|chránička|hadica|výstuž|kari|vlna|izolácia|polystyrén)/;
export const FASTENER = /^product:.*(?:skrutka|klinec|hmoždinka|páska|drôt|tehla|tvárnica|rezivo|krížik|spona|svorka)/;
export const WALL = /^general:.*(?:múr|stena|štít|priečka|komín|atika|pilier)|^part:rad/;
export const PLASTERED = /^general:(?:stena|strop|fasáda|sokel|ostenie)/;
export const TEMPORARY_WORKS = /lešenie|debnenie|stojka|oplotenie/;
export const PROCEDURE =
  /skúška|revízia|kontrola|oprava|obhliadka|meranie|montáž$|betonáž$|výmena|údržba|práce|inventúra|príprava|otočka/;
export const STRUCTURE =
  /podhľad|priečka|debnenie|rošt|konštrukcia|poter|omietka|izolácia|oplechovanie|veniec|predstena|záklop|lôžko|krov/;
export const OPENING = /^general:(?:diera|otvor|prestup|prieraz|drážka|výrez|sonda|kapsa|dilatácia)|^parameter:spád/;
