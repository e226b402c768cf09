import type { MaterialUnit } from '@logbook/domain';
import { splitWords } from './split-text';

/** The words for each stock unit. A unit with a `symbol` is written as that symbol. */
export const UNITS: Record<MaterialUnit, string> = {
  'm³': 'm³(indeclinable symbol=m³) < kubík, m3(indeclinable), kubický meter',
  'm²': 'm²(indeclinable symbol=m²) < štvorec, štvorák, kvadrát, m2(indeclinable), štvorcový meter',
  m: 'meter(symbol=m) < m(indeclinable), bm(indeclinable), bežný meter, bežák',
  kg: 'kilogram(symbol=kg) < kilo, kg(indeclinable)',
  t: 'tona(symbol=t gen.pl=ton) < t(indeclinable žena), tuna',
  l: 'liter(symbol=l stem=litr stroj) < l(indeclinable)',
  ks: 'kus(symbol=ks) < ks(indeclinable)',
  vrece: 'vrece = vrecko < pytel(stem=pytl stroj), pytľa, pytlík, mech, mecho, sáčok, vrecúško, miech',
  paleta: 'paleta < paletka',
  balík: 'balík = balenie, balíček; balenie < krabica, škatuľa, krabička, bal',
  rolka: 'rolka = kotúč, zvitok < rola(gen.pl=rolí), rolňa, klbko',
  vedro: 'vedro = vedierko < kýbeľ(stem=kýbľ), kýbel(stem=kýbl stroj), kýblik, amper',
  kartuša: 'kartuša = tuba < kartuš(dlaň), saláma, salám, patróna',
  fúra: 'fúra < fóra, fúrka',
};

/** The symbol of a metre, by the stem of its adjective: "metrov kubických". */
export const METRE_SYMBOLS = new Map(Object.entries({ stvorcov: 'm²', stvorecn: 'm²', kubick: 'm³', bezn: 'bm' }));

/** After a multiplier, these units give the size of a package: "2 x 25 kg" is 2 pieces. */
export const PACKAGE_SIZE_UNITS: MaterialUnit[] = ['kg', 'l'];

/** These units give neither a package nor a product its size, so "3 x 8 m³" is always 24 m³. */
export const BULK_UNITS: MaterialUnit[] = ['m³', 't'];

/** The standard nouns of products for which "2x" counts layers or deliveries instead of pieces. */
export const UNCOUNTABLE_PRODUCTS = splitWords(`
  fólia pás lepenka mriežka sieťka tkanina textília geotextília parozábrana izolácia hydroizolácia vlna vata polystyrén
  sadrokartón dlažba obklad krytina škridla šindeľ tehla tvárnica rezivo drevo pletivo podlaha
`);

/** The standard nouns of products that have no width in metres, so that "3 x 50 m" is a length instead of a size. */
export const LINEAR_PRODUCTS = splitWords(`
  kábel vodič drôt lano lanko šnúra rúra rúrka potrubie hadica chránička páska lišta profil žľab zvod
`);
