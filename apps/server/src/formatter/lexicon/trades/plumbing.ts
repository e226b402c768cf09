import type { Vocabulary } from '../vocabulary';

export const PLUMBING: Vocabulary = {
  nouns: {
    compound: `
      nemrznúca zmes < fridex, nemrznúčka, nemrznúca kvapalina; spájka = cín; mazivo < mazadlo; tesniaca pasta; tavidlo
      chladivo; inhibítor; glykol; propán = propán-bután; solárna kvapalina; montážny gél; lepidlo [na PVC] < tangit
      tesniaci tmel; závitové tesnidlo < loctite(indeclinable); spájkovacia pasta; dezinfekčný roztok
      regeneračná soľ(kosť); acetylén; kyslík; dusík; argón
    `,
    product: `
      rúra = rúrka, potrubie(size=diameter) < trubka, trúbka, roura, trúbička, trubička, rúrička, rúrisko, trubôčka
      kanalizačná rúra [KG] < kágéčko, KG-čko, kgčko, KG rúra, rúra [KG], kanalizačka, kágéčka, kágé(indeclinable mesto)
      odpadová rúra [HT] < hátéčko, htčko, HT-čko, hátéčka, HT rúra, rúra [HT]
      rúrka [PPR] < pépéerka, PPR-ka, pprka, pépéerko, pprko, PPR-ko, ekoplastik, hostalen, pépéerová rúrka,
        PPR(indeclinable žena), PPR rúrka, PPR rúra, PPR trubka
      plastohliníková rúrka < plastohliník, pex, alpex, pexka, pexalka, alpexka, plasthliník, pexko,
        rehau(indeclinable žena), viacvrstvovka
      hadica(size=diameter incidental) = hadička < šlaušek(stem=šlaušk)
      koleno < kolienko, kolínko, kolínok(stem=kolínk); odbočka < téčko, T-kus, tékus, té kus; redukcia < redukčka
      tvarovka < fiting, fitinka, fitink
      nátrubok < mufňa, mufna, mufa, mufka, štucel(stem=štucl stroj), štuceľ(stem=štucľ); objímka < šelňa, objímôčka
      tesnenie < tesnítko, těsnění(indeclinable mesto), ókrúžok(stem=ókrúžk), dichtung, dychtung
      ventil = kohút < ventilček(stem=ventilčk); guľový ventil < guľák, guľáčik, kulák, guľový kohút
      rohový ventil < roháčik; spätná klapka; sifón < sifónik; filter(stem=filtr stroj); vodomer
      radiátor = vykurovacie teleso < radiátorik, radiak, raďák, korad
      termostatická hlavica = hlavica < termohlavica, termohlavička; rozdeľovač < rozdeľovák; kotol < kotel(stem=kotl)
      ohrievač [vody] = zásobník, bojler; tepelné čerpadlo < tepelák, tepelko
      obehové čerpadlo = čerpadlo < obehovka, obehovák, obehovko; expanzná nádoba < expanzka, expanzomat, expanzák
      nádrž(dlaň); izolácia [potrubia] < tubolit, tubex, armaflex, tubolitka; umývadlo < umývadielko, umyvák; drez; vaňa
      sprchová vanička = vanička; sprchový kút < sprcháč; sprchový žľab < žľabík, sprchový žliabok
      záchodová misa = WC misa, misa < kombík, kombi záchod; podomietkový modul < podomietkovka, podomietková nádržka
      podomietkový modul [Geberit] < geberit; bidet; pisoár < mušľa, pisoárik; batéria; revízna šachta
      poklop < dekel(stem=dekl stroj), deklík; ventilátor; rekuperačná jednotka < rekuperačka, rekuperátor; prechodka
      záslepka; skrutkový spoj < šróbenie, holender(stem=holendr stroj); príruba < flanša, flanča
      posúvač < šupátko, šíber(stem=šíbr stroj), šuber(stem=šubr stroj), šupák, šoupě(indeclinable mesto); hydrant
      manometer(stem=manometr stroj); konvektor; sprchová zástena = zástena; výlevka; podlahový vpust; lapač
      klimatizačná jednotka < klíma, klimoška, klimatizačka; výustka; tlmič; meď(kosť mass size=diameter)
      polyetylénová rúra < péečko, hádépéčko, hádépéečko, hdpečko, pé-éčko
      pripojovacia hadica = flexibilná hadica < flexihadica, pancierová hadica, flexi hadička, pancierka,
        pancierová hadička, flexihadička
      vzduchotechnické potrubie(size=diameter) < spiro, spirko, spirorúra; čistiaci kus; presuvka
      vsuvka < nipel(stem=nipl stroj), niplík; hrdlo; poistný ventil < poisťák; redukčný ventil < redukčák
      odvzdušňovací ventil < odvzdušňovák; trojcestný ventil < trojcesťák; termostatický ventil
      uzáver(gen.sg=uzáveru loc.sg=uzávere); plynomer(loc.sg=plynomere); regulátor; servopohon; zmäkčovač
      akumulačná nádrž(dlaň) < akumulačka; rebríkový radiátor < kúpeľňový rebrík, vykurovací rebrík
      skrinka [rozdeľovača]; teflónová páska < teflón; tesniaca niť(kosť); sprchová súprava; splachovač
      záchodové sedadlo = sedadlo; domáca vodáreň(stem=vodárň) < darling; solárny kolektor = kolektor; anemostat
      digestor; výmenník; izolačná trubica = trubica, návlek; nástenka; jednotka
      kanalizačná rúra < kanálovka, kanalizačná trubka; odpadová rúra < odpadovka, odpaďák, novodur, novodurka
      odpadové potrubie(size=diameter); viacvrstvová rúrka; medená rúrka < medenka, meďák; oceľová rúrka
      pozinkovaná rúra < pozinkovka; liatinová rúra < liatinka; kameninová rúra; vodovodná rúra
      vodovodné potrubie(size=diameter); plynové potrubie(size=diameter); tlaková rúra
      predizolované potrubie(size=diameter) < predizol; elektrotvarovka; elektrospojka; lisovacia tvarovka
      zverná spojka; tesniaci krúžok; tesniace konope(indeclinable) = konope(indeclinable)
      uzatvárací ventil < uzatvárák; vypúšťací ventil < vypúšťák; zmiešavací ventil < zmiešavák; spätný ventil < spätňák
      regulačný ventil; vyvažovací ventil; záhradný ventil; práčkový ventil; plynový ventil; privzdušňovací ventil
      navŕtavací pás < navrtávka; zemná súprava; doskový radiátor; zberač; kondenzačný kotol < kondenzák; plynový kotol
      elektrokotol(stem=elektrokotl stroj); prietokový ohrievač < prietokáč, karma; cirkulačné čerpadlo < cirkulačka
      tlaková nádoba; splachovacia nádržka = nádržka; ovládacie tlačidlo; odtokový žľab; sprchová hlavica
      sprchová batéria; umývadlová batéria; drezová batéria; vaňová batéria; podomietková batéria; izolačné puzdro
      merač [tepla] = merač; odkalovač; magnetický filter(stem=filtr stroj); úpravňa [vody]; prečerpávačka
      vnútorná jednotka; vonkajšia jednotka; flexibilné potrubie(size=diameter) < flexo potrubie, sonoflex, aluflex
      tanierový ventil; požiarna klapka; klapka; fancoil; silentblok; teplomer(loc.sg=teplomere)
      tlakomer(loc.sg=tlakomere); hasiaci prístroj < hasičák; sprinkler; hydrantová skriňa
      závesné WC(indeclinable mesto) < závesné vécko, závesný záchod, závesák; olovo(mass); dubový stupeň(stem=stupň)
      ohrievacia špirála = špirála; výstuha; armatúra
    `,
    machine: `
      lisovacie kliešte(ulica plural gen.pl=klieští) < lisovačka, krimpovačka, lisovák, presovačka,
        lisovačky(žena plural), lisovací stroj
      polyfúzna zváračka < polyfúzka, polyfúzia, polyfúzna žehlička, žehlička, zváračka [na plasty], polyfúzovačka
      závitorez < závitovačka; tlaková pumpa < tlakovacia pumpa
      čistička [potrubia] < elektrické pero, motorová špirála, krtkovačka; vákuové čerpadlo = výveva; zváračka [na tupo]
      zmrazovačka; preplachovacie čerpadlo; elektrofúzna zváračka; inšpekčná kamera; plniace čerpadlo
    `,
  },
  verbs: {
    install: `
      lisovať < krimpovať, presovať; spájkovať < letovať, pájkovať; zalisovať; nalisovať < nakrimpovať, zakrimpovať
      pozvárať; naspájkovať
    `,
    process: `
      napustiť
    `,
    handle: `
      tlakovať; vypustiť; odvzdušniť; prepláchnuť; preplachovať; vypúšťať; odvzdušňovať; natlakovať; odtlakovať
      prečistiť < prekrtkovať, vykrtkovať, prešťúrať, prešťuchať; dezinfikovať; zaregulovať; zakúriť; odstaviť
      vyregulovať; odkaliť; vákuovať
    `,
  },
};
