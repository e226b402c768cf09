import type { Trade } from './trade';

export const DEMOLITION: Trade = {
  nouns: {
    machine: `
      búracie kladivo = zbíjacie kladivo, sekacie kladivo, pneumatické kladivo, elektrické kladivo < zbíjačka, kladivo, zbíječka, sbíječka, kango, pikovačka, sekačka, búrak, búračka
      hydraulické kladivo < impaktor; búracie kliešte(ulica plural gen.pl=klieští) = hydraulické nožnice(ulica plural)
      drvič = drvička; stenová píla; nosič [kontajnerov] < kontajnerák, ramenáč; rezací horák < autogén; búrací robot
      lanová píla; rozbrusovacia píla = motorová rozbrusovačka; demolačné rýpadlo; triediaci drapák = drapák; vodné delo
      odsávač; diamantová píla
    `,
  },
  verbs: {
    remove: `
      búrať; zbúrať; vybúrať; demontovať; demolovať; rozobrať; rozoberať; sekať; osekať; vysekať; otĺkať; strhnúť
      strhávať; strhať; vytrhať; trhať; zhodiť; zhadzovať; zvaliť; vyrezať; odrezať; rozbíjať; zbíjať; vylámať; zvesiť
      vyfrézovať; drviť; odpojiť; vymontovať; odpíliť; odbúrať; odmontovať; odsekávať; osekávať; vysekávať; vytrhávať
      vyrezávať; odtrhnúť; vybíjať; zbúravať; znosiť; zniesť; znášať; vypratávať; pozbierať; zbierať; vymiesť
      rozmontovať; zlúpať; olúpať; odlúpiť; vyčerpať; vyhrabať
    `,
  },
};
