import type { Vocabulary } from '../vocabulary';

/** Persons, organizations, the body and injuries. */
export const PEOPLE: Vocabulary = {
  nouns: {
    person: `
      pracovník < chlap, chalan, chlapec, chlop, kluk, chlapík, týpek(stem=týpk), borec, maník, makač,
        chalanisko(stem=chalanisk), chlapisko(stem=chlapisk), chlapák, chalanko(stem=chalank), borček(stem=borčk),
        frajer, chlapina, chlapčisko(stem=chlapčisk), chlapečko(stem=chlapečk), fachman, parobok(stem=parobk)
      robotník < robotňák, dělník, robošík, roboš
      pomocník < pomocák, podržtaška, pomocňák, poskok, pomáhač, přidavač, handlager(stem=handlagr)
      človek(nom.pl=ľudia gen.pl=ľudí acc.pl=ľudí dat.pl=ľuďom loc.pl=ľuďoch ins.pl=ľuďmi) < debil, idiot, blbec,
        kretén, chuj, magor, somár, hajzel(stem=hajzl), kokot, kokotko(stem=kokotk), hlupák, sprosták, trkvas, dement,
        tupec, truľo(stem=truľ), ťulpas, chumaj, trotel(stem=trotl), grázel(stem=grázl), gauner, zmrd, sráč, čurák,
        mamľas, pablb, chmuľo(stem=chmuľ), ožran
      murár < zedník, muráriček(stem=muráričk), muráriško(stem=murárišk), zedničok(stem=zedničk); tesár < cimerman
      klampiar < klempíř, plechár; pokrývač < strechár
      elektrikár < elektrikant, elektrikáriček(stem=elektrikáričk), elektrošok, drôtikár, iskrič, elektrikárik
      inštalatér = vodár, vodoinštalatér < inštalák, trubkár; kúrenár < topenár, kúrič; plynár
      maliar < malíř, štetkár, natěrač; natierač; obkladač < kachličkár; dlaždič; omietkar
      fasádnik < fasádár, fasádista, zatepľovač
      sadrokartonista = sadrokartonár < sadrošák, sadrokartonárik, sadrošista, rigipsák, gipsár
      železiar < armovač, železář, roxorista; betonár < betoňák; izolatér; lešenár; zvárač < svářeč
      zámočník < šlosár, šlosiar; stolár < truhlář; oknár < okenár; podlahár; poterár < poterák; asfaltér; cestár
      kominár
      studniar; montážnik; montér; strojník; strojník [rýpadla] < bagrista, bagrár, bagerista
      žeriavnik < jeřábník, žeriavista; vodič = šofér < řidič; geodet = zememerač < zememerák, geodeťák; statik; geológ
      projektant; projektantka; architekt; architektka; investor; investorka; stavebník; majiteľ < domáci pán
      majiteľka < domáca pani(žena indeclinable); zákazník; zákazníčka; klient; klientka; objednávateľ; dodávateľ
      subdodávateľ < subka(žena), subkár; riaditeľ; riaditeľka; správca
      stavebný dozor = technický dozor, autorský dozor, dozor < dozorák, tédéíčko(stem=tédéíčk)
      dozorkyňa(ulica gen.pl=dozorkýň) < dozorka
      bezpečnostný technik < bezpečák, bozpák, bozpéčkar, bezpečnosťák, bozépák; revízny technik < revizák; technik
      koordinátor; inšpektor; kontrolór; starosta; policajt < fízel(stem=fízl), poliš, policajtík, benga, žandár; hasič
      lekár < felčiar; doktor; záchranár; mechanik; servisný technik < servisák; brigádnik < brigoš
      učeň(stem=učň) < učňák, učedník; majster(stem=majstr) < majstrík, polír, predák
      šéf(nom.pl=šéfovia) < šéfko(stem=šéfk), boss; kolega(nom.pl=kolegovia); sused(nom.pl=susedia); suseda(žena)
      zlodej; archeológ; pamiatkar; pani(žena indeclinable); pán; inžinier; inžinierka; nájomník; skladník; strážnik
      stavbyvedúci(gen.sg=stavbyvedúceho acc.sg=stavbyvedúceho dat.sg=stavbyvedúcemu loc.sg=stavbyvedúcom
        ins.sg=stavbyvedúcim nom.pl=stavbyvedúci) < stavbyvedko(stem=stavbyvedk), stavbyvedoucí(indeclinable)
      kopáč; búrač; kamenár; záhradník; sklenár; vzduchotechnik < vzduchár; živnostník; zamestnanec; zástupca
      zhotoviteľ; rozpočtár; viazač; kuriér; hygienik; obyvateľ; domovník; Ukrajinec; doktorka; laborant; prevádzkar
      pracovníčka; správkyňa(ulica gen.pl=správkýň); technológ; energetik; autožeriavnik; obchodný zástupca < obchoďák
      dispečer; strojník [valca] < valciar; vodič [autodomiešavača] < mixár; mestský policajt < mestapák; elektromontér
      pomocný pracovník < nádenník; geotechnik; pyrotechnik; farár; predseda(nom.pl=predsedovia); primátor
      deti(nom.pl=deti gen.pl=detí acc.pl=deti dat.pl=deťom loc.pl=deťoch ins.pl=deťmi plural)
      slaboprúdový technik < slaboprúdar; silnoprúdový technik < silnoprúdar; strojník [nakladača] < uencéčkar
      strojník [buldozéra] < buldozerista, dozerista; vodič [nákladného vozidla] < tatrovkár, nákladiakár
      vodič [kamióna] < kamionista, kamioňák; traktorista; požiarny technik; požiarnik; zubár; stavbár; parketár
      výťahár; záhradníčka; statička; geodetka; dizajnér; dizajnérka; inšpektorka; starostka; úradník; úradníčka
      vrátnik; školník; upratovačka; učiteľka; nájomníčka; susedka; gazda(nom.pl=gazdovia); horár; lesník; ochranár
      vandal; sprejer; bezdomovec < bezďák; cyklista; chodec; dopravca; predajca; obchodník; remeselník; prípravár
      manažér; konateľ; developer; vlastník; poslanec; likvidátor; znalec; žiak; pacient; dôchodca; manželka; matka
      manžel(nom.pl=manželia); syn(nom.pl=synovia); dcéra(žena); sestra(žena); žena(žena); muž
      švagor(stem=švagr nom.pl=švagrovia); kamarát < kamoš; nováčik(nom.pl=nováčikovia) < zelenáč; Rumun; Srb; Maďar
      Poliak; Čech(nom.pl=Česi)
      vedúci(gen.sg=vedúceho acc.sg=vedúceho dat.sg=vedúcemu loc.sg=vedúcom ins.sg=vedúcim nom.pl=vedúci gen.pl=vedúcich
        acc.pl=vedúcich dat.pl=vedúcim loc.pl=vedúcich)
      dieťa(mesto gen.sg=dieťaťa dat.sg=dieťaťu loc.sg=dieťati ins.sg=dieťaťom nom.pl=deti gen.pl=detí dat.pl=deťom
        loc.pl=deťoch ins.pl=deťmi) < decko(mesto), fagan, sopliak
      bazenár
      vedúca(žena gen.sg=vedúcej dat.sg=vedúcej loc.sg=vedúcej nom.pl=vedúce gen.pl=vedúcich dat.pl=vedúcim
        loc.pl=vedúcich ins.pl=vedúcimi)
      strojník [čerpadla] < pumpár; stará pani(žena indeclinable) < babka, babizňa
      starý pán < dedo(stem=ded), dedko(stem=dedk); neodborník < fušer, babrák, packal, lajdák
    `,
    organization: `
      firma < firmička; polícia; inšpekcia; úrad; obec(dlaň stem=obc)
      čata < partia, parta, partička, banda, grupa, mančaft; záchranná služba = sanitka < záchranka
      betonáreň(stem=betonárň) < betonárka, betonárna; vodáreň(stem=vodárň); elektráreň(stem=elektrárň)
      plynáreň(stem=plynárň); stavebniny(žena plural); veľkoobchod < veľkáč; servis; požičovňa < půjčovna; lom
      štrkovňa < štrkáreň(stem=štrkárň), štrkovka; veľkosklad; obaľovňa < obaľovačka; tehelňa; centrála
      pieskovňa < pieskáreň(stem=pieskárň); kameňolom; výrobca(hrdina); družstvo; železiarstvo(gen.pl=železiarstiev)
      stavebný úrad < stavebák; inšpektorát; distribučná spoločnosť < distribučka; spoločnosť; doprava
      gáter(stem=gátr stroj); posádka; mestská polícia < mestapo; bezpečnostná služba < esbéeska, SBS-ka, sbska
      poisťovňa; špedícia; zinkovňa; armovňa; laboratórium < labák; skúšobňa; magistrát; pamiatkový úrad < pamiatkovka
      osádka; komisia; stolárstvo(gen.pl=stolárstiev)
    `,
    general: `
      úraz(event); zranenie; ruka < hnáta; noha; prst; hlava < gebuľa, kebuľa; oko; členok; chrbát(stem=chrbt)
      dlaň(dlaň); rameno; päta; práceneschopnosť < péenka, maródka, péenko, PN-ka, pnka, neschopenka; káva; olovrant
      ošetrovanie [člena rodiny] < očéerka, OČR-ka; palec; lakeť(stroj stem=lakť); zápästie; rebro
      kríže(stroj plural stem=kríž); brucho; tvár(dlaň); necht(gen.sg=nechta); chodidlo; stehno; predlaktie; rana
      odrenina; popálenina; modrina; zlomenina; steh < štich; obväz; náplasť; röntgen; chirurgia; úpal; horúčka; chrípka
      trieska; úlomok; cigareta < cigoška, cigo
    `,
  },
};
