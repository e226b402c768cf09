import { splitRows } from './split-text';

export const VERB_PREFIXES = 'roz pod nad pre pri od ob do na vy za po zo u o z s v'.split(' ');

/** Endings of the infinitive, masculine past, third person singular, third person plural and passive participle. */
export const CONJUGATION_CLASSES = splitRows(`
  ovať oval uje ujú ovaný; núť ol ne nú nutý; nuť ol ne nú nutý; uť ul uje ujú utý
  ieť el í ia ený; iť il í ia ený; ať al á ajú aný
`);

/** The same principal parts of irregular roots. A prefixed verb conjugates like its root. */
export const IRREGULAR_VERBS = splitRows(`
  byť bol bude budú; ísť išiel ide idú; prísť prišiel príde prídu; odísť odišiel odíde odídu; pôjsť pošiel pôjde pôjdu
  dôjsť došiel dôjde dôjdu; vyjsť vyšiel vyjde vyjdú; prejsť prešiel prejde prejdú prejdený; zísť zišiel zíde zídu
  nájsť našiel nájde nájdu nájdený; chcieť chcel chce chcú; vedieť vedel vie vedia; smieť smel smie smú
  môcť mohol môže môžu; stáť stál stojí stoja; stať stal stane stanú; vzdať vzdal vzdá vzdajú vzdaný
  liať lial leje lejú liaty; hriať hrial hreje hrejú hriaty; siať sial seje sejú siaty; viať vial veje vejú viaty
  niesť niesol nesie nesú nesený; viezť viezol vezie vezú vezený; viesť viedol vedie vedú vedený
  liezť liezol lezie lezú; klásť kládol kladie kladú kladený; miesť mietol metie metú metený; tiecť tiekol tečie tečú
  biť bil bije bijú bitý; kryť kryl kryje kryjú krytý; myť myl myje myjú mytý; ryť ryl ryje ryjú rytý
  užiť užil užije užijú užitý; piť pil pije pijú pitý; šiť šil šije šijú šitý; brať bral berie berú braný
  trieť trel trie trú tretý; prieť prel prie prú pretý; vrieť vrel vrie vrú vretý; zrieť zrel zrie zrú zretý
  drieť drel drie drú dretý; vziať vzal vezme vezmú vzatý; začať začal začne začnú začatý
  najať najal najme najmú najatý; kopať kopal kope kopú kopaný; sypať sypal sype sypú sypaný
  rezať rezal reže režú rezaný; mazať mazal maže mažú mazaný; viazať viazal viaže viažu viazaný
  písať písal píše píšu písaný; kázať kázal káže kážu kázaný; tesať tesal teše tešú tesaný
  škrabať škrabal škrabe škrabú škrabaný; hrabať hrabal hrabe hrabú hrabaný; klepať klepal klepe klepú klepaný
  lámať lámal láme lámu lámaný; dlabať dlabal dlabe dlabú dlabaný; poslať poslal pošle pošlú poslaný
  povedať povedal povie povedia povedaný; pratať pratal prace pracú prataný; sať sal saje sajú satý
  minúť minul minie minú minutý; hrnúť hrnul hrnie hrnú hrnutý; sunúť sunul sunie sunú sunutý
  vinúť vinul vinie vinú vinutý; rozumieť rozumel rozumie rozumejú; stavať staval stavia stavajú stavaný
  tĺcť tĺkol tlčie tlčú tlčený; stlať stlal stelie stelú stlaný
  ležať ležal leží ležia; bežať bežal beží bežia; pršať pršal prší pršia; držať držal drží držia držaný
  hučať hučal hučí hučia; vrčať vrčal vrčí vrčia; hádzať hádzal hádže hádžu hádzaný; sušiť sušil suší sušia sušený
  rúbať rúbal rúbe rúbu rúbaný; požičať požičal požičia požičajú požičaný; vadzať vadzal vadzia vadzajú
  hovieť hovel hovie hovejú; chorieť chorel chorie chorejú; strieť strel strie strú stretý
  vliecť vliekol vlečie vlečú vlečený; pomôcť pomohol pomôže pomôžu; zoťať zoťal zotne zotnú zoťatý
  ujsť ušiel ujde ujdú; obísť obišiel obíde obídu obídený; zájsť zašiel zájde zájdu
  hrdzavieť hrdzavel hrdzavie hrdzavejú; plesnivieť plesnivel plesnivie plesnivejú; mdlieť mdlel mdlie mdlejú
  lúpať lúpal lúpe lúpu lúpaný; vracať vracal vracia vracajú vracaný; spať spal spí spia
  vojsť vošiel vojde vojdú; trčať trčal trčí trčia; ozvať ozval ozve ozvú; žrať žral žerie žerú žratý
  rásť rástol rastie rastú; jesť jedol je jedia jedený; krasť kradol kradne kradnú kradnutý
  pliesť plietol pletie pletú pletený; hrýzť hrýzol hryzie hryzú hryzený; hnať hnal ženie ženú hnaný
  prijať prijal prijme prijmú prijatý; mlieť mlel melie melú mletý; skákať skákal skáče skáču; rvať rval rve rvú rvaný
  drať dral derie derú dratý; kašľať kašľal kašle kašlú kašľaný; škriabať škriabal škriabe škriabu škriabaný
  kričať kričal kričí kričia; kľačať kľačal kľačí kľačia; bzučať bzučal bzučí bzučia; škrípať škrípal škrípe škrípu
  černieť černel černie černejú; silnieť silnel silnie silnejú; chorľavieť chorľavel chorľavie chorľavejú
  plynúť plynul plynie plynú; slať slal šle šlú slaný; odoslať odoslal odošle odošlú odoslaný
  menúť menul menie menú menutý; šliapať šliapal šliape šliapu šliapaný; štípať štípal štípe štípu štípaný
  predpísať predpísal predpíše predpíšu predpísaný; pučať pučal pučí pučia; klepotať klepotal klepoce klepocú
  triasť triasol trasie trasú trasený; piecť piekol pečie pečú pečený; kývať kýval kýve kývu kývaný
  hrkotať hrkotal hrkoce hrkocú; báť bál bojí boja; zvať zval zve zvú zvaný; dupať dupal dupe dupú dupaný
  merať meral meria merajú meraný; vešať vešal vešia vešajú vešaný; váľať váľal váľa váľajú váľaný
`);
