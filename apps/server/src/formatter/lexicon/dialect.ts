/** Eastern, western and Czech words that no sound rule derives. They have the notation of `IDIOMS`. */
export const DIALECT_WORDS = `
  zme|jsme > sme; sce|jste > ste; jsem > som; jsou > sú; še|se|śe > sa; neni|není|nieje|ňeje|nejni > nie je
  niesu|nejsou|ňesu > nie sú; dneska|neška|neská|dneskaj|nyní|ňeška|dzeška|dneska|neska|dnešká > dnes
  jutre|zítra|zitra|zajtrá|zejtra|zajtre|jutro > zajtra; pojutre|pozítří|pozajtre > pozajtra; včéra|včeraj|fčera > včera
  odpoledne|odpoludnia|popoludňu > popoludní; po obedze > popoludní; dopoledne|dopoludní > dopoludnia; večar > večer
  večara > večera; pak|potym|potim|potem|poťom > potom; pořád|porád > stále; lem|jen|jenom|ľem|enem > len
  bo|bó|protože|poněvadž > pretože; bars|barz|děsne|okropne|velice > veľmi; ešče|ešči|ještě|išče|išči > ešte
  prý|vrajže > údajne; tuná|tady|tuka|tunak > tu; hen|hentam|tamok|tamhľa > tam
  teráz|terazky|ted|teď|včil|včul|fčil|teraska > teraz; dačo|voľačo|něco|daco|ňeco|volačo > niečo
  dakto|voľakto|dachto|někdo > niekto; daktorí > niektorí; nist|ništ|ňič|nic > nič; nichto|nikdo|ňichto > nikto
  kedz|kec|když|kedź > keď; kedi|kdy > kedy; dokud|pokel|pokeľ|dokým|zakiaľ > kým; jestli|pokud > ak; nebo|abo > alebo
  žebi|žeby|abi > aby; co > čo; proč > prečo; dze|gde|dzeže > kde; dagde|dakde|voľakde|dadze|někde > niekde
  dakam|voľakam > niekam; dakedy|voľakedy|někdy > niekedy; dajako|voľajako|dajak|nějak|nejak > nejako; jak > ako
  ta zme|sme > tak sme; ta som > tak som; ta dneska|neška|dnes > dnes; ta ráno > ráno; ta potom > potom
  ta še|sa > tak sa; tež|tiž|takisto|též|tyž > tiež; akorát > práve; spodem > zdola; vonka|vonká|venku > vonku
  ven > von; nahoru|nahore|nahoře|horekom > hore; dolů|dolka > dole; zpátky|naspak|nazpät > naspäť; domof > domov
  zaś > opäť; hodně|hodne|veľo > veľa; dakus|kapánek|kapku|kušťik|kuščok > trochu; daskeľo|dakoľko|několik > niekoľko
  šicko|šitko|všecko|všechno|šecko|šycko > všetko; šicke|všecky|všechny|šitke > všetky
  šicci|všeci|všichni|šitci > všetci; toten|henten > ten; tota|hentá > tá; totu|hentú > tú; tote|hentie > tie
  hento > to; kvôlivá|kvôliva|skrz|kvůli|skrzevá|kôli > kvôli; přes|pres > cez; ve > vo; ke > ku; mezi > medzi
  před > pred; bul|byl > bol; bula|byla > bola; bulo|bylo > bolo; buli|byli|byly > boli; nebul|ňebul|nebyl > nebol
  nebula|ňebula|nebyla > nebola; nebulo|ňebulo|nebylo > nebolo; nebuli|ňebuli|nebyli|nebyly > neboli; buc > byť
  ma buc > má byť; budzeme > budeme; budze > bude; budou > budú; mame > máme; mušime|mušíme > musíme; mušeli > museli
  idzeme|jdeme|jedeme > ideme; jede|jde > ide; nejede > nejde; neznam > neviem
  můžeme|možeme > môžeme; šiel|išol|šel > išiel; šla > išla; šlo > išlo; šli|šly > išli
  pošol|odišol|odjel|odešel > odišiel; prišol|přijel|přišel > prišiel; přišli|přijeli > prišli; přijela > prišla
  neprišol|nepřijel|nepřišel > neprišiel; došol|došel > došiel; nedošol > nedošiel; našol|našel > našiel
  dovezli > doviezli; dovezol|dovezl > doviezol; dovezla > doviezla; privezli|přivezli > priviezli
  privezol|přivezl > priviezol; odvezli > odviezli; nedovezli > nedoviezli; zbyl|zůstal > zostal
  zbyla|zůstala > zostala; zbylo|zůstalo > zostalo; zbyli|zbyly|zůstaly > zostali; řekl|pedzel|povedzel > povedal
  cihel|cehli > tehál; dosák|dasiek|desek > dosiek; vrecov > vriec; kilov > kíl; oken|oknov > okien; dvě > dve
  půl > pol; pozdě|pozde|ňeskoro > neskoro; brzy|brzo > skoro; zatím > zatiaľ; ovšem > avšak; kolem > okolo
  pošli domu|domov > odišli domov; išli|šli domu|domů > išli domov
  místo > namiesto; cma > tma; vodorovno > vodorovne; šrégom|šrégem|našreg|našrég > šikmo; v pátek > v piatok
  do pátku > do piatku
`;

/** Eastern and Czech sounds in a normalized word, with their standard equivalents. */
export const DIALECT_SOUNDS: [dialect: RegExp, standard: string][] = [
  [/dz/, 'd'], // pridze
  [/(?<=[aei])c$|(?<=s)c(?=[ei])/, 't'], // murovac, scena
  [/el(?=[aoi]?$)/, 'il'], // robeli
  [/(?<=[vn])e(?=[zs]o?l[aoi]?$)/, 'ie'], // dovezli
  [/(?<=^(?:na|za|vy)?(?:m|pr|p|sn))i(?=[sch])/, 'ie'], // pisok
  [/(?<=..)c(?=[ei])/, 't'], // v roboce
  [/(?<=^[^aeiouy]+)e/, 'ie'], // mešačka
  [/ou(?=.)/, 'u'], // brousili
  [/la(?=l[aoi]?$)/, 'lia'], // zalali
  [/(?<=...)ly$/, 'li'], // nalepily
  [/(?<=..)uva(?=l[aoi]?$|t$)/, 'ova'], // muruvali
  [/(?<=[aeiouy].*[bdhkpstz])l$/, 'ol'], // spadl
  [/(?<=...)ama$/, 'ami'], // doskama
  [/(?<=...)em$/, 'om'], // tmelem
  [/(?<=...)aji$/, 'aju'], // sekají
];
