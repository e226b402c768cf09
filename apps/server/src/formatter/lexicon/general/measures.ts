import type { Vocabulary } from '../vocabulary';

/** Units, times, parameters and the nouns that expect a genitive. */
export const MEASURES: Vocabulary = {
  nouns: {
    measure: `
      centimeter(symbol=cm stem=centimetr stroj) < cm(indeclinable), centi(indeclinable), cenťák, centík, cent,
        centiak, cenťas, céemko
      milimeter(symbol=mm stem=milimetr stroj) < mm(indeclinable), milák, milimetrík
      kilometer(symbol=km stem=kilometr stroj) < km(indeclinable); stupeň(stem=stupň); °C(indeclinable); bar; percento
      euro(gen.pl=eur) < euráč; ampér; volt; kilowatt; col; megapascal(gen.sg=megapascala loc.sg=megapascali); ohm; watt
      gram; atmosféra; hektár(stroj); kilovolt; decibel; kilonewton; cent
      mililiter(symbol=ml stem=mililitr stroj) < ml(indeclinable)
    `,
    time: `
      hodina < hodinka, hodička, hoďka; minúta < minútka; deň
      týždeň(stem=týždň) < týden(stem=týdn), tyždzeň(stem=tyždň); mesiac; rok(gen.sg=roka); noc(kosť)
      obed(gen.sg=obeda); poludnie; ráno; večer(gen.sg=večera); dopoludnie < doobedie; popoludnie < poobedie
      chvíľa < chvíľka, chvíľočka; víkend; čas; doba; zmena < šichta, smena
      pondelok(gen.sg=pondelka) < pondělí(indeclinable mesto), pondzelok(stem=pondzelk)
      utorok(gen.sg=utorka) < úterý(indeclinable mesto); streda
      štvrtok(gen.sg=štvrtka) < čtvrtek(stem=čtvrtk), štvartok(stem=štvartk); piatok(gen.sg=piatka); sobota; nedeľa
      sviatok; január(stroj); február(stroj); marec; apríl(stroj); máj; jún(gen.sg=júna); júl(stroj)
      august(gen.sg=augusta); september(stem=septembr stroj); október(stem=októbr stroj); november(stem=novembr stroj)
      december(stem=decembr stroj); motohodina; štvrťhodina < štvrťhodinka; polhodina < polhodinka, polhoďka
      poldeň(stem=poldň nom.pl=poldni gen.pl=poldní ins.pl=poldňami); polnoc(kosť); predpoludnie
      podvečer(loc.sg=podvečere); svitanie; zotmenie; jar(kosť); jeseň(dlaň); leto; nadčas < přesčas
      dnešok(gen.sg=dneška); zajtrajšok(gen.sg=zajtrajška); včerajšok(gen.sg=včerajška)
    `,
    parameter: `
      hĺbka; výška; šírka; dĺžka < délka; hrúbka < tloušťka; priemer(gen.sg=priemeru loc.sg=priemere)
      rozmer(gen.sg=rozmeru loc.sg=rozmere); odtieň; frakcia; trieda; formát; spád; sklon; teplota; tlak; vlhkosť
      rozstup; číslo; plocha; objem; vzdialenosť; úroveň(dlaň stem=úrovň); odchýlka; zrno(gen.pl=zŕn); rozdiel; zrnitosť
      prierez; veľkosť; výkon; množstvo(amount); počet(stem=počt amount); rozteč(dlaň); rozpon
      uhol(stem=uhl gen.sg=uhla); kóta; hmotnosť; gramáž; tolerancia; prevýšenie; rýchlosť; nosnosť; únosnosť; napätie
      odpor(gen.sg=odporu)
    `,
    part: `
      strana; časť(gen.sg=časti); roh < rožtek(stem=rožtk); kút(gen.sg=kúta)
      okraj < rantel(stem=rantl stroj), rant, rantík, kant; kraj; koniec(stem=konc); začiatok; stred; spodok; vrch; dno
      hrana; povrch; obvod; úsek < štreka; etapa
      zvyšok(portion) < zbytok, zbytek(stem=zbytk), ostatok(stem=ostatk), rešt; polovica(portion) < polka, polovička
      vrstva(portion) < ruka, vrstvička, šichtička; rad(portion) < šár, šor, šára; várka(portion); dávka(portion)
      kopa(portion) < štós; sada(portion); montáž(action=install); pokládka(action=install) < pokladačka
      inštalácia(action=install); aplikácia(action=install); spotreba(action=consume); dodávka(action=deliver)
      dovoz(action=deliver); príjem(stem=príjm action=deliver); objednávka(action=plan); zostatok(action=remain)
      zásoba(action=remain); demontáž; odvoz; vývoz; vykládka; nakládka; betonáž < betónovačka, betonáčka; oprava
      výmena; kontrola; skúška; príprava; úprava; porucha < porúška; výpadok; vzorka; skúšobná kocka = kocka; druh; typ
      tabuľa(piece gen.pl=tabúľ); plát(piece); hárok(piece)
      plechovka(piece) < piksľa, pikslička, plechovečka, pixľa, pixla; fľaša(piece) < fľaška
      kanister(stem=kanistr stroj piece) < bandaska, kanistrík, bandasôčka; sud(piece) < bečka, súdok, barel
      dóza(piece); kombinácia < mix; obhliadka; prehliadka; revízia; údržba; obsluha; nedostatok; príchod; presun
      realizácia; únik; presah; bok; čelo; líce; špička; tretina(portion); štvrtina(portion); väčšina(portion)
      zväzok(piece); konzerva(piece gen.pl=konzerv); nádoba(piece); výroba; inventúra; prevzatie
      odber(gen.sg=odberu loc.sg=odbere); návoz(action=deliver); závoz(action=deliver)
      kúsok(portion) < kúsoček(stem=kúsočk), kúštik, kúsek(stem=kúsk), fliačik, kusisko; lem; styk; súčasť; otočka(load)
      vlečka(load); korba(load); cievka(piece); bubon(stem=bubn gen.sg=bubna piece); vak(piece) < bigbag, big bag, begeš
      bomba(piece gen.pl=bômb); súprava(piece); zásielka(action=deliver); rezerva(action=remain gen.pl=rezerv)
      prebytok(action=remain); kompletáž(action=install); murovanie(action=install) < murovačka, murárčina
      upratovanie < úklid; sekanie < sekanica; skrývka; odkop; odkopávka; prekládka; preložka; rekonštrukcia < rekoška
      demolácia; likvidácia; sanácia; injektáž; vysprávka; výstavba; odstávka; uzávierka; výluka
      preberanie < preberačka, přejímka; odovzdanie < odovzdávka, odovzdávačka, předávka; meranie; návšteva; žiadosť
      pokyn; nález; výber(gen.sg=výberu loc.sg=výbere); poloha; smer(gen.sg=smeru loc.sg=smere); posudok; odchod; výjazd
      koruna; úpätie; hrsť(portion); šarža; prerábka; pár(dub portion gen.sg=páru loc.sg=páre)
    `,
  },
};
