import type { Vocabulary } from '../vocabulary';

/** Verbs of being, having, phase and intention. */
export const MODAL_VERBS: Vocabulary = {
  verbs: {
    be: `
      byť
    `,
    have: `
      mať
    `,
    modal: `
      musieť; môcť; smieť; vedieť
    `,
    phase: `
      začať < započať; začínať; skončiť < dofajrontovať, zafajrontovať; končiť < fajrontovať; prestať
      stihnúť; stíhať; podariť; pokračovať < pokračuvať; skúsiť < zkusiť, sprobovať, oprobovať; zvládnuť; zvládať
      prestávať
    `,
    plan: `
      chcieť; potrebovať < potrebuvať; objednať < obštelovať, zaordinovať; objednávať; doobjednať; plánovať; požadovať
      žiadať; nariadiť < kázať; prikázať; sľúbiť; navrhnúť; odporučiť < doporučiť; vybrať; vyberať
      zabezpečiť < zohnať, splašiť, zmanažovať, zaobstarať, obstarať, vybrnkať, vybehať, ošéfovať, zošéfovať, sehnať,
        poshánieť
      vybaviť; zháňať; očakávať; rezervovať < buknúť, zabukovať, bukovať; zrušiť < odpískať; odložiť
      zabudnúť < zapomenúť, pozabudnúť; reklamovať; odmietnuť; preobjednať; odvolať; stornovať; vypýtať; prisľúbiť
      urgovať < naháňať, uháňať; zvažovať; hodlať; odkladať; vynechať; želať; naplánovať; požiadať; poprosiť; zjednať
      zajednať; dojednať; zvoliť; prosiť; sľubovať; odporúčať < doporučovať; vyradiť; vyžadovať; navrhovať; odrieknuť
      predpísať; dopytovať; naceniť; mieniť; zamýšľať; vymyslieť < vyšpekulovať, vykoumať, vyhútať; vymýšľať
      uvažovať < dumať, hútať, koumať; zakázať < zatrhnúť; zakazovať
    `,
  },
};
