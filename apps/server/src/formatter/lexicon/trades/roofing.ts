import type { Trade } from './trade';

export const ROOFING: Trade = {
  nouns: {
    compound: `
      strešný tmel; klampiarsky tmel; asfaltový lak = asfaltový náter; gumoasfalt; tekutá guma; asfaltová penetrácia
      strešný náter; bitúmenový tmel; asfaltová stierka; strešný substrát
    `,
    product: `
      škridla = strešná taška < škridlica, škridľa, taška; škridla [Bramac] < bramac, bramak; škridla [Tondach] < tondach
      bobrovka; strešná krytina(mass) = krytina; hrebenáč; asfaltový šindeľ(stem=šindľ) = šindeľ(stem=šindľ); plech
      trapézový plech < trapéz; falcovaný plech; sendvičový panel
      difúzna fólia = paropriepustná fólia, poistná hydroizolácia, difúzna membrána < difúzka, paropriepustka; fólia
      membrána; hydroizolačná fólia; hydroizolačná fólia [Fatrafol] < fatrafol
      asfaltový pás = pás, lepenka, asfaltová lepenka, modifikovaný pás < ipa(collective), ipka(collective), térpapier(collective), bitagit(collective), glastek(collective), elastek(collective), hydrobit(collective), sklobit(collective)
      strešná lata = lata < latka; kontralata < kontra; žľab; odkvapový žľab = odkvap < rýna, rína, okap, rínka
      dažďový zvod = zvod, zvodová rúra; žľabový hák = hák; žľabový kotlík = kotlík
      odkvapový plech = odkvapnica < okapnica, okapnička
      snehová zábrana = zachytávač [snehu], snehový zachytávač < snehlap, sneholam; záveterná lišta; vetrací pás
      hrebeňový pás; strešný výlez = výlez; strešný vpust; vpust < vpusť, vpusť(dlaň); svetlík; príchytka; nit
      polykarbonát < lexan; lemovanie; úžľabný plech; vetracia hlavica; odvetrávací komínček; manžeta; strešná lávka
      plechová krytina(mass) < lindab; šablóna; fotovoltický panel = solárny panel; pozinkovaný plech < pozink
      titánzinkový plech < titánzinok; krajná škridla < krajovka; vetracia škridla < vetračka; protisnehový hák
      bridlica; vlnitý plech < vlnitka; vlnitá doska [Onduline] < ondulína, ondulin; hrebeňová lata
      ochranný pás [proti vtákom]; vetrací hrebeň; žľabové čelo; lapač [strešných splavenín] < gajger
      poplastovaný plech < viplanyl; atikový plech; krycí plech; lemovací plech; PVC fólia < pévécéčko, mäkčenka; chrlič
      atikový klin = nábehový klin; spádový klin = spádová doska; teleskopická kotva < teleskop; svetlovod; stúpacia plošina
      klampiarska skrutka < farmárka; lepenkový klinec < papiak, lepenkáč; podkladový pás; samolepiaci pás < samolepka
      medený plech; strešná fólia; anténny prestup; záveterný plech < záveterka; rozchodníkový koberec
    `,
    machine: `
      plynový horák = horák; teplovzdušná zváračka < leister(stem=leistr), lajster(stem=lajstr)
      teplovzdušná pištoľ(dlaň); falcovačka; šikmý výťah = strešný výťah; elektrické nožnice(ulica plural)
      pracovná plošina = plošina, vysokozdvižná plošina, montážna plošina < plošinka
      nožnicová plošina < nožnicovka; kĺbová plošina < kĺbovka
      zvárací automat; ohýbačka [plechu]; profilovačka; prestrihovač; elektrická spájkovačka = spájkovačka < pájkovačka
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
