import type { Trade } from './trade';

export const PLUMBING: Trade = {
  nouns: {
    compound: `
      nemrznúca zmes; spájka = cín; mazivo; tesniaca pasta; tavidlo; chladivo; inhibítor; glykol; propán = propán-bután
    `,
    product: `
      rúra = rúrka, potrubie(size=diameter) < trubka, trúbka, roura, trúbička, trubička
      kanalizačná rúra [KG] < kágéčko, KG-čko, kgčko, KG rúra, rúra [KG], kanalizačka
      odpadová rúra [HT] < hátéčko, htčko, HT-čko; rúrka [PPR] < pépéerka, PPR-ka, pprka
      plastohliníková rúrka < plastohliník, pex, alpex, pexka; hadica(size=diameter); koleno < kolienko; odbočka < téčko
      redukcia; tvarovka < fiting, fitinka; nátrubok < mufňa; objímka; tesnenie; ventil = kohút; guľový ventil < guľák
      rohový ventil < roháčik; spätná klapka; sifón; filter(stem=filtr stroj); vodomer; radiátor = vykurovacie teleso
      termostatická hlavica = hlavica; rozdeľovač; kotol < kotel(stem=kotl); ohrievač [vody] = zásobník, bojler; tepelné čerpadlo
      obehové čerpadlo = čerpadlo; expanzná nádoba < expanzka; nádrž(dlaň); izolácia [potrubia] < tubolit, tubex
      umývadlo; drez; vaňa; sprchová vanička = vanička; sprchový kút < sprcháč; sprchový žľab
      záchodová misa = WC misa, misa, závesné WC(indeclinable mesto); podomietkový modul
      podomietkový modul [Geberit] < geberit; bidet
      pisoár < mušľa; batéria; revízna šachta; poklop; ventilátor; rekuperačná jednotka; prechodka; záslepka
      skrutkový spoj < šróbenie, holender(stem=holendr stroj); príruba; posúvač < šupátko, šúpatko; hydrant
      manometer(stem=manometr stroj); konvektor; sprchová zástena = zástena; výlevka; podlahový vpust < guľa; lapač
      klimatizačná jednotka < klíma; výustka; tlmič; meď(dlaň mass size=diameter)
      polyetylénová rúra < péečko, hádépéčko; pripojovacia hadica = flexibilná hadica < flexihadica, pancierová hadica
      vzduchotechnické potrubie(size=diameter) < spiro; čistiaci kus; presuvka; vsuvka; hrdlo; poistný ventil < poisťák
      redukčný ventil < redukčák; odvzdušňovací ventil < odvzdušňovák; trojcestný ventil < trojcesťák
      termostatický ventil; uzáver(gen.sg=uzáveru loc.sg=uzávere); plynomer(loc.sg=plynomere); regulátor; servopohon
      zmäkčovač; akumulačná nádrž(dlaň) < akumulačka; rebríkový radiátor; skrinka [rozdeľovača]
      teflónová páska < teflón; tesniaca niť(kosť); sprchová súprava; splachovač; záchodové sedadlo = sedadlo
      domáca vodáreň(stem=vodárň) < darling; solárny kolektor = kolektor; anemostat; digestor; výmenník
      izolačná trubica = trubica, návlek; nástenka; jednotka
    `,
    machine: `
      lisovacie kliešte(ulica plural gen.pl=klieští) < lisovačka; polyfúzna zváračka < polyfúzka; závitorez
      tlaková pumpa; čistička [potrubia]; vákuové čerpadlo = výveva; zváračka [na tupo]; zmrazovačka
      preplachovacie čerpadlo
    `,
  },
  verbs: {
    install: `
      lisovať; spájkovať < letovať, pájkovať; zalisovať; nalisovať; pozvárať; naspájkovať
    `,
    process: 'napustiť',
    handle: `
      tlakovať; vypustiť; odvzdušniť; prepláchnuť; preplachovať; vypúšťať; odvzdušňovať; natlakovať
      odtlakovať; prečistiť; dezinfikovať; zaregulovať; zakúriť; odstaviť
    `,
  },
};
