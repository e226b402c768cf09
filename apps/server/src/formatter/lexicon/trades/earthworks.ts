import type { Vocabulary } from '../vocabulary';

export const EARTHWORKS: Vocabulary = {
  nouns: {
    compound: `
      štrk < šuter(stem=šutr gen.sg=šutra), šoter(stem=šotr gen.sg=šotra), šterk, šóder(stem=šódr), štrčík, šutrík
      piesok < písek(stem=písk), piesoček(stem=piesočk), pisok(stem=pisk), pjesok(stem=pjesk); makadam < makoš
      štrkodrvina = štrkodrva < štrkodrť(dlaň), štěrkodrť(dlaň), eššdéčko, ešdéčko, šdčko; štrkopiesok < štrkáč
      kamenná drvina = drvina < drť, drva, šotolina; kamenivo; lomový kameň = kameň < lomák, lomáč
      recyklát < recykel(stem=recykl stroj), recyklák; zemina(surface incidental) = hlina; ornica(surface)
      íl(surface); substrát; riečny štrk < kačírek(stem=kačírk), kačírok, dunaják, kačák, kačírik
      kamenná múčka < prosievka; mulčovacia kôra = kôra; trávne osivo = osivo, semeno; nafta; benzín; bentonit
      drvené kamenivo < drvenka; lomový odpad = lomová výsievka, výsievka; troska = škvara; kompost; rašelina; hnojivo
      drevná štiepka = štiepka; mulč(stroj); okrasný štrk; trávna zmes; antuka; betónový recyklát
      frézovaný asfalt < frézovanka, frézing; zásypový materiál; tehlový recyklát = tehlová drvina; asfaltový recyklát
      kopaný piesok < kopák; riečny piesok; maltový piesok < malťák; štetový kameň = štet; záhozový kameň; dunajský štrk
      dolomit; vápenec; čadič; kremeň; humus(surface); záhradná zemina; záhradnícky substrát; trávnikový substrát
      vápenná stabilizácia; cestné spojivo; spojivo [Doroport] < doroport; spojivo [Dorosol] < dorosol; hydraulický olej
      motorový olej; palivo; herbicíd; herbicíd [Roundup] < roundup; lávový kameň; zeolit; okrasná kôra; tesniaci íl
      kremenný štrk; mramorová drvina; penosklený štrk
    `,
    product: `
      geotextília(mass) = textília < geotextilka, geoška, geotex, geotextil, geotka, geotextýlia; geomreža
      drenážna rúra = drenážna hadica < drenážka, flexibilka; výstražná fólia = výstražná páska < výstražka
      gabión = gabiónový kôš(stem=koš); vsakovací blok; betónová skruž(dlaň) = skruž(dlaň)
      vytyčovací kolík = kolík < štiftík; štetovnica < larsenka, larzenka, larsena; trávny koberec
      kokosová rohož; koreňová bariéra; sadenica; retenčná nádrž(dlaň) < retenčka; vodomerná šachta < vodomerka
      čistiareň(dlaň stem=čistiarň) [odpadových vôd] < čovka, čistička; geobunka; protierózna rohož = jutová rohož
      bentonitová rohož; jazierková fólia; drenážna šachta; vsakovací tunel; septik; okruhliak = valún; pažnica
      mikropilóta; zemná skrutka = zemný vrut; tuja; mulčovacia textília; vyhľadávací vodič = signalizačný vodič
      šachtové dno; odlučovač; geotextília(mass) [Tatratex] < tatratex; geomembrána; georohož(dlaň); geokompozit
      drenážna rohož; drenážne potrubie(size=diameter); gabiónová sieť; oceľová pažnica; zemná kotva; lanová kotva
      zemný klinec; akumulačný box; vsakovací box; plastová šachta; šachtová skruž(dlaň); studňová skruž(dlaň)
      šachtový poklop; šachtové stúpadlo = stúpadlo; betónová rúra; korugovaná rúra < korugovka; priepustová rúra
      odlučovač [ropných látok] < lapol; lapač [tukov]; trávnikový obrubník; ochranná sieť; ochranné pletivo
      drevený kôl(stem=kol) = kôl(stem=kol); lomový blok; skalná sieť; kvapková hadica; postrekovač; závlahová hadica
      trvalka; drevina
    `,
    machine: `
      rýpadlo = pásové rýpadlo, kolesové rýpadlo < bager(stem=bagr stroj), bagr(stroj), pásak, exkavátor, kolesák,
        caterpillar, katerpilár, pásový bager(stem=bagr stroj), kolesový bager(stem=bagr stroj),
        otočný bager(stem=bagr stroj), bagrisko, komatsu(indeclinable mesto), hitachi(indeclinable mesto), liebherr,
        udéeska
      minirýpadlo < minibager(stem=minibagr stroj), minibagr(stroj), bagrík, mini bager(stem=bagr stroj), minibagrík,
        bagríček(stem=bagríčk), kubota, takeuchi(indeclinable), miniak, minibagríček(stem=minibagríčk), yanmar
      rýpadlo-nakladač(stroj gen.sg=rýpadla-nakladača dat.sg=rýpadlu-nakladaču loc.sg=rýpadle-nakladači
        ins.sg=rýpadlom-nakladačom) < jécébéčko, JCB(indeclinable mesto), JCB-čko, jcbčko, džejsíbí(indeclinable mesto),
        traktorbager(stem=traktorbagr stroj), džejsíbíčko, jcbéčko, jcéčko, traktobager(stem=traktobagr stroj),
        rýpadlonakladač, traktor bager(stem=bagr stroj)
      šmykom riadený nakladač < uencéčko, UNC-čko, UNC(indeclinable mesto), uncčko, bobcat, bobkat, bobek(stem=bobk),
        bobík, lokust, únécéčko, uncéčko, unko, šmykáč, šmykák, šmykový nakladač, locust, bobket, bobcatík
      nakladač = kolesový nakladač, čelný nakladač < čelňák, kolesáč, kramer
      nákladné vozidlo = nákladné auto, kamión(gen.sg=kamióna), sklápač, vyklápač, ťahač, náves < nákladiak, nákladák,
        náklaďák, sklopka, vétrieska, tirák, sklápačka, osemkolka, nakladiačik, šesťkolka, štvorosák, trojosák,
        súprava [s návesom], kiper(stem=kipr stroj), vyklápačka, vejtraska, kamionik
      nákladné vozidlo [Tatra] < tatrovka, tatra, tatrička; nákladné vozidlo [Avia] < avia, avka
      nákladné vozidlo [Liaz] < liazka; nákladné vozidlo [Multicar] < multikára, multikar, multicar
      dodávkové vozidlo < dodávka, tranzit, transit, transporter, ducato, pikap, pickup; traktor < traktorík; podvalník
      buldozér = dozér < buldoš; grejder(stem=grejdr stroj) < gréder, grader, grejdr
      damper = minidamper < dumper, dempr, minidumper, dumpr, dampr, dempřík, damperík, dumperík,
        demper(stem=dempr stroj)
      ryhovač < ryhovačka, drážkovač; zemný vrták; vrtná súprava < vrtačka [na pilóty], vŕtacia súprava, vrtná veža
      baranidlo; cisterna < cisternička
      vibračné ubíjadlo = ubíjadlo < žaba, žabka, pech, vibračná noha, vibračný pech, skokan, dusadlo, vibronoha,
        skákačka, vibropech, wacker, vacker, vakerka, dupačka, ubíjačka, pechovačka, hutniaca noha, vibračná žaba,
        skákajúca žaba
      kalové čerpadlo = ponorné čerpadlo < kalovka, pumpa, kalová pumpa, kalák, kaláč, kalovák, kalovačka
      čerpadlo < pumpa, ponorka, ponorák
      pásový nakladač; skrejper(stem=skrejpr stroj); triedička; krovinorez < krovinák; kosačka < sekačka
      štiepkovač < štiepkovačka, štepkovač; motorový fúrik; sacie rýpadlo < sací bager(stem=bagr stroj)
      fekálne vozidlo < fekál, fekálka, hovnocuc, cucák
      pretláčacie zariadenie < krtko(dub stem=krtk acc.sg=krtka), pretláčačka, zemná raketa
      pôdna fréza = rotavátor, kultivátor; zemná fréza; pňová fréza; malotraktor; vibračné baranidlo
      pilótovacia súprava < pilotovačka; priekopový valec = ježkový valec < ramax, rammax; motorový vrták = jamkovač
      mininakladač < avant; kráčajúce rýpadlo < menzimuck; fúkač < fukár; pásový prepravník; plotostrih; mulčovač
      odťahové vozidlo < odťahovka; preosievačka; nákladné vozidlo [Scania] < scania, skanka
      nákladné vozidlo [Iveco] < iveco, iveko; nákladné vozidlo [Kamaz] < kamaz; nákladné vozidlo [Praga] < pragovka
      valník(load); traktor [Zetor] < zetor; benzínové čerpadlo = motorové čerpadlo; pásový dumper; hydraulický vrták
      zatĺkač [stĺpikov] = zatĺkač; triediaca lyžica; drviaca lyžica; mobilný triedič = triedič; sací voz
      kanalizačné vozidlo; zemný valec; stabilizačná fréza; hydroosievač; vertikutátor; záhradný traktor
      drvič [konárov]; lesný navijak
    `,
  },
  verbs: {
    install: `
      sypať; nasypať; dosypať; rozhrnúť; rozhŕňať; zasiať; vysadiť; prisypať; rozsypať; vysiať; sadiť; zasadiť; posadiť
      rozprestierať; nahrnúť; navŕšiť; nasýpať; dosýpať; prisýpať
    `,
    treat: `
      zasypať; zasýpať; zasypávať; obsypať; podsypať; zahrnúť; zaviezť; zahádzať; zahŕňať; obsýpať; podsýpať
      zahumusovať; zatrávniť; mulčovať; stabilizovať; štrkovať; spádovať; zavážať; zahadzovať
      vysypať < vykydnúť, vykydať
    `,
    handle: `
      hutniť < žabkovať, pechovať, dusať, žabovať; zhutňovať; ubiť; ubíjať; vytýčiť; vytyčovať; svahovať
      zrovnať < splanírovať, zplanírovať, vyplanírovať, rozplanírovať, doplanírovať, uplanírovať; urovnávať < planírovať
      čerpať; odčerpať < odpumpovať; odčerpávať; pažiť; preosiať; osievať; prehĺbiť; prehlbovať
      rozšíriť; rozširovať; urovnať; uhrabať; udupať; odvodniť; obkopať; prehádzať; prehutniť; dohutniť; zapažiť
      vysvahovať; vyprofilovať; profilovať; skypriť; nakypriť; rýľovať; zrotavátorovať; prekopať; podkopať; rozkopať
      pretláčať; drenážovať
    `,
    remove: `
      kopať < rýpať, štychať; vykopať < vybagrovať, vybágrovať, vyštychať, vyrýpať, vydlabnúť, vykutať
      hĺbiť < bagrovať, bágrovať; odkopať; stiahnuť; sťahovať; zhrnúť; ťažiť; vyrúbať; spíliť
      vytrhnúť < vyrvať, vyškubnúť, vyšklbnúť, vyšklbať; zhŕňať; odhŕňať; odkopávať; vykopávať; vyhĺbiť
      odťažiť < odbagrovať; klčovať; rúbať; odobrať; odoberať; dokopať
    `,
  },
};
