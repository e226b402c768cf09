import type { FunctionRole } from '../dictionary/reading';

/** Each preposition with the cases that it governs, most frequent first. */
export const PREPOSITIONS = `
  na loc acc; v loc acc; vo loc acc; do gen; z gen; zo gen; s ins; so ins; k dat; ku dat; o loc acc; od gen; odo gen
  po loc acc; pod ins acc; nad ins acc; pred ins acc; za ins acc gen; medzi ins acc; pri loc; popri loc; pre acc
  cez acc; u gen; bez gen; okolo gen; vedľa gen; podľa gen; počas gen; okrem gen; namiesto gen; pozdĺž gen; kvôli dat
  proti dat; oproti dat; napriek dat; vďaka dat; popod acc; ponad acc; poza acc; spod gen; spoza gen; pomocou gen
  vrátane gen; ohľadom gen; mimo gen acc; blízko gen; uprostred gen; koncom gen; začiatkom gen; spred gen; sponad gen
  spomedzi gen; pomedzi acc; popred acc; poniže gen; povyše gen; naproti dat; voči dat; neďaleko gen; vinou gen
  vplyvom gen
`;

export const FUNCTION_WORDS: Record<FunctionRole, string> = {
  coordinator: 'a i alebo plus',
  adversative: 'ale avšak lenže',
  subordinator: `
    že aby lebo pretože keďže keď kým ak keby pokiaľ hoci kde kam kedy odkiaľ čo či prečo takže tak preto pričom
    akonáhle čiže než nech akoby čoho čomu čom čím kto koho komu dokedy odkedy kade
  `,
  auxiliary: 'sme som',
  clitic: 'sa si by nám mi mu im nás',
  pronoun: `
    to toto ho ju ich jej toho tom tomu tým všetko nič niečo nikto niekto nikomu nikoho my ja on ona oni ňu ňou nej neho
    ňom ním nich nimi ne nim nemu nami mnou sebou seba sebe mňa mne ničoho ničím ničom niečím niekoho niekomu
  `,
  timeAdverb: `
    dnes ráno doobeda dopoludnia predpoludním popoludní napoludnie večer podvečer potom najprv najskôr nakoniec následne
    neskôr medzitým zatiaľ teraz hneď včera predvčerom zajtra pozajtra minule vtedy predtým odvtedy dovtedy zároveň
    súčasne
  `,
  adverb: `
    tu tam sem hore dole dolu vonku von vnútri dnu dovnútra vpredu vzadu vľavo vpravo zvonku zvnútra zhora zdola naspäť
    späť preč domov doma všade inde dookola ručne strojne strojovo stále opäť znova znovu ďalej dobre zle rýchlo pomaly
    silno veľmi úplne poriadne nahrubo načisto nasucho nanovo navyše naviac raz dvakrát trikrát štyrikrát dlho neskoro
    skôr načas včas údajne sám sami ako inak však radšej riadne čiastočne provizórne priebežne konečne našťastie žiaľ
    možno určite snáď hádam azda zase výdatne príliš mínus zima teplo chladno slnečno zamračené jasno oblačno veterno
    sucho mokro horúco pekne celkovo hlavne väčšinou nikde nikdy vôbec akurát zrejme rovno osobne telefonicky e-mailom
    vidno skúšobne dočasne obojsmerne písomne denne jeho nahor nadol vyššie nižšie hlbšie hlboko vysoko nízko tesne
    pravdepodobne dozadu dopredu nabok bokom odzadu zozadu spredu naraz zvlášť husto jemne ťažko ľahko často takto sotva
    tentoraz doľava doprava naľavo napravo navrch navrchu naspodku zospodu odspodu odvrchu zboku nadoraz natvrdo najemno
    nahladko namokro nabielo nastojato naležato naplocho napevno nadobro narýchlo akosi nejako nijako niekde nikam inam
    kompletne dodatočne predbežne postupne okamžite dôkladne opatrne zbytočne náhodou omylom zadarmo lepšie horšie
    dlhšie rýchlejšie naplno nepretržite päťkrát prvýkrát druhýkrát tretíkrát odtiaľ odtiaľto tade doteraz odteraz dávno
    vždy občas miestami opačne naopak nakrivo zvisle zvislo kolmo vodorovne šikmo obojstranne zvonka zdnu zvrchu
    zospodku sprava zľava naprieč nakoso natesno navoľno nadvakrát natrikrát nakrátko nadlho naslepo naostro načierno
    nažlto nasivo nahnedo nazeleno dohladka dočista dosucha doplna dvojmo trojmo dvojnásobne doň naň zaň preň podeň
    cezeň nazad nazvyš navrchol naokolo pritom popritom predsa vcelku sčasti spolovice dopoly hotovo voľne najmä
    napríklad prípadne pravidelne znútra vedno osve kdesi hocikde odvšadiaľ pešo
  `,
  particle: 'aj ani ešte už len iba až tiež nie práve',
  approximator: 'približne asi cca zhruba takmer skoro spolu celkom presne aspoň vyše minimálne maximálne odhadom',
  quantifier: 'plno veľa málo trochu niekoľko dosť viac menej mnoho toľko koľko',
  correction: 'teda vlastne pardon počkaj počkať počkajte opravujem prepáč prepáčte sorry respektíve',
};

/** The normalized adjectives that make a copula modal: "je potrebné". */
export const MODAL_ADJECTIVE_KEYS = ['potrebne', 'mozne', 'nutne'];

/** The normalized pronouns that a quantity can count: "išlo ho 5 vriec". */
export const PARTITIVE_PRONOUN_KEYS = ['ho', 'jej', 'ich', 'toho', 'tej', 'tych'];

/** Words whose full stop does not end a sentence. */
export const ABBREVIATIONS = 'č c Ing ing Mgr Bc arch p ul tzv napr resp hr tj str atď min max ev parc'.split(' ');
