import type { Vocabulary } from '../vocabulary';

export const WINDOWS: Vocabulary = {
  nouns: {
    compound: `
      montážna pena = pena, polyuretánová pena, nízkoexpanzná pena < purpena, PUR pena, purka, montážka, péúerka,
        purpenka, penička, PU pena, montážna penka, purovka, nízkoexpanzka
      chemická kotva = chemická malta < chémia, chemka, chemoška, chemokotva, chemkotva; pištoľová pena; čistič [peny]
      sklenársky tmel < git; neutrálny silikón; hybridný tmel; polyuretánový tmel < polyuretán; zimná pena
      studniarska pena; montážna pena [Soudal] < soudal; okenný silikón; stavebný silikón; tmel [MS polymér] < emesko
      čistič [okien]; silikónový sprej
    `,
    product: `
      okno = okienko < oblok(stem=oblok), okénko, oknisko; strešné okno < strešák; strešné okno [Velux] < velux, veluxka
      dvere; zárubňa < zárubeň(dlaň stem=zárubň), futro, zárubnička, futra(mesto plural stem=futr)
      obložková zárubňa < obložka, obložkovka; dverové krídlo = dverné krídlo
      parapet = parapetná doska < parapeťák, parapetka, parapetík, podokenica; prah; kľučka < klika; zámok
      pánt < pántik; sklo = izolačné sklo, trojsklo, dvojsklo; garážová brána; žalúzia; roleta
      sieť [proti hmyzu] < sieťka, sieťka [proti hmyzu], moskytiéra, komárovka
      okenná páska = parotesná páska, paropriepustná páska
      kompresná páska < komprimačka, komprimačná páska, kompripáska, illmod, expanzná páska
      okenná skrutka < turbošrób, turboskrutka, turbošraub, turbáč, turbovrut, turbo skrutka, turbošroub; krycia lišta
      presklená stena; posuvný portál = portál < háesko, HS portál; vložka [zámku] = vložka < fabka
      samozatvárač < brano, samozavierač; okenná kotva < pásová kotva; podkladový profil; markíza
      balkónové dvere < balkónovky(žena plural); vchodové dvere < vchodovky(žena plural); francúzske okno < francúzak
      okenné krídlo; okenný rám; rozširovací profil < rozširovák; zasklievacia lišta < zasklievačka
      zasklievacia podložka; kotviaci plech; rámová hmoždinka; krytka; dverová zarážka = zarážka; priezor; pohon
      vodiaca koľajnica = koľajnica < šína; okenica; sekčná brána < sekčka, sekcionálna brána; okenná fólia; plexisklo
      plastové okno; drevené okno = eurookno(gen.pl=eurookien); hliníkové okno; pivničné okno
      pevné okno < fixné okno; strešné okno [Fakro] < fakro
      posuvné dvere < posuvky(žena plural), šupačky(žena plural), posuvák; interiérové dvere < interiérky(žena plural)
      protipožiarne dvere < požiarky(žena plural), protipožiarky(žena plural)
      bezpečnostné dvere < bezpečnostky(žena plural); terasové dvere; oceľová zárubňa < oceľovka; vonkajší parapet
      vnútorný parapet; záves [dverí]; okenné kovanie; dverové kovanie; protiplech; okenné tesnenie; padací prah
      vonkajšia žalúzia; predokenná roleta; žalúziový box; roletový box; interiérová páska; exteriérová páska
      rolovacia brána; sklenená výplň(dlaň); sklenená priečka; sklenené zábradlie; bezpečnostné sklo; kalené sklo
      vchodová strieška; poštová schránka; koncovka
    `,
    machine: `
      vákuový zdvihák = vákuová prísavka < prísavkový zdvihák, vákuovka, elektrická prísavka; sklenársky manipulátor
      sklenársky robot
    `,
  },
  verbs: {
    remove: `
      vyvesiť; vyskliť
    `,
    handle: `
      nastavovať < štelovať, ladiť, dolaďovať; zoradiť
    `,
    install: `
      nasádzať; vsádzať; usádzať
    `,
    process: `
      zapeniť; zapeňovať
    `,
    treat: `
      peniť; vypeniť < vypurpenovať, zapurpenovať, opurpenovať, vypéúerovať; zaskliť; zasklievať; vyklinovať; podpeniť
      dopeniť; openiť; presklievať; preskliť; zaklinovať
    `,
  },
};
