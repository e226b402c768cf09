import type { Trade } from './trade';

export const PAVING: Trade = {
  nouns: {
    compound: `
      asfaltová zmes(surface) = asfalt, asfaltobetón < obaľovačka; asfaltová emulzia = emulzia, spojovací postrek
      asfaltová zálievka; cementová stabilizácia = stabilizácia; posypová soľ(kosť)
    `,
    product: `
      zámková dlažba(mass size=cm) < zámkovka, zámka
      zatrávňovacia tvárnica = zatrávňovacia dlažba < zatrávňovačka, zatrávňovák; dlažobná kocka = kocka
      obrubník < obrubák, obruba; prídlažba; palisáda; betónová platňa(piece) = platňa; odvodňovací žľab = líniový žľab
      priekopová tvárnica < žľabovka; uličný vpust; mreža; dopravná značka; zvodidlo; cestný panel; dlažobná platňa
      neviditeľný obrubník; retardér; lavička; stožiar(stroj); vyrovnávací prstenec = prstenec; kónus
    `,
    machine: `
      vibračná doska = vibračná platňa, hutniaca doska < vibrodoska, vibračka, doska, hutnička
      valec = vibračný valec, cestný valec < válec, ježko; finišer; cestná fréza = fréza
      rezačka [škár] = rezačka [asfaltu], rezačka [na asfalt]; zametacie vozidlo < zametač, zametačka
      kropiace vozidlo < kropička
    `,
  },
  verbs: {
    treat: `
      asfaltovať; vydláždiť; zapieskovať
    `,
    handle: `
      valcovať
    `,
  },
};
