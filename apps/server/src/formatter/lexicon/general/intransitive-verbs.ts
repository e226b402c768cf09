import type { Vocabulary } from '../vocabulary';

/** Verbs of motion, state and weather. */
export const INTRANSITIVE_VERBS: Vocabulary = {
  verbs: {
    go: `
      ísť; pôjsť; padnúť; vyjsť; odísť < odfrčať, zdrhnúť, zdúchnuť, odpeľať, odfičať; vojsť; ubudnúť
    `,
    arrive: `
      prísť < dofrčať, dotrepať, dovaliť, prifrčať, dokotúľať, dogúľať, dofičať, prifičať, privaliť, dohrmieť,
        dorachotiť, dotackať, došuchtať, dokvitnúť, prikvitnúť, pritrepať, dohrkotať, naklusať, doklusať, priklusať,
        prihasiť, doplaziť, dorútiť, prirútiť, došmatlať
      doraziť; dôjsť; prichádzať; dostaviť; nastúpiť; nabehnúť; pricestovať
    `,
    remain: `
      zostať < ostať, zbyť; zostávať < ostávať, zbývať; zvýšiť; chýbať < chybieť, faliť; stačiť; vystačiť; stáť; ležať
      dochádzať; vydržať; postačovať; prebývať; postačiť
    `,
    weather: `
      pršať < cediť, chcať, lejať, chlistať; snežiť < chumeliť, sypkať; mrholiť < siapať, mžiť, mrholievať; mrznúť
      fúkať < fučať, fujačiť; svietiť; spŕchnuť; padať; vyčasiť; ochladiť; popŕchať; poprchávať; hrmieť; primrznúť
      rozpršať; zamračiť; vyjasniť; otepliť; zotmieť; stmievať; blýskať; prituhnúť; napršať; nasnežiť; zapršať; popršať
      namrznúť; rozfúkať; rozvidnieť; pražiť; zmrákať
    `,
    personal: `
      zísť; zliezť; vyliezť; liezť; bežať < rachotiť; jazdiť; chodiť
      spadnúť < zletieť, žuchnúť, zhučať, zgúľať, zrachotiť, čľupnúť, zahučať, sletieť, zjebnúť; stúpiť; sedieť
      meškať < meškávať; trvať; tiecť < cícerkovať, crčať, čurať, cvrkať, cícerať; zatiecť; zatekať; vytiecť
      kvapkať < kapkať; prasknúť < rupnúť, rachnúť, lupnúť; vypadnúť; schnúť; vyschnúť; zaschnúť; uschnúť; tvrdnúť
      zatvrdnúť; vytvrdnúť; tuhnúť; zamrznúť; zmoknúť; fungovať < fachať, fungľovať, frčať
      vyhovovať < pasovať, štimovať, štymovať; vyhovieť; súhlasiť; stať; prebiehať; presvitať
      zlyhať < zdochnúť, skapať, kiksnúť, zgegnúť, odkväcnúť, zhebnúť, dodýchať, zakapať, zdychnúť, zdechnúť,
        chcípnuť, zgebnúť, odpochodovať, vykapať, kikznúť, dobrnkať, skapnúť, pokapať
      zhorieť; zapadnúť; ochorieť < zamarodiť, zmarodieť; odpadnúť; vzniknúť; nastať; zmiznúť; obedovať; utiecť; hroziť
      pomôcť; odchádzať; pribudnúť; pretekať; presakovať; sadnúť; praskať; popraskať; opadať; stuhnúť; zatuhnúť
      vyzerať; odbehnúť; skočiť; šliapnuť; hučať; vrčať; držať; zavadzať; prekážať; drieť; dunieť; vŕzgať; podtiecť
      pretiecť; natiecť; stiecť; unikať; vlhnúť; navlhnúť; premoknúť; premrznúť; rozmrznúť; preschnúť; zavädnúť; zrieť
      vyzrieť; hrdzavieť; plesnivieť; klesnúť; klesať; stúpať; trčať; visieť; odstávať; opadávať; odpadávať; parkovať
      zaparkovať; uviaznuť; cúvať; nacúvať; vbehnúť; vliezť; preliezť; štartovať; vyhorieť; skratovať; krvácať; bolieť
      opuchnúť; zakopnúť; omdlieť; oddychovať < leňošiť, vylihovať; rátať; páčiť; protestovať; reagovať; dohliadať
      asistovať; zlyhávať < haprovať, hapkať, zdochýnať, kiksovať, trucovať, zlobiť, kuckať
      horieť; puknúť; lietať; uletieť; zdať; hnevať; ponáhľať < fofrovať; vletieť; dopadnúť; poblúdiť; zablúdiť; ujsť
      zájsť; zbehnúť; vybehnúť; zabehnúť; vysychať; spať; vystreknúť < frknúť, fŕknuť; hniezdiť; vážiť
      zapáchať < smrdieť, páchnuť; zaháľať < flákať, ulievať, zevlovať, lelkovať, okúňať, flinkať
      chorľavieť < maródovať, marodiť; stvrdnúť; zmäknúť; mäknúť; obschnúť; doschnúť; oschnúť; presychať; zasychať
      vytvrdzovať; zavädať; dozrieť; vyzrievať; premŕzať; zamŕzať; odmrznúť; zmrznúť; namoknúť; nasiaknuť; napučať
      nabobtnať; zvlhnúť; zhrdzavieť; prehrdzavieť; splesnivieť; zožltnúť; sčernieť; vyblednúť; zosilnieť; zoslabnúť
      ustať; utíchnuť; poklesnúť; sadať; vystúpiť; vyskočiť; odskočiť; skákať; vyletieť; odletieť; priletieť; vypadávať
      popadať; napadať; napadnúť; odtekať; odtiecť; vytekať; stekať; pritekať; vsiaknuť; presiaknuť; uniknúť; prenikať
      preniknúť; vyvierať; dymiť; iskriť; pískať; škrípať; klepotať; hrkotať; bzučať; blikať; zhasnúť; prečnievať
      presahovať; vyčnievať; doliehať; priliehať; dosadať; nadväzovať; odporovať; zodpovedať; závisieť; vychádzať
      uplynúť; nasledovať; predchádzať; pribúdať; ubúdať; narásť; vyrásť; zarásť; rásť; prechádzať; vchádzať; cestovať
      odcestovať; vycúvať; zacúvať; odbočiť; zaspať; zostúpiť; vyliezať; zliezať; kľačať; krívať; kašľať; prechladnúť
      namietať; pochybovať; veriť; dúfať; obávať; kričať < vrieskať, ziapať, hulákať, jačať; hádať; pohádať; vadiť
      fajčiť; raňajkovať; desiatovať; naobedovať; postávať; zúčastniť; postarať; snažiť
      trápiť < morduvať, mordovať, babrať, piplať, srať, pachtiť, šuľať; kolidovať; svrbieť; báť; odletovať; poletovať
      kľaknúť; skolabovať; štrajkovať; blbnúť; slziť
    `,
  },
};
