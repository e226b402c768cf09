import type { Vocabulary } from '../vocabulary';

export const PLASTER: Vocabulary = {
  nouns: {
    compound: `
      omietka(surface) = omietková zmes < omítka, vakovka, omietôčka, omjetka, vakolat
      jadrová omietka(surface) < jadro, jadrovka, hrubovka
      štuková omietka(surface) < štuk, štuka, štukovka, fajnovka, štuček(stem=štučk), štukovina, keraštuk
      sadrová omietka(surface) < sadrovka, gipsovka; sadrová omietka [Rotband] < rotband
      mozaiková omietka < mozaikovka, kamienková omietka, kamienkovka; mozaiková omietka [Marmolit] < marmolit
      fasádna omietka < šúchanka, zatieranka, brizolit, točenka
      cementový prednástrek = prednástrek, cementový postrek < špric, špritz, špricka, podhoz, špricovka, prednástrel
      stierka(surface) = stierková hmota < glet, stěrka, gletovačka, gletka, gletovka
      adhézny mostík = kontaktný mostík < betonkontakt, betokontakt, betonkontak, adhézák
      vápennocementová omietka(surface) < vápenocementovka, vépéceška, vápennocementovka, vápenocementová omietka,
        vápenocementka
      silikónová omietka(surface) < silikónovka, silikónka; silikátová omietka(surface) < silikátka, silikátovka
      akrylátová omietka(surface) < akrylátka; sanačná omietka(surface) < sanačka; vápenná omietka(surface) < vápenka
      hlinená omietka(surface); strojová omietka(surface) < strojovka; tepelnoizolačná omietka(surface) < termoomietka
      dekoratívna stierka; vyrovnávacia hmota; opravná hmota; zmes; kontaktný náter < kontakťák
      podkladový náter < podnáter; spevňovač; hrubá omietka(surface)
      jemná omietka(surface) < jemnovka, fajnka, fajnputz; sadrová omietka [Goldband] < goldband
      sadrová omietka [MP 75] < empéčko; sadrová omietka [Rimano] < rimano; cementová omietka(surface)
      ľahčená omietka(surface) < ľahčenka; tenkovrstvová omietka(surface); minerálna omietka(surface)
      soklová omietka(surface); škrabaná omietka < škrabanka; ryhovaná omietka < ryhovka, ryhovanka
      roztieraná omietka < roztieranka; finálna omietka(surface); sanačný prednástrek; vyrovnávacia stierka(surface)
      betónová stierka(surface); cementová stierka(surface); mikrocement; benátsky štuk; penetračný mostík
      reparačná malta; reštaurátorská malta; protisoľný náter; spevňovač [kameňa]
    `,
    product: `
      omietnik = omietacia lišta < omítník, omietniček(stem=omietničk), omieťák, omietková lišta
      rabicové pletivo < rabica, rabic, rabicka, rabicovka, rabitz; omietková sieťka; trstinová rohož; keramické pletivo
      ozdobná lišta; omietkový profil; omietkový roh; rohový omietnik; rákosová rohož; štukatérska lišta; rozeta
      šambrána
    `,
    machine: `
      omietací stroj = strojová omietačka < omietačka, péefťéčko, péefťéčka, PFT(indeclinable mesto), omítačka,
        pefťáčka, péefté(indeclinable mesto), pftčko, PFT-čko, omietkovačka, omietacia mašina, mašina [na omietky],
        emtek, duomix
      odvlhčovač = vysúšač < odvlhčovák, vysúšák, vysušovač
      ohrievač = teplovzdušný agregát < teplomet, delo, ohrievák, teplofukár, teplovzdušné delo, plynové delo, master,
        teplovzdušák, topidlo
      silomat; hladička [omietok] < filcovačka; omietacie čerpadlo; brúska [na omietku]
      naftový ohrievač < naftové delo, nafťák; elektrický ohrievač < priamotop, přímotop; plynový ohrievač
      infražiarič = žiarič; priemyselný ventilátor; dopravník [zmesi]
    `,
  },
  verbs: {
    handle: `
      zrezať; zrezávať; zdrsňovať; vlhčiť; zahladzovať
    `,
    install: `
      nahodiť; nahadzovať; nahádzať; hádzať; nastriekať; vyfúkať
    `,
    treat: `
      omietnuť < ovakovať, omítnuť, zavakovať, vyvakovať, zaomietať, zomietať; omietať < vakovať, omítať
      štukovať < fajnovať; stierkovať < gletovať; striekať < špricovať; filcovať
      začistiť < zapucovať, vyšpaletovať, zašpaletovať; začisťovať; zatrieť; zatierať; vyspravovať; prestierkovať
      preštukovať; šúchať; vyštukovať < vyfajnovať, ofajnovať; vystierkovať < vygletovať, zagletovať
    `,
  },
};
