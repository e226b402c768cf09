import type { Trade } from './trade';

export const EARTHWORKS: Trade = {
  nouns: {
    compound: `
      štrk < šuter(stem=šutr gen.sg=šutra), šoter(stem=šotr gen.sg=šotra), šterk; piesok < písek(stem=písk); makadam
      štrkodrvina = štrkodrva; štrkopiesok; kamenná drvina = drvina < drť, drva; kamenivo; lomový kameň = kameň
      recyklát; zemina = hlina; ornica; íl; substrát; riečny štrk < kačírek(stem=kačírk), kačírok, dunaják
      kamenná múčka < prosievka; mulčovacia kôra = kôra; trávne osivo = osivo, semeno; nafta; benzín; bentonit
    `,
    product: `
      geotextília(mass) = textília < geotextilka, geoška, geotex; geomreža; drenážna rúra = drenážna hadica < drenážka
      výstražná fólia = výstražná páska; gabión = gabiónový kôš(stem=koš); vsakovací blok
      betónová skruž(dlaň) = skruž(dlaň); vytyčovací kolík = kolík; štetovnica; trávny koberec; kokosová rohož
      koreňová bariéra; sadenica; retenčná nádrž(dlaň); vodomerná šachta
      čistiareň(dlaň stem=čistiarň) [odpadových vôd] < čovka, čistička
    `,
    machine: `
      rýpadlo = pásové rýpadlo, kolesové rýpadlo < bager(stem=bagr stroj), bagr(stroj), pásak, exkavátor, kolesák
      minirýpadlo < minibager(stem=minibagr stroj), minibagr(stroj), bagrík, mini bager(stem=bagr stroj)
      rýpadlo-nakladač(stroj gen.sg=rýpadla-nakladača dat.sg=rýpadlu-nakladaču loc.sg=rýpadle-nakladači ins.sg=rýpadlom-nakladačom) < jécébéčko, JCB(indeclinable mesto), JCB-čko, jcbčko, džejsíbí(indeclinable mesto), traktorbager(stem=traktorbagr stroj)
      šmykom riadený nakladač < uencéčko, UNC-čko, UNC(indeclinable mesto), uncčko, bobcat, bobkat, bobek(stem=bobk), bobík, lokust
      nakladač = kolesový nakladač, čelný nakladač
      nákladné vozidlo = nákladné auto, kamión(gen.sg=kamióna), sklápač, vyklápač, ťahač, náves < nákladiak, nákladák, náklaďák, sklopka, vétrieska
      nákladné vozidlo [Tatra] < tatrovka, tatra, tatrička; nákladné vozidlo [Avia] < avia, avka
      nákladné vozidlo [Liaz] < liazka; nákladné vozidlo [Multicar] < multikára; dodávkové vozidlo < dodávka, tranzit
      traktor; podvalník; buldozér = dozér; grejder(stem=grejdr stroj) < gréder
      damper = minidamper < dumper, dempr, minidumper; ryhovač; zemný vrták; vrtná súprava; baranidlo; cisterna
      vibračné ubíjadlo = ubíjadlo < žaba, žabka, pech, vibračná noha, vibračný pech, skokan, dusadlo
      kalové čerpadlo = ponorné čerpadlo < kalovka, pumpa, kalová pumpa; čerpadlo; pásový nakladač
      skrejper(stem=skrejpr stroj); triedička; krovinorez < krovinák; kosačka; štiepkovač; motorový fúrik
      sacie rýpadlo < sací bager(stem=bagr stroj); fekálne vozidlo < fekál
      pretláčacie zariadenie < krtko(dub stem=krtk acc.sg=krtka)
    `,
  },
  verbs: {
    install: `
      sypať; nasypať; dosypať; rozhrnúť; rozhŕňať; zasiať; vysadiť
    `,
    treat: `
      zasypať; zasýpať; zasypávať; obsypať; podsypať; zahrnúť; zaviezť; zahádzať
    `,
    handle: `
      hutniť; zhutniť; zhutňovať; ubiť; ubíjať; vytýčiť; vytyčovať; svahovať; zrovnať < splanírovať
      urovnávať < planírovať; čerpať; odčerpať; odčerpávať; pažiť
    `,
    remove: `
      kopať; vykopať < vybagrovať; hĺbiť < bagrovať; odkopať; stiahnuť; sťahovať; zhrnúť; ťažiť; vyrúbať; spíliť
      vytrhnúť
    `,
  },
};
