import type { Vocabulary } from '../vocabulary';

export const ROOFING: Vocabulary = {
  nouns: {
    compound: `
      strešný tmel; klampiarsky tmel; asfaltový lak = asfaltový náter; gumoasfalt < gumoasfalťák, gumáč; tekutá guma
      asfaltová penetrácia < alpéčko; strešný náter; bitúmenový tmel; asfaltová stierka; strešný substrát
      tekutá membrána; tekutý plast; decht < tér; reflexný náter; hydroizolačný náter; bitúmenový náter
      bitúmenové lepidlo; strešné lepidlo; polyuretánové lepidlo; kontaktné lepidlo; lepidlo [Chemoprén] < chemoprén
      poistná zálievka; pokrývačská malta; pokrývačský tmel; butylový tmel; opravná farba
    `,
    product: `
      škridla = strešná taška < škridlica, taška, škridlička, šridla, čerepa, črepica, škridľa
      škridla [Bramac] < bramac, bramak, bramacka; škridla [Tondach] < tondach, tondaška; bobrovka
      strešná krytina(mass) = krytina; hrebenáč < hrebeňák, hrebeňovka
      asfaltový šindeľ(stem=šindľ) = šindeľ(stem=šindľ) < kanadský šindeľ(stem=šindľ), kanaďák
      plech < plíšok, pliešok, bľacha; trapézový plech < trapéz, trapézák, trapézka, trapéziak, trapézovka
      falcovaný plech < falcák; sendvičový panel < sendvičák, puráky(plural stem=purák dub)
      difúzna fólia = paropriepustná fólia, poistná hydroizolácia, difúzna membrána < difúzka, paropriepustka,
        difúzovka, podstrešovka, podstreška
      fólia < fólka, fólijka, folija; membrána; hydroizolačná fólia; hydroizolačná fólia [Fatrafol] < fatrafol
      asfaltový pás = pás, lepenka, asfaltová lepenka, modifikovaný pás < ipa(collective), ipka(collective),
        térpapier(collective), bitagit(collective), glastek(collective), elastek(collective), hydrobit(collective),
        sklobit(collective), asfalťák, modifikák, natavovák, térák, dechtový papier, foalbit(collective), bitumenák
      strešná lata = lata < latka, strešovka; kontralata < kontra, kontralatka, kontralať(dlaň), kontrlata, kontrička
      žľab; odkvapový žľab = odkvap < rýna, rína, okap, rínka, žlab, rýnka, ríňa, okapový žľab, okapák, rýňa
      dažďový zvod = zvod, zvodová rúra < svod, okapová rúra, odkvapová rúra; žľabový hák = hák; žľabový kotlík = kotlík
      odkvapový plech = odkvapnica < okapnica, okapnička
      snehová zábrana = zachytávač [snehu], snehový zachytávač < snehlap, sneholam, snežník, sneholap; záveterná lišta
      vetrací pás; hrebeňový pás; strešný výlez = výlez; strešný vpust; vpust < vpusť(dlaň); svetlík
      príchytka < tacker, takerka, klipsa, klips; nit; polykarbonát < lexan, makrolon, polykarbonátka; lemovanie
      úžľabný plech; vetracia hlavica; odvetrávací komínček; manžeta; strešná lávka
      plechová krytina(mass) < lindab, plechovica, plechárina; šablóna
      fotovoltický panel = solárny panel < fotovoltaický panel, solár, fotopanel; pozinkovaný plech < pozink
      titánzinkový plech < titánzinok; krajná škridla < krajovka; vetracia škridla < vetračka; protisnehový hák
      bridlica; vlnitý plech < vlnitka; vlnitá doska [Onduline] < ondulína, ondulin; hrebeňová lata
      ochranný pás [proti vtákom]; vetrací hrebeň; žľabové čelo; lapač [strešných splavenín] < gajger
      poplastovaný plech < viplanyl; atikový plech; krycí plech; lemovací plech; PVC fólia < pévécéčko, mäkčenka; chrlič
      atikový klin = nábehový klin; spádový klin = spádová doska; teleskopická kotva < teleskop; svetlovod
      stúpacia plošina; klampiarska skrutka < farmárka; lepenkový klinec < papiak, lepenkáč; podkladový pás
      samolepiaci pás; medený plech; strešná fólia; anténny prestup; záveterný plech < záveterka
      rozchodníkový koberec; pálená škridla; betónová škridla < betónovka; škridla [Terran] < terran
      škridla [Creaton] < creaton; protisnehová škridla; prestupová škridla; polovičná škridla
      okrajová škridla < okrajovka; odvetrávacia škridla < odvetrávačka; nárožný hrebenáč
      plechová krytina(mass) [Ruukki] < ruukki(indeclinable); plechová krytina(mass) [Maslen] < maslen; hladký plech
      hliníkový plech; olovený plech; objímka [zvodu]; zvodové koleno; žľabový roh; žľabová spojka; podstrešná fólia
      poistná fólia; difúzna fólia [Jutadach] < jutadach; fólia [Jutafol] < jutafol; fólia [Tyvek] < tyvek
      fólia [Sikaplan] < sikaplan; fólia [Alkorplan] < alkorplan; fólia [EPDM] < epédéemka; bitúmenový pás
      natavovací pás; hydroizolačný pás; snehový hák; snehový rozrážač = rozrážač; úžľabný pás; nárožný pás
      komínový pás; tesniaci pás [Wakaflex] < wakaflex; krycia manžeta; prestupová manžeta; ochranná mriežka
      strešný stupeň(stem=stupň) = nášľap; strešný rebrík; bezpečnostný hák; kotviaci bod; strešná kotva; príponka
      víchrová spona; prítlačná lišta; stenová lišta; odkvapová lišta; štítová lišta; drevený šindeľ(stem=šindľ)
      polykarbonátová doska; sklolaminát; trhací nit < trhačka, popnit; butylová páska < butylka; strešný svetlík
      hrot [proti vtákom] = hrot; vegetačná rohož; drenážna fólia; separačná textília; štruktúrovaná rohož; vazelína
      videotelefón; doštička(piece); vlnitá doska < vlnovka
    `,
    machine: `
      plynový horák = horák < opaľovák, natavovací horák, propánový horák, pébéčko, letlampa
      teplovzdušná zváračka < leister(stem=leistr), lajster(stem=lajstr)
      teplovzdušná pištoľ(dlaň) < teplovzduška, opaľovačka, horkovzduška, horúcovzdušná pištoľ(dlaň), fén
      falcovačka < falcovací stroj; šikmý výťah = strešný výťah < šikmák, pokrývačský výťah, rebríkový výťah
      elektrické nožnice(ulica plural)
      pracovná plošina = plošina, vysokozdvižná plošina, montážna plošina < plošinka, autoplošina, zdvižka, plošiňák
      nožnicová plošina < nožnicovka; kĺbová plošina < kĺbovka; zvárací automat; ohýbačka [plechu]; profilovačka
      prestrihovač < nibler, prestrihovačka; elektrická spájkovačka = spájkovačka < pájkovačka; teleskopická plošina
      pásová plošina; zakružovačka; elektrická nitovačka
    `,
  },
  verbs: {
    install: `
      nataviť; natavovať; taviť; latovať; falcovať; nitovať; nalatovať; privarovať; prinitovať; zafalcovať; navešať
      nabíjať; prichytávať; pripevňovať; upevňovať
    `,
    treat: `
      pokryť; pokrývať; oplechovať; olemovať; zastrešiť; prekrývať; prikrývať; plachtovať; lemovať; zaplechovať
      prelatovať
    `,
  },
};
