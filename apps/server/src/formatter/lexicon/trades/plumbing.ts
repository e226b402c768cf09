import type { Trade } from './trade';

export const PLUMBING: Trade = {
  nouns: {
    compound: `
      nemrznúca zmes; spájka = cín; mazivo
    `,
    product: `
      rúra = rúrka, potrubie(size=diameter) < trubka, trúbka, roura
      kanalizačná rúra [KG] < kágéčko, KG-čko, KG rúra, rúra [KG], kanalizačka; odpadová rúra [HT] < hátéčko, HT-čko
      rúrka [PPR] < pépéerka, PPR-ka; plastohliníková rúrka < plastohliník, pex, alpex, pexka; hadica(size=diameter)
      koleno; odbočka < téčko; redukcia; tvarovka < fiting, fitinka; nátrubok < mufňa; objímka; tesnenie
      ventil = guľový ventil, kohút < guľák; rohový ventil < roháčik; spätná klapka; sifón; filter(stem=filtr stroj)
      vodomer; radiátor = vykurovacie teleso; termostatická hlavica = hlavica; rozdeľovač; kotol
      ohrievač [vody] = zásobník < bojler; tepelné čerpadlo; obehové čerpadlo = čerpadlo; expanzná nádoba < expanzka
      nádrž(dlaň); izolácia [potrubia] < tubolit, tubex; umývadlo; drez; vaňa; sprchová vanička = vanička
      sprchový kút < sprcháč; sprchový žľab; záchodová misa = WC misa, misa, závesné WC(indeclinable mesto)
      podomietkový modul < geberit; bidet; pisoár; batéria; revízna šachta; poklop; ventilátor; rekuperačná jednotka
      prechodka; záslepka; skrutkový spoj < šróbenie; príruba; posúvač < šupátko, šúpatko; hydrant
      manometer(stem=manometr stroj); konvektor; sprchová zástena = zástena; výlevka; podlahový vpust < guľa; lapač
      klimatizačná jednotka < klíma; výustka; tlmič
    `,
    machine: `
      lisovacie kliešte(ulica plural gen.pl=klieští) < lisovačka, lis; polyfúzna zváračka < polyfúzka; závitorez
      tlaková pumpa
    `,
  },
  verbs: {
    install: `
      lisovať; spájkovať < letovať, pájkovať
    `,
    handle: `
      tlakovať; napustiť; vypustiť; odvzdušniť; prepláchnuť
    `,
  },
};
