import type { Vocabulary } from '../vocabulary';

/** Documents, meetings, working time and other abstract nouns. */
export const ADMINISTRATION: Vocabulary = {
  nouns: {
    general: `
      práca < robota, robotička, robotisko; búracie práce(ulica plural) < búračka
      koniec [pracovného času] < fajront, padla, fajrunt, fajrond
      prestávka < pauza, cigpauza, pauzička, fajčpauza, rauchpauza, prestávočka; prestoj(event)
      porada(event) < míting, poradička; kontrolný deň(event) < kontrolák, kádéčko; školenie(event)
      dovolenka(event) < dovča; voľno(event); projekt < projekťák; výkres < plánik, výkresík; dokumentácia; správa
      zápis; protokol; denník; faktúra < fakturka; dodací list < dodák, dodačák, dodáčik; reklamácia; termín; plán
      problém < prúser, trabel, malér, šlamastika, prieser, galiba, patália, průšvih, problémik, zádrheľ, kiks,
        lapália, šlamastyka, trampota, oštara, mrzutosť
      chyba < kix, blbina, hovadina, somarina, kokotina, pičovina, sprostosť, chybička; závada; škoda; pripomienka
      poriadok; výsledok; fotografia < fotka, fotečka; vec(kosť); vzor < mustra
      hluk < rachot, randál, kravál, rámus, bengál, virvar; prevádzka; dispozícia; cena; záver; fáza; zápcha
      nehoda < havárka, ťukes; pokuta < pokutka; povolenie; zmluva; ponuka; požiadavka
      súhlas; postup; stav; kvalita; pevnosť; tesnosť; rovinnosť < rovinatosť; dôvod; tlaková skúška < tlakovka
      elektrická energia; kolaudácia < kolaudačka
      práca [navyše] < viacpráca, navyšovka, vícepráce(ulica plural stem=víceprác), naviacpráca; revízna správa
      zákazka < kšeft, kšeftík, melouch
      nekvalitná práca < fušerina, odflák, prasačina, zlátanina, lajdáčina, sprasenina, paškvil
      náročná práca < piplačka, babračka, babranica, makačka, drina, lopota, otročina; hádka < haravara
      zápach < smrad; kolóna; havária; meškanie; projektová dokumentácia < projektovka; realizačný projekt < realizačka
      stavebné povolenie < stavebko; výkaz [výmer] < výkazka; vážny lístok = lístok < vážňák; cenová ponuka < cenovka
      rozpočet(stem=rozpočt); harmonogram; doklad; certifikát; atest; záruka; norma; návrh; dodatok; výhrada; námietka
      sťažnosť; vada; zákaz; súpis; preberací protokol < preberák; statický posudok
      zaťažovacia skúška < zaťažkávačka, zaťažovačka; zátopová skúška < zátopovka
      odtrhová skúška < odtrhovka, odtrhovačka; vykurovacia skúška; dychová skúška
      skúška [tesnosti] < tesnostka, tesnosťovka; textová správa < esemeska, smska, SMS-ka
      drobnosť < prkotina, blbôstka, pierdola; zmätok < galimatiáš, mišmaš; časová tieseň(dlaň stem=tiesň) < zhon, fofr
      detail; systém; spôsob; možnosť; príčina; následok; riziko; dohoda; premávka; výnimka; dobetonávka; omyl
    `,
  },
};
