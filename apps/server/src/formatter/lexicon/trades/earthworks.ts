import type { Trade } from './trade';

export const EARTHWORKS: Trade = {
  nouns: {
    compound: `
      štrk < šuter(stem=šutr gen.sg=šutra), šoter(stem=šotr gen.sg=šotra), šterk, šóder(stem=šódr), šoder(stem=šodr)
      piesok < písek(stem=písk); makadam; štrkodrvina = štrkodrva; štrkopiesok < štrkáč
      kamenná drvina = drvina < drť, drva; kamenivo; lomový kameň = kameň < lomák; recyklát; zemina(surface) = hlina
      ornica(surface); íl(surface); substrát; riečny štrk < kačírek(stem=kačírk), kačírok, dunaják
      kamenná múčka < prosievka; mulčovacia kôra = kôra; trávne osivo = osivo, semeno; nafta; benzín; bentonit
      drvené kamenivo < drvenka; lomový odpad = lomová výsievka, výsievka; troska = škvara; kompost; rašelina; hnojivo
      drevná štiepka = štiepka; mulč(stroj); okrasný štrk; trávna zmes; antuka; betónový recyklát
      frézovaný asfalt < frézovanka, frézing; zásypový materiál
    `,
    product: `
      geotextília(mass) = textília < geotextilka, geoška, geotex; geomreža
      drenážna rúra = drenážna hadica < drenážka, flexibilka; výstražná fólia = výstražná páska < výstražka
      gabión = gabiónový kôš(stem=koš); vsakovací blok; betónová skruž(dlaň) = skruž(dlaň); vytyčovací kolík = kolík
      štetovnica; trávny koberec; kokosová rohož; koreňová bariéra; sadenica; retenčná nádrž(dlaň); vodomerná šachta
      čistiareň(dlaň stem=čistiarň) [odpadových vôd] < čovka, čistička; geobunka; protierózna rohož = jutová rohož
      bentonitová rohož; jazierková fólia; drenážna šachta; vsakovací tunel; septik; okruhliak = valún; pažnica
      mikropilóta; zemná skrutka = zemný vrut; tuja; mulčovacia textília; vyhľadávací vodič = signalizačný vodič
      šachtové dno; odlučovač
    `,
    machine: `
      rýpadlo = pásové rýpadlo, kolesové rýpadlo < bager(stem=bagr stroj), bagr(stroj), pásak, exkavátor, kolesák, caterpillar, katerpilár
      minirýpadlo < minibager(stem=minibagr stroj), minibagr(stroj), bagrík, mini bager(stem=bagr stroj), minibagrík, bagríček(stem=bagríčk), kubota, takeuchi(indeclinable)
      rýpadlo-nakladač(stroj gen.sg=rýpadla-nakladača dat.sg=rýpadlu-nakladaču loc.sg=rýpadle-nakladači ins.sg=rýpadlom-nakladačom) < jécébéčko, JCB(indeclinable mesto), JCB-čko, jcbčko, džejsíbí(indeclinable mesto), traktorbager(stem=traktorbagr stroj)
      šmykom riadený nakladač < uencéčko, UNC-čko, UNC(indeclinable mesto), uncčko, bobcat, bobkat, bobek(stem=bobk), bobík, lokust
      nakladač = kolesový nakladač, čelný nakladač < čelňák, kolesáč
      nákladné vozidlo = nákladné auto, kamión(gen.sg=kamióna), sklápač, vyklápač, ťahač, náves < nákladiak, nákladák, náklaďák, sklopka, vétrieska, tirák, sklápačka, osemkolka
      nákladné vozidlo [Tatra] < tatrovka, tatra, tatrička; nákladné vozidlo [Avia] < avia, avka
      nákladné vozidlo [Liaz] < liazka; nákladné vozidlo [Multicar] < multikára; dodávkové vozidlo < dodávka, tranzit
      traktor; podvalník; buldozér = dozér; grejder(stem=grejdr stroj) < gréder
      damper = minidamper < dumper, dempr, minidumper; ryhovač; zemný vrták; vrtná súprava; baranidlo; cisterna
      vibračné ubíjadlo = ubíjadlo < žaba, žabka, pech, vibračná noha, vibračný pech, skokan, dusadlo
      kalové čerpadlo = ponorné čerpadlo < kalovka, pumpa, kalová pumpa; čerpadlo < pumpa; pásový nakladač
      skrejper(stem=skrejpr stroj); triedička; krovinorez < krovinák; kosačka; štiepkovač; motorový fúrik
      sacie rýpadlo < sací bager(stem=bagr stroj); fekálne vozidlo < fekál
      pretláčacie zariadenie < krtko(dub stem=krtk acc.sg=krtka); pôdna fréza = rotavátor, kultivátor; zemná fréza
      pňová fréza; malotraktor; vibračné baranidlo; pilótovacia súprava < pilotovačka
      priekopový valec = ježkový valec < ramax, rammax; motorový vrták = jamkovač; mininakladač < avant
      kráčajúce rýpadlo < menzimuck; fúkač < fukár; pásový prepravník; plotostrih; mulčovač
      odťahové vozidlo < odťahovka; preosievačka
    `,
  },
  verbs: {
    install: `
      sypať; nasypať; dosypať; rozhrnúť; rozhŕňať; zasiať; vysadiť; prisypať; rozsypať; vysiať; sadiť; zasadiť; posadiť
      rozprestierať; nahrnúť; navŕšiť
    `,
    treat: `
      zasypať; zasýpať; zasypávať; obsypať; podsypať; zahrnúť; zaviezť; zahádzať; zahŕňať; obsýpať; podsýpať
      zahumusovať; zatrávniť; mulčovať; stabilizovať; štrkovať; spádovať; zavážať; zahadzovať
      vysypať < vykydnúť, vykydať
    `,
    handle: `
      hutniť; zhutňovať; ubiť; ubíjať; vytýčiť; vytyčovať; svahovať; zrovnať < splanírovať; urovnávať < planírovať
      čerpať < pumpovať; odčerpať < vypumpovať, odpumpovať; odčerpávať; pažiť; preosiať; osievať; prehĺbiť; prehlbovať
      rozšíriť; rozširovať; urovnať; uhrabať; udupať; odvodniť; zakopať; obkopať; prehádzať
    `,
    remove: `
      kopať; vykopať < vybagrovať; hĺbiť < bagrovať; odkopať; stiahnuť; sťahovať; zhrnúť; ťažiť; vyrúbať; spíliť
      vytrhnúť; zhŕňať; odhŕňať; odkopávať; vykopávať; vyhĺbiť; odťažiť < odbagrovať; klčovať; rúbať; odobrať; odoberať
    `,
  },
};
