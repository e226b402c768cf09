import type { Trade } from './trade';

export const ROOFING: Trade = {
  nouns: {
    compound: `
      strešný tmel; klampiarsky tmel; asfaltový lak = asfaltový náter; gumoasfalt; tekutá guma
    `,
    product: `
      škridla = strešná taška < škridlica, taška, črep; škridla [Bramac] < bramac, bramak; škridla [Tondach] < tondach
      bobrovka; strešná krytina(mass) = krytina; hrebenáč; asfaltový šindeľ(stem=šindľ) = šindeľ(stem=šindľ); plech
      trapézový plech < trapéz; falcovaný plech; sendvičový panel
      difúzna fólia = paropriepustná fólia, poistná hydroizolácia, difúzna membrána < difúzka, paropriepustka; fólia
      membrána; hydroizolačná fólia; hydroizolačná fólia [Fatrafol] < fatrafol
      asfaltový pás = pás, lepenka, asfaltová lepenka, modifikovaný pás < ipa(collective), ipka(collective), térpapier(collective), bitagit(collective), glastek(collective), elastek(collective), hydrobit(collective), sklobit(collective)
      strešná lata = lata < latka; kontralata < kontra; odkvapový žľab = žľab, odkvap < rýna, rína, okap
      dažďový zvod = zvod, zvodová rúra; žľabový hák = hák; žľabový kotlík = kotlík
      odkvapový plech = odkvapnica < okapnica, okapnička
      snehová zábrana = zachytávač [snehu], snehový zachytávač < snehlap, sneholam; záveterná lišta; vetrací pás
      hrebeňový pás; strešný výlez = výlez; strešný vpust = vpust < vpusť; svetlík; príchytka; nit; polykarbonát < lexan
      lemovanie; úžľabný plech; vetracia hlavica; odvetrávací komínček; manžeta; strešná lávka
      plechová krytina(mass) < lindab; šablóna; fotovoltický panel = solárny panel; pozinkovaný plech < pozink
      titánzinkový plech < titánzinok
    `,
    machine: `
      plynový horák = horák; teplovzdušná zváračka < leister, lajster; teplovzdušná pištoľ(dlaň); falcovačka
      šikmý výťah = strešný výťah; elektrické nožnice(ulica plural)
      pracovná plošina = plošina, vysokozdvižná plošina, nožnicová plošina, montážna plošina < nožnicovka
    `,
  },
  verbs: {
    install: `
      nataviť; natavovať; taviť; latovať; falcovať; nitovať
    `,
    treat: `
      pokryť; pokrývať; oplechovať; olemovať
    `,
  },
};
