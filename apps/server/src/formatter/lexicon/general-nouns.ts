import type { NounCategory } from '../dictionary/reading';

/** Nouns that belong to no single trade. */
export const GENERAL_NOUNS: Partial<Record<NounCategory, string>> = {
  measure: `
    centimeter(symbol=cm stem=centimetr stroj) < cm(indeclinable), centi(indeclinable), cenťák, centík, cent
    milimeter(symbol=mm stem=milimetr stroj) < mm(indeclinable)
    kilometer(symbol=km stem=kilometr stroj) < km(indeclinable); stupeň(stem=stupň); °C(indeclinable); bar; percento
    euro(gen.pl=eur); ampér; volt; kilowatt; col; megapascal(gen.sg=megapascala loc.sg=megapascali); ohm; watt; gram
    atmosféra; hektár(stroj)
  `,
  time: `
    hodina; minúta; deň; týždeň(stem=týždň); mesiac; rok(gen.sg=roka); noc(kosť); obed(gen.sg=obeda); poludnie; ráno
    večer(gen.sg=večera); dopoludnie < doobedie; popoludnie < poobedie; chvíľa; víkend; čas; doba; zmena < šichta
    pondelok(gen.sg=pondelka); utorok(gen.sg=utorka); streda; štvrtok(gen.sg=štvrtka); piatok(gen.sg=piatka); sobota
    nedeľa; sviatok; január(stroj); február(stroj); marec; apríl(stroj); máj; jún(gen.sg=júna); júl(stroj)
    august(gen.sg=augusta); september(stem=septembr stroj); október(stem=októbr stroj); november(stem=novembr stroj)
    december(stem=decembr stroj); motohodina
  `,
  person: `
    pracovník < chlap, chalan, chlapec, chlop, kluk, chlapík, týpek(stem=týpk), borec, maník, makač, chalanisko(stem=chalanisk), chlapisko(stem=chlapisk)
    robotník; pomocník < pomocák, podržtaška, pomocňák
    človek(nom.pl=ľudia gen.pl=ľudí acc.pl=ľudí dat.pl=ľuďom loc.pl=ľuďoch ins.pl=ľuďmi) < debil, idiot, blbec, kretén, chuj, magor, somár, hajzel(stem=hajzl)
    murár < zedník; tesár < tesař; klampiar < klempíř; pokrývač < strechár; elektrikár < elektrikant, elektrikář
    inštalatér = vodár, vodoinštalatér < inštalák, instalatér; kúrenár < topenár; plynár; maliar < malíř; natierač; obkladač
    dlaždič; omietkar; fasádnik; sadrokartonista = sadrokartonár < sadrošák; železiar; betonár; izolatér; lešenár
    zvárač; zámočník; stolár; oknár; podlahár; poterár; asfaltér; cestár; kominár; studniar; montážnik; montér; strojník
    strojník [rýpadla] < bagrista; žeriavnik; vodič = šofér; geodet = zememerač; statik; geológ; projektant
    projektantka; architekt; architektka; investor; investorka; stavebník; majiteľ; majiteľka; zákazník; zákazníčka
    klient; klientka; objednávateľ; dodávateľ; subdodávateľ < subka(žena), subkár; riaditeľ; riaditeľka; správca
    stavebný dozor = technický dozor, autorský dozor, dozor; bezpečnostný technik < bezpečák, bozpák
    revízny technik < revizák; technik; koordinátor; inšpektor; kontrolór; starosta; policajt < fízel(stem=fízl), poliš
    hasič; lekár; doktor; záchranár; mechanik; servisný technik < servisák; brigádnik; učeň(stem=učň)
    majster(stem=majstr) < parťák; šéf(nom.pl=šéfovia) < šéfko(stem=šéfk); kolega(nom.pl=kolegovia)
    sused(nom.pl=susedia); suseda(žena); zlodej; archeológ; pamiatkar; pani(žena indeclinable); pán; inžinier
    inžinierka; nájomník; skladník; strážnik
    stavbyvedúci(gen.sg=stavbyvedúceho acc.sg=stavbyvedúceho dat.sg=stavbyvedúcemu loc.sg=stavbyvedúcom ins.sg=stavbyvedúcim nom.pl=stavbyvedúci)
    kopáč; búrač; kamenár; záhradník; sklenár; vzduchotechnik < vzduchár; živnostník; zamestnanec; zástupca; zhotoviteľ
    rozpočtár; viazač; kuriér; hygienik; obyvateľ; domovník; Ukrajinec; doktorka; laborant; prevádzkar; pracovníčka
    správkyňa(ulica gen.pl=správkýň); technológ; energetik; autožeriavnik; obchodný zástupca < obchoďák; dispečer
    strojník [valca] < valciar; vodič [autodomiešavača] < mixár; obsluhovateľ [čerpadla] < pumpár; mestský policajt
    elektromontér; pomocný pracovník < nádenník; geotechnik; pyrotechnik; farár; predseda(nom.pl=predsedovia); primátor
    deti(nom.pl=deti gen.pl=detí acc.pl=deti dat.pl=deťom loc.pl=deťoch ins.pl=deťmi plural)
  `,
  organization: `
    firma; polícia; inšpekcia; úrad; obec(dlaň stem=obc); čata < partia, parta; záchranná služba = sanitka < záchranka
    betonáreň(stem=betonárň) < betonárka; vodáreň(stem=vodárň); elektráreň(stem=elektrárň); plynáreň(stem=plynárň)
    stavebniny(žena plural); veľkoobchod; servis; požičovňa; lom; štrkovňa; veľkosklad; obaľovňa < obaľovačka; tehelňa
    pieskovňa; kameňolom; výrobca(hrdina); družstvo; železiarstvo(gen.pl=železiarstiev); stavebný úrad < stavebák
    inšpektorát; distribučná spoločnosť < distribučka; spoločnosť; doprava; gáter(stem=gátr stroj); posádka
  `,
  parameter: `
    hĺbka; výška; šírka; dĺžka; hrúbka; priemer(gen.sg=priemeru loc.sg=priemere); rozmer(gen.sg=rozmeru loc.sg=rozmere)
    odtieň; frakcia; trieda; formát; spád; sklon; teplota; tlak; vlhkosť; rozstup; číslo; plocha; objem; vzdialenosť
    úroveň(dlaň stem=úrovň); odchýlka; zrno(gen.pl=zŕn); rozdiel; zrnitosť; prierez; veľkosť; výkon; množstvo(amount); počet(stem=počt amount)
  `,
  part: `
    strana; časť(gen.sg=časti); roh; kút(gen.sg=kúta); okraj < rantel(stem=rantl stroj); kraj; koniec(stem=konc)
    začiatok; stred; spodok; vrch; dno; hrana; povrch; obvod; úsek; etapa; zvyšok(portion) < zbytok, zbytek(stem=zbytk)
    polovica(portion) < polka, polovička; vrstva(portion) < ruka; rad(portion) < šár; várka(portion); dávka(portion)
    kopa(portion); sada(portion); montáž(action=install); pokládka(action=install); inštalácia(action=install)
    aplikácia(action=install); spotreba(action=consume); dodávka(action=deliver); dovoz(action=deliver)
    príjem(stem=príjm action=deliver); objednávka(action=plan); zostatok(action=remain); zásoba(action=remain); demontáž
    odvoz; vývoz; vykládka; nakládka; betonáž < betónovačka, betonáčka; oprava; výmena; kontrola; skúška; príprava
    úprava; porucha; výpadok; vzorka; druh; typ; tabuľa(piece gen.pl=tabúľ); plát(piece); hárok(piece)
    plechovka(piece) < piksľa, pikslička; fľaša(piece) < fľaška, flaška; kanister(stem=kanistr stroj piece) < bandaska
    sud(piece); dóza(piece); kombinácia < mix; obhliadka; prehliadka; revízia; údržba; obsluha; nedostatok; príchod
    presun; realizácia; únik; presah; bok; čelo; líce; špička; tretina(portion); štvrtina(portion); väčšina(portion)
    zväzok(piece); konzerva(piece gen.pl=konzerv); nádoba(piece); výroba; inventúra; prevzatie
    odber(gen.sg=odberu loc.sg=odbere); návoz(action=deliver); závoz(action=deliver)
  `,
  general: `
    stavba(building); stavenisko; dom(gen.sg=domu) < barák; budova(building); objekt; byt
    bytový dom(building) < bytovka, panelák; hala(building); škola(building); škôlka(building); chata(building)
    stodola(building); kôlňa < šopa; prístavba(building); nadstavba(building); prízemie; poschodie < patro, štok
    podlažie; podkrovie; povala < pôjd; suterén; pivnica < sklep; garáž(building); izba < cimra, chyža; miestnosť
    obývacia izba < obývačka, obývak; spálňa; kuchyňa; kúpeľňa < kúpelka, kúpeľka, koupelna
    záchod < vécko, hajzlík, hajzeľ(stem=hajzľ), vecko; toaleta; sprcha; chodba; predsieň(dlaň); zádverie
    komora < špajza, špajz(stroj); šatník; šatňa; pracovňa; kotolňa; práčovňa; dielňa
    kancelária < kancel(stem=kancl stroj), kancľa; jedáleň(dlaň stem=jedálň); telocvičňa(building); sklad(action=remain)
    schodisko < schodište; schod; podesta; výťah; balkón(gen.sg=balkóna); lodžia; terasa; vchod; vstup; vjazd
    dvor(loc.sg=dvore); záhrada; pozemok; parcela; ulica; cesta; chodník; parkovisko; križovatka; most(gen.sg=mosta)
    potok(gen.sg=potoka stem=potok); skládka; brána; plot(gen.sg=plota); oplotenie; pergola; prístrešok; altánok
    bazén(gen.sg=bazéna); studňa; žumpa; stavebná bunka = bunka < unimobunka; kontajner(unstocked) < konťas, konťák
    rampa; stena < zeď(kosť stem=zď); múr(gen.sg=múru); múrik; murivo; priečka < příčka; strop < plafón; podlaha
    strecha(building) < střecha, dach; fasáda; štít; atika; komín(gen.sg=komína); krov; vikier; hrebeň; úžľabie; nárožie
    rímsa; základ < fundament; pás; základový pás; pätka; pilóta; pilier; stĺp; veniec(stem=venc); prievlak; podmurovka
    sokel < cokel(stem=cokl stroj), cokeľ(stem=cokľ), coklík; podhľad; predstena
    betónová doska = doska, základová doska, stropná doska < deka; ostenie < špaleta; nadpražie; otvor(gen.sg=otvoru)
    diera < dzira; drážka < šlic; škára < špára, fuga; spoj; prestup; prieraz; výkop; ryha; jama; priekopa; svah; terén
    podklad; podložie; pláň(dlaň); lôžko; zásyp; násyp; podsyp; obsyp; šachta; prípojka; rozvod; kanalizácia = kanál
    vodovod; odtok; stúpačka; podlahové vykurovanie < podlahovka; kúrenie < topenie; vykurovanie; elektroinštalácia
    elektrina(unstocked) < elektrika, šťava; prúd(unstocked); plyn; voda(unstocked); osvetlenie; okruh; vývod; prívod
    rám; krídlo; rošt; konštrukcia; záklop; oplechovanie; drenáž; bleskozvod = hromozvod; maľba < maľovka; trhlina
    prasklina; nerovnosť; pleseň(dlaň stem=plesň); škvrna < fľak
    debnenie(unstocked) < šalung, šalunk, šalovanie, bednenie, šalovačka
    debniaca doska(unstocked) = debniaci dielec(unstocked) < šalovacia doska, doka
    lešenie(unstocked) < lešeňo, haki(indeclinable mesto); stojka(unstocked) < štajfa, štica
    podpera(unstocked) < šprajc; sutina(unstocked) < suť, sutiny(žena plural), rumovisko, sajrajt
    odpad(unstocked) < bordel; neporiadok < bordel, binec, svinčík, brajgel; šrot(unstocked); prach
    blato < marast, bačkanica,  brečka, čľapkanica; materiál(unstocked) < matroš; tovar(unstocked)
    náradie(unstocked) < vercajg, vercajk, vercajch; fúrik(portion) < táčky(žena plural), kolečko, tragač, japonka
    lopata(portion) < šaufľa; naberačka; krompáč; kladivo; rebrík; koza; vodováha < vaserváha; hladidlo < rajbák; valček
    štetec; štetka; metla; šnúra = špagát; plachta; murárska lyžica < kelňa, fanka; sekera; páčidlo < pajser
    prilba < helma; vesta; rukavica; postroj; lekárnička; kľúč; laser; nôž(stem=nož); auto; stroj < mašina, mašinka
    technika; píla; žaba; hruška; strom; koreň; tráva; dážď(stroj stem=dažď event)
    lejak(event) < slejvák; prietrž(dlaň event); búrka(event); prehánka(event); vietor(stem=vetr gen.sg=vetra event)
    mráz(stem=mraz event); námraza(event); sneh(event) < šnih; ľad; hmla(event); slnko(event); počasie(event)
    horúčava(event) < hic, pálava; čerpacia stanica < pumpa, benzínka; práca < robota, fuška, makačka
    búracie práce(ulica plural) < búračka; koniec [pracovného času] < fajront, padla; prestávka < pauza, cigpauza
    prestoj(event); porada(event); kontrolný deň(event) < kontrolák; školenie(event); dovolenka(event); voľno(event)
    projekt; výkres; dokumentácia; správa; zápis; protokol; denník; faktúra; dodací list < dodák; reklamácia; termín
    plán; problém < prúser, trabel, malér, šlamastika, prieser, galiba, patália; chyba; závada; škoda; pripomienka
    poriadok; výsledok; fotografia < fotka; úraz(event); zranenie; pohotovosť; nemocnica(building) < špitál(stroj); ruka
    noha; prst; hlava; oko; členok; chrbát(stem=chrbt); dlaň(dlaň); miesto < pľac, plac; vec(kosť); vzor; hluk
    prevádzka; dispozícia; cena; záver; konár(stroj); peň(stem=pň); krík; trávnik; záhon; svetlík; nika; výklenok
    ostrovček; kozub; pec(dlaň); sauna; veranda; pavlač(dlaň); lávka; priepust; jarok; rigol; krajnica; vozovka
    námestie; ihrisko; areál(stroj gen.sg=areálu nom.pl=areály); podbitie; latovanie; obloženie; zateplenie; odvodnenie
    vetranie; uzemnenie; vzduchotechnika; rekuperácia; klimatizácia; slaboprúd; sanita; kuchynská linka = linka; nábytok
    skriňa; skrinka; stôl(stem=stol gen.sg=stola); polica; dilatácia; výtlk; kaverna; hniezdo; hrdza; kaluž(dlaň); skala
    balvan; eternit(unstocked); azbest(unstocked); obal; smeti(kosť plural nom.pl=smeti); paletový vozík < paleťák
    vozík; hrable(ulica plural); kliešte(ulica plural gen.pl=klieští); sekáč < majzlík, majzel(stem=majzl stroj)
    špachtľa; škrabka; kefa; špongia; handra; pištoľ(dlaň); pásmo; nivelačný prístroj = prístroj < nivelačák
    predlžovací kábel < predlžovačka, predlžka, predlžovák; lano; reťaz(dlaň); motor; koleso; pneumatika; ložisko; trasa
    pole; os(kosť); bod; línia; sekcia; trakt; vetva; záber; fáza; pracovisko; priestor(gen.sg=priestoru); okolie
    interiér(gen.sg=interiéru); exteriér(gen.sg=exteriéru); kostol(gen.sg=kostola); hotel(gen.sg=hotela); obchod
    predajňa(building); ambulancia; učebňa; apartmán; chalupa(building); dedina < valal; mesto; zápcha; nehoda; pokuta
    povolenie; zmluva; ponuka; požiadavka; súhlas; postup; stav; kvalita; pevnosť; tesnosť; rovinnosť; dôvod
    okuliare(stroj plural stem=okuliar); rameno; päta; bytové jadro = jadro, umakartové jadro; tlaková skúška < tlakovka
    práceneschopnosť < péenka, maródka; elektrická energia; káva; kolaudácia < kolaudačka; práca [navyše] < viacpráca
    rozvod [vody] < voda; zasadacia miestnosť < zasadačka; technická miestnosť; rodinný dom < rodinák
    radový dom < radovka; novostavba(building); garsónka; kultúrny dom < kulturák; základná škola < základka
    administratívna budova < administratívka; príjazdová cesta < príjazdovka; oporný múr(gen.sg=múru) < oporák, operák
    obvodová stena < obvodovka; nosná stena < nosňák; revízna správa; šikmina; valba(gen.pl=válb); maštaľ(dlaň)
    nádvorie; výkopok(unstocked); navážka(unstocked); umakart(unstocked); nános(unstocked); kal(unstocked); medziskládka
    dorez; krupobitie(event); poľadovica(event); víchrica(event); prievan; tma; telefón = mobil; zákazka < kšeft
    nekvalitná práca < fušerina; olovrant; hadica [na vodu] < šlauch, šlauf; murárska šnúra < brnkačka
    výšková značka < vágris, vagris, váhorys; dvojitý rebrík < štafle(ulica plural stem=štafľ); maltovník < kalfas
    zdvihák < hever; upínací popruh < gurtňa, kurtňa; palica < pucka; železo(unstocked); trativod; strojovňa
    sťahovacia lata = lata; ihla; vráta(mesto plural nom.pl=vráta gen.pl=vrát); krb
    dvierka(mesto plural nom.pl=dvierka gen.pl=dvierok); krabica = krabička
    dažďová voda(unstocked) < dažďovka; sociálne zariadenie < sociálka
  `,
};
