import type { Vocabulary } from '../vocabulary';

export const DEMOLITION: Vocabulary = {
  nouns: {
    machine: `
      búracie kladivo = zbíjacie kladivo, sekacie kladivo, pneumatické kladivo, elektrické kladivo < zbíjačka, kladivo,
        zbíječka, sbíječka, kango, pikovačka, sekačka, búrak, búračka, zbíjak, zbíjačôčka, sbíjačka, búračik, bouračka,
        bourák, bouracie kladivo, pikhamer, pikovák, pneumaťák, sekacia hiltka, kangovačka, demolačné kladivo
      hydraulické kladivo < impaktor, hydrokladivo, ďobák
      búracie kliešte(ulica plural gen.pl=klieští) = hydraulické nožnice(ulica plural)
      drvič = drvička < drtička, drtič, drvák; stenová píla < stenovka
      nosič [kontajnerov] < kontajnerák, ramenáč, kontajnerovka, kontajnerové auto, hákový nosič, naťahovák, reťazák,
        ramenák
      rezací horák < autogén, páliaca súprava; búrací robot; lanová píla; rozbrusovacia píla = motorová rozbrusovačka
      demolačné rýpadlo; triediaci drapák = drapák; vodné delo; odsávač; diamantová píla
      demolačné kliešte(ulica plural gen.pl=klieští) = demolačné nožnice(ulica plural); mobilný drvič; čeľusťový drvič
      hmlové delo; čistička [vzduchu]; podlahová škrabačka
    `,
  },
  verbs: {
    remove: `
      búrať < bourať, rúcať; zbúrať < zbourať, zrúcať, zboriť
      vybúrať < vybourať, vymlátiť, vytrieskať, vybúchať, vyzbíjať, vypikovať; demontovať < sundať; demolovať
      rozobrať < rozebrať, rozkuchať, rozpitvať; rozoberať; sekať < majzľovať, majzlovať, pikovať, štemovať
      osekať < omajzľovať, oštemovať; vysekať < vymajzľovať, vymajzlovať, vyštemovať; otĺkať
      strhnúť < zervať, servať, zdrapiť, zošklbať; strhávať; strhať; vytrhať; trhať; zhodiť; zhadzovať; zvaliť
      vyrezať < vyflexovať, vyfiknúť; odrezať < odfiknúť, odšmiknúť, ufiknúť, odflexovať, uflexovať, odflexiť; rozbíjať
      zbíjať; vylámať; zvesiť; vyfrézovať < vyšlicovať; drviť; odpojiť; vymontovať; odpíliť; odbúrať; odmontovať
      odsekávať; osekávať; vysekávať; vytrhávať; vyrezávať; odtrhnúť < urvať, odrvať, odšklbnúť, utrhnúť; vybíjať
      zbúravať; znosiť; zniesť; znášať; vypratávať; pozbierať; zbierať; vymiesť; rozmontovať; zlúpať; olúpať; odlúpiť
      vyčerpať; vyhrabať; stŕhať; vytŕhať
    `,
  },
};
